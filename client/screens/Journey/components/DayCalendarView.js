import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  MonthCalendar,
  ScrollContent,
  Stack,
} from "../../../components";
import {
  countStatuses,
  getDayStatus,
  listMonthStatuses,
} from "../../../domain/dayStatuses";
import { useProgress } from "../../../hooks/useProgress";
import { useToday } from "../../../hooks/useToday";
import { openDrinkDaySheet } from "../../../stores/drinkDaySheetStore";
import DayLegend from "./DayLegend";
import DayMarker from "./DayMarker";
import DrinkDateSheet from "./DrinkDateSheet";

const STATUS_DESCRIPTIONS = {
  free: "alcohol-free",
  drank: "drinking day",
  today: "today",
};

const DayCalendarView = ({ monthStartDate, onChangeMonth }) => {
  const navigation = useNavigation();
  const progress = useProgress();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(null);
  const statuses = listMonthStatuses(monthStartDate, progress, today);

  const getDay = (date) => {
    const status = getDayStatus(date, progress, today);
    return {
      marker: <DayMarker status={status} />,
      description: STATUS_DESCRIPTIONS[status],
    };
  };

  const handleSelectDate = (date) =>
    progress.drinkDates.has(date)
      ? setSelectedDate(date)
      : openDrinkDaySheet({ date });

  const handleEdit = (drinkDayId) => {
    setSelectedDate(null);
    navigation.navigate("DrinkDayEditor", { drinkDayId });
  };

  return (
    <ScrollContent>
      <MonthCalendar
        monthStartDate={monthStartDate}
        minDate={progress.firstDate}
        maxDate={today}
        selectedDate={selectedDate}
        getDay={getDay}
        onChangeMonth={onChangeMonth}
        onSelectDate={handleSelectDate}
      />
      <Stack gap="sm" style={styles.notes}>
        <DayLegend
          counts={countStatuses(statuses)}
          hasToday={statuses.includes("today")}
        />
        <AppText variant="small" align="center">
          Tap a day to log a drinking day, or to change one.
        </AppText>
      </Stack>
      {selectedDate && (
        <DrinkDateSheet
          date={selectedDate}
          onEdit={handleEdit}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  notes: { alignItems: "center" },
});

export default DayCalendarView;
