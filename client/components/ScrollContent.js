import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../constants/theme";
import {
  BREATHING_SHORTCUT_CLEARANCE,
  useScrollPadding,
} from "../hooks/useScrollPadding";

/** A scroll view with the gutter. Its end and its caret stay clear of the keyboard and the breathing shortcut. */
const ScrollContent = ({ contentContainerStyle, ...scrollViewProps }) => {
  const paddingBottom = useScrollPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={BREATHING_SHORTCUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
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

export default ScrollContent;
