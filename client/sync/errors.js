const REASONS_BY_STATUS = { 404: "notFound", 410: "revoked", 413: "quota" };

/**
 * `reason` is "unreachable", "timeout", "server", "notFound", "revoked", "quota",
 * or "incomplete" when the synced copy has no profile yet.
 */
export class SyncError extends Error {
  constructor(reason, { status = null, retryAfterMs = 0 } = {}) {
    super(`Sync failed with reason "${reason}" and HTTP status ${status}`);
    this.name = "SyncError";
    this.reason = reason;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export const createStatusError = (status, retryAfterMs) =>
  new SyncError(REASONS_BY_STATUS[status] ?? "server", {
    status,
    retryAfterMs,
  });

/** Returns the `reason` of a `SyncError`, or "device" for any other error. */
export const getErrorReason = (error) =>
  error instanceof SyncError ? error.reason : "device";

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfAborted = (signal) => {
  if (signal?.aborted) {
    throw new Error("Sync was aborted");
  }
};
