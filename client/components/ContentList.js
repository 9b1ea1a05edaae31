import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import { useScrollPadding } from "../hooks/useScrollPadding";

/** A virtualized list with the gutter, whose end scrolls clear of the breathing shortcut. */
const ContentList = ({ contentContainerStyle, ...listProps }) => {
  const paddingBottom = useScrollPadding();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});

export default ContentList;
