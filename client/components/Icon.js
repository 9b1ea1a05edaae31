import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, sizes } from "../constants/theme";

/** A decorative Ionicons glyph. The control that contains it carries the label. */
const Icon = ({ name, color = "body", size = sizes.icon }) => (
  <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
);

export default Icon;
