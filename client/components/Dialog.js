import {
  isLiquidGlassSupported,
  LiquidGlassView,
} from "@callstack/liquid-glass";
import { Portal } from "@gorhom/portal";
import { BlurView } from "expo-blur";
import { useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { useOverlay } from "../hooks/useOverlay";
import AppText from "./AppText";
import IconTile from "./IconTile";
import { BlurTargetContext } from "./OverlayHost";
import Stack from "./Stack";

const DialogSurface = ({ children }) =>
  isLiquidGlassSupported ? (
    <LiquidGlassView effect="regular" colorScheme="dark" style={styles.surface}>
      {children}
    </LiquidGlassView>
  ) : (
    <View style={[styles.surface, styles.opaque]}>{children}</View>
  );

/** A modal dialog that is open while mounted. `children` are its buttons, one of which calls `onClose`. */
const Dialog = ({ title, message, icon, color, onClose, children }) => {
  const blurTargetRef = useContext(BlurTargetContext);
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  useOverlay(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BlurView
          tint="dark"
          intensity={40}
          blurMethod="dimezisBlurViewSdk31Plus"
          blurTarget={blurTargetRef}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          style={styles.backdrop}
          contentContainerStyle={[styles.content, { paddingVertical }]}
        >
          <DialogSurface>
            {icon && <IconTile name={icon} color={color} />}
            <Stack gap="sm">
              <AppText variant="stat" role="heading">
                {title}
              </AppText>
              {message && <AppText>{message}</AppText>}
            </Stack>
            <Stack gap="sm">{children}</Stack>
          </DialogSurface>
        </ScrollView>
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.dialogBackdrop },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  surface: {
    width: "100%",
    maxWidth: sizes.dialogWidth,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  opaque: {
    backgroundColor: colors.sheet,
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
  },
});

export default Dialog;
