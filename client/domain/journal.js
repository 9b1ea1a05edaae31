import * as v from "valibot";
import { dateSchema, FUTURE_DATE_MESSAGE, journalEntrySchema } from "./schemas";
import { normalizeSearchText } from "./text";

export const FREE_ENTRY_LIMIT = 30;
const LIMIT_NOTICE_ENTRY_COUNT = 25;
const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 40;

export const canCreateEntry = ({ entryCount, isPremium }) =>
  isPremium || entryCount < FREE_ENTRY_LIMIT;

/** Returns the number of free entries left, or null while the limit is not worth a notice. */
export const getRemainingEntryCount = ({ entryCount, isPremium }) =>
  isPremium || entryCount < LIMIT_NOTICE_ENTRY_COUNT
    ? null
    : Math.max(FREE_ENTRY_LIMIT - entryCount, 0);

export const createEntryFormSchema = (maxDate) =>
  v.object({
    mood: journalEntrySchema.entries.mood,
    text: journalEntrySchema.entries.text,
    tags: journalEntrySchema.entries.tags,
    date: v.pipe(dateSchema, v.maxValue(maxDate, FUTURE_DATE_MESSAGE)),
  });

/** Returns the normalized words of `searchText`. An entry matches if it contains all of them. */
export const listSearchTerms = (searchText) =>
  normalizeSearchText(searchText).split(/\s+/).filter(Boolean);

/** Returns the opening of `text` as one line, or the passage around the first search term. */
export const getExcerpt = (text, searchText) => {
  const line = text.replace(/\s+/g, " ");
  const [term] = listSearchTerms(searchText);
  // Normalization changes few lengths, so an index in its result approximates one in `line`.
  const matchIndex = term ? normalizeSearchText(line).indexOf(term) : 0;
  const contextIndex = matchIndex - EXCERPT_CONTEXT_LENGTH;
  if (contextIndex <= 0) {
    return line.slice(0, EXCERPT_LENGTH);
  }
  const spaceIndex = line.slice(contextIndex, matchIndex).indexOf(" ");
  const startIndex = contextIndex + spaceIndex + 1;
  return `…${line.slice(startIndex, startIndex + EXCERPT_LENGTH)}`;
};
