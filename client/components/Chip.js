import { StyleSheet, View } from "react-native";
import { colors, getTint, radii, sizes, spacing } from "../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import PressableBox from "./PressableBox";

const PILL_HEIGHT = 38;

/** `role` is "checkbox", "radio" or "button". `isBlock` draws a rounded rectangle that shares its row. */
const Chip = ({
  label,
  accessibilityLabel = label,
  role = "checkbox",
  isSelected = false,
  isBlock = false,
  color = "primary",
  icon,
  ...pressableProps
}) => (
  <PressableBox
    role={role}
    label={accessibilityLabel}
    aria-checked={role === "button" ? undefined : isSelected}
    style={[styles.target, isBlock && styles.blockTarget]}
    {...pressableProps}
  >
    <View
      style={[
        styles.chip,
        isBlock && styles.block,
        isSelected && {
          backgroundColor: getTint(color),
          borderColor: colors[color],
        },
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={sizes.iconSmall}
          color={isSelected ? color : "body"}
        />
      )}
      <AppText
        variant={isSelected ? "bodyBold" : "body"}
        color={isSelected ? color : "body"}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  </PressableBox>
);

const styles = StyleSheet.create({
  target: {
    maxWidth: "100%",
    paddingVertical: (sizes.touchTarget - PILL_HEIGHT) / 2,
  },
  blockTarget: { flex: 1, alignSelf: "stretch", paddingVertical: 0 },
  chip: {
    minHeight: PILL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
    borderRadius: radii.sheet,
  },
  block: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});

export default Chip;
