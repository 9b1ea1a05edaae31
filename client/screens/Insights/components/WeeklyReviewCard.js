import { useState } from "react";
import { Card, QueryFallback } from "../../../components";
import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getWeekStartDate,
} from "../../../domain/dates";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { loadWeeklyComparison } from "../../../stores/weeklyReviews";
import { getLocale } from "../../../utils/locale";
import { useInsightQuery } from "../useInsightQuery";
import WeekSelector from "./WeekSelector";
import WeekSummary from "./WeekSummary";

const clampDate = (date, minDate, maxDate) =>
  date < minDate ? minDate : getEarlierDate(date, maxDate);

/** Opens on the latest completed week, or on the current one if it is the first. */
const WeeklyReviewCard = () => {
  const today = useToday();
  const { runStartDate } = useProfile();
  const [selectedDate, setSelectedDate] = useState(null);
  const { firstWeekday } = getLocale();
  const minDate = getEarlierDate(runStartDate, today);
  const date = clampDate(
    selectedDate ?? addDays(today, -DAYS_PER_WEEK),
    minDate,
    today,
  );
  const weekStart = getWeekStartDate(date, firstWeekday);
  const query = useInsightQuery(loadWeeklyComparison, { weekStart, today });

  return (
    <Card>
      <WeekSelector
        date={date}
        weekStart={weekStart}
        minDate={minDate}
        today={today}
        onChange={setSelectedDate}
      />
      {query.data ? (
        <WeekSummary
          {...query.data}
          isCurrentWeek={
            query.data.review.weekStart ===
            getWeekStartDate(today, firstWeekday)
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
};

export default WeeklyReviewCard;
