import { Text } from "react-native";
import { colors, maxFontScales, typography } from "../constants/theme";

const DEFAULT_COLORS = { body: "body", small: "muted", label: "muted" };

/** `variant` is a `typography` key and `color` is a `colors` key. */
const AppText = ({
  variant = "body",
  color = DEFAULT_COLORS[variant] ?? "strong",
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
    style={[
      typography[variant],
      { color: colors[color], textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default AppText;
