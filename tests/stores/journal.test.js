import {
  loadDailyMoods,
  loadEntryCount,
  loadJournalPage,
  loadJournalTags,
} from "../../client/stores/journal";
import {
  deleteRecord,
  runQuery,
  saveRecord,
} from "../../client/stores/recordStore";
import { createJournalEntry } from "../support/factories";
import { setUpStores } from "../support/testServices";

const setUpEntries = async (fieldsList) => {
  const entries = fieldsList.map(createJournalEntry);
  await setUpStores({ records: { JournalEntry: entries } });
  return entries;
};

const loadTexts = async (request) =>
  (await loadJournalPage({ limit: 30, offset: 0, ...request })).map(
    ({ text }) => text,
  );

const readAllRows = async (connection) => {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(
    tables.map(({ name }) => connection.getAllAsync(`SELECT * FROM ${name}`)),
  );
};

describe("loadJournalPage", () => {
  test("orders by date and then createdAt, latest first", async () => {
    await setUpEntries([
      { text: "late", date: "2027-01-15", createdAt: "2027-01-15T20:00:00Z" },
      { text: "early", date: "2027-01-15", createdAt: "2027-01-15T08:00:00Z" },
      { text: "older", date: "2027-01-02", createdAt: "2027-01-19T08:00:00Z" },
    ]);
    expect(await loadTexts()).toEqual(["late", "early", "older"]);
  });

  test("returns the page at offset", async () => {
    await setUpEntries(
      ["01", "02", "03", "04"].map((day) => ({
        text: day,
        date: `2027-01-${day}`,
      })),
    );
    expect(await loadTexts({ limit: 2, offset: 1 })).toEqual(["03", "02"]);
  });

  test.each([
    ["cafe", "At the Café"],
    ["CAFÉ", "At the cafe"],
    ["бабушка", "Бабушка"],
    ["%", "100% sure"],
    ["_", "snake_case"],
    ["'", "It's fine"],
    ['"', 'She said "no"'],
    ["  walk  long ", "A long evening walk"],
  ])("searching for %s finds only %s", async (searchText, text) => {
    await setUpEntries([{ text }, { text: "A long day" }]);
    expect(await loadTexts({ searchText })).toEqual([text]);
  });

  test("search covers tags", async () => {
    await setUpEntries([{ text: "tagged", tags: ["Running"] }, {}]);
    expect(await loadTexts({ searchText: "run" })).toEqual(["tagged"]);
  });

  test("the tag filter ignores letter case in any script", async () => {
    await setUpEntries([{ tags: ["Сон"] }, { tags: ["сон"] }, {}]);
    expect(await loadTexts({ tag: "СОН" })).toHaveLength(2);
  });

  test("the tag filter matches whole tags only", async () => {
    await setUpEntries([{ text: "work", tags: ["workout"] }]);
    expect(await loadTexts({ tag: "work" })).toEqual([]);
  });

  test("search, tag and date filters combine", async () => {
    await setUpEntries([
      { text: "tea match", tags: ["work"] },
      { text: "tea without the tag" },
      { text: "tea on the end date", tags: ["work"], date: "2027-01-16" },
      { text: "coffee", tags: ["work"] },
    ]);
    const range = { start: "2027-01-15", end: "2027-01-16" };
    expect(
      await loadTexts({ searchText: "tea", tag: "work", ...range }),
    ).toEqual(["tea match"]);
  });
});

describe("loadJournalTags", () => {
  test("merges spellings and orders by use", async () => {
    await setUpEntries([
      { tags: ["sleep", "family"] },
      { tags: ["sleep", "family"] },
      { tags: ["Sleep"] },
    ]);
    expect(await loadJournalTags()).toEqual(["sleep", "family"]);
  });

  test("follows an edit", async () => {
    const [entry] = await setUpEntries([{ tags: ["kept", "removed"] }]);
    await saveRecord("JournalEntry", { ...entry, tags: ["kept", "added"] });
    expect(await loadJournalTags()).toEqual(["added", "kept"]);
  });

  test("keeps a tag that another entry still has", async () => {
    const [entry] = await setUpEntries([{ tags: ["tea"] }, { tags: ["tea"] }]);
    await deleteRecord("JournalEntry", entry.id);
    expect(await loadJournalTags()).toEqual(["tea"]);
  });

  test("lists the tags of a deleted entry that is saved again", async () => {
    const [entry] = await setUpEntries([{ tags: ["tea"] }]);
    await deleteRecord("JournalEntry", entry.id);
    await saveRecord("JournalEntry", entry);
    expect(await loadJournalTags()).toEqual(["tea"]);
  });
});

test("no table holds the text or tags of a deleted entry", async () => {
  const [entry] = await setUpEntries([{ text: "secret", tags: ["secret"] }]);
  await deleteRecord("JournalEntry", entry.id);
  expect(JSON.stringify(await runQuery(readAllRows))).not.toMatch(/secret/i);
});

test("loadEntryCount excludes deleted entries", async () => {
  const [entry] = await setUpEntries([{}, {}]);
  await deleteRecord("JournalEntry", entry.id);
  expect(await loadEntryCount()).toBe(1);
});

test("loadDailyMoods totals each date in the range", async () => {
  await setUpEntries([{ mood: 2 }, { mood: 5 }, { date: "2027-02-01" }]);
  expect(
    await loadDailyMoods({ start: "2027-01-01", end: "2027-02-01" }),
  ).toEqual([{ date: "2027-01-15", entryCount: 2, moodTotal: 7 }]);
});
