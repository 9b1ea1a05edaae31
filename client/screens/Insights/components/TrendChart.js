import { useWindowDimensions } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import {
  colors,
  fonts,
  sizes,
  spacing,
  typography,
} from "../../../constants/theme";
import { DAYS_PER_YEAR } from "../../../domain/dates";
import { formatDate } from "../../../utils/format";
import { formatMean } from "../insightText";

const CHART_HEIGHT = 170;
const LABEL_GAP = 24;

/** The gutter, outline and padding on both sides of a card. */
const CARD_INSET = 2 * (2 * spacing.lg + sizes.outline);

const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.outline,
  axis: colors.outline,
  text: colors.muted,
  mutedText: colors.muted,
  typography: {
    fontFamily: fonts.medium,
    axisLabelSize: typography.caption.fontSize,
  },
};

/** Draws the `points` of `getTrend` on the `[min, max]` `scale`. `label` opens its spoken summary. */
const TrendChart = ({ label, points, scale, color }) => {
  const { width } = useWindowDimensions();
  const dateOptions =
    points.at(-1).dayOffset > DAYS_PER_YEAR
      ? { month: "short", year: "numeric" }
      : { day: "numeric", month: "short" };
  const dateLabels = points.map(({ date }) => formatDate(date, dateOptions));
  const summary = points
    .map(({ value }, index) => `${dateLabels[index]} ${formatMean(value)}`)
    .join(", ");

  return (
    <LineChart
      accessibilityLabel={`${label}: ${summary}`}
      data={points}
      xKey="dayOffset"
      series={[{ yKey: "value", color: colors[color] }]}
      width={width - CARD_INSET}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      yDomain={scale}
      curve="monotone"
      area
      areaFill={{ fromOpacity: 0.35, toOpacity: 0 }}
      showDots={false}
      showHorizontalGridLines
      labelMinGap={LABEL_GAP}
      formatXLabel={(_dayOffset, index) => dateLabels[index]}
      formatYLabel={formatMean}
    />
  );
};

export default TrendChart;
