import {
  addDays,
  createLocalInstant,
  getLocalDate,
  getLocalTime,
  getNightDate,
  getWeekday,
  NIGHT_BOUNDARY_HOUR,
} from "./dates";

const NIGHT_START_TIME = `${String(NIGHT_BOUNDARY_HOUR).padStart(2, "0")}:00`;
const EVENING_START_TIME = "17:00";
const HALF_HOUR_MS = 30 * 60_000;

/** The number of nights for which a plan with no outcome stays above the past plans. */
const OUTCOME_PROMPT_NIGHT_COUNT = 7;

export const DEFAULT_PLAN_TIME = "19:00";

/** Returns the ISO timestamp at which the night of `nightDate` begins. */
export const getNightStart = (nightDate) =>
  createLocalInstant(nightDate, NIGHT_START_TIME).toISOString();

/** Returns the ISO timestamp before which every plan is listed as past, whatever its status. */
export const getPastPlanCutoff = (nightDate) =>
  getNightStart(addDays(nightDate, -OUTCOME_PROMPT_NIGHT_COUNT));

export const hasPlanPassed = (plan, now) => new Date(plan.at) <= new Date(now);

export const needsOutcome = (plan, now) =>
  plan.status === "upcoming" && hasPlanPassed(plan, now);

/** Returns true if `instant` is after dusk in the night of `nightDate`. */
export const isAfterDusk = (instant, nightDate) =>
  getNightDate(instant) === nightDate &&
  new Date(instant) >= createLocalInstant(nightDate, EVENING_START_TIME);

export const comparePlans = (first, second) =>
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

/** Returns tonight's plan, or else the first of the sorted `upcomingPlans` after `now`, or null. */
export const findNextPlan = (upcomingPlans, now) =>
  findTonightPlan(upcomingPlans, now) ??
  upcomingPlans.find((plan) => !hasPlanPassed(plan, now)) ??
  null;

/** Returns this evening, or the next half hour once the evening has begun. */
const getDefaultPlanInstant = (now) => {
  const evening = createLocalInstant(getLocalDate(now), DEFAULT_PLAN_TIME);
  const nextHalfHour = (Math.floor(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  return new Date(Math.max(evening, nextHalfHour)).toISOString();
};

export const createEmptyPlan = (now) => ({
  title: "",
  at: getDefaultPlanInstant(now),
  type: "event",
  drinkChoice: null,
  sayNoLines: [],
  menu: null,
  futureNote: null,
  ifThen: [],
  sourceEventId: null,
  status: "upcoming",
});

/** Returns a copy of `plan`, without its id, at the next occurrence of its weekday and time. */
export const repeatPlan = ({ id: _id, ...plan }, now) => {
  const earliestInstant = new Date(Math.max(Date.parse(plan.at), now));
  const earliestDate = getLocalDate(earliestInstant);
  const dayOffset =
    (getWeekday(getLocalDate(plan.at)) - getWeekday(earliestDate) + 7) % 7;
  const at = [dayOffset, dayOffset + 7]
    .map((dayCount) =>
      createLocalInstant(
        addDays(earliestDate, dayCount),
        getLocalTime(plan.at),
      ),
    )
    .find((instant) => instant > earliestInstant);
  return {
    ...plan,
    at: at.toISOString(),
    sourceEventId: null,
    status: "upcoming",
  };
};
