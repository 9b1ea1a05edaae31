import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { BREATHING_SHORTCUT_CLEARANCE } from "../hooks/useScrollPadding";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

// The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
const renderToast = ({ type, isVisible, text1, props }) =>
  isVisible && (
    <View role="status" style={styles.toast}>
      <Icon
        name={type === "error" ? "alert-circle" : "checkmark-circle"}
        color={type === "error" ? "danger" : "primary"}
      />
      <AppText color="strong" style={styles.message}>
        {text1}
      </AppText>
      {props.action && (
        <Button
          variant="text"
          color="primary"
          label={props.action.label}
          onPress={props.action.onPress}
        />
      )}
    </View>
  );

const TOAST_CONFIG = { success: renderToast, error: renderToast };

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  // The offset clears the tab bar and the breathing shortcut, and leaves the header and day count visible.
  const barHeight = insets.bottom + sizes.tabBar;
  return (
    // The library avoids the keyboard on iOS only.
    <KeyboardStickyView
      offset={{ opened: barHeight }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={barHeight + BREATHING_SHORTCUT_CLEARANCE}
      />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raised,
    borderColor: colors.inactive,
    borderWidth: sizes.outline,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});

export default ToastHost;
