import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  DateField,
  Icon,
  IconButton,
  PressableBox,
} from "../../../components";
import { sizes, spacing } from "../../../constants/theme";
import { addDays, DAYS_PER_WEEK } from "../../../domain/dates";
import { formatDayAndMonth } from "../../../utils/format";

/** Steps through the weeks from `minDate` to `today`. `onChange` receives any date in the chosen week. */
const WeekSelector = ({ date, weekStart, minDate, today, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
  const isCurrentWeek = nextWeekStart > today;
  const title = isCurrentWeek
    ? "This week"
    : `Week of ${formatDayAndMonth(weekStart, today)}`;

  return (
    <>
      <View style={styles.row}>
        <PressableBox
          label={`${title}, choose another week`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.titleButton}
        >
          <AppText variant="label" color="primary" style={styles.title}>
            {title}
          </AppText>
          <Icon
            name={isPickerOpen ? "chevron-up" : "chevron-down"}
            color="primary"
            size={sizes.iconSmall}
          />
        </PressableBox>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          variant="plain"
          isDisabled={weekStart <= minDate}
          onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next week"
          variant="plain"
          isDisabled={isCurrentWeek}
          onPress={() => onChange(nextWeekStart)}
        />
      </View>
      {isPickerOpen && (
        <DateField
          label="Go to"
          value={date}
          minDate={minDate}
          maxDate={today}
          onChange={onChange}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  titleButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});

export default WeekSelector;
