import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { durationsMs, spacing } from "../../../constants/theme";

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * The buttons under a step. They appear after `DOUBLE_TAP_TIMEOUT_MS`, because "Need a minute",
 * "I'm okay now" and "I drank" share one position and a double tap would press the next of them.
 */
const StepFooter = ({ children }) => {
  const [isEnabled, setIsEnabled] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isEnabled ? 1 : 0, { duration: durationsMs.short }),
  }));

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsEnabled(true),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Animated.View
      aria-hidden={!isEnabled}
      pointerEvents={isEnabled ? "auto" : "none"}
      style={[styles.footer, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default StepFooter;
