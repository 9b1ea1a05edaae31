import { Pressable, StyleSheet } from "react-native";
import { opacities, sizes } from "../constants/theme";

/** The base of every control: a role, a minimum touch target, and pressed and disabled states. */
const PressableBox = ({
  role = "button",
  label,
  isDisabled = false,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default PressableBox;
