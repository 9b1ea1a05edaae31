import { addDays, countDaysBetween } from "./dates";
import { getMean, groupItems, roundToTenth } from "./statistics";

const MIN_DAY_COUNT = 6;
const MAX_POINT_COUNT = 12;

const getMeanValue = (samples) => getMean(samples.map(({ value }) => value));

/** Averages `days` over equal intervals. Each point sits at the mean `dayOffset` of its days from the first. */
const listPoints = (days) => {
  const firstDate = days[0].date;
  const samples = days.map(({ date, value }) => ({
    dayOffset: countDaysBetween(firstDate, date),
    value,
  }));
  const spanDayCount = samples.at(-1).dayOffset + 1;
  const intervals = groupItems(samples, ({ dayOffset }) =>
    Math.floor((dayOffset * MAX_POINT_COUNT) / spanDayCount),
  );
  return [...intervals.values()].map((interval) => {
    const dayOffset = Math.round(
      getMean(interval.map((sample) => sample.dayOffset)),
    );
    return {
      dayOffset,
      date: addDays(firstDate, dayOffset),
      value: roundToTenth(getMeanValue(interval)),
    };
  });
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
