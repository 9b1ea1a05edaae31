import { AppText } from "../../../components";
import { fonts } from "../../../constants/theme";

const LINE_HEIGHT_EM = 1.15;

/** Text inside a drawing. It keeps its `size` at every system font scale. */
const PreviewText = ({ size, isHeavy = false, color = "strong", children }) => (
  <AppText
    color={color}
    allowFontScaling={false}
    numberOfLines={1}
    style={{
      fontFamily: isHeavy ? fonts.extraBold : fonts.bold,
      fontSize: size,
      lineHeight: size * LINE_HEIGHT_EM,
    }}
  >
    {children}
  </AppText>
);

export default PreviewText;
