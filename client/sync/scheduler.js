import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from "./backoff";
import { getErrorReason } from "./errors";

const CONNECTION_ERRORS = ["unreachable", "timeout"];

const getFailureState = (queueState, error) => {
  const attemptCount = queueState.attemptCount + 1;
  const delayMs = getRetryDelayMs(attemptCount, error.retryAfterMs);
  return {
    ...queueState,
    attemptCount,
    nextAttemptAt: Date.now() + delayMs,
    lastError: getErrorReason(error),
  };
};

const getSuccessState = () => ({
  attemptCount: 0,
  nextAttemptAt: null,
  lastSuccessAt: Date.now(),
  lastError: null,
});

/**
 * Runs the async `runTask` one call at a time and retries it with backoff, until `signal` aborts.
 * `onSettle` receives the queue state after each call.
 */
export const createScheduler = ({
  runTask,
  initialQueueState,
  signal,
  onSettle,
}) => {
  let queueState = initialQueueState;
  let timeoutId;
  let isRunning = false;
  let isRerunRequested = false;

  const runNow = async () => {
    clearTimeout(timeoutId);
    if (signal.aborted) {
      return;
    }
    if (isRunning) {
      isRerunRequested = true;
      return;
    }
    isRunning = true;
    isRerunRequested = false;
    queueState = await runTask().then(getSuccessState, (error) =>
      getFailureState(queueState, error),
    );
    isRunning = false;
    if (signal.aborted) {
      return;
    }
    onSettle?.(queueState);
    if (isRerunRequested) {
      runOnConnection();
    } else if (queueState.lastError) {
      runAfter(0);
    }
  };

  /** Runs after `delayMs` or after the backoff, whichever is later. Replaces an earlier request. */
  const runAfter = (delayMs) => {
    const backoffMs = Math.min(
      (queueState.nextAttemptAt ?? 0) - Date.now(),
      MAX_RETRY_DELAY_MS,
    );
    clearTimeout(timeoutId);
    if (!signal.aborted) {
      timeoutId = setTimeout(runNow, Math.max(delayMs, backoffMs));
    }
  };

  /** For when the connection may have returned: skips the backoff of a connection error only. */
  const runOnConnection = () => {
    if (CONNECTION_ERRORS.includes(queueState.lastError)) {
      runNow();
    } else {
      runAfter(0);
    }
  };

  signal.addEventListener("abort", () => clearTimeout(timeoutId));

  return { runNow, runAfter, runOnConnection };
};
