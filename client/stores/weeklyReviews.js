import { addDays, DAYS_PER_WEEK } from "../domain/dates";
import { getProgress } from "../domain/progress";
import {
  buildWeeklyReviews,
  canCompareWithPreviousWeek,
  getWeeklyChanges,
  listWeekStarts,
} from "../domain/weeklyReview";
import { readUrgesInDateRange } from "../storage/insightReads";
import { readDailyMoods } from "../storage/journalReads";
import { getLocale } from "../utils/locale";
import { useClockStore } from "./clockStore";
import { createStore } from "./createStore";
import { runQuery, useRecordStore } from "./recordStore";

const useReviewCacheStore = createStore({ cache: null });

/** Returns the cache for the current records, date and time zone. A change to any of them replaces it. */
const getCache = () => {
  const { profile, drinkDays, changeCounts } = useRecordStore.getState();
  const { today } = useClockStore.getState();
  const key = JSON.stringify([
    changeCounts,
    today,
    new Date().getTimezoneOffset(),
  ]);
  if (useReviewCacheStore.getState().cache?.key !== key) {
    const progress = getProgress({ profile, drinkDays, today });
    useReviewCacheStore.setState({
      cache: { key, today, progress, reviewsByWeekStart: new Map() },
    });
  }
  return useReviewCacheStore.getState().cache;
};

const readWeekRecords = async (connection, range) => ({
  urges: await readUrgesInDateRange(connection, range),
  dailyMoods: await readDailyMoods(connection, range),
});

/** Returns the review of each of the ascending `weekStarts`, and computes those not in `cache`. */
const loadReviews = async (cache, weekStarts) => {
  const { today, progress, reviewsByWeekStart } = cache;
  const missingWeekStarts = weekStarts.filter(
    (weekStart) => !reviewsByWeekStart.has(weekStart),
  );
  if (missingWeekStarts.length > 0) {
    const records = await runQuery(readWeekRecords, {
      start: missingWeekStarts[0],
      end: addDays(missingWeekStarts.at(-1), DAYS_PER_WEEK),
    });
    buildWeeklyReviews({
      weekStarts: missingWeekStarts,
      progress,
      today,
      ...records,
    }).forEach((review) => reviewsByWeekStart.set(review.weekStart, review));
  }
  return weekStarts.map((weekStart) => reviewsByWeekStart.get(weekStart));
};

/** Returns the `review` of one week, and its `changes` from the week before, or null if not comparable. */
export const loadWeeklyComparison = async ({ weekStart }) => {
  const cache = getCache();
  const [previousReview, review] = await loadReviews(cache, [
    addDays(weekStart, -DAYS_PER_WEEK),
    weekStart,
  ]);
  const isComparable = canCompareWithPreviousWeek({
    weekStart,
    firstDate: cache.progress.firstDate,
    today: cache.today,
  });
  return {
    review,
    changes: isComparable ? getWeeklyChanges(review, previousReview) : null,
  };
};

/** Returns every WeeklyReview from the start date to this week, earliest first. It needs no entitlement. */
export const loadWeeklyReviews = async () => {
  if (!useRecordStore.getState().profile) {
    return [];
  }
  const cache = getCache();
  return loadReviews(
    cache,
    listWeekStarts({
      firstDate: cache.progress.firstDate,
      today: cache.today,
      firstWeekday: getLocale().firstWeekday,
    }),
  );
};
