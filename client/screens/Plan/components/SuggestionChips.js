import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../../components";
import { spacing } from "../../../constants/theme";

/** Leaves the start of the next chip visible on the narrowest phone. */
const MAX_CHIP_WIDTH = 260;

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
      <View key={getLabel(suggestion)} style={styles.chip}>
        <Chip
          role="button"
          color="tertiary"
          icon={icon}
          label={getLabel(suggestion)}
          accessibilityLabel={`Suggestion: ${getLabel(suggestion)}`}
          isSelected={suggestion === selectedSuggestion}
          onPress={() => onSelect(suggestion)}
        />
      </View>
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    alignItems: "center",
  },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});

export default SuggestionChips;
