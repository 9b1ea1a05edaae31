import { useEffect, useState } from "react";
import { useChangeCount } from "./useChangeCount";

/**
 * Calls `load(parameters)`, and again when `parameters` or a record of `types` changes.
 * `load` is a module-level function and `parameters` is JSON. `status` is "loading", "ready"
 * or "failed". The previous `data` stays until the next result arrives.
 */
export const useQuery = (load, parameters = null, types = []) => {
  const changeCount = useChangeCount(types);
  const serializedParameters = JSON.stringify(parameters);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: "loading", data: undefined });

  useEffect(() => {
    let isCurrent = true;
    load(JSON.parse(serializedParameters)).then(
      (data) => isCurrent && setResult({ status: "ready", data }),
      () => isCurrent && setResult({ status: "failed", data: undefined }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, serializedParameters, changeCount, attemptCount]);

  return { ...result, reload: () => setAttemptCount((count) => count + 1) };
};
