import { Image, StyleSheet } from "react-native";
import { AppText, Card, Icon, Stack } from "../../../components";
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from "../../../constants/theme";

const PREVIEW_SIZE = 64;

const getIndicatorName = (isSelected, isLocked) => {
  if (isSelected) {
    return "checkmark-circle";
  }
  return isLocked ? "lock-closed" : "ellipse-outline";
};

const AppIconCard = ({ option, isSelected, isLocked, onPress }) => (
  <Card
    role="radio"
    label={[option.title, option.description, isLocked && "Premium"]
      .filter(Boolean)
      .join(", ")}
    aria-checked={isSelected}
    onPress={onPress}
    style={[styles.card, isSelected && styles.selected]}
  >
    <Image aria-hidden source={option.preview} style={styles.preview} />
    <Stack gap={null} isFlexible>
      <AppText variant="heading">{option.title}</AppText>
      <AppText variant="small">{option.description}</AppText>
    </Stack>
    <Icon
      name={getIndicatorName(isSelected, isLocked)}
      color={isSelected ? "primary" : "muted"}
      size={isLocked ? sizes.icon : sizes.iconLarge}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  selected: {
    borderColor: colors.primaryDeep,
    backgroundColor: applyOpacity(colors.primary, 0.1),
  },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.input,
    borderWidth: sizes.outline,
    borderColor: colors.controlOutline,
  },
});

export default AppIconCard;
