// A session is the dependencies of one sync: `{ database, transport, keys, signal, onProgress, onChange }`.
// `onProgress` receives `{ phase, doneCount, totalCount }`, and `onChange` the record types of a commit.
import { throwIfAborted } from "./errors";

const TIME_SLICE_MS = 12;

/** Runs `write(connection)` in a transaction, unless the session was aborted while it waited. */
export const commitSession = ({ database, signal }, write) =>
  database.runTransaction((connection) => {
    throwIfAborted(signal);
    return write(connection);
  });

/** Returns a function to await in a CPU-bound loop. It yields to the event loop once per time slice. */
export const createYieldPoint = ({ signal }) => {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
      sliceStartTime = performance.now();
    }
  };
};
