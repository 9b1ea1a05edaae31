import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText, SunriseScreen } from "../../../components";
import { spacing } from "../../../constants/theme";

const HERO_HEIGHT_FRACTION = 0.46;

/** The app's name over a sunrise that is the same for every user. */
const BrandScreen = ({ children }) => {
  const { height } = useWindowDimensions();
  return (
    <SunriseScreen
      heroHeight={height * HERO_HEIGHT_FRACTION}
      sunPosition={0.5}
      sunElevation={0.15}
      hero={
        <AppText variant="brand" align="center" style={styles.name}>
          Morrow
        </AppText>
      }
    >
      {children}
    </SunriseScreen>
  );
};

const styles = StyleSheet.create({
  name: { marginTop: 2 * spacing.xl },
});

export default BrandScreen;
