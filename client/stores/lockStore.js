import { AppState } from "react-native";
import {
  INITIAL_LOCK_STATE,
  isAccessGranted,
  reduceLock,
} from "../domain/lock";
import { createStore } from "./createStore";
import { getServices } from "./dependencies";
import { updateSettings, useSettingsStore } from "./settingsStore";

export const useLockStore = createStore(INITIAL_LOCK_STATE);

const dispatchEvent = (event) => {
  const clock = { wallMs: Date.now(), monotonicMs: performance.now() };
  useLockStore.setState((state) => reduceLock(state, { ...event, clock }));
};

const authenticate = async (promptMessage) => {
  dispatchEvent({ type: "authenticationStarted" });
  const outcome = await getServices()
    .authentication.authenticate(promptMessage)
    .catch(() => "failed");
  dispatchEvent({ type: "authenticationFinished", outcome });
  return outcome;
};

export const unlockApp = async () => {
  if (!useLockStore.getState().isAuthenticating) {
    await authenticate("Unlock Morrow");
  }
};

/** Changes the setting if the user authenticates. Returns the authentication outcome. */
export const setLockEnabled = async (isEnabled) => {
  const outcome = await authenticate(
    isEnabled ? "Turn on the lock" : "Turn off the lock",
  );
  if (isAccessGranted(outcome)) {
    await updateSettings({ biometricLock: isEnabled });
  }
  return outcome;
};

/** A link arrives before the resume event, so this applies the background timeout first. */
export const checkIsLocked = () => {
  dispatchEvent({ type: "clockChecked" });
  return useLockStore.getState().isLocked;
};

export const loadBiometrics = () =>
  getServices().authentication.getBiometrics();

// `LockGate` covers the content as well, so a rejection here leaves the app usable.
const protectAppSwitcher = (isEnabled) =>
  getServices()
    .screenPrivacy.setProtection(isEnabled)
    .catch(() => {});

export const startLock = () => {
  const { biometricLock } = useSettingsStore.getState();
  dispatchEvent({
    type: "launched",
    isEnabled: biometricLock,
    appState: AppState.currentState,
  });
  protectAppSwitcher(biometricLock);

  const appStateSubscription = AppState.addEventListener("change", (appState) =>
    dispatchEvent({ type: "appStateChanged", appState }),
  );
  const unsubscribeFromSettings = useSettingsStore.subscribe(
    ({ biometricLock: isEnabled }, previousSettings) => {
      if (isEnabled !== previousSettings.biometricLock) {
        dispatchEvent({ type: "settingChanged", isEnabled });
        protectAppSwitcher(isEnabled);
      }
    },
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeFromSettings();
  };
};
