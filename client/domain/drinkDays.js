import * as v from "valibot";
import { getEarlierDate, getNightDate } from "./dates";
import { dateSchema, drinkDaySchema, FUTURE_DATE_MESSAGE } from "./schemas";

/** Before 04:00 this is yesterday, unless yesterday precedes the start date. */
export const getProposedDrinkDate = ({ profile, now, today }) => {
  const nightDate = getNightDate(now);
  return nightDate < profile.runStartDate ? today : nightDate;
};

/** Returns the preselected `resetStreak`, or null if the user must choose. */
export const getDefaultResetStreak = (profile) =>
  profile.goalType === "quit" ? null : false;

/** `savedDate` is the date of the record being edited, which stays valid even outside the allowed range. */
export const createDrinkDayFormSchema = ({ profile, today, savedDate }) =>
  v.object({
    date: v.pipe(
      dateSchema,
      v.check(
        (date) => date === savedDate || date <= today,
        FUTURE_DATE_MESSAGE,
      ),
      v.check(
        (date) =>
          date === savedDate ||
          date >= getEarlierDate(profile.runStartDate, today),
        "That is before your start date, so there is nothing to log.",
      ),
    ),
    resetStreak: v.boolean("Choose whether to keep or reset your count."),
    note: drinkDaySchema.entries.note,
  });

export const findDrinkDay = (drinkDays, date) =>
  drinkDays.find((drinkDay) => drinkDay.date === date);
