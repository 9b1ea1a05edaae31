import { StyleSheet, View } from "react-native";
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from "../constants/theme";
import GradientFill from "./GradientFill";
import PressableBox from "./PressableBox";

/** `tone` is "primary", "secondary" or "tertiary". With `onPress` the whole card is one button. */
const Card = ({ tone, onPress, style, children, ...containerProps }) => {
  const Container = onPress ? PressableBox : View;
  return (
    <Container
      {...(onPress && { onPress })}
      style={[
        styles.card,
        tone && { borderColor: applyOpacity(colors[tone], 0.3) },
        style,
      ]}
      {...containerProps}
    >
      {tone && (
        <GradientFill
          name={`${tone}Card`}
          borderRadius={radii.card - sizes.outline}
          isDiagonal
        />
      )}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: sizes.outline,
    borderRadius: radii.card,
  },
});

export default Card;
