import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { applyOpacity, colors, sizes, spacing } from "../constants/theme";
import Button from "./Button";

/** The floating "Need a minute" pill. It rises with the keyboard. */
const BreathingShortcutButton = ({ isAboveTabBar, onPress }) => {
  const insets = useSafeAreaInsets();
  const barHeight = insets.bottom + (isAboveTabBar ? sizes.tabBar : 0);
  return (
    <KeyboardStickyView
      offset={{ opened: barHeight }}
      style={[styles.anchor, { bottom: barHeight + spacing.md }]}
    >
      <Button
        variant="secondary"
        icon="leaf"
        label="Need a minute"
        onPress={onPress}
        style={styles.button}
      />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  anchor: { position: "absolute", right: spacing.lg },
  button: {
    minHeight: sizes.breathingShortcut,
    boxShadow: `0 0 0 4px ${colors.backdrop}, 0 6px 20px ${applyOpacity(colors.secondaryDeep, 0.3)}`,
  },
});

export default BreathingShortcutButton;
