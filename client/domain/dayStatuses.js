import { countDaysInMonth, getEarlierDate } from "./dates";

const MONTHS_PER_YEAR = 12;

const padNumber = (number) => String(number).padStart(2, "0");

/** Returns "drank", "today", "future", "beforeStart" or "free". Only a completed day is "free". */
export const getDayStatus = (date, progress, today) => {
  if (progress.drinkDates.has(date)) {
    return "drank";
  }
  if (date === today) {
    return "today";
  }
  if (date > today) {
    return "future";
  }
  return date < progress.firstDate ? "beforeStart" : "free";
};

/** Returns the status of each day of the month that starts on `monthStartDate`. */
export const listMonthStatuses = (monthStartDate, progress, today) =>
  Array.from({ length: countDaysInMonth(monthStartDate) }, (_, index) =>
    getDayStatus(
      monthStartDate.slice(0, 8) + padNumber(index + 1),
      progress,
      today,
    ),
  );

/** Returns `{ monthStartDate, statuses }` for each month of `year`. */
export const listYearMonths = (year, progress, today) =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const monthStartDate = `${year}-${padNumber(index + 1)}-01`;
    return {
      monthStartDate,
      statuses: listMonthStatuses(monthStartDate, progress, today),
    };
  });

export const countStatuses = (statuses) => ({
  freeDayCount: statuses.filter((status) => status === "free").length,
  drinkDayCount: statuses.filter((status) => status === "drank").length,
});

/** Returns the records that `getProgress` counts on `date`, including those ahead of `today` after travel west. */
export const filterDrinkDaysByDate = ({ profile, drinkDays, date, today }) =>
  drinkDays.filter(
    (drinkDay) =>
      drinkDay.date >= profile.runStartDate &&
      getEarlierDate(drinkDay.date, today) === date,
  );
