import { useEffect, useRef, useState } from "react";
import { useChangeCount } from "./useChangeCount";

const PAGE_SIZE = 30;

/**
 * Pages through `loadPage({ ...filter, limit, offset })`, which resolves to an array.
 * A new `filter` returns to the first page. A change to a record of `types` reloads
 * the rows loaded so far, so the scroll offset holds.
 */
export const usePagedQuery = (loadPage, filter = {}, types = []) => {
  const changeCount = useChangeCount(types);
  const filterKey = JSON.stringify(filter);
  const [attemptCount, setAttemptCount] = useState(0);
  const [request, setRequest] = useState({ filterKey, rowCount: PAGE_SIZE });
  const [result, setResult] = useState({
    status: "loading",
    records: [],
    hasNextPage: false,
  });
  const loadedRef = useRef({ queryKey: null, records: [] });

  if (request.filterKey !== filterKey) {
    setRequest({ filterKey, rowCount: PAGE_SIZE });
  }
  const { rowCount } = request;
  const queryKey = `${filterKey} ${changeCount} ${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    const reusedRecords =
      loadedRef.current.queryKey === queryKey ? loadedRef.current.records : [];
    const offset = reusedRecords.length;
    loadPage({
      ...JSON.parse(filterKey),
      offset,
      limit: rowCount - offset,
    }).then(
      (page) => {
        if (isCurrent) {
          const records = [...reusedRecords, ...page];
          loadedRef.current = { queryKey, records };
          setResult({
            status: "ready",
            records,
            hasNextPage: records.length === rowCount,
          });
        }
      },
      () =>
        isCurrent &&
        setResult({ status: "failed", records: [], hasNextPage: false }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadPage, filterKey, queryKey, rowCount]);

  const loadNextPage = () => {
    if (result.hasNextPage && result.records.length === rowCount) {
      setRequest({ filterKey, rowCount: rowCount + PAGE_SIZE });
    }
  };

  return {
    ...result,
    loadNextPage,
    reload: () => setAttemptCount((count) => count + 1),
  };
};
