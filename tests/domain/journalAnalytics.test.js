import { addDays } from "../../client/domain/dates";
import {
  getMoodAfterDrinking,
  getMoodByTag,
  getMoodTrend,
  getWritingSummary,
} from "../../client/domain/journalAnalytics";
import { createJournalEntry } from "../support/factories";

/** Returns one entry per mood, `intervalDayCount` days apart, from 2027-01-01. */
const createEntrySeries = (moods, intervalDayCount = 1) =>
  moods.map((mood, index) =>
    createJournalEntry({
      mood,
      date: addDays("2027-01-01", index * intervalDayCount),
    }),
  );

const createTaggedEntries = (tag, moods) =>
  moods.map((mood) => createJournalEntry({ mood, tags: [tag] }));

describe("getMoodTrend", () => {
  test("reports the missing days instead of a direction", () => {
    expect(getMoodTrend(createEntrySeries([1, 5]))).toEqual({
      missingCount: 4,
    });
  });

  test("counts several entries on one date as one day", () => {
    const entries = createEntrySeries([1, 1, 1, 5, 5, 5], 0);
    expect(getMoodTrend(entries).missingCount).toBe(5);
  });

  test.each([
    [[2, 2, 3, 4, 4, 5], "rising", 2.3, 4.3],
    [[4, 4, 4, 1, 3, 3, 3], "falling", 4, 3],
    [[3, 3, 3, 3, 3, 4], "steady", 3, 3.3],
  ])("moods %j are %s", (moods, direction, earlierMean, laterMean) => {
    expect(getMoodTrend(createEntrySeries(moods))).toMatchObject({
      direction,
      earlierMean,
      laterMean,
    });
  });

  test("averages 24 days into points of two days", () => {
    const moods = Array.from({ length: 24 }, (_, index) => 3 + (index % 2));
    const { points } = getMoodTrend(createEntrySeries(moods));
    expect(points.at(-1)).toEqual({
      dayOffset: 23,
      date: "2027-01-24",
      value: 3.5,
    });
  });
});

describe("getMoodByTag", () => {
  test("needs three uses of each of two tags", () => {
    const entries = [
      ...createTaggedEntries("sleep", [5, 5, 5, 5]),
      ...createTaggedEntries("work", [1]),
    ];
    expect(getMoodByTag(entries)).toEqual({ missingCount: 2 });
  });

  test("ranks the tags with three uses by mean mood", () => {
    const entries = [
      ...createTaggedEntries("work", [2, 2, 3, 3]),
      ...createTaggedEntries("sleep", [4, 5]),
      ...createTaggedEntries("Sleep", [5]),
      ...createTaggedEntries("rare", [5, 5]),
    ];
    expect(getMoodByTag(entries)).toEqual({
      missingCount: 0,
      isDifferent: true,
      tags: [
        { tag: "sleep", meanMood: 4.7 },
        { tag: "work", meanMood: 2.5 },
      ],
    });
  });

  test("does not report a small difference", () => {
    const entries = [
      ...createTaggedEntries("work", [3, 3, 3]),
      ...createTaggedEntries("sleep", [3, 3, 4]),
    ];
    expect(getMoodByTag(entries).isDifferent).toBe(false);
  });
});

describe("getMoodAfterDrinking", () => {
  const entries = createEntrySeries([5, 2, 2, 3, 4, 4, 5]);

  test("compares the days after drinking with the other free days", () => {
    const drinkDates = new Set(["2027-01-01", "2027-01-02", "2027-01-03"]);
    expect(
      getMoodAfterDrinking(entries, { firstDate: "2027-01-01", drinkDates }),
    ).toEqual({
      afterDrinking: { missingCount: 0, meanMood: 2.3 },
      free: { missingCount: 0, meanMood: 4.3 },
      isDifferent: true,
    });
  });

  test("claims no difference from one day after drinking", () => {
    const drinkDates = new Set(["2027-01-01"]);
    expect(
      getMoodAfterDrinking(entries, { firstDate: "2027-01-01", drinkDates }),
    ).toMatchObject({ afterDrinking: { missingCount: 2 }, isDifferent: false });
  });

  test("does not count days before the start as free", () => {
    const progress = { firstDate: "2027-01-06", drinkDates: new Set() };
    expect(getMoodAfterDrinking(entries, progress).free).toEqual({
      missingCount: 1,
      meanMood: 4.5,
    });
  });
});

describe("getWritingSummary", () => {
  test("counts entries, words, days and tags", () => {
    expect(
      getWritingSummary([
        createJournalEntry({ text: "One  two\nthree", tags: ["tea", "work"] }),
        createJournalEntry({ text: "", tags: ["Work"] }),
        createJournalEntry({ text: "It's four", date: "2027-01-16" }),
      ]),
    ).toEqual({
      entryCount: 3,
      wordCount: 5,
      writingDayCount: 2,
      topTags: [
        { tag: "work", count: 2 },
        { tag: "tea", count: 1 },
      ],
    });
  });

  test("counts each Han character as a word", () => {
    const entries = [createJournalEntry({ text: "今天很好。" })];
    expect(getWritingSummary(entries).wordCount).toBe(4);
  });
});
