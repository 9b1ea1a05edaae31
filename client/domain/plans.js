import { createLocalInstant, getNightDate, NIGHT_BOUNDARY_HOUR } from "./dates";

const NIGHT_START_TIME = `${String(NIGHT_BOUNDARY_HOUR).padStart(2, "0")}:00`;

/** Returns the ISO timestamp at which the night of `nightDate` begins. */
export const getNightStart = (nightDate) =>
  createLocalInstant(nightDate, NIGHT_START_TIME).toISOString();

export const hasPlanPassed = (plan, now) => new Date(plan.at) <= new Date(now);

const comparePlans = (first, second) =>
  Date.parse(first.at) - Date.parse(second.at);

/** Returns the next upcoming plan of the night that contains `now`, or else its latest, or null. */
export const findTonightPlan = (plans, now) => {
  const nightDate = getNightDate(now);
  const tonightPlans = plans
    .filter(
      ({ status, at }) =>
        status === "upcoming" && getNightDate(at) === nightDate,
    )
    .sort(comparePlans);
  return (
    tonightPlans.find((plan) => !hasPlanPassed(plan, now)) ??
    tonightPlans.at(-1) ??
    null
  );
};
