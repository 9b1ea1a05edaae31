import { listTriggerSuggestions, removeInvalidTriggers } from "../domain/urges";
import { readRecords } from "../storage/recordReads";
import { countRodeOutUrges } from "../storage/urgeReads";
import { runQuery, saveRecord } from "./recordStore";

const RECENT_URGE_COUNT = 50;

export const saveUrge = (urge) => saveRecord("Urge", urge);

/** Saves an urge from an open flow, where a trigger that is still being typed can be invalid. */
export const autosaveUrge = async (urge) =>
  saveUrge(removeInvalidTriggers(urge));

/** Resolves to urges, latest first. */
export const loadUrgePage = ({ limit, offset }) =>
  runQuery(readRecords, "Urge", { limit, offset });

export const loadRodeOutCount = (excludedUrgeId) =>
  runQuery(countRodeOutUrges, excludedUrgeId);

export const loadTriggerSuggestions = async () =>
  listTriggerSuggestions(await loadUrgePage({ limit: RECENT_URGE_COUNT }));
