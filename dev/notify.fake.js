import { defineMode, setMode } from "./fakeModes";

/** In the two "will-" modes the user has not been asked yet. */
const getNotificationMode = defineMode("notifications", [
  "will-grant",
  "will-deny",
  "granted",
  "denied",
  "failing",
]);

const PERMISSIONS_BY_MODE = {
  "will-grant": "undetermined",
  "will-deny": "undetermined",
  granted: "granted",
  denied: "denied",
  failing: "granted",
};

const ANSWERS_BY_MODE = { "will-grant": "granted", "will-deny": "denied" };

const getPermission = async () => PERMISSIONS_BY_MODE[getNotificationMode()];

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
    getPermission,
    requestPermission: () => {
      const mode = getNotificationMode();
      setMode("notifications", ANSWERS_BY_MODE[mode] ?? mode);
      return getPermission();
    },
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
    // Stands in for a user who allows notifications there. The app notices on resume.
    openSettings: async () => setMode("notifications", "granted"),

    listScheduled: () => [...remindersById.values()],
    /** A tap before the app subscribes is the tap that launches it. */
    simulateTap: (id) => {
      launchTapId = tapListeners.size === 0 ? id : null;
      tapListeners.forEach((listener) => listener(id));
    },
  };
};
