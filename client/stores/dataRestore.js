import {
  ExportFileError,
  MAX_EXPORT_BYTE_COUNT,
  parseExportFile,
} from "../domain/exportParser";
import { summarizeRestore } from "../domain/restorePlan";
import { RECORD_TYPES } from "../domain/schemas";
import { writeLastExportTime } from "../storage/exportQueries";
import { readRestorePlan, writeRestore } from "../storage/restoreQueries";
import { createYieldPoint } from "../utils/yieldPoint";
import { refreshCopyReminder } from "./copyReminderStore";
import { getServices } from "./dependencies";
import { commitChanges, runQuery } from "./recordStore";
import { requestPermissionForPlans } from "./reminderStore";

const MAX_BLOCKING_DURATION_MS = 40;

/** Wraps `onProgress` so that awaiting it lets the UI render at least every `MAX_BLOCKING_DURATION_MS`. */
const createYieldingReporter = (onProgress) => {
  const yieldIfDue = createYieldPoint(MAX_BLOCKING_DURATION_MS);
  return (fraction) => yieldIfDue(() => onProgress(fraction));
};

/** Returns `{ name, bytes }`, or null if the user cancels. */
export const pickExportFile = () =>
  getServices().files.pickFile({ maxByteCount: MAX_EXPORT_BYTE_COUNT });

/** Validates a picked file and writes nothing. Returns `{ exportedAt, versions, summary }`. */
export const previewRestore = async ({ bytes }, onProgress) => {
  if (bytes === null) {
    throw new ExportFileError("tooLarge");
  }
  const { exportedAt, versions } = await parseExportFile(
    bytes,
    createYieldingReporter(onProgress),
  );
  const plan = await runQuery(readRestorePlan, versions);
  return { exportedAt, versions, summary: summarizeRestore(plan) };
};

/** Writes a `previewRestore` result in one transaction. `startDate` settles a conflict of start dates. */
export const applyRestore = async (
  { exportedAt, versions },
  { startDate, onProgress },
) => {
  await commitChanges(RECORD_TYPES, async (connection) => {
    await writeRestore(connection, {
      versions,
      startDate,
      reportProgress: onProgress,
    });
    await writeLastExportTime(connection, Math.min(exportedAt, Date.now()));
  });
  await refreshCopyReminder();
  await requestPermissionForPlans();
};
