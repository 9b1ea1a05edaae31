// Deletions of synced copies that the server has not confirmed. Only the install tokens are kept,
// in secure storage, which "Delete all data" does not erase.
import { Mutex } from "async-mutex";
import { INITIAL_QUEUE_STATE } from "../storage/syncQueue";
import { createScheduler } from "../sync/scheduler";
import { subscribeToResume } from "../utils/appState";
import { getServices } from "./dependencies";
import { useSyncStatusStore } from "./syncStatusStore";

const PENDING_DELETIONS_KEY = "sync-pending-deletions";

const writeMutex = new Mutex();
let controller = null;

export const loadPendingDeletions = async () =>
  JSON.parse(
    await getServices().secureStorage.getItem(PENDING_DELETIONS_KEY),
  ) ?? [];

const updatePendingDeletions = (update) =>
  writeMutex.runExclusive(async () => {
    const { secureStorage } = getServices();
    const tokens = update(await loadPendingDeletions());
    await (tokens.length > 0
      ? secureStorage.setItem(PENDING_DELETIONS_KEY, JSON.stringify(tokens))
      : secureStorage.deleteItem(PENDING_DELETIONS_KEY));
    useSyncStatusStore.setState({ hasPendingDeletion: tokens.length > 0 });
  });

export const addPendingDeletion = (token) =>
  updatePendingDeletions((tokens) => [...new Set([...tokens, token])]);

const sendPendingDeletions = async (signal) => {
  const tokens = await loadPendingDeletions();
  useSyncStatusStore.setState({ hasPendingDeletion: tokens.length > 0 });
  for (const token of tokens) {
    await getServices().syncTransport.deleteAll({ token, signal });
    await updatePendingDeletions((pendingTokens) =>
      pendingTokens.filter((pendingToken) => pendingToken !== token),
    );
  }
};

export const stopDeletionRetries = () => controller?.abort();

/** Sends the pending deletions, and retries until the server has confirmed them all. */
export const startDeletionRetries = () => {
  stopDeletionRetries();
  controller = new AbortController();
  const { signal } = controller;
  const scheduler = createScheduler({
    runTask: () => sendPendingDeletions(signal),
    initialQueueState: INITIAL_QUEUE_STATE,
    signal,
    onSettle: ({ lastError }) => lastError === null && stopDeletionRetries(),
  });
  const unsubscribeFunctions = [
    subscribeToResume(scheduler.runOnConnection),
    getServices().syncTransport.subscribeToReconnect(scheduler.runOnConnection),
  ];
  signal.addEventListener("abort", () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  );
  scheduler.runNow();
};
