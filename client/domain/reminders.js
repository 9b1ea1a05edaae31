const PLAN_REMINDER_ID_PREFIX = "plan:";

export const PLAN_REMINDER_LEAD_MS = 2 * 60 * 60_000;

/** iOS keeps 64 pending notifications, and the daily reminder takes one. */
export const PLAN_REMINDER_LIMIT = 60;

// Anyone can read a lock screen, so these hold no title, count or word about alcohol.
const PLAN_REMINDER_TEXT = "You have a plan coming up. Take a quick look.";
const DAILY_REMINDER_TEXT = "A quiet moment to check in with yourself.";

const getReminderInstant = (plan) =>
  new Date(new Date(plan.at) - PLAN_REMINDER_LEAD_MS);

export const needsReminder = (plan, now) =>
  plan.status === "upcoming" && getReminderInstant(plan) > new Date(now);

/** Returns `{ id, date, text }` for each of `plans` whose reminder is after `now`. */
export const listPlanReminders = (plans, now) =>
  plans
    .filter((plan) => needsReminder(plan, now))
    .map((plan) => ({
      id: `${PLAN_REMINDER_ID_PREFIX}${plan.id}`,
      date: getReminderInstant(plan),
      text: PLAN_REMINDER_TEXT,
    }));

/** Returns one `{ id, time, text }` for an HH:mm `reminderTime`, and none for null. */
export const listDailyReminders = (reminderTime) =>
  reminderTime
    ? [{ id: "daily", time: reminderTime, text: DAILY_REMINDER_TEXT }]
    : [];

/** Returns the id of the plan that `reminderId` belongs to, or null for the daily reminder. */
export const getReminderPlanId = (reminderId) =>
  reminderId.startsWith(PLAN_REMINDER_ID_PREFIX)
    ? reminderId.slice(PLAN_REMINDER_ID_PREFIX.length)
    : null;
