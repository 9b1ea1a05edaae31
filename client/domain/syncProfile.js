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

/** Returns `syncedProfile`, with the spend and the goal of `localProfile` where it has set none. */
export const combineProfiles = (localProfile, syncedProfile) => ({
  ...syncedProfile,
  ...(!hasSpend(syncedProfile) &&
    hasSpend(localProfile) &&
    pickFields(localProfile, SPEND_FIELDS)),
  ...(hasDefaultGoal(syncedProfile) && pickFields(localProfile, GOAL_FIELDS)),
});
