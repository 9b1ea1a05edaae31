import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import Chip from "./Chip";

/** More block chips than this need a smaller gap to fit one row at 320 points. */
const MAX_LOOSE_BLOCK_COUNT = 5;

const toggleValue = (values, value) =>
  values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];

/** `options` are `{ value, label }`. With `isMultiple`, `value` is an array. `children` follow the last chip. */
const ChipGroup = ({
  label,
  options,
  value,
  onChange,
  isMultiple = false,
  isBlock = false,
  color,
  children,
}) => (
  <View
    role={isMultiple ? "group" : "radiogroup"}
    aria-label={label}
    style={[
      styles.group,
      options.length > MAX_LOOSE_BLOCK_COUNT && isBlock && styles.tight,
    ]}
  >
    {options.map((option) => (
      <Chip
        key={option.value}
        role={isMultiple ? "checkbox" : "radio"}
        label={option.label}
        color={color}
        isBlock={isBlock}
        isSelected={
          isMultiple ? value.includes(option.value) : value === option.value
        }
        onPress={() =>
          onChange(isMultiple ? toggleValue(value, option.value) : option.value)
        }
      />
    ))}
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs / 2,
  },
  tight: { columnGap: spacing.xs },
});

export default ChipGroup;
