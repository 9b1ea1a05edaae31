import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";

/** Lays out children in a column, or in a row if `isRow`. `gap` is a `spacing` key. */
const Stack = ({
  gap = "md",
  isRow = false,
  isWrapping = false,
  isFlexible = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      { gap: spacing[gap] },
      isRow && styles.row,
      isWrapping && styles.wrapping,
      isFlexible && styles.flexible,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  flexible: { flex: 1 },
});

export default Stack;
