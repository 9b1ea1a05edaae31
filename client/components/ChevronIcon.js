import { sizes } from "../constants/theme";
import Icon from "./Icon";

/** Marks a row or card that opens another screen. */
const ChevronIcon = ({ color = "muted" }) => (
  <Icon name="chevron-forward" color={color} size={sizes.iconSmall} />
);

export default ChevronIcon;
