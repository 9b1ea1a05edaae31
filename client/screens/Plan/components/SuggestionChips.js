import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../../components";
import { spacing } from "../../../constants/theme";

/** One scrolling row of `suggestions`. `getLabel` turns one into its text. */
const SuggestionChips = ({
  suggestions,
  getLabel = String,
  selectedSuggestion,
  icon,
  onSelect,
}) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.content}
  >
    {suggestions.map((suggestion) => (
      <Chip
        key={getLabel(suggestion)}
        role="button"
        color="tertiary"
        icon={icon}
        label={getLabel(suggestion)}
        accessibilityLabel={`Suggestion: ${getLabel(suggestion)}`}
        isSelected={suggestion === selectedSuggestion}
        onPress={() => onSelect(suggestion)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default SuggestionChips;
