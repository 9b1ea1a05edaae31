import {
  getHelpRanking,
  getIntensityTrend,
  getNextClusterInstant,
  getTriggerRanking,
  getUrgeTimes,
} from "../../client/domain/urgePatterns";
import { createUrge } from "../support/factories";

/** Each of `times` is "DDTHH" in January 2027, where the 15th is a Friday. */
const createUrgesAt = (...times) =>
  times.map((time) => createUrge({ startedAt: `2027-01-${time}:00:00Z` }));

describe("getUrgeTimes", () => {
  test("reports the missing urges instead of a pattern", () => {
    expect(getUrgeTimes(createUrgesAt("08T18", "15T18"))).toEqual({
      missingCount: 3,
    });
  });

  test("counts urges by period and weekday", () => {
    const urges = createUrgesAt("10T04", "11T11", "12T12", "13T17", "14T22");
    expect(getUrgeTimes(urges).rows).toEqual([
      { period: "morning", counts: [1, 1, 0, 0, 0, 0, 0] },
      { period: "afternoon", counts: [0, 0, 1, 0, 0, 0, 0] },
      { period: "evening", counts: [0, 0, 0, 1, 0, 0, 0] },
      { period: "night", counts: [0, 0, 0, 0, 1, 0, 0] },
    ]);
  });

  test("finds a cluster on one weekday and period", () => {
    const urges = createUrgesAt("01T18", "08T21", "11T09", "12T13", "15T17");
    expect(getUrgeTimes(urges).cluster).toEqual({
      weekday: 5,
      period: "evening",
      count: 3,
    });
  });

  test("assigns the hours before 04:00 to the previous night", () => {
    const urges = createUrgesAt("02T01", "09T03", "11T09", "12T13", "15T23");
    expect(getUrgeTimes(urges).cluster).toEqual({
      weekday: 5,
      period: "night",
      count: 3,
    });
  });

  test("finds a cluster in one period across weekdays", () => {
    const urges = createUrgesAt("11T18", "12T18", "13T18", "14T18", "15T09");
    expect(getUrgeTimes(urges).cluster).toEqual({
      weekday: null,
      period: "evening",
      count: 4,
    });
  });

  test("finds no cluster in scattered urges", () => {
    const urges = createUrgesAt("08T18", "11T09", "12T13", "13T23", "15T18");
    expect(getUrgeTimes(urges).cluster).toBeNull();
  });
});

test.each([
  [5, "2027-01-20T12:00:00Z", "2027-01-22T18:00:00.000Z"],
  [5, "2027-01-22T12:00:00Z", "2027-01-22T18:00:00.000Z"],
  [5, "2027-01-22T19:00:00Z", "2027-01-29T18:00:00.000Z"],
  [5, "2027-03-27T12:00:00Z", "2027-04-02T17:00:00.000Z"],
  [null, "2027-01-20T19:00:00Z", "2027-01-21T18:00:00.000Z"],
])(
  "the next evening of weekday %s after %s is %s",
  (weekday, now, expected) => {
    const cluster = { weekday, period: "evening" };
    expect(getNextClusterInstant(cluster, new Date(now)).toISOString()).toBe(
      expected,
    );
  },
);

test("getIntensityTrend skips unrated urges", () => {
  const urges = [8, 8, 7, null, 5, 4, 3].map((intensity, index) =>
    createUrge({ intensity, startedAt: `2027-01-1${index}T18:00:00Z` }),
  );
  expect(getIntensityTrend(urges)).toMatchObject({
    direction: "falling",
    earlierMean: 7.7,
    laterMean: 4,
  });
});

test("getTriggerRanking counts among the urges that name a trigger", () => {
  const urges = [
    ["Tired"],
    ["Stress", "Tired"],
    ["stress"],
    ["Stress"],
    ["Stress"],
    [],
  ].map((triggers) => createUrge({ triggers }));
  expect(getTriggerRanking(urges)).toEqual({
    missingCount: 0,
    urgeCount: 5,
    triggers: [
      { tag: "Stress", count: 4 },
      { tag: "Tired", count: 2 },
    ],
  });
});

test("getHelpRanking leaves out abandoned urges", () => {
  const urges = [
    { helped: ["talk", "breathing"] },
    { helped: ["talk"] },
    { helped: ["talk"] },
    {},
    { outcome: "drank" },
    { outcome: "abandoned", helped: ["reason"] },
  ].map(createUrge);
  expect(getHelpRanking(urges)).toEqual({
    missingCount: 0,
    urgeCount: 5,
    rodeOutCount: 4,
    helpedTypes: [
      { type: "talk", count: 3 },
      { type: "breathing", count: 1 },
    ],
  });
});
