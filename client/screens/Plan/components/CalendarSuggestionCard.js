import { useNavigation } from "@react-navigation/native";
import { Button, NoticeCard } from "../../../components";
import { getSuggestedPlanValues } from "../../../domain/calendarSuggestions";
import { countDaysBetween, getLocalDate } from "../../../domain/dates";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useToday } from "../../../hooks/useToday";
import {
  dismissCalendarSuggestion,
  restoreCalendarSuggestion,
} from "../../../stores/calendarSuggestions";
import { formatDate, formatDayAndMonth } from "../../../utils/format";
import { showUndoToast } from "../../../utils/toast";

/** Returns "today", "tomorrow", "on Saturday" or, from a week ahead, "on 24 May". */
const describeDate = (date, today) => {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 2) {
    return dayCount === 1 ? "tomorrow" : "today";
  }
  return dayCount < 7
    ? `on ${formatDate(date, { weekday: "long" })}`
    : `on ${formatDayAndMonth(date, today)}`;
};

const CalendarSuggestionCard = ({ suggestion, onChange }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { label, at, eventTitle, sourceEventId } = suggestion;
  const title = `${label} ${describeDate(getLocalDate(at), today)}`;

  const [handleDismiss] = useAsyncAction(async () => {
    await dismissCalendarSuggestion(sourceEventId);
    onChange();
    showUndoToast("Heads-up dismissed.", async () => {
      await restoreCalendarSuggestion(sourceEventId);
      onChange();
    });
  });

  return (
    <NoticeCard
      icon="calendar-outline"
      title={title}
      message={`From your calendar: ${eventTitle}`}
    >
      <Button
        variant="text"
        color="muted"
        label="Dismiss"
        accessibilityLabel={`Dismiss: ${title}`}
        onPress={handleDismiss}
      />
      <Button
        isCompact
        variant="tonal"
        color="secondary"
        label="Make a plan"
        accessibilityLabel={`Make a plan: ${title}`}
        onPress={() =>
          navigation.navigate("PlanEditor", {
            initialValues: getSuggestedPlanValues(suggestion),
          })
        }
      />
    </NoticeCard>
  );
};

export default CalendarSuggestionCard;
