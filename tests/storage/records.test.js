import { createDatabase } from "../../client/storage/database";
import {
  readLocalValue,
  writeLocalValue,
} from "../../client/storage/localValues";
import { readRecord, readRecords } from "../../client/storage/recordReads";
import {
  mergeVersions,
  writeLocalChanges,
} from "../../client/storage/recordWrites";
import { createJournalEntry } from "../support/factories";
import { openSqliteConnection } from "../support/sqliteConnection";

const TYPE = "JournalEntry";
const YEAR_2100_MS = 4_102_444_800_000;

let connection;
let database;

beforeEach(async () => {
  connection = await openSqliteConnection();
  database = await createDatabase(connection);
});

const writeEntry = (record) =>
  writeLocalChanges(connection, [{ type: TYPE, id: record.id, record }]);

const deleteEntry = ({ id }) =>
  writeLocalChanges(connection, [{ type: TYPE, id, record: null }]);

const mergeEntry = (record, updatedAt, revision = "b") =>
  mergeVersions(connection, [
    { type: TYPE, id: record.id, record, updatedAt, revision, isDirty: false },
  ]);

const readRow = () => connection.getFirstAsync("SELECT * FROM records");

test("text is stored verbatim", async () => {
  const entry = createJournalEntry({
    text: '\'); DROP TABLE records; -- "🌅"\n\u0000 бабушка',
  });
  await writeEntry(entry);
  expect(await readRecord(connection, entry.id)).toEqual(entry);
});

test("an unknown field is kept", async () => {
  const entry = createJournalEntry({ weather: "rain" });
  await writeEntry(entry);
  expect((await readRecord(connection, entry.id)).weather).toBe("rain");
});

test("an invalid record is refused", async () => {
  await expect(writeEntry(createJournalEntry({ mood: 6 }))).rejects.toThrow(
    "Choose how you feel.",
  );
});

test("a local write marks the row dirty", async () => {
  const entry = createJournalEntry();
  await mergeEntry(entry, 1000);
  await writeEntry(entry);
  expect((await readRow()).dirty).toBe(1);
});

test("a local write is later than a stored version from a clock that is ahead", async () => {
  const entry = createJournalEntry();
  await mergeEntry(entry, YEAR_2100_MS);
  await writeEntry(entry);
  expect((await readRow()).updated_at).toBe(YEAR_2100_MS + 1);
});

test("a delete leaves a tombstone without content", async () => {
  const entry = createJournalEntry();
  await writeEntry(entry);
  await deleteEntry(entry);
  expect(await readRow()).toMatchObject({
    deleted: 1,
    body: null,
    search_text: null,
    date: null,
  });
});

test("a delete removes the record's draft", async () => {
  const entry = createJournalEntry();
  await writeEntry(entry);
  await writeLocalValue(connection, `draft:journal:${entry.id}`, {
    text: "Unsaved",
  });
  await deleteEntry(entry);
  expect(
    await readLocalValue(connection, `draft:journal:${entry.id}`),
  ).toBeNull();
});

test.each([
  ["a later updatedAt", 1001, "a", "Incoming"],
  ["an earlier updatedAt", 999, "c", "Stored"],
  ["an equal updatedAt and a greater revision", 1000, "c", "Incoming"],
  ["an equal updatedAt and revision", 1000, "b", "Stored"],
])("merging %s", async (_name, updatedAt, revision, expectedText) => {
  const entry = createJournalEntry({ text: "Stored" });
  await mergeEntry(entry, 1000, "b");
  await mergeEntry({ ...entry, text: "Incoming" }, updatedAt, revision);
  expect((await readRecord(connection, entry.id)).text).toBe(expectedText);
});

test("a concurrent read never sees a write that is rolled back", async () => {
  const failingWrite = database.runTransaction(async () => {
    await writeEntry(createJournalEntry());
    throw new Error("SQLITE_FULL");
  });
  const [, read] = await Promise.allSettled([
    failingWrite,
    database.runExclusive(() => readRecords(connection, TYPE)),
  ]);
  expect(read.value).toEqual([]);
});
