import * as v from "valibot";
import { reasonSchema } from "./schemas";

export const reasonFormSchema = v.object({ text: reasonSchema.entries.text });

/** Returns the `order` that puts a new reason after all of `reasons`. */
export const getNextReasonOrder = (reasons) =>
  Math.max(-1, ...reasons.map((reason) => reason.order)) + 1;

/** Returns `reasons` with the one at `fromIndex` moved to `toIndex`, and each `order` set to its index. */
export const moveReason = (reasons, fromIndex, toIndex) => {
  const reordered = reasons.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, reasons[fromIndex]);
  return reordered.map((reason, order) => ({ ...reason, order }));
};
