// `urges` are Urge records, earliest first. A result whose `missingCount` is above 0 needs that
// many more samples before it supports a conclusion, and has no other field.
import {
  addDays,
  createLocalInstant,
  getLocalDate,
  getWeekday,
  listDates,
  NIGHT_BOUNDARY_HOUR,
} from "./dates";
import { HELPED_TYPES } from "./schemas";
import { getSum } from "./statistics";
import { countTags } from "./tagGroups";
import { getTrend } from "./trend";

const MIN_URGE_COUNT = 5;
const MIN_CLUSTER_SIZE = 3;
const MIN_CELL_SHARE = 0.2;
const MIN_PERIOD_SHARE = 0.5;
const MIN_INTENSITY_CHANGE = 1;
const MAX_TRIGGER_COUNT = 5;

/** The local hour at which each period starts, and the time proposed for a plan in it. */
const DAY_PERIODS = [
  { period: "morning", startHour: NIGHT_BOUNDARY_HOUR, planTime: "09:00" },
  { period: "afternoon", startHour: 12, planTime: "14:00" },
  { period: "evening", startHour: 17, planTime: "18:00" },
  { period: "night", startHour: 22, planTime: "22:00" },
];

const getMissingCount = (urges) => Math.max(MIN_URGE_COUNT - urges.length, 0);

export const listFinishedUrges = (urges) =>
  urges.filter(({ outcome }) => outcome !== "abandoned");

/** An urge before the night boundary belongs to the night of the previous weekday. */
const getTimeSlot = ({ startedAt }) => {
  const instant = new Date(startedAt);
  const hour = instant.getHours();
  const dayPeriod = DAY_PERIODS.findLast(({ startHour }) => startHour <= hour);
  return dayPeriod
    ? { weekday: instant.getDay(), period: dayPeriod.period }
    : { weekday: (instant.getDay() + 6) % 7, period: "night" };
};

/** Returns the candidate that has the single highest `count`, if it is large enough to be a pattern. */
const findPeak = (candidates, minCount) => {
  const [first, second] = [...candidates].sort(
    (left, right) => right.count - left.count,
  );
  return first.count > second.count &&
    first.count >= Math.max(minCount, MIN_CLUSTER_SIZE)
    ? first
    : null;
};

/** Prefers one weekday and period, then one period on any weekday, whose `weekday` is null. */
const findCluster = (rows, urgeCount) =>
  findPeak(
    rows.flatMap(({ period, counts }) =>
      counts.map((count, weekday) => ({ period, weekday, count })),
    ),
    urgeCount * MIN_CELL_SHARE,
  ) ??
  findPeak(
    rows.map(({ period, counts }) => ({
      period,
      weekday: null,
      count: getSum(counts),
    })),
    urgeCount * MIN_PERIOD_SHARE,
  );

/** Returns one row per period, with `counts` indexed by weekday from Sunday, and the `cluster` or null. */
export const getUrgeTimes = (urges) => {
  const missingCount = getMissingCount(urges);
  if (missingCount > 0) {
    return { missingCount };
  }
  const rows = DAY_PERIODS.map(({ period }) => ({
    period,
    counts: Array(7).fill(0),
  }));
  for (const { weekday, period } of urges.map(getTimeSlot)) {
    rows.find((row) => row.period === period).counts[weekday] += 1;
  }
  return {
    missingCount,
    urgeCount: urges.length,
    rows,
    cluster: findCluster(rows, urges.length),
  };
};

/** Returns the first `Date` after `now` on which a plan for `cluster` can start. */
export const getNextClusterInstant = ({ weekday, period }, now) => {
  const { planTime } = DAY_PERIODS.find((other) => other.period === period);
  const today = getLocalDate(now);
  const firstDate =
    createLocalInstant(today, planTime) > now ? today : addDays(today, 1);
  const date = listDates(firstDate, 7).find(
    (candidate) => weekday === null || getWeekday(candidate) === weekday,
  );
  return createLocalInstant(date, planTime);
};

export const getIntensityTrend = (urges) =>
  getTrend(
    urges
      .filter(({ intensity }) => intensity !== null)
      .map(({ startedAt, intensity }) => ({
        date: getLocalDate(startedAt),
        value: intensity,
      })),
    MIN_INTENSITY_CHANGE,
  );

/** Ranks the triggers. `urgeCount` counts the urges that name one. */
export const getTriggerRanking = (urges) => {
  const taggedUrges = urges.filter(({ triggers }) => triggers.length > 0);
  const missingCount = getMissingCount(taggedUrges);
  if (missingCount > 0) {
    return { missingCount };
  }
  return {
    missingCount,
    urgeCount: taggedUrges.length,
    triggers: countTags(taggedUrges, "triggers").slice(0, MAX_TRIGGER_COUNT),
  };
};

/** Ranks what helped. Abandoned urges are left out of every figure. */
export const getHelpRanking = (urges) => {
  const finishedUrges = listFinishedUrges(urges);
  const missingCount = getMissingCount(finishedUrges);
  if (missingCount > 0) {
    return { missingCount };
  }
  return {
    missingCount,
    urgeCount: finishedUrges.length,
    rodeOutCount: finishedUrges.filter(({ outcome }) => outcome === "rode_out")
      .length,
    helpedTypes: HELPED_TYPES.map((type) => ({
      type,
      count: finishedUrges.filter(({ helped }) => helped.includes(type)).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
  };
};
