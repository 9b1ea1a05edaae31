import { useState } from "react";
import { useRecordStore } from "../../stores/recordStore";

/** Returns a random `reason` (undefined if none is saved), and `showNextReason` if there are several. */
export const useRandomReason = () => {
  const reasons = useRecordStore((state) => state.reasons);
  const [index, setIndex] = useState(() =>
    Math.floor(Math.random() * reasons.length),
  );
  return {
    reason: reasons[index % reasons.length],
    showNextReason: reasons.length > 1 ? () => setIndex(index + 1) : undefined,
  };
};
