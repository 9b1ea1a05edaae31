import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useScrollContentStyle } from "../hooks/useScrollContentStyle";
import { BREATHING_SHORTCUT_CLEARANCE } from "../hooks/useScrollPadding";

/** A scroll view with the gutter. Its end and its caret stay clear of the keyboard and the breathing shortcut. */
const ScrollContent = ({ contentContainerStyle, ...scrollViewProps }) => {
  const contentStyle = useScrollContentStyle(contentContainerStyle);
  return (
    <KeyboardAwareScrollView
      bottomOffset={BREATHING_SHORTCUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={contentStyle}
      {...scrollViewProps}
    />
  );
};

export default ScrollContent;
