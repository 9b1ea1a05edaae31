import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Card,
  Icon,
  IconButton,
  PressableBox,
  Stack,
} from "../../../components";
import { sizes, spacing } from "../../../constants/theme";
import { getEarlierDate, getMonthStartDate } from "../../../domain/dates";
import { countStatuses, listYearMonths } from "../../../domain/dayStatuses";
import { useToday } from "../../../hooks/useToday";
import { formatCount } from "../../../utils/format";
import DayLegend from "./DayLegend";
import YearDots from "./YearDots";

const getYear = (date) => Number(date.slice(0, 4));

const describeYear = (year, { freeDayCount, drinkDayCount }, isDrinkDate) =>
  [
    `${year}: ${formatCount(freeDayCount, "alcohol-free day")} and ${formatCount(drinkDayCount, "drinking day")}`,
    isDrinkDate && "Today is a drinking day",
    "Open the calendar",
  ]
    .filter(Boolean)
    .join(". ");

const YearDotsCard = ({ progress }) => {
  const navigation = useNavigation();
  const today = useToday();
  const [yearOffset, setYearOffset] = useState(0);

  const firstYear = getYear(progress.firstDate);
  const currentYear = getYear(today);
  const year = Math.max(currentYear + yearOffset, firstYear);
  const months = listYearMonths(year, progress, today);
  const statuses = months.flatMap((month) => month.statuses);
  const counts = countStatuses(statuses);
  const isDrinkDate = year === currentYear && progress.drinkDates.has(today);

  const handleOpenCalendar = () =>
    navigation.navigate("DayCalendar", {
      monthStartDate: getMonthStartDate(getEarlierDate(`${year}-12-31`, today)),
    });

  return (
    <Card style={styles.card}>
      <Stack isRow gap={null} style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {year} in dots
        </AppText>
        {firstYear < currentYear && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous year"
              variant="plain"
              isDisabled={year === firstYear}
              onPress={() => setYearOffset(year - 1 - currentYear)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next year"
              variant="plain"
              isDisabled={year === currentYear}
              onPress={() => setYearOffset(year + 1 - currentYear)}
            />
          </>
        )}
      </Stack>
      <PressableBox
        label={describeYear(year, counts, isDrinkDate)}
        onPress={handleOpenCalendar}
        style={styles.dots}
      >
        <YearDots months={months} />
        <Stack isRow style={styles.footer}>
          <DayLegend counts={counts} hasToday={statuses.includes("today")} />
          <Icon name="calendar-outline" color="muted" size={sizes.iconSmall} />
        </Stack>
      </PressableBox>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.sm },
  header: { minHeight: sizes.touchTarget, marginRight: -spacing.md },
  title: { flex: 1 },
  dots: { gap: spacing.sm },
  footer: { justifyContent: "space-between" },
});

export default YearDotsCard;
