// These functions are worklets, because the breathing circle calls them on the UI thread.

const INHALE_MS = 4000;
const HOLD_MS = 4000;
const EXHALE_MS = 6000;

export const BREATHING_CYCLE_MS = INHALE_MS + HOLD_MS + EXHALE_MS;

/** Returns "inhale", "hold" or "exhale" for `elapsedMs` from the start of a cycle. */
export const getBreathingPhase = (elapsedMs) => {
  "worklet";
  if (elapsedMs < INHALE_MS) {
    return "inhale";
  }
  return elapsedMs < INHALE_MS + HOLD_MS ? "hold" : "exhale";
};

/** Returns the circle's expansion, from 0 to 1 with sine easing, for `elapsedMs` from the start of a cycle. */
export const getExpansion = (elapsedMs) => {
  "worklet";
  const linearExpansion = Math.min(
    elapsedMs / INHALE_MS,
    1,
    (BREATHING_CYCLE_MS - elapsedMs) / EXHALE_MS,
  );
  return (1 - Math.cos(Math.PI * linearExpansion)) / 2;
};
