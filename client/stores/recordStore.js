import { randomUUID } from "expo-crypto";
import { RECORD_TYPES } from "../domain/schemas";
import { countRecords, readRecord, readRecords } from "../storage/recordReads";
import { writeLocalChanges } from "../storage/recordWrites";
import { createStore } from "./createStore";
import { getDatabase } from "./dependencies";

/** Holds the records that Today needs. `changeCounts` tells queries of other types when to run again. */
export const useRecordStore = createStore({
  profile: null,
  drinkDays: [],
  reasons: [],
  changeCounts: Object.fromEntries(RECORD_TYPES.map((type) => [type, 0])),
});

const compareReasons = (first, second) =>
  first.order - second.order || (first.id < second.id ? -1 : 1);

const readCachedRecords = async (connection, types) => {
  const state = {};
  if (types.includes("Profile")) {
    const [profile] = await readRecords(connection, "Profile");
    state.profile = profile ?? null;
  }
  if (types.includes("DrinkDay")) {
    state.drinkDays = await readRecords(connection, "DrinkDay");
  }
  if (types.includes("Reason")) {
    state.reasons = (await readRecords(connection, "Reason")).sort(
      compareReasons,
    );
  }
  return state;
};

/** Calls `query(connection, ...parameters)` with exclusive use of the database. */
export const runQuery = async (query, ...parameters) =>
  getDatabase().runExclusive((connection) => query(connection, ...parameters));

/** Reloads the cached records of `types` and notifies their subscribers. */
export const refreshRecords = async (types = RECORD_TYPES) => {
  const cachedRecords = await runQuery(readCachedRecords, types);
  const changeCounts = { ...useRecordStore.getState().changeCounts };
  for (const type of types) {
    changeCounts[type] += 1;
  }
  useRecordStore.setState({ ...cachedRecords, changeCounts });
};

/** Runs `write(connection)` in a transaction, then refreshes `types`. Returns the result of `write`. */
export const commitChanges = async (types, write) => {
  const result = await getDatabase().runTransaction(write);
  await refreshRecords(types);
  return result;
};

/** Calls `listener` after each commit that changes one of `types`. Returns the unsubscribe function. */
export const subscribeToRecords = (types, listener) =>
  useRecordStore.subscribe((state, previousState) => {
    if (
      types.some(
        (type) => state.changeCounts[type] !== previousState.changeCounts[type],
      )
    ) {
      listener();
    }
  });

export const createRecordId = () => randomUUID();

export const saveRecords = (type, records) =>
  commitChanges([type], (connection) =>
    writeLocalChanges(
      connection,
      records.map((record) => ({ type, id: record.id, record })),
    ),
  );

export const saveRecord = (type, record) => saveRecords(type, [record]);

export const deleteRecord = (type, id) =>
  commitChanges([type], (connection) =>
    writeLocalChanges(connection, [{ type, id, record: null }]),
  );

export const loadRecord = (id) => runQuery(readRecord, id);

export const loadRecordCount = (type) => runQuery(countRecords, type);
