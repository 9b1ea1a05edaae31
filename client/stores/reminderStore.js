import { Mutex } from "async-mutex";
import {
  listDailyReminders,
  listPlanReminders,
  PLAN_REMINDER_LEAD_MS,
  PLAN_REMINDER_LIMIT,
} from "../domain/reminders";
import { readUpcomingPlans } from "../storage/planReads";
import { subscribeToResume } from "../utils/appState";
import { createStore } from "./createStore";
import { getServices } from "./dependencies";
import { runQuery, subscribeToRecords } from "./recordStore";
import { updateSettings, useSettingsStore } from "./settingsStore";

/** `permission` is "undetermined", "granted", "denied", or null until it has been read. */
export const useReminderStore = createStore({
  permission: null,
  hasFailed: false,
});

const schedulerMutex = new Mutex();

const loadPlanReminders = async () => {
  const plans = await runQuery(readUpcomingPlans, {
    start: new Date(Date.now() + PLAN_REMINDER_LEAD_MS).toISOString(),
    limit: PLAN_REMINDER_LIMIT,
  });
  return listPlanReminders(plans, Date.now());
};

// Unchanged reminders are scheduled again too. Android drops its alarms on a force stop,
// and keeps the next daily one in the time zone in which it was scheduled.
const replaceScheduledReminders = async (notifications) => {
  const planReminders = await loadPlanReminders();
  const dailyReminders = listDailyReminders(
    useSettingsStore.getState().reminderTime,
  );
  const expectedIds = [...planReminders, ...dailyReminders].map(({ id }) => id);

  for (const id of await notifications.listScheduledIds()) {
    if (!expectedIds.includes(id)) {
      await notifications.cancel(id);
    }
  }
  for (const { id, time, text } of dailyReminders) {
    await notifications.scheduleDailyReminder(id, time, text);
  }
  for (const { id, date, text } of planReminders) {
    await notifications.schedule(id, date, text);
  }
};

/** Makes the scheduled reminders match the plans and `reminderTime`. A failure sets `hasFailed`. */
export const reconcileReminders = () =>
  schedulerMutex.runExclusive(async () => {
    const { notifications } = getServices();
    try {
      const permission = await notifications.getPermission();
      useReminderStore.setState({ permission });
      await (permission === "granted"
        ? replaceScheduledReminders(notifications)
        : notifications.cancelAll());
      useReminderStore.setState({ hasFailed: false });
    } catch {
      useReminderStore.setState({ hasFailed: true });
    }
  });

/** Shows the system prompt, unless the user has already answered it. A failure sets `hasFailed`. */
export const requestReminderPermission = async () => {
  if (useReminderStore.getState().permission !== "undetermined") {
    return;
  }
  try {
    await getServices().notifications.requestPermission();
    await reconcileReminders();
  } catch {
    useReminderStore.setState({ hasFailed: true });
  }
};

/** Asks for permission if a plan needs a reminder. For plans that arrive by restore or sync. */
export const requestPermissionForPlans = async () => {
  if ((await loadPlanReminders()).length > 0) {
    requestReminderPermission();
  }
};

/** `reminderTime` is HH:mm, or null for no daily reminder. */
export const setDailyReminderTime = async (reminderTime) => {
  await updateSettings({ reminderTime });
  if (reminderTime) {
    await requestReminderPermission();
  }
};

export const openNotificationSettings = () =>
  getServices().notifications.openSettings();

export const cancelAllReminders = () =>
  schedulerMutex.runExclusive(() => getServices().notifications.cancelAll());

/** Reconciles now, and after each change to a plan or `reminderTime`, and on resume. Returns the stop function. */
export const startReminders = () => {
  reconcileReminders();
  const unsubscribeFunctions = [
    subscribeToRecords(["Plan"], reconcileReminders),
    subscribeToResume(reconcileReminders),
    useSettingsStore.subscribe((settings, previousSettings) => {
      if (settings.reminderTime !== previousSettings.reminderTime) {
        reconcileReminders();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};
