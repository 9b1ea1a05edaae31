import { FlatList, StyleSheet } from "react-native";
import { Chip } from "../../../components";
import { spacing } from "../../../constants/theme";

const ALL_TAGS = "";

/** One scrolling row of chips. `value` is a tag, or an empty string for every entry. */
const TagFilter = ({ tags, value, onChange }) => {
  if (tags.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Filter by tag"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      data={[ALL_TAGS, ...tags]}
      extraData={value}
      keyExtractor={(tag) => `tag:${tag}`}
      renderItem={({ item: tag }) => (
        <Chip
          role="radio"
          label={tag === ALL_TAGS ? "All" : tag}
          isSelected={tag === value}
          onPress={() => onChange(tag)}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default TagFilter;
