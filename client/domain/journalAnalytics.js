// `entries` are JournalEntry records, earliest first. A result whose `missingCount` is above 0
// needs that many more samples before it supports a conclusion.
import { addDays } from "./dates";
import { getMean, getSum, groupItems, roundToTenth } from "./statistics";
import { countTags, groupByTag } from "./tagGroups";
import { getTrend } from "./trend";

/** The smallest difference between two mean moods that is reported as a difference. */
const MIN_MOOD_DIFFERENCE = 0.4;
export const MIN_GROUP_SIZE = 3;
const MAX_TAG_COUNT = 5;

// Kana and Han are written without spaces, so each character counts as a word.
const WORD_PATTERN =
  /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3000-\u30ff\u3400-\u9fff]+/g;

const getMeanMood = (entries) => getMean(entries.map(({ mood }) => mood));

const getMissingCount = (count) => Math.max(MIN_GROUP_SIZE - count, 0);

const isMoodDifferent = (first, second) =>
  roundToTenth(Math.abs(first - second)) >= MIN_MOOD_DIFFERENCE;

export const getMoodTrend = (entries) =>
  getTrend(
    entries.map(({ date, mood }) => ({ date, value: mood })),
    MIN_MOOD_DIFFERENCE,
  );

/** Returns the mean mood of the most used tags, highest first. A comparison needs two tags. */
export const getMoodByTag = (entries) => {
  const groups = groupByTag(entries, "tags");
  const missingCount = getSum(
    [0, 1].map((index) => getMissingCount(groups[index]?.records.length ?? 0)),
  );
  if (missingCount > 0) {
    return { missingCount };
  }
  const tags = groups
    .filter(({ records }) => records.length >= MIN_GROUP_SIZE)
    .slice(0, MAX_TAG_COUNT)
    .map(({ tag, records }) => ({
      tag,
      meanMood: roundToTenth(getMeanMood(records)),
    }))
    .sort((first, second) => second.meanMood - first.meanMood);
  return {
    missingCount,
    tags,
    isDifferent: isMoodDifferent(tags[0].meanMood, tags.at(-1).meanMood),
  };
};

const summarizeDays = (days) => ({
  missingCount: getMissingCount(days.length),
  meanMood:
    days.length === 0
      ? null
      : roundToTenth(getMean(days.map(({ mood }) => mood))),
});

/** Compares the days that follow a drinking day with the other alcohol-free days. Each day has equal weight. */
export const getMoodAfterDrinking = (entries, { firstDate, drinkDates }) => {
  const followingDates = new Set(
    [...drinkDates].map((date) => addDays(date, 1)),
  );
  const days = [...groupItems(entries, ({ date }) => date)]
    .filter(([date]) => date >= firstDate)
    .map(([date, dayEntries]) => ({ date, mood: getMeanMood(dayEntries) }));
  const afterDrinking = summarizeDays(
    days.filter(({ date }) => followingDates.has(date)),
  );
  const free = summarizeDays(
    days.filter(
      ({ date }) => !followingDates.has(date) && !drinkDates.has(date),
    ),
  );
  return {
    free,
    afterDrinking,
    isDifferent:
      free.missingCount + afterDrinking.missingCount === 0 &&
      isMoodDifferent(free.meanMood, afterDrinking.meanMood),
  };
};

export const getWritingSummary = (entries) => ({
  entryCount: entries.length,
  wordCount: getSum(
    entries.map(({ text }) => text.match(WORD_PATTERN)?.length ?? 0),
  ),
  writingDayCount: new Set(entries.map(({ date }) => date)).size,
  topTags: countTags(entries, "tags").slice(0, MAX_TAG_COUNT),
});
