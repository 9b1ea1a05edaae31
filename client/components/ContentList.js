import { FlatList } from "react-native";
import { useScrollContentStyle } from "../hooks/useScrollContentStyle";

/** A virtualized list with the gutter, whose end scrolls clear of the breathing shortcut. */
const ContentList = ({ contentContainerStyle, ...listProps }) => {
  const contentStyle = useScrollContentStyle(contentContainerStyle);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
};

export default ContentList;
