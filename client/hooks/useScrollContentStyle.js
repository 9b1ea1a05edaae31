import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import { useScrollPadding } from "./useScrollPadding";

/** Returns the `contentContainerStyle` of a screen's scroll view or list, with `style` applied last. */
export const useScrollContentStyle = (style) => {
  const paddingBottom = useScrollPadding();
  return [styles.content, { paddingBottom }, style];
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
