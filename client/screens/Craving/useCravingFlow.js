import { useEffect, useReducer, useState } from "react";
import { createCravingFlow, reduceCravingFlow } from "../../domain/cravingFlow";
import { createRecordId } from "../../stores/recordStore";
import { autosaveUrge } from "../../stores/urges";

const startFlow = (step) =>
  createCravingFlow({
    step,
    urgeId: createRecordId(),
    startedAt: new Date().toISOString(),
  });

/**
 * Returns `[flow, dispatch]`, and saves `flow.urge` on mount and on each change.
 * A new `requestedAt` returns to Breathe with the same urge.
 */
export const useCravingFlow = (initialStep, requestedAt) => {
  const [flow, dispatch] = useReducer(
    reduceCravingFlow,
    initialStep,
    startFlow,
  );
  const [handledRequestedAt, setHandledRequestedAt] = useState(requestedAt);

  if (requestedAt !== handledRequestedAt) {
    setHandledRequestedAt(requestedAt);
    dispatch({ type: "restartBreathing" });
  }

  useEffect(() => {
    // An error here must not interrupt the flow. Leaving it writes the urge again and reports a failure.
    autosaveUrge(flow.urge).catch(() => {});
  }, [flow.urge]);

  return [flow, dispatch];
};
