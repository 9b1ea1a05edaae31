import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { applyOpacity, colors, spacing } from "../../../constants/theme";
import { formatNumber } from "../../../utils/format";
import { getLocale } from "../../../utils/locale";
import { formatWeekday } from "../insightText";

const CELL_HEIGHT = 28;
const CELL_RADIUS = 8;
const LABEL_FLEX = 2.8;

const MIN_OPACITY = 0.15;
// Light text loses its contrast of 4.5 above this opacity.
const MAX_OPACITY_BELOW_PEAK = 0.55;

const PERIOD_LABELS = {
  morning: "Morning",
  afternoon: "Afternoon",
  evening: "Evening",
  night: "Night",
};

const getCellColor = (count, maxCount) => {
  if (count === 0) {
    return colors.track;
  }
  const opacity =
    MIN_OPACITY + ((MAX_OPACITY_BELOW_PEAK - MIN_OPACITY) * count) / maxCount;
  return applyOpacity(colors.secondaryDeep, count === maxCount ? 1 : opacity);
};

/** A cell fits three characters. */
const formatCellCount = (count) =>
  count < 1000 ? formatNumber(count) : `${formatNumber(count / 1000)}k`;

const describeCells = (rows, weekdays) =>
  weekdays
    .flatMap((weekday) =>
      rows
        .filter(({ counts }) => counts[weekday] > 0)
        .map(
          ({ period, counts }) =>
            `${formatWeekday(weekday)} ${period} ${counts[weekday]}`,
        ),
    )
    .join(", ");

const UrgeHeatmap = ({ rows }) => {
  const weekdays = rows[0].counts.map(
    (_, index) => (getLocale().firstWeekday + index) % 7,
  );
  const maxCount = Math.max(...rows.flatMap(({ counts }) => counts));

  const renderCell = (count, weekday) => (
    <View
      key={weekday}
      style={[styles.cell, { backgroundColor: getCellColor(count, maxCount) }]}
    >
      {count > 0 && (
        <AppText
          variant="caption"
          color={count === maxCount ? "onSecondary" : "strong"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCellCount(count)}
        </AppText>
      )}
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Cravings by day and time: ${describeCells(rows, weekdays)}`}
      style={styles.grid}
    >
      <View style={styles.row}>
        <View style={styles.label} />
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, "narrow")}
          </AppText>
        ))}
      </View>
      {rows.map(({ period, counts }) => (
        <View key={period} style={styles.row}>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {PERIOD_LABELS[period]}
          </AppText>
          {weekdays.map((weekday) => renderCell(counts[weekday], weekday))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flex: LABEL_FLEX },
  weekday: { flex: 1 },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CELL_RADIUS,
  },
});

export default UrgeHeatmap;
