import { AppState } from "react-native";

const subscribeToActivity = (isActive, listener) => {
  const subscription = AppState.addEventListener("change", (appState) => {
    if ((appState === "active") === isActive) {
      listener();
    }
  });
  return () => subscription.remove();
};

/** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
export const subscribeToResume = (listener) =>
  subscribeToActivity(true, listener);

/** Calls `listener` in the background and in iOS's app switcher. Returns the unsubscribe function. */
export const subscribeToSuspend = (listener) =>
  subscribeToActivity(false, listener);
