import { definePermissionMode } from "./permissionMode";

const { getMode: getNotificationMode, permissionMethods } =
  definePermissionMode("notifications", ["failing"]);

/** Records reminders and delivers none. `listScheduled` and `simulateTap` are for tests. */
export const createNotificationFake = () => {
  const remindersById = new Map();
  const tapListeners = new Set();
  let launchTapId = null;

  const addReminder = async (reminder) => {
    if (getNotificationMode() === "failing") {
      throw new Error(`Scheduling ${reminder.id} failed in the mode "failing"`);
    }
    remindersById.set(reminder.id, reminder);
  };

  return {
    ...permissionMethods,
    schedule: (id, date, text) => addReminder({ id, date, text }),
    scheduleDailyReminder: (id, time, text) => addReminder({ id, time, text }),
    listScheduledIds: async () => [...remindersById.keys()],
    cancel: async (id) => {
      remindersById.delete(id);
    },
    cancelAll: async () => remindersById.clear(),
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (launchTapId) {
        listener(launchTapId);
        launchTapId = null;
      }
      return () => tapListeners.delete(listener);
    },

    listScheduled: () => [...remindersById.values()],
    /** A tap before the app subscribes is the tap that launches it. */
    simulateTap: (id) => {
      launchTapId = tapListeners.size === 0 ? id : null;
      tapListeners.forEach((listener) => listener(id));
    },
  };
};
