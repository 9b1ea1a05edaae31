import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { colors, fonts } from "../../../constants/theme";
import { formatDate } from "../../../utils/format";

const LABEL_WIDTH = 16;
const LABEL_FONT_SIZE = 10.5;
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 15;
const WIDTH = LABEL_WIDTH + 31 * COLUMN_WIDTH;
const HEIGHT = 12 * ROW_HEIGHT;

/** Size and outline differ too, so that colour is not the only signal. */
const DOT_STYLES = {
  beforeStart: { radius: 1.2, fill: colors.inactive },
  future: { radius: 2.8, fill: colors.controlOutline },
  free: { radius: 3.6, fill: colors.primary },
  drank: { radius: 3, fill: "none", stroke: colors.tertiary, strokeWidth: 1.4 },
  today: { radius: 4.6, fill: colors.strong },
};

const getRowCenterY = (rowIndex) => (rowIndex + 0.5) * ROW_HEIGHT;

const createCirclePath = (x, y, radius) => {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
};

const createDotsPath = (months, status, radius) =>
  months
    .flatMap(({ statuses }, rowIndex) =>
      statuses.map((dayStatus, columnIndex) =>
        dayStatus === status
          ? createCirclePath(
              LABEL_WIDTH + (columnIndex + 0.5) * COLUMN_WIDTH,
              getRowCenterY(rowIndex),
              radius,
            )
          : "",
      ),
    )
    .join("");

/** Draws the result of `listYearMonths` as one row per month, with one path per status. */
const YearDots = ({ months }) => (
  <View aria-hidden style={styles.frame}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {months.map(({ monthStartDate }, rowIndex) => (
        <Text
          key={monthStartDate}
          y={getRowCenterY(rowIndex) + LABEL_FONT_SIZE * 0.36}
          fontFamily={fonts.medium}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.muted}
        >
          {formatDate(monthStartDate, { month: "narrow" })}
        </Text>
      ))}
      {Object.entries(DOT_STYLES).map(([status, { radius, ...paint }]) => (
        <Path
          key={status}
          testID={`year-dots-${status}`}
          d={createDotsPath(months, status, radius)}
          {...paint}
        />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { aspectRatio: WIDTH / HEIGHT, pointerEvents: "none" },
});

export default YearDots;
