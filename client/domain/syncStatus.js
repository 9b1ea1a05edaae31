const STATUSES_BY_ERROR = {
  unreachable: "offline",
  timeout: "failing",
  server: "failing",
  notFound: "failing",
  quota: "full",
  incomplete: "incomplete",
  device: "deviceError",
};

/** Returns the one status that the screens show while sync is on. */
export const getSyncStatus = ({
  isSyncing,
  pendingCount,
  startDateConflict,
  queueState: { lastError, lastSuccessAt },
}) => {
  if (startDateConflict) {
    return "conflict";
  }
  if (isSyncing) {
    return "syncing";
  }
  if (lastError) {
    return STATUSES_BY_ERROR[lastError] ?? "failing";
  }
  return pendingCount > 0 || lastSuccessAt === null ? "syncing" : "synced";
};
