import { StyleSheet } from "react-native";
import { applyOpacity, colors, spacing } from "../constants/theme";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import Stack from "./Stack";

/** One choice of a radio group. `value` is text shown at the end, such as a price. */
const OptionCard = ({
  title,
  description,
  value,
  isSelected,
  isCompact = false,
  onPress,
}) => (
  <Card
    role="radio"
    label={[title, description, value].filter(Boolean).join(", ")}
    aria-checked={isSelected}
    onPress={onPress}
    style={[
      styles.card,
      isCompact && styles.compact,
      isSelected && styles.selected,
    ]}
  >
    <Icon
      name={isSelected ? "radio-button-on" : "radio-button-off"}
      color={isSelected ? "primary" : "muted"}
    />
    <Stack gap={null} isFlexible>
      <AppText variant="bodyBold">{title}</AppText>
      {description && <AppText variant="small">{description}</AppText>}
    </Stack>
    {value && <AppText variant="heading">{value}</AppText>}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  compact: { paddingVertical: spacing.md },
  selected: {
    borderColor: colors.primaryDeep,
    backgroundColor: applyOpacity(colors.primary, 0.1),
  },
});

export default OptionCard;
