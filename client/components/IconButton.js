import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../constants/theme";
import GradientFill from "./GradientFill";
import Icon from "./Icon";
import PressableBox from "./PressableBox";

/** `variant` is "filled", "primary" or "plain". `label` is required, because no text is visible. */
const IconButton = ({
  icon,
  label,
  variant = "filled",
  color = "strong",
  ...pressableProps
}) => (
  <PressableBox
    label={label}
    style={[styles.button, variant === "filled" && styles.filled]}
    {...pressableProps}
  >
    {variant === "primary" && (
      <GradientFill name="primary" borderRadius={radii.pill} />
    )}
    <Icon
      name={icon}
      color={variant === "primary" ? "onPrimary" : color}
      size={variant === "plain" ? sizes.icon : sizes.iconLarge}
    />
  </PressableBox>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.translucent },
});

export default IconButton;
