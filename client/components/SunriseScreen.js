import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../constants/theme";
import GradientFill from "./GradientFill";
import ScrollContent from "./ScrollContent";
import Sunrise from "./Sunrise";

/** A screen whose `hero` content sits on the sunrise. `heroHeight` is a minimum and excludes the status bar. */
const SunriseScreen = ({
  hero,
  heroHeight = 290,
  sunElevation,
  sunPosition,
  children,
}) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View
          style={[
            styles.hero,
            {
              minHeight: heroHeight + insets.top,
              paddingTop: insets.top + spacing.sm,
            },
          ]}
        >
          <Sunrise sunElevation={sunElevation} sunPosition={sunPosition} />
          {hero}
        </View>
        {children}
      </ScrollContent>
      <View
        style={[styles.statusBarScrim, { height: insets.top + spacing.sm }]}
      >
        <GradientFill name="statusBarScrim" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingTop: 0 },
  hero: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.lg,
  },
  statusBarScrim: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: "none",
  },
});

export default SunriseScreen;
