import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from "../constants/theme";
import { getCountText } from "./countText";
import { BREATHING_LINK } from "./links";
import { drawSunriseSvg } from "./sunriseSvg";

const FILL = { width: "match_parent", height: "match_parent" };

/** The height in dp that the padding, the label and the button take. */
const RESERVED_HEIGHT = 84;
const CHARACTER_WIDTH_EM = 0.65;
const LINE_HEIGHT_EM = 1.2;
const MAX_VALUE_FONT_SIZE = 56;

/** Returns the largest size at which `value` fits. The launcher decides `width` and `height`. */
const getValueFontSize = (value, width, height) =>
  Math.floor(
    Math.min(
      (width - 2 * spacing.md) / (value.length * CHARACTER_WIDTH_EM),
      (height - RESERVED_HEIGHT) / LINE_HEIGHT_EM,
      MAX_VALUE_FONT_SIZE,
    ),
  );

/**
 * The library calls this as a plain function and draws the result to a bitmap, so it uses no hooks.
 * `width` and `height` are in dp.
 */
const AndroidWidget = ({ snapshot, today, width, height }) => {
  const { label, value, summary } = getCountText(snapshot, today);
  return (
    <OverlapWidget
      clickAction="OPEN_APP"
      accessibilityLabel={summary}
      style={styles.frame}
    >
      <SvgWidget svg={drawSunriseSvg({ width, height })} style={FILL} />
      <FlexWidget style={styles.content}>
        <TextWidget
          text={label}
          maxLines={1}
          allowFontScaling={false}
          style={styles.label}
        />
        <FlexWidget style={styles.valueArea}>
          <TextWidget
            text={value}
            maxLines={1}
            allowFontScaling={false}
            style={{
              ...styles.value,
              fontSize: getValueFontSize(value, width, height),
            }}
          />
        </FlexWidget>
        <FlexWidget
          clickAction="OPEN_URI"
          clickActionData={{ uri: BREATHING_LINK }}
          accessibilityLabel="Need a minute"
          style={styles.button}
        >
          <TextWidget
            text="Need a minute"
            maxLines={1}
            allowFontScaling={false}
            style={styles.buttonLabel}
          />
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
};

const styles = {
  frame: {
    ...FILL,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { ...FILL, padding: spacing.md },
  label: {
    fontFamily: fonts.bold,
    fontSize: typography.smallBold.fontSize,
    color: colors.primaryLight,
  },
  valueArea: { flex: 1 },
  value: { fontFamily: fonts.extraBold, color: colors.strong },
  button: {
    width: "match_parent",
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.secondary,
  },
  buttonLabel: {
    fontFamily: fonts.bold,
    fontSize: typography.smallBold.fontSize,
    color: colors.onSecondary,
  },
};

export default AndroidWidget;
