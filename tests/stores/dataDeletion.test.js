import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DEFAULT_SETTINGS, readSettings } from "../../client/storage/settings";
import { stopApp } from "../../client/stores/appStore";
import { deleteAllData } from "../../client/stores/dataDeletion";
import { loadDraft, saveDraft } from "../../client/stores/drafts";
import { loadRecordCount, saveRecord } from "../../client/stores/recordStore";
import { startNewSync } from "../../client/stores/syncStore";
import { createJournalEntry } from "../support/factories";
import { openSqliteConnection } from "../support/sqliteConnection";
import { setUpStores } from "../support/testServices";

afterEach(stopApp);

test("drafts are deleted", async () => {
  await setUpStores({ fixture: "day-48" });
  await saveDraft("journal:new", { text: "Half a thought" });
  await deleteAllData();
  expect(await loadDraft("journal:new")).toBeNull();
});

test("settings return to their defaults", async () => {
  await setUpStores({
    fixture: "day-48",
    settings: { discreetMode: true, biometricLock: true },
  });
  await deleteAllData();
  expect(await readSettings()).toEqual(DEFAULT_SETTINGS);
});

test("temporary files are deleted", async () => {
  const { files } = await setUpStores({ fixture: "day-48" });
  await files.writeTemporaryFile({ name: "left.json", text: "{}" });
  await deleteAllData();
  expect(files.temporaryFiles.size).toBe(0);
});

test("reminders are cancelled", async () => {
  const { notifications } = await setUpStores({ fixture: "day-48" });
  await notifications.scheduleDailyReminder(
    "daily",
    "20:00",
    "A moment for you",
  );
  await deleteAllData();
  expect(notifications.listScheduled()).toEqual([]);
});

test("a failure to cancel reminders does not block the deletion", async () => {
  const { notifications } = await setUpStores({ fixture: "day-48" });
  jest
    .spyOn(notifications, "cancelAll")
    .mockRejectedValue(new Error("unavailable"));
  await deleteAllData();
  expect(await loadRecordCount("JournalEntry")).toBe(0);
});

test("the sync code is deleted", async () => {
  const { secureStorage } = await setUpStores({ fixture: "day-48" });
  await startNewSync();
  await deleteAllData();
  expect(await secureStorage.getItem("sync-code")).toBeNull();
});

test("no deleted text is left in the database file or its WAL", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "morrow-"));
  const connection = await openSqliteConnection(
    path.join(directory, "morrow.db"),
  );
  const listFilesWithText = () =>
    readdirSync(directory, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => name)
      .filter((name) =>
        /zanzibar/i.test(readFileSync(path.join(directory, name), "latin1")),
      );
  try {
    await setUpStores({
      services: { database: { openConnection: async () => connection } },
    });
    await saveRecord(
      "JournalEntry",
      createJournalEntry({ text: "Zanzibar ".repeat(1000) }),
    );
    await connection.execAsync("PRAGMA wal_checkpoint");
    await saveDraft("journal:new", { text: "Zanzibar" });
    expect(listFilesWithText()).toEqual(["morrow.db", "morrow.db-wal"]);

    await deleteAllData();
    expect(listFilesWithText()).toEqual([]);
  } finally {
    stopApp();
    await connection.closeAsync();
    rmSync(directory, { recursive: true });
  }
});
