import { addDays, countDaysBetween, getEarlierDate } from "./dates";

/**
 * Returns one `{ date, isReset }` per drinking date, in ascending order.
 * A date after `today`, left by travel west, counts as `today`.
 */
const listDrinkDates = ({ profile, drinkDays, today }) => {
  const isResetByDate = new Map();
  for (const drinkDay of drinkDays) {
    if (drinkDay.date >= profile.runStartDate) {
      const date = getEarlierDate(drinkDay.date, today);
      isResetByDate.set(date, isResetByDate.get(date) || drinkDay.resetStreak);
    }
  }
  return [...isResetByDate.keys()]
    .sort()
    .map((date) => ({ date, isReset: isResetByDate.get(date) }));
};

const createRun = ({ startDate, resetDate, loggedDates, today }) => {
  const lastDate = resetDate ?? today;
  const elapsedDayCount = countDaysBetween(startDate, lastDate) + 1;
  const earlierLoggedDates = loggedDates.filter((date) => date < lastDate);
  return {
    startDate,
    resetDate,
    loggedDates,
    dayCount: resetDate ? elapsedDayCount - 1 : elapsedDayCount,
    // Includes the reset date, so a badge earned that morning is kept.
    milestoneDayCount: elapsedDayCount - earlierLoggedDates.length,
  };
};

const listRuns = ({ firstDate, drinkDates, today }) => {
  const runs = [];
  let startDate = firstDate;
  let loggedDates = [];
  for (const { date, isReset } of drinkDates) {
    if (isReset) {
      runs.push(createRun({ startDate, resetDate: date, loggedDates, today }));
      startDate = addDays(date, 1);
      loggedDates = [];
    } else {
      loggedDates.push(date);
    }
  }
  return [
    ...runs,
    createRun({ startDate, resetDate: null, loggedDates, today }),
  ];
};

/** Returns the highest consecutive day number reached in each interval between the logged dates of `run`. */
const listConsecutiveDayCounts = (run, today) => {
  const boundaries = [addDays(run.startDate, -1), ...run.loggedDates, today];
  return boundaries
    .slice(1)
    .map((date, index) => countDaysBetween(boundaries[index], date));
};

/** Returns the usual spend on one day, or null while an input is unset. */
export const getDailySpend = ({ unitsPerDay, unitsPerDrink, costPerDrink }) =>
  unitsPerDay && unitsPerDrink && costPerDrink
    ? (unitsPerDay / unitsPerDrink) * costPerDrink
    : null;

/** Derives every count from the records. docs/counting.md defines the fields of the result. */
export const getProgress = ({ profile, drinkDays, today }) => {
  const firstDate = getEarlierDate(profile.runStartDate, today);
  const drinkDates = listDrinkDates({ profile, drinkDays, today });
  const runs = listRuns({ firstDate, drinkDates, today });
  const currentRun = runs.at(-1);
  const consecutiveDayCounts = listConsecutiveDayCounts(currentRun, today);
  const earlierDrinkDates = drinkDates.filter(({ date }) => date < today);
  const freeDayCount =
    countDaysBetween(firstDate, today) - earlierDrinkDates.length;
  const dailySpend = getDailySpend(profile);

  return {
    isCuttingDown: profile.goalType === "cut_down",
    firstDate,
    drinkDates: new Set(drinkDates.map(({ date }) => date)),
    runs,
    currentRun,
    dayCount: currentRun.dayCount,
    consecutiveDayCount: consecutiveDayCounts.at(-1),
    highestConsecutiveDayCount: Math.max(...consecutiveDayCounts),
    freeDayCount,
    unitsSkipped: profile.unitsPerDay
      ? freeDayCount * profile.unitsPerDay
      : null,
    moneySaved: dailySpend === null ? null : freeDayCount * dailySpend,
  };
};
