import { addDays, countDaysBetween } from "./dates";
import { getMean, groupItems, roundToTenth } from "./statistics";

const MIN_DAY_COUNT = 6;
const MAX_POINT_COUNT = 12;

const getMeanValue = (samples) => getMean(samples.map(({ value }) => value));

/** Averages `days` over equal intervals. `dayOffset` is the distance of an interval from the first. */
const listPoints = (days) => {
  const firstDate = days[0].date;
  const spanDayCount = countDaysBetween(firstDate, days.at(-1).date) + 1;
  const intervalDayCount = Math.ceil(spanDayCount / MAX_POINT_COUNT);
  const daysByOffset = groupItems(days, ({ date }) => {
    const dayOffset = countDaysBetween(firstDate, date);
    return dayOffset - (dayOffset % intervalDayCount);
  });
  return [...daysByOffset].map(([dayOffset, intervalDays]) => ({
    dayOffset,
    date: addDays(firstDate, dayOffset),
    value: roundToTenth(getMeanValue(intervalDays)),
  }));
};

const getDirection = (change, minChange) => {
  if (Math.abs(change) < minChange) {
    return "steady";
  }
  return change > 0 ? "rising" : "falling";
};

/**
 * Compares the earlier half of the days in `samples` (`{ date, value }`, earliest first) with the
 * later half. Each day has equal weight, and a change below `minChange` is "steady".
 * Returns only `missingCount`, in days, while it is above 0.
 */
export const getTrend = (samples, minChange) => {
  const days = [...groupItems(samples, ({ date }) => date)].map(
    ([date, daySamples]) => ({ date, value: getMeanValue(daySamples) }),
  );
  if (days.length < MIN_DAY_COUNT) {
    return { missingCount: MIN_DAY_COUNT - days.length };
  }
  const halfCount = Math.floor(days.length / 2);
  const earlierMean = roundToTenth(getMeanValue(days.slice(0, halfCount)));
  const laterMean = roundToTenth(getMeanValue(days.slice(-halfCount)));
  return {
    missingCount: 0,
    direction: getDirection(roundToTenth(laterMean - earlierMean), minChange),
    earlierMean,
    laterMean,
    points: listPoints(days),
  };
};
