import { deleteRecord, saveRecord } from "../stores/recordStore";
import { showUndoToast } from "../utils/toast";
import { useAsyncAction } from "./useAsyncAction";

const DELETED_MESSAGES = {
  DrinkDay: "Drinking day removed.",
  JournalEntry: "Entry deleted.",
  Plan: "Plan deleted.",
  Reason: "Reason deleted.",
  Urge: "Craving deleted.",
};

const getFailureMessage = (type) =>
  `That couldn't be ${type === "DrinkDay" ? "removed" : "deleted"}. Please try again.`;

/** Returns `deleteWithUndo(record)`, which deletes a record of `type`, offers Undo and calls `onDeleted`. */
export const useDeleteWithUndo = (type, onDeleted) => {
  const [deleteWithUndo] = useAsyncAction(async (record) => {
    await deleteRecord(type, record.id);
    showUndoToast(DELETED_MESSAGES[type], () => saveRecord(type, record));
    onDeleted();
  }, getFailureMessage(type));
  return deleteWithUndo;
};
