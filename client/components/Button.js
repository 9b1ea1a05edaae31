import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, getTint, radii, sizes, spacing } from "../constants/theme";
import AppText from "./AppText";
import GradientFill from "./GradientFill";
import Icon from "./Icon";
import PressableBox from "./PressableBox";

const getAppearance = (variant, color) =>
  ({
    primary: {
      gradient: "primary",
      textColor: "onPrimary",
      style: { backgroundColor: colors.primary },
    },
    secondary: {
      gradient: "secondary",
      textColor: "onSecondary",
      style: { backgroundColor: colors.secondary },
    },
    outline: { textColor: color ?? "strong", style: styles.outline },
    tonal: {
      textColor: color ?? "primary",
      style: {
        backgroundColor: getTint(color ?? "primary"),
        borderColor: colors[color ?? "primary"],
        borderWidth: sizes.outline,
      },
    },
    text: { textColor: color ?? "strong", style: styles.text },
  })[variant];

/** `variant` is "primary", "secondary", "outline", "tonal" or "text". `color` applies to the last three. */
const Button = ({
  label,
  accessibilityLabel = label,
  variant = "primary",
  color,
  icon,
  isCompact = false,
  isLoading = false,
  style,
  ...pressableProps
}) => {
  const appearance = getAppearance(variant, color);
  return (
    <PressableBox
      label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        appearance.style,
        style,
      ]}
      {...pressableProps}
    >
      {appearance.gradient && (
        <GradientFill name={appearance.gradient} borderRadius={radii.pill} />
      )}
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[appearance.textColor]} />
      )}
      {icon && !isLoading && <Icon name={icon} color={appearance.textColor} />}
      <AppText
        variant="bodyBold"
        color={appearance.textColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableBox>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  outline: {
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});

export default Button;
