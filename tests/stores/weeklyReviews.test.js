import { useClockStore } from "../../client/stores/clockStore";
import { saveRecord } from "../../client/stores/recordStore";
import {
  loadWeeklyComparison,
  loadWeeklyReviews,
} from "../../client/stores/weeklyReviews";
import { setMode } from "../../dev/fakeModes";
import {
  createDrinkDay,
  createJournalEntry,
  createProfile,
  createUrge,
} from "../support/factories";
import { setUpStores } from "../support/testServices";

// Today is Wednesday 2027-01-20, and weeks start on Monday.
const LAST_WEEK = { weekStart: "2027-01-11" };

const setUpRecords = (records) =>
  setUpStores({
    records: {
      Profile: [createProfile({ runStartDate: "2027-01-01" })],
      ...records,
    },
  });

test("a review summarizes the records of its week", async () => {
  await setUpRecords({
    DrinkDay: [createDrinkDay({ date: "2027-01-16" })],
    Urge: [
      createUrge({ triggers: ["Tired", "Stress"] }),
      createUrge({ triggers: ["stress"], outcome: "drank" }),
      createUrge({ outcome: "abandoned" }),
      createUrge({ startedAt: "2027-01-18T00:00:00Z" }),
    ],
    JournalEntry: [
      createJournalEntry({ date: "2027-01-11", mood: 5 }),
      createJournalEntry({ date: "2027-01-11", mood: 4 }),
      createJournalEntry({ date: "2027-01-17", mood: 2 }),
      createJournalEntry({ date: "2027-01-18", mood: 1 }),
    ],
  });
  expect((await loadWeeklyComparison(LAST_WEEK)).review).toEqual({
    weekStart: "2027-01-11",
    freeDays: 6,
    urgeCount: 3,
    finishedUrgeCount: 2,
    rodeOut: 1,
    topTriggers: [expect.stringMatching(/^stress$/i), "Tired"],
    avgMood: 3.7,
  });
});

test("changes are relative to the week before", async () => {
  await setUpRecords({
    DrinkDay: [createDrinkDay({ date: "2027-01-08" })],
    Urge: [createUrge({ startedAt: "2027-01-08T18:00:00Z" })],
    JournalEntry: [
      createJournalEntry({ date: "2027-01-08", mood: 2 }),
      createJournalEntry({ date: "2027-01-15", mood: 5 }),
    ],
  });
  expect((await loadWeeklyComparison(LAST_WEEK)).changes).toEqual({
    freeDays: 1,
    urgeCount: -1,
    avgMood: 3,
  });
});

test.each([
  ["an unfinished week", "2027-01-18"],
  ["a week that follows a partial first week", "2027-01-04"],
])("%s has no changes", async (_description, weekStart) => {
  await setUpRecords({});
  expect((await loadWeeklyComparison({ weekStart })).changes).toBeNull();
});

test("an urge belongs to the week of its local date", async () => {
  await setUpStores({
    now: "2027-05-13T12:00:00",
    records: {
      Profile: [createProfile()],
      Urge: [createUrge({ startedAt: "2027-05-02T23:30:00Z" })],
    },
  });
  const { review } = await loadWeeklyComparison({ weekStart: "2027-05-03" });
  expect(review.urgeCount).toBe(1);
});

test("a cached review is returned without reading the database", async () => {
  await setUpRecords({});
  await loadWeeklyComparison(LAST_WEEK);
  setMode("database", "reads-fail");
  expect((await loadWeeklyComparison(LAST_WEEK)).review.freeDays).toBe(7);
});

test.each([
  ["JournalEntry", createJournalEntry({ mood: 5 }), { avgMood: 5 }],
  ["DrinkDay", createDrinkDay(), { freeDays: 6 }],
  ["Urge", createUrge(), { urgeCount: 1 }],
  ["Profile", createProfile({ runStartDate: "2027-01-16" }), { freeDays: 2 }],
])("a backdated %s updates a cached review", async (type, record, expected) => {
  await setUpRecords({});
  await loadWeeklyComparison(LAST_WEEK);
  await saveRecord(type, record);
  const { review } = await loadWeeklyComparison(LAST_WEEK);
  expect(review).toMatchObject(expected);
});

test("a new day updates a cached review", async () => {
  await setUpRecords({});
  await loadWeeklyReviews();
  useClockStore.setState({ today: "2027-01-21" });
  expect((await loadWeeklyReviews()).at(-1).freeDays).toBe(3);
});

test("loadWeeklyReviews returns every week for a free user", async () => {
  await setUpRecords({});
  expect(await loadWeeklyReviews()).toMatchObject([
    { weekStart: "2026-12-28", freeDays: 3 },
    { weekStart: "2027-01-04", freeDays: 7 },
    { weekStart: "2027-01-11", freeDays: 7 },
    { weekStart: "2027-01-18", freeDays: 2 },
  ]);
});

test("loadWeeklyReviews is empty before Setup", async () => {
  await setUpStores();
  expect(await loadWeeklyReviews()).toEqual([]);
});
