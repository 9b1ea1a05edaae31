import { addDays } from "../domain/dates";
import {
  getMoodAfterDrinking,
  getMoodByTag,
  getMoodTrend,
  getWritingSummary,
} from "../domain/journalAnalytics";
import { getProgress } from "../domain/progress";
import { EARLIEST_START_DATE } from "../domain/startDate";
import {
  getHelpRanking,
  getIntensityTrend,
  getTriggerRanking,
  getUrgeTimes,
} from "../domain/urgePatterns";
import { readUrgesInDateRange } from "../storage/insightReads";
import { readRecordsInRange } from "../storage/recordReads";
import { runQuery, useRecordStore } from "./recordStore";

const readRangeRecords = async (connection, range) => ({
  entries: await readRecordsInRange(connection, "JournalEntry", range),
  urges: await readUrgesInDateRange(connection, range),
});

/** Returns the analytics of the `dayCount` days that end on `today`, or of all days if it is null. */
export const loadInsights = async ({ dayCount, today }) => {
  const end = addDays(today, 1);
  const { entries, urges } = await runQuery(readRangeRecords, {
    start: dayCount === null ? EARLIEST_START_DATE : addDays(end, -dayCount),
    end,
  });
  const { profile, drinkDays } = useRecordStore.getState();
  const progress = getProgress({ profile, drinkDays, today });

  return {
    dayCount,
    urgeTimes: getUrgeTimes(urges),
    intensityTrend: getIntensityTrend(urges),
    triggerRanking: getTriggerRanking(urges),
    helpRanking: getHelpRanking(urges),
    moodTrend: getMoodTrend(entries),
    moodByTag: getMoodByTag(entries),
    moodAfterDrinking: getMoodAfterDrinking(entries, progress),
    writingSummary: getWritingSummary(entries),
  };
};
