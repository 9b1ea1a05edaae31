import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import Chip from "./Chip";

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
    style={styles.group}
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
});

export default ChipGroup;
