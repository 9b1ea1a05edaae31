import eventKeywords from "../content/eventKeywords.json";
import { createLocalInstant } from "./dates";
import { comparePlans, DEFAULT_PLAN_TIME, hasPlanPassed } from "./plans";
import { normalizeSearchText } from "./text";

/** Returns the words of `text` with a space around each, so that a substring match is a whole-word match. */
const separateWords = (text) =>
  ` ${normalizeSearchText(text).replace(/[^\p{L}\p{N}]+/gu, " ")} `;

/**
 * Returns the first `eventKeywords` entry with a keyword in `title`, or null. An all-day event
 * skips `isTimedOnly` entries, because phones list every contact's birthday as one.
 */
export const matchEventKeywords = ({ title, time }) => {
  const words = separateWords(title);
  return (
    eventKeywords.find(
      ({ keywords, isTimedOnly }) =>
        !(isTimedOnly && time === null) &&
        keywords.some((keyword) => words.includes(separateWords(keyword))),
    ) ?? null
  );
};

const createSuggestion = (event, { label, type }) => ({
  // Every occurrence of a recurring event has the same id.
  sourceEventId: event.isRecurring ? `${event.id}@${event.date}` : event.id,
  eventTitle: event.title,
  label,
  type,
  at: createLocalInstant(
    event.date,
    event.time ?? DEFAULT_PLAN_TIME,
  ).toISOString(),
});

const getDuplicateKey = ({ at, label }) => `${at} ${label}`;

/**
 * Returns a suggestion for each matching event after `now`, earliest first. An event that several
 * calendars list is suggested once, and not at all if any copy is in `handledEventIds`.
 */
export const listCalendarSuggestions = ({ events, handledEventIds, now }) => {
  const suggestions = events.flatMap((event) => {
    const match = matchEventKeywords(event);
    return match ? [createSuggestion(event, match)] : [];
  });
  const suggestionsByKey = new Map(
    suggestions.map((suggestion) => [getDuplicateKey(suggestion), suggestion]),
  );
  for (const suggestion of suggestions) {
    if (handledEventIds.includes(suggestion.sourceEventId)) {
      suggestionsByKey.delete(getDuplicateKey(suggestion));
    }
  }
  return [...suggestionsByKey.values()]
    .filter((suggestion) => !hasPlanPassed(suggestion, now))
    .sort(comparePlans);
};

/** Returns the fields of a new plan. The event's own title is left out, because records can be synced. */
export const getSuggestedPlanValues = ({ label, type, at, sourceEventId }) => ({
  title: label,
  type,
  at,
  sourceEventId,
});
