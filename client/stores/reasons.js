import { getNextReasonOrder } from "../domain/reasons";
import { saveRecord, saveRecords, useRecordStore } from "./recordStore";

/** Changes the text of the reason `id`, or adds it at the end of the list. */
export const saveReasonText = (id, text) => {
  const { reasons } = useRecordStore.getState();
  const reason = reasons.find((other) => other.id === id) ?? {
    id,
    order: getNextReasonOrder(reasons),
    createdAt: new Date().toISOString(),
  };
  return saveRecord("Reason", { ...reason, text });
};

/** Writes only the reasons whose `order` differs, so that sync keeps another device's edits to the rest. */
export const saveReasonOrder = (previousReasons, reorderedReasons) => {
  const previousOrders = new Map(
    previousReasons.map(({ id, order }) => [id, order]),
  );
  return saveRecords(
    "Reason",
    reorderedReasons.filter(
      ({ id, order }) => order !== previousOrders.get(id),
    ),
  );
};
