import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  PressableBox,
  Stack,
  SunriseScreen,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import ReturningUserSheet from "./components/ReturningUserSheet";
import StartDateCard from "./components/StartDateCard";

const SHORT_HERO_HEIGHT = 200;

const SetupScreen = ({ navigation }) => {
  const isShortWindow = useIsShortWindow();
  const [isReturningSheetOpen, setIsReturningSheetOpen] = useState(false);

  const handleSelectRoute = (routeName) => {
    setIsReturningSheetOpen(false);
    navigation.navigate(routeName);
  };

  return (
    <SunriseScreen
      heroHeight={isShortWindow ? SHORT_HERO_HEIGHT : undefined}
      sunPosition={0.5}
      sunElevation={0.15}
      hero={
        <Stack
          gap={null}
          style={[styles.brand, isShortWindow && styles.shortBrand]}
        >
          <AppText variant="brand" role="heading" align="center">
            Morrow
          </AppText>
          <AppText align="center">Clearer mornings, one day at a time</AppText>
        </Stack>
      }
    >
      <StartDateCard />
      <PressableBox
        role="link"
        onPress={() => navigation.navigate("Support")}
        style={styles.warning}
      >
        <AppText variant="small" align="center">
          Drink heavily most days? Stopping suddenly can be dangerous.{" "}
          <AppText variant="smallBold" style={styles.link}>
            Read this first
          </AppText>
        </AppText>
      </PressableBox>
      <Button
        variant="text"
        label="I already use Morrow"
        onPress={() => setIsReturningSheetOpen(true)}
      />
      {isReturningSheetOpen && (
        <ReturningUserSheet
          onSelectRoute={handleSelectRoute}
          onClose={() => setIsReturningSheetOpen(false)}
        />
      )}
    </SunriseScreen>
  );
};

const styles = StyleSheet.create({
  brand: { marginTop: spacing.xxl + spacing.sm, marginBottom: 4 * spacing.xxl },
  shortBrand: { marginTop: 0, marginBottom: 3 * spacing.xxl },
  warning: { justifyContent: "center", paddingHorizontal: spacing.lg },
  link: { textDecorationLine: "underline" },
});

export default SetupScreen;
