import {
  readDailyMoods,
  readJournalPage,
  readJournalTags,
} from "../storage/journalReads";
import { loadRecordCount, runQuery } from "./recordStore";

/** The record types whose changes invalidate the queries of this module. */
export const JOURNAL_RECORD_TYPES = ["JournalEntry"];

export const loadJournalPage = (request) => runQuery(readJournalPage, request);

export const loadDailyMoods = (filter) => runQuery(readDailyMoods, filter);

export const loadJournalTags = () => runQuery(readJournalTags);

export const loadEntryCount = () => loadRecordCount("JournalEntry");
