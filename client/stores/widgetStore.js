import { Mutex } from "async-mutex";
import { subscribeToResume } from "../utils/appState";
import { showErrorToast } from "../utils/toast";
import { buildSnapshot } from "../widgets/snapshot";
import { createStore } from "./createStore";
import { getServices } from "./dependencies";
import { loadUpcomingPlans } from "./plans";
import { subscribeToRecords, useRecordStore } from "./recordStore";
import { useSettingsStore } from "./settingsStore";

/** `surfaces` names what this phone supports (widgets/surfaces.js). */
export const useWidgetStore = createStore({
  isFocusActive: false,
  surfaces: [],
});

/** Keeps writes in order, so that an older snapshot never replaces a newer one. */
const writeMutex = new Mutex();

/** Writes a snapshot now and whenever its inputs change. Returns the stop function. */
export const startWidgetUpdates = () => {
  const { widgets } = getServices();
  let isStopped = false;

  const writeSnapshot = async () => {
    // A failed read must not keep a count on screen that discreet mode has just hidden.
    const plans = await loadUpcomingPlans(Date.now()).catch(() => []);
    if (!isStopped) {
      const { profile, drinkDays } = useRecordStore.getState();
      const settings = useSettingsStore.getState();
      await widgets.writeSnapshot(
        buildSnapshot({ profile, drinkDays, plans, settings }),
      );
    }
  };

  const updateSnapshot = () =>
    writeMutex
      .runExclusive(writeSnapshot)
      .catch(() =>
        showErrorToast(
          "Your widgets couldn't be updated. They may be out of date.",
        ),
      );

  // Also retries a failed write, and reaches a watch that was not ready for the last one.
  const refreshAll = async () => {
    updateSnapshot();
    const systemState = await widgets.getSystemState();
    if (!isStopped) {
      useWidgetStore.setState(systemState);
    }
  };

  const unsubscribeFunctions = [
    subscribeToRecords(["Profile", "DrinkDay", "Plan"], updateSnapshot),
    useSettingsStore.subscribe(updateSnapshot),
    subscribeToResume(refreshAll),
    widgets.subscribeToSystemState(refreshAll),
  ];
  refreshAll();

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
};

export const subscribeToLinks = (listener) =>
  getServices().widgets.subscribeToLinks(listener);

/** Asks the Android launcher to add the widget. Resolves to false if the launcher has no such prompt. */
export const requestWidgetPlacement = () =>
  getServices().widgets.requestWidgetPlacement();
