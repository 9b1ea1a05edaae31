import { getProgress } from "../../client/domain/progress";
import { createDrinkDay, createProfile } from "./factories";

/** Returns `getProgress` for a profile with drinking days on `loggedDates` and `resetDates`. */
export const createProgress = ({
  runStartDate = "2027-01-10",
  today = "2027-01-20",
  loggedDates = [],
  resetDates = [],
} = {}) =>
  getProgress({
    profile: createProfile({ runStartDate }),
    drinkDays: [
      ...loggedDates.map((date) => createDrinkDay({ date })),
      ...resetDates.map((date) => createDrinkDay({ date, resetStreak: true })),
    ],
    today,
  });
