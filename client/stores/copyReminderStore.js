import { readLastExportTime } from "../storage/exportQueries";
import { createStore } from "./createStore";
import { loadLocalValue, saveLocalValue } from "./localValues";
import { runQuery } from "./recordStore";

const DISMISSED_KEY = "isCopyReminderDismissed";

export const useCopyReminderStore = createStore({
  isLoaded: false,
  lastExportAt: null,
  isDismissed: false,
});

/** Never rejects: after a failed read the reminder stays as it was. */
export const refreshCopyReminder = () =>
  Promise.all([
    runQuery(readLastExportTime),
    loadLocalValue(DISMISSED_KEY),
  ]).then(
    ([lastExportAt, isDismissed]) =>
      useCopyReminderStore.setState({
        isLoaded: true,
        lastExportAt,
        isDismissed: isDismissed === true,
      }),
    () => {},
  );

export const dismissCopyReminder = async () => {
  await saveLocalValue(DISMISSED_KEY, true);
  useCopyReminderStore.setState({ isDismissed: true });
};
