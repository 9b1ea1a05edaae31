import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekStartDate,
  listDates,
} from "./dates";
import { getSum, groupItems, roundToTenth } from "./statistics";
import { countTags } from "./tagGroups";
import { listFinishedUrges } from "./urgePatterns";

const TOP_TRIGGER_COUNT = 3;

/** Counts as `freeDayCount` does: completed days since the start, without a drinking day. */
const countFreeDays = (dates, { firstDate, drinkDates }, today) =>
  dates.filter(
    (date) => date >= firstDate && date < today && !drinkDates.has(date),
  ).length;

const getMeanMood = (dailyMoods) =>
  dailyMoods.length === 0
    ? null
    : roundToTenth(
        getSum(dailyMoods.map((day) => day.moodTotal)) /
          getSum(dailyMoods.map((day) => day.entryCount)),
      );

/** Returns the WeeklyReview of each of `weekStarts`. `finishedUrgeCount` excludes abandoned urges. */
export const buildWeeklyReviews = ({
  weekStarts,
  progress,
  today,
  urges,
  dailyMoods,
}) => {
  const urgesByDate = groupItems(urges, (urge) => getLocalDate(urge.startedAt));
  const moodsByDate = groupItems(dailyMoods, (day) => day.date);

  return weekStarts.map((weekStart) => {
    const dates = listDates(weekStart, DAYS_PER_WEEK);
    const weekUrges = dates.flatMap((date) => urgesByDate.get(date) ?? []);
    return {
      weekStart,
      freeDays: countFreeDays(dates, progress, today),
      urgeCount: weekUrges.length,
      finishedUrgeCount: listFinishedUrges(weekUrges).length,
      rodeOut: weekUrges.filter((urge) => urge.outcome === "rode_out").length,
      topTriggers: countTags(weekUrges, "triggers")
        .slice(0, TOP_TRIGGER_COUNT)
        .map(({ tag }) => tag),
      avgMood: getMeanMood(
        dates.flatMap((date) => moodsByDate.get(date) ?? []),
      ),
    };
  });
};

/** Returns the first date of each week from that of `firstDate` to that of `today`. */
export const listWeekStarts = ({ firstDate, today, firstWeekday }) => {
  const firstWeekStart = getWeekStartDate(firstDate, firstWeekday);
  const weekCount =
    Math.floor(countDaysBetween(firstWeekStart, today) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(firstWeekStart, index * DAYS_PER_WEEK),
  );
};

/** Totals are comparable only if the week is over and the whole week before it was counted. */
export const canCompareWithPreviousWeek = ({ weekStart, firstDate, today }) =>
  addDays(weekStart, DAYS_PER_WEEK) <= today &&
  addDays(weekStart, -DAYS_PER_WEEK) >= firstDate;

/** Returns each figure of `review` minus that of `previousReview`. `avgMood` is null unless both have one. */
export const getWeeklyChanges = (review, previousReview) => ({
  freeDays: review.freeDays - previousReview.freeDays,
  urgeCount: review.urgeCount - previousReview.urgeCount,
  avgMood:
    review.avgMood === null || previousReview.avgMood === null
      ? null
      : roundToTenth(review.avgMood - previousReview.avgMood),
});
