import { StyleSheet, View } from "react-native";
import { colors, getTint, radii, sizes, spacing } from "../constants/theme";
import {
  addDays,
  addMonths,
  countDaysBetween,
  countDaysInMonth,
  getWeekStartDate,
  listDates,
} from "../domain/dates";
import { formatDate } from "../utils/format";
import { getLocale } from "../utils/locale";
import AppText from "./AppText";
import Card from "./Card";
import IconButton from "./IconButton";
import PressableBox from "./PressableBox";

const MAX_DAY_FONT_SCALE = 1.3;

/**
 * The month that starts on `monthStartDate`, limited to `minDate` (optional) through `maxDate`.
 * `getDay(date)` returns `{ marker, description }`: an element drawn under the number, and its spoken text.
 */
const MonthCalendar = ({
  monthStartDate,
  minDate,
  maxDate,
  selectedDate,
  getDay,
  onChangeMonth,
  onSelectDate,
}) => {
  const gridStartDate = getWeekStartDate(
    monthStartDate,
    getLocale().firstWeekday,
  );
  const leadingCellCount = countDaysBetween(gridStartDate, monthStartDate);
  const isInRange = (date) => date <= maxDate && (!minDate || date >= minDate);

  const renderDay = (date) => {
    const { marker, description } = getDay(date);
    return (
      <PressableBox
        key={date}
        label={[
          formatDate(date),
          description,
          date === selectedDate && "selected",
        ]
          .filter(Boolean)
          .join(", ")}
        isDisabled={!isInRange(date)}
        onPress={() => onSelectDate(date)}
        style={[
          styles.cell,
          styles.day,
          date === selectedDate && styles.selectedDay,
        ]}
      >
        <AppText maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
          {Number(date.slice(8))}
        </AppText>
        <View style={styles.marker}>{marker}</View>
      </PressableBox>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          isDisabled={!isInRange(addDays(monthStartDate, -1))}
          onPress={() => onChangeMonth(addMonths(monthStartDate, -1))}
        />
        <AppText
          variant="heading"
          role="heading"
          align="center"
          style={styles.title}
        >
          {formatDate(monthStartDate, { month: "long", year: "numeric" })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          isDisabled={!isInRange(addMonths(monthStartDate, 1))}
          onPress={() => onChangeMonth(addMonths(monthStartDate, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {listDates(gridStartDate, 7).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="muted"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, { weekday: "narrow" })}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {listDates(gridStartDate, leadingCellCount).map((date) => (
          <View key={date} style={styles.cell} />
        ))}
        {listDates(monthStartDate, countDaysInMonth(monthStartDate)).map(
          renderDay,
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // Rounded down from one seventh, so that layout rounding never wraps the seventh cell.
  cell: { width: "14.28%", minWidth: 0 },
  day: {
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: sizes.outline,
    borderColor: colors.card,
  },
  selectedDay: {
    backgroundColor: getTint("primary"),
    borderColor: colors.primary,
  },
  marker: {
    height: sizes.icon,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default MonthCalendar;
