import * as v from "valibot";
import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekStartDate,
  listDates,
} from "./dates";
import { dateSchema, profileSchema } from "./schemas";

export const DEFAULT_WEEKLY_DRINK_DAY_LIMIT = 3;
export const WEEKLY_DRINK_DAY_LIMITS = [1, 2, 3, 4, 5, 6];

export const getGoalStartDate = (profile) =>
  profile.goalStartDate ?? profile.runStartDate;

/** `status` is "upcoming", "active" or "finished". Today counts as dry until a drinking day is logged. */
export const getDryMonthProgress = ({ profile, progress, today }) => {
  const startDate = getGoalStartDate(profile);
  const dates = listDates(
    startDate,
    countDaysBetween(startDate, addMonths(startDate, 1)),
  );
  const lastDate = dates.at(-1);
  const dryDates = dates.filter(
    (date) =>
      date >= progress.firstDate &&
      date <= today &&
      !progress.drinkDates.has(date),
  );

  let status = "active";
  if (today < startDate) {
    status = "upcoming";
  } else if (today > lastDate) {
    status = "finished";
  }
  return {
    status,
    startDate,
    lastDate,
    totalDayCount: dates.length,
    dryDayCount: dryDates.length,
  };
};

/** Counts this week's drinking days, and the completed weeks within the limit since the goal was chosen. */
export const getWeeklyLimitProgress = ({
  profile,
  progress,
  today,
  firstWeekday,
}) => {
  const limit = profile.weeklyDrinkDayLimit ?? DEFAULT_WEEKLY_DRINK_DAY_LIMIT;
  const firstWeekStartDate = getWeekStartDate(
    getGoalStartDate(profile),
    firstWeekday,
  );
  const weekStartDate = getWeekStartDate(today, firstWeekday);
  const completedWeekCount = Math.max(
    countDaysBetween(firstWeekStartDate, weekStartDate) / 7,
    0,
  );

  const countsByWeekIndex = new Array(completedWeekCount).fill(0);
  for (const date of progress.drinkDates) {
    if (date >= firstWeekStartDate && date < weekStartDate) {
      countsByWeekIndex[
        Math.floor(countDaysBetween(firstWeekStartDate, date) / 7)
      ] += 1;
    }
  }

  return {
    limit,
    drinkDayCount: listDates(weekStartDate, 7).filter((date) =>
      progress.drinkDates.has(date),
    ).length,
    completedWeekCount,
    onTargetWeekCount: countsByWeekIndex.filter((count) => count <= limit)
      .length,
  };
};

/** Proposes Day 1 for a person who began in the last week, and otherwise today. */
export const getDefaultDryMonthStartDate = (profile, today) =>
  profile.runStartDate > addDays(today, -7) ? profile.runStartDate : today;

export const createGoalFormSchema = (profile) =>
  v.pipe(
    v.object({
      ...v.pick(profileSchema, ["goalType", "weeklyDrinkDayLimit"]).entries,
      dryMonthStartDate: dateSchema,
    }),
    v.forward(
      v.check(
        ({ goalType, dryMonthStartDate }) =>
          goalType !== "dry_month" || dryMonthStartDate >= profile.runStartDate,
        "Choose your start date or a later day.",
      ),
      ["dryMonthStartDate"],
    ),
  );

/** Returns the Profile fields for the goal form's values. They never include `runStartDate`. */
export const getGoalFields = (
  { goalType, dryMonthStartDate, weeklyDrinkDayLimit },
  profile,
  today,
) => {
  const goalStartDates = {
    quit: null,
    dry_month: dryMonthStartDate,
    // A new limit starts a new count of weeks, so it never judges earlier ones.
    cut_down:
      profile.goalType === "cut_down" &&
      profile.weeklyDrinkDayLimit === weeklyDrinkDayLimit
        ? profile.goalStartDate
        : today,
  };
  return {
    goalType,
    goalStartDate: goalStartDates[goalType],
    weeklyDrinkDayLimit: goalType === "cut_down" ? weeklyDrinkDayLimit : null,
  };
};
