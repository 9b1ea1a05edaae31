import {
  exportAllData,
  exportJournal,
  startTemporaryFileCleanup,
} from "../../client/stores/dataExport";
import { deleteRecord } from "../../client/stores/recordStore";
import { loadSyncCode } from "../../client/stores/syncPairing";
import { startNewSync } from "../../client/stores/syncStore";
import { createJournalEntry, createProfile } from "../support/factories";
import { setUpStores } from "../support/testServices";

const ENTRY = createJournalEntry();
const RECORDS = { Profile: [createProfile()], JournalEntry: [ENTRY] };

const exportDocument = async ({ files }) => {
  await exportAllData();
  return JSON.parse(files.sharedFiles[0].text);
};

test("the export has the keys of format version 1", async () => {
  const exported = await exportDocument(
    await setUpStores({ records: RECORDS }),
  );
  expect(Object.keys(exported)).toEqual([
    "format",
    "version",
    "exportedAt",
    "profile",
    "settings",
    "drinkDays",
    "reasons",
    "urges",
    "plans",
    "journalEntries",
    "badges",
    "weeklyReviews",
    "entitlement",
  ]);
});

test("a record has its own fields and updatedAt", async () => {
  const exported = await exportDocument(
    await setUpStores({ records: RECORDS }),
  );
  expect(exported.journalEntries).toEqual([
    { ...ENTRY, updatedAt: "2027-01-20T12:00:00.000Z" },
  ]);
});

test("only earned badges are exported", async () => {
  const { badges } = await exportDocument(
    await setUpStores({ records: RECORDS }),
  );
  expect(badges.map(({ dayCount }) => dayCount)).toEqual([1, 3, 7]);
});

test("a deleted record is not exported", async () => {
  const services = await setUpStores({ records: RECORDS });
  await deleteRecord("JournalEntry", ENTRY.id);
  expect((await exportDocument(services)).journalEntries).toEqual([]);
});

test("the export does not hold the sync code", async () => {
  const services = await setUpStores({ records: RECORDS });
  await startNewSync();
  const exportedText = JSON.stringify(await exportDocument(services));
  expect(exportedText).not.toContain(await loadSyncCode());
});

test("the journal is shared as a dated CSV file", async () => {
  const { files } = await setUpStores({ records: RECORDS });
  await exportJournal();
  expect(files.sharedFiles).toMatchObject([
    { name: "morrow-journal-2027-01-20.csv", mimeType: "text/csv" },
  ]);
});

test("the cleanup task deletes a file left by a killed app", async () => {
  const { files } = await setUpStores();
  await files.writeTemporaryFile({ name: "left.json", text: "{}" });
  startTemporaryFileCleanup();
  expect(files.temporaryFiles.size).toBe(0);
});
