import { getNightDate } from "../domain/dates";
import { getNightStart, getPastPlanCutoff } from "../domain/plans";
import { needsReminder } from "../domain/reminders";
import { readPastPlans, readUpcomingPlans } from "../storage/planReads";
import { dismissCalendarSuggestion } from "./calendarSuggestions";
import { runQuery, saveRecord } from "./recordStore";
import { requestReminderPermission } from "./reminderStore";

const UPCOMING_PLAN_LIMIT = 60;

/** Returns the nearest upcoming plans from the start of the night that contains `now`. */
export const loadUpcomingPlans = (now) =>
  runQuery(readUpcomingPlans, {
    start: getNightStart(getNightDate(now)),
    limit: UPCOMING_PLAN_LIMIT,
  });

/** Returns every plan that `loadPastPlans` leaves out, earliest first. */
export const loadOpenPlans = (nightDate) =>
  runQuery(readUpcomingPlans, { start: getPastPlanCutoff(nightDate) });

export const loadPastPlans = ({ nightDate, limit, offset }) =>
  runQuery(readPastPlans, {
    cutoff: getPastPlanCutoff(nightDate),
    limit,
    offset,
  });

/** The first plan that needs a reminder brings up the permission prompt, which the save does not wait for. */
export const savePlan = async (plan) => {
  await saveRecord("Plan", plan);
  if (plan.sourceEventId) {
    await dismissCalendarSuggestion(plan.sourceEventId);
  }
  if (needsReminder(plan, Date.now())) {
    requestReminderPermission();
  }
};

export const setPlanStatus = (plan, status) =>
  saveRecord("Plan", { ...plan, status });
