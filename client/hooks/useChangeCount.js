import { useRecordStore } from "../stores/recordStore";

/** Returns a number that increases whenever a record of one of `types` changes. */
export const useChangeCount = (types) =>
  useRecordStore(({ changeCounts }) =>
    types.reduce((total, type) => total + changeCounts[type], 0),
  );
