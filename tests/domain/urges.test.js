import * as v from "valibot";
import {
  applyUrgeFormValues,
  getUrgeFormValues,
  listTriggerSuggestions,
  urgeFormSchema,
} from "../../client/domain/urges";
import { createUrge } from "../support/factories";

const URGE = createUrge({
  startedAt: "2025-07-04T17:30:42.000Z",
  endedAt: "2025-07-04T17:36:00.000Z",
});

const editUrge = (urge, values) =>
  applyUrgeFormValues(urge, { ...getUrgeFormValues(urge), ...values });

const listFormErrors = (values) =>
  v
    .safeParse(urgeFormSchema, { ...getUrgeFormValues(URGE), ...values })
    .issues.map((issue) => [v.getDotPath(issue), issue.message]);

test("the user's own triggers follow the defaults, without duplicates", () => {
  expect(
    listTriggerSuggestions([createUrge({ triggers: ["stress", "Football"] })]),
  ).toEqual([
    "Stress",
    "After work",
    "Tired",
    "Other people",
    "Bored",
    "Football",
  ]);
});

test("at most 10 triggers are suggested", () => {
  const urge = createUrge({ triggers: [..."abcdefgh"] });
  expect(listTriggerSuggestions([urge])).toHaveLength(10);
});

test("the form shows the local time", () => {
  expect(getUrgeFormValues(URGE).time).toBe("18:30");
});

test("an unchanged time keeps the seconds of startedAt", () => {
  expect(editUrge(URGE, { intensity: 3 }).startedAt).toBe(
    "2025-07-04T17:30:42.000Z",
  );
});

test("a new date and time move both timestamps", () => {
  expect(editUrge(URGE, { date: "2025-01-10", time: "20:00" })).toMatchObject({
    startedAt: "2025-01-10T20:00:42.000Z",
    endedAt: "2025-01-10T20:06:00.000Z",
  });
});

test("a new time leaves a null endedAt", () => {
  expect(editUrge(createUrge(), { time: "09:00" }).endedAt).toBeNull();
});

test("a future instant is refused", () => {
  expect(listFormErrors({ date: "2999-01-01" })).toEqual([
    ["time", "That date and time haven't come yet."],
  ]);
});

test("an empty time is refused", () => {
  expect(listFormErrors({ time: "" })).toEqual([["time", "Choose a time."]]);
});
