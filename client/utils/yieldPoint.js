/**
 * Returns `yieldIfDue(onYield)`, to await in a CPU-bound loop. Once per `timeSliceMs` it calls
 * the optional `onYield` and then yields to the event loop.
 */
export const createYieldPoint = (timeSliceMs) => {
  let sliceStartTime = performance.now();
  return async (onYield) => {
    if (performance.now() - sliceStartTime >= timeSliceMs) {
      onYield?.();
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
  };
};
