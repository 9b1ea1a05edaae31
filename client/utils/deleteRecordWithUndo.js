import { deleteRecord, saveRecord } from "../stores/recordStore";
import { showUndoToast } from "./toast";

export const deleteRecordWithUndo = async (type, record, message) => {
  await deleteRecord(type, record.id);
  showUndoToast(message, () => saveRecord(type, record));
};
