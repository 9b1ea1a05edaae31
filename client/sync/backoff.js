const BASE_DELAY_MS = 4000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** The longest wait, whatever `Retry-After` or the clock says. */
export const MAX_RETRY_DELAY_MS = 60 * 60_000;

/**
 * Returns the delay after `attemptCount` consecutive failures: a random point in the upper
 * half of an interval that doubles, and at least the server's `retryAfterMs`.
 */
export const getRetryDelayMs = (attemptCount, retryAfterMs = 0) => {
  const intervalMs = Math.min(
    BASE_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_BACKOFF_MS,
  );
  const backoffMs = Math.round((intervalMs * (1 + Math.random())) / 2);
  return Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS);
};
