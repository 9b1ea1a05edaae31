// A session is the dependencies of one sync: `{ database, transport, keys, signal, onProgress, onChange }`.
// `onProgress` receives `{ phase, doneCount, totalCount }`, and `onChange` the record types of a commit.
import { createYieldPoint } from "../utils/yieldPoint";
import { throwIfAborted } from "./errors";

const TIME_SLICE_MS = 12;

/** Runs `write(connection)` in a transaction, unless the session was aborted while it waited. */
export const commitSession = ({ database, signal }, write) =>
  database.runTransaction((connection) => {
    throwIfAborted(signal);
    return write(connection);
  });

/** Returns a function to await in a CPU-bound loop. It rejects once the session is aborted. */
export const createSessionYieldPoint = ({ signal }) => {
  const yieldIfDue = createYieldPoint(TIME_SLICE_MS);
  return async () => {
    await yieldIfDue();
    throwIfAborted(signal);
  };
};
