import { getLocalDate } from "../domain/dates";
import { createExportText, createJournalCsv } from "../domain/exportFormat";
import { listBadges } from "../domain/milestones";
import { getProgress } from "../domain/progress";
import {
  readVersions,
  readVersionsByType,
  writeLastExportTime,
} from "../storage/exportQueries";
import { refreshCopyReminder } from "./copyReminderStore";
import { getServices } from "./dependencies";
import { useEntitlementStore } from "./entitlementStore";
import { runQuery, useRecordStore } from "./recordStore";
import { useSettingsStore } from "./settingsStore";
import { loadWeeklyReviews } from "./weeklyReviews";

const shareText = async ({ name, text, mimeType }) => {
  const { files } = getServices();
  const uri = await files.writeTemporaryFile({ name, text });
  await files.shareTemporaryFile({ uri, mimeType });
};

const listEarnedBadges = (today) => {
  const { profile, drinkDays } = useRecordStore.getState();
  return listBadges(getProgress({ profile, drinkDays, today }))
    .filter(({ earnedDate }) => earnedDate !== null)
    .map(({ dayCount, title, earnedDate }) => ({
      dayCount,
      title,
      earnedDate,
    }));
};

export const exportAllData = async () => {
  const now = new Date();
  const today = getLocalDate(now);
  await shareText({
    name: `morrow-export-${today}.json`,
    mimeType: "application/json",
    text: createExportText({
      exportedAt: now.toISOString(),
      versionsByType: await runQuery(readVersionsByType),
      settings: useSettingsStore.getState(),
      badges: listEarnedBadges(today),
      weeklyReviews: await loadWeeklyReviews(),
      entitlement: useEntitlementStore.getState().entitlement,
    }),
  });
  // The file is already shared, so a failed write only means that the reminder can come early.
  await runQuery(writeLastExportTime, now.getTime()).catch(() => {});
  await refreshCopyReminder();
};

export const exportJournal = async () => {
  const versions = await runQuery(readVersions, "JournalEntry");
  await shareText({
    name: `morrow-journal-${getLocalDate(Date.now())}.csv`,
    mimeType: "text/csv",
    text: createJournalCsv(versions.map(({ record }) => record)),
  });
};

/** A background task. It deletes the files that a killed app left behind; the next launch retries a failure. */
export const startTemporaryFileCleanup = () => {
  getServices()
    .files.deleteTemporaryFiles()
    .catch(() => {});
  return () => {};
};
