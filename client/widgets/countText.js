// The same wording as targets/_shared/CountText.swift. It makes no claim about alcohol, so it is
// true for every goal and tells an onlooker nothing.
import { formatNumber } from "../utils/format";
import { getRunDayCount } from "./snapshot";

const INVITATION = {
  label: "When you're ready",
  value: "Begin",
  summary: "Open Morrow to begin",
  compactValue: "Begin",
};
const HIDDEN = {
  label: "Day",
  value: "•••",
  summary: "Day count hidden",
  compactValue: "•••",
};
const RESET_DATE = {
  label: "Tomorrow is",
  value: "Day 1",
  summary: "Tomorrow is Day 1",
  compactValue: "0",
};

/**
 * Returns a small `label`, a large `value`, a spoken `summary`, and the `compactValue` for
 * where `label` does not fit. `snapshot` is null before the first launch.
 */
export const getCountText = (snapshot, today) => {
  if (!snapshot?.run) {
    return snapshot?.isDiscreet ? HIDDEN : INVITATION;
  }
  const dayCount = getRunDayCount(snapshot.run, today);
  if (dayCount === 0) {
    return RESET_DATE;
  }
  const value = formatNumber(dayCount);
  return { label: "Day", value, summary: `Day ${value}`, compactValue: value };
};
