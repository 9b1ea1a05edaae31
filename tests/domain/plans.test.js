import {
  createEmptyPlan,
  findNextPlan,
  findTonightPlan,
  getNightStart,
  isAfterDusk,
  repeatPlan,
} from "../../client/domain/plans";
import { createPlan } from "../support/factories";

const lunch = createPlan({ at: "2027-01-20T13:00:00.000Z" });
const dinner = createPlan({ at: "2027-01-20T19:30:00.000Z" });
const nextWeek = createPlan({ at: "2027-01-27T19:30:00.000Z" });

describe("findTonightPlan", () => {
  test.each([
    ["the next plan of the night", "2027-01-20T12:00Z", lunch],
    ["a later plan once the first has passed", "2027-01-20T14:00Z", dinner],
    ["the latest plan once all have passed", "2027-01-20T23:00Z", dinner],
    ["the same plan until 03:59", "2027-01-21T03:59Z", dinner],
    ["null from 04:00", "2027-01-21T04:00Z", null],
    ["null before the night of the plan begins", "2027-01-20T03:59Z", null],
  ])("returns %s", (_name, now, expectedPlan) => {
    expect(findTonightPlan([dinner, nextWeek, lunch], Date.parse(now))).toBe(
      expectedPlan,
    );
  });

  test("counts a plan after midnight as tonight's", () => {
    const plan = createPlan({ at: "2027-01-21T01:00:00.000Z" });
    expect(findTonightPlan([plan], Date.parse("2027-01-20T12:00Z"))).toBe(plan);
  });

  test.each(["done", "skipped"])("ignores a plan that is %s", (status) => {
    expect(
      findTonightPlan([{ ...dinner, status }], Date.parse("2027-01-20T12:00Z")),
    ).toBeNull();
  });
});

describe("findNextPlan", () => {
  test("keeps tonight's plan first after it has started", () => {
    expect(
      findNextPlan([dinner, nextWeek], Date.parse("2027-01-20T21:00Z")),
    ).toBe(dinner);
  });

  test("skips the plans of earlier nights", () => {
    expect(
      findNextPlan([dinner, nextWeek], Date.parse("2027-01-21T09:00Z")),
    ).toBe(nextWeek);
  });
});

test("a night starts at 04:00 local time on the day that DST starts", () => {
  expect(getNightStart("2027-03-28")).toBe("2027-03-28T03:00:00.000Z");
});

test.each([
  ["2027-01-20T16:59Z", false],
  ["2027-01-20T17:00Z", true],
  ["2027-01-21T03:00Z", true],
  ["2027-01-21T19:00Z", false],
])("isAfterDusk(%s) for the night of 2027-01-20 is %s", (instant, expected) => {
  expect(isAfterDusk(instant, "2027-01-20")).toBe(expected);
});

test.each([
  ["2027-01-20T12:00Z", "2027-01-20T19:00:00.000Z"],
  ["2027-01-20T19:00Z", "2027-01-20T19:30:00.000Z"],
  ["2027-01-20T23:45Z", "2027-01-21T00:00:00.000Z"],
])("a plan created at %s defaults to %s", (now, expectedAt) => {
  expect(createEmptyPlan(Date.parse(now)).at).toBe(expectedAt);
});

describe("repeatPlan", () => {
  test.each([
    ["the next same weekday", "2027-02-01T12:00Z", "2027-02-03T19:30:00.000Z"],
    [
      "today if the time is ahead",
      "2027-02-03T12:00Z",
      "2027-02-03T19:30:00.000Z",
    ],
    [
      "next week if the time has passed",
      "2027-02-03T20:00Z",
      "2027-02-10T19:30:00.000Z",
    ],
    [
      "a week after a future plan",
      "2027-01-01T12:00Z",
      "2027-01-27T19:30:00.000Z",
    ],
    [
      "the same local time in summer",
      "2027-06-01T12:00Z",
      "2027-06-02T18:30:00.000Z",
    ],
  ])("moves to %s", (_name, now, expectedAt) => {
    expect(repeatPlan(dinner, Date.parse(now)).at).toBe(expectedAt);
  });

  test("drops the outcome and the calendar event", () => {
    const plan = { ...dinner, status: "done", sourceEventId: "7" };
    expect(repeatPlan(plan, Date.parse("2027-02-01T12:00Z"))).toMatchObject({
      status: "upcoming",
      sourceEventId: null,
    });
  });
});
