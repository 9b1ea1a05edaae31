const SPEND_FIELDS = [
  "costPerDrink",
  "currency",
  "unitsPerDay",
  "unitsPerDrink",
  "gramsPerUnit",
];
const GOAL_FIELDS = ["goalType", "goalStartDate", "weeklyDrinkDayLimit"];

const pickFields = (profile, fields) =>
  Object.fromEntries(fields.map((field) => [field, profile[field]]));

const hasSpend = (profile) =>
  profile.costPerDrink !== null || profile.unitsPerDay !== null;

const hasDefaultGoal = (profile) => profile.goalType === "quit";

/** Returns `preferredProfile`, with the spend and the goal of `fallbackProfile` where it has set none. */
export const combineProfiles = (fallbackProfile, preferredProfile) => ({
  ...preferredProfile,
  ...(!hasSpend(preferredProfile) &&
    hasSpend(fallbackProfile) &&
    pickFields(fallbackProfile, SPEND_FIELDS)),
  ...(hasDefaultGoal(preferredProfile) &&
    pickFields(fallbackProfile, GOAL_FIELDS)),
});
