import { PROFILE_ID } from "../../client/domain/schemas";
import { applyRestore, previewRestore } from "../../client/stores/dataRestore";
import {
  deleteRecord,
  loadRecord,
  loadRecordCount,
  runQuery,
  saveRecord,
  useRecordStore,
} from "../../client/stores/recordStore";
import { useSettingsStore } from "../../client/stores/settingsStore";
import { createExportFile } from "../support/dataFiles";
import {
  createJournalEntry,
  createProfile,
  createReason,
} from "../support/factories";
import { setUpStores } from "../support/testServices";

const FUTURE_TIMESTAMP = "2027-02-01T00:00:00.000Z";
const REASON = createReason({ text: "From the file" });

const previewFields = (fields) =>
  previewRestore(createExportFile(fields), () => {});

const restoreFields = async (fields, startDate) =>
  applyRestore(await previewFields(fields), {
    startDate,
    onProgress: () => {},
  });

const readRows = () =>
  runQuery((connection) =>
    connection.getAllAsync("SELECT * FROM records ORDER BY id"),
  );

const readRow = async (id) => (await readRows()).find((row) => row.id === id);

const setUpProfile = (fields, records) =>
  setUpStores({ records: { Profile: [createProfile(fields)], ...records } });

test("a preview writes nothing", async () => {
  await setUpStores();
  await previewFields({ reasons: [REASON] });
  expect(await readRows()).toEqual([]);
});

test("a file over the size limit is rejected", async () => {
  await setUpStores();
  await expect(previewRestore({ bytes: null })).rejects.toMatchObject({
    code: "tooLarge",
  });
});

test("with no local profile the file's is adopted", async () => {
  await setUpStores();
  await restoreFields();
  expect(useRecordStore.getState().profile).toEqual(createProfile());
});

test("a missing record keeps the file's updatedAt and is queued for sync", async () => {
  await setUpStores();
  await restoreFields({ reasons: [REASON] });
  expect(await readRow(REASON.id)).toMatchObject({
    updated_at: 1800093600000,
    dirty: 1,
  });
});

test.each([
  ["2027-01-19T00:00:00.000Z", "On this phone"],
  [FUTURE_TIMESTAMP, "From the file"],
])(
  "a file version of %s leaves the text %j",
  async (updatedAt, expectedText) => {
    await setUpProfile({}, { Reason: [{ ...REASON, text: "On this phone" }] });
    await restoreFields({ reasons: [{ ...REASON, updatedAt }] });
    expect((await loadRecord(REASON.id)).text).toBe(expectedText);
  },
);

test("a local record that the file lacks is kept", async () => {
  await setUpProfile({}, { Reason: [createReason()] });
  await restoreFields({ reasons: [REASON] });
  expect(await loadRecordCount("Reason")).toBe(2);
});

test("the summary counts a record deleted here", async () => {
  await setUpProfile({}, { Reason: [REASON] });
  await deleteRecord("Reason", REASON.id);
  const { summary } = await previewFields({
    reasons: [REASON, createReason()],
  });
  expect(summary.countsByAction).toEqual({
    add: 1,
    update: 0,
    undelete: 1,
    keep: 0,
  });
});

test("a record deleted here returns as a write later than its tombstone", async () => {
  await setUpProfile({}, { Reason: [REASON] });
  await deleteRecord("Reason", REASON.id);
  const tombstone = await readRow(REASON.id);
  await restoreFields({ reasons: [REASON] });
  expect(await readRow(REASON.id)).toMatchObject({
    deleted: 0,
    updated_at: tombstone.updated_at + 1,
  });
});

test("restoring twice changes nothing", async () => {
  await setUpProfile({}, { Reason: [REASON] });
  await deleteRecord("Reason", REASON.id);
  const fields = {
    reasons: [{ ...REASON, updatedAt: FUTURE_TIMESTAMP }, createReason()],
  };
  await restoreFields(fields);
  const expectedRows = await readRows();
  await restoreFields(fields);
  expect(await readRows()).toEqual(expectedRows);
});

test("an edit made after the preview is not overwritten", async () => {
  await setUpProfile();
  const preview = await previewFields({ reasons: [REASON] });
  await saveRecord("Reason", { ...REASON, text: "Edited since" });
  await applyRestore(preview, { onProgress: () => {} });
  expect((await loadRecord(REASON.id)).text).toBe("Edited since");
});

test("choosing the file's start date brings its profile over a later one", async () => {
  await setUpProfile({ runStartDate: "2027-01-20", costPerDrink: null });
  await restoreFields({}, "2027-01-10");
  expect(useRecordStore.getState().profile).toMatchObject({
    runStartDate: "2027-01-10",
    costPerDrink: 5,
  });
});

test("choosing the local start date outdates the file's profile on other devices", async () => {
  await setUpProfile({ runStartDate: "2027-01-20" });
  await restoreFields(
    { profile: createProfile({ updatedAt: FUTURE_TIMESTAMP }) },
    "2027-01-20",
  );
  expect(await readRow(PROFILE_ID)).toMatchObject({
    body: expect.stringContaining('"runStartDate":"2027-01-20"'),
    updated_at: Date.parse(FUTURE_TIMESTAMP) + 1,
    dirty: 1,
  });
});

test("the file's settings are ignored", async () => {
  await setUpStores();
  await restoreFields({ settings: { syncEnabled: true } });
  expect(useSettingsStore.getState().syncEnabled).toBe(false);
});

test("the free journal cap does not apply", async () => {
  await setUpStores();
  await restoreFields({
    journalEntries: Array.from({ length: 31 }, () => createJournalEntry()),
  });
  expect(await loadRecordCount("JournalEntry")).toBe(31);
});

test("a write that fails halfway leaves the data as it was", async () => {
  await setUpProfile({ runStartDate: "2027-01-20" }, { Reason: [REASON] });
  const journalEntries = Array.from({ length: 1000 }, () =>
    createJournalEntry(),
  );
  await runQuery((connection) =>
    connection.execAsync(`CREATE TRIGGER fail_insert BEFORE INSERT ON records
      WHEN new.id = '${journalEntries[700].id}' BEGIN SELECT RAISE(ABORT, 'disk full'); END`),
  );
  const expectedRows = await readRows();
  await expect(restoreFields({ journalEntries }, "2027-01-10")).rejects.toThrow(
    "disk full",
  );
  expect(await readRows()).toEqual(expectedRows);
});
