import { listCalendarSuggestions } from "../domain/calendarSuggestions";
import { addDays, createLocalInstant } from "../domain/dates";
import { getPastPlanCutoff } from "../domain/plans";
import { readLocalValue, writeLocalValue } from "../storage/localValues";
import { readSourceEventIds } from "../storage/planReads";
import { getServices } from "./dependencies";
import { loadLocalValue, saveLocalValue } from "./localValues";
import { runQuery } from "./recordStore";

const LOOKAHEAD_DAY_COUNT = 14;
const DISMISSED_IDS_KEY = "calendar:dismissedEventIds";
const DISMISSED_ID_LIMIT = 500;
const CARD_COLLAPSED_KEY = "calendar:isPermissionCardCollapsed";

const readDismissedIds = async (connection) =>
  (await readLocalValue(connection, DISMISSED_IDS_KEY)) ?? [];

const updateDismissedIds = (getNextIds) =>
  runQuery(async (connection) =>
    writeLocalValue(
      connection,
      DISMISSED_IDS_KEY,
      getNextIds(await readDismissedIds(connection)).slice(-DISMISSED_ID_LIMIT),
    ),
  );

// Dismissals stay on this device, so a restored or synced plan is recognized by its own field.
const readHandledEventIds = async (connection, today) => [
  ...(await readDismissedIds(connection)),
  ...(await readSourceEventIds(connection, getPastPlanCutoff(today))),
];

/** Returns `{ permission, suggestions }` when access is granted, and `{ permission, isCollapsed }` otherwise. */
export const loadCalendarSuggestions = async (today) => {
  const { calendar } = getServices();
  const permission = await calendar.getPermission();
  if (permission !== "granted") {
    const isCollapsed = (await loadLocalValue(CARD_COLLAPSED_KEY)) ?? false;
    return { permission, isCollapsed };
  }
  const events = await calendar.listEvents(
    createLocalInstant(today, "00:00"),
    createLocalInstant(addDays(today, LOOKAHEAD_DAY_COUNT), "23:59"),
  );
  const handledEventIds = await runQuery(readHandledEventIds, today);
  return {
    permission,
    suggestions: listCalendarSuggestions({
      events,
      handledEventIds,
      now: Date.now(),
    }),
  };
};

export const dismissCalendarSuggestion = (sourceEventId) =>
  updateDismissedIds((ids) => [...new Set([...ids, sourceEventId])]);

export const restoreCalendarSuggestion = (sourceEventId) =>
  updateDismissedIds((ids) => ids.filter((id) => id !== sourceEventId));

export const setPermissionCardCollapsed = (isCollapsed) =>
  saveLocalValue(CARD_COLLAPSED_KEY, isCollapsed);

export const requestCalendarPermission = () =>
  getServices().calendar.requestPermission();

export const openCalendarSettings = () => getServices().calendar.openSettings();
