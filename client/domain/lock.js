// The app lock as a pure state machine. A `clock` is `{ wallMs, monotonicMs }`.

const BACKGROUND_TIMEOUT_MS = 60_000;

/** A phone without a passcode cannot authenticate anyone, and must not shut its owner out. */
export const isAccessGranted = (outcome) =>
  outcome === "success" || outcome === "noPasscode";

export const INITIAL_LOCK_STATE = {
  hasLaunched: false,
  isEnabled: false,
  isLocked: false,
  /** False from a locked launch until the first unlock. */
  canMountContent: true,
  /** True while the app is off screen or in the app switcher. */
  isCovered: false,
  isActive: true,
  isAuthenticating: false,
  /** Whether the lock screen may prompt without a tap. */
  isPromptDue: false,
  /** The outcome of the latest authentication that did not unlock, or null. */
  failedOutcome: null,
  /** The clock when the app entered the background, or null. */
  backgroundClock: null,
};

// The monotonic clock stops while the phone sleeps and the wall clock can be set, so both are checked.
const hasTimedOut = (start, end) =>
  end.wallMs < start.wallMs ||
  end.wallMs - start.wallMs >= BACKGROUND_TIMEOUT_MS ||
  end.monotonicMs - start.monotonicMs >= BACKGROUND_TIMEOUT_MS;

const lockAfterTimeout = (state, clock) =>
  state.isEnabled &&
  !state.isLocked &&
  state.backgroundClock &&
  hasTimedOut(state.backgroundClock, clock)
    ? { ...state, isLocked: true, isPromptDue: true, failedOutcome: null }
    : state;

const changeAppState = (state, { appState, clock }) => {
  if (appState === "active") {
    return {
      ...lockAfterTimeout(state, clock),
      isActive: true,
      isCovered: false,
      backgroundClock: null,
    };
  }
  const isBackground = appState === "background";
  // The system prompt makes the app inactive on iOS and can put it in the background on Android.
  const hasUserLeft = isBackground && !state.isAuthenticating;
  return {
    ...state,
    isActive: false,
    isCovered: state.isEnabled && (isBackground || !state.isAuthenticating),
    isPromptDue: state.isPromptDue || (state.isLocked && hasUserLeft),
    backgroundClock: state.backgroundClock ?? (isBackground ? clock : null),
  };
};

const finishAuthentication = (state, { outcome, clock }) => {
  if (!isAccessGranted(outcome)) {
    return { ...state, isAuthenticating: false, failedOutcome: outcome };
  }
  return {
    ...state,
    isAuthenticating: false,
    isLocked: false,
    canMountContent: true,
    isPromptDue: false,
    failedOutcome: null,
    // Time spent in the prompt does not count toward the timeout.
    backgroundClock: state.backgroundClock && clock,
  };
};

const applyLaunch = (state, { isEnabled, appState }) =>
  state.hasLaunched
    ? state
    : {
        ...state,
        hasLaunched: true,
        isEnabled,
        isLocked: isEnabled,
        canMountContent: !isEnabled,
        isPromptDue: isEnabled,
        isActive: appState === "active",
      };

export const reduceLock = (state, event) => {
  switch (event.type) {
    case "launched":
      return applyLaunch(state, event);
    case "settingChanged":
      return { ...state, isEnabled: event.isEnabled };
    case "appStateChanged":
      return changeAppState(state, event);
    case "clockChecked":
      return lockAfterTimeout(state, event.clock);
    case "authenticationStarted":
      return {
        ...state,
        isAuthenticating: true,
        isPromptDue: false,
        failedOutcome: null,
      };
    case "authenticationFinished":
      return finishAuthentication(state, event);
    default:
      throw new Error(`Unknown lock event type "${event.type}"`);
  }
};
