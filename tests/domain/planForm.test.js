import * as v from "valibot";
import planSuggestions from "../../client/content/planSuggestions.json";
import {
  applyPlanFormValues,
  createPlanFormValues,
  planFormSchema,
} from "../../client/domain/planForm";
import { PLAN_TYPES, planSchema } from "../../client/domain/schemas";
import { createPlan } from "../support/factories";

const NOW = Date.parse("2027-01-20T12:00Z");

const editPlan = (plan, changes) =>
  applyPlanFormValues(
    plan,
    v.parse(planFormSchema, { ...createPlanFormValues(plan), ...changes }),
    NOW,
  );

const getErrors = (changes) =>
  v.flatten(
    v.safeParse(planFormSchema, {
      ...createPlanFormValues(createPlan()),
      ...changes,
    }).issues,
  ).nested;

test("an unedited plan is unchanged, unknown fields included", () => {
  const plan = createPlan({
    sayNoLines: ["No thanks"],
    ifThen: [{ if: "a", then: "b", priority: 1 }],
    venue: "Garden",
  });
  expect(editPlan(plan)).toEqual(plan);
});

test("an unedited time in the repeated hour of DST keeps its instant", () => {
  expect(editPlan(createPlan({ at: "2027-10-31T01:30:00.000Z" })).at).toBe(
    "2027-10-31T01:30:00.000Z",
  );
});

test("the date and time are local", () => {
  expect(editPlan(createPlan(), { date: "2027-07-01", time: "20:00" }).at).toBe(
    "2027-07-01T19:00:00.000Z",
  );
});

test("a blank line is dropped", () => {
  expect(
    editPlan(createPlan(), { sayNoLines: [{ text: " " }, { text: " No " }] })
      .sayNoLines,
  ).toEqual(["No"]);
});

test("a blank rule is dropped", () => {
  expect(
    editPlan(createPlan(), { ifThen: [{ if: "", then: " " }] }).ifThen,
  ).toEqual([]);
});

test("a half-filled rule has an error at its empty half", () => {
  const ifThen = [
    { if: "", then: "" },
    { if: "they offer", then: "" },
  ];
  expect(getErrors({ ifThen })).toEqual({
    "ifThen.1.then": ["Write a few words, or remove this."],
  });
});

test("a typed If and then are removed from a rule", () => {
  const ifThen = [{ if: "If they offer", then: "then I leave" }];
  expect(editPlan(createPlan(), { ifThen }).ifThen).toEqual([
    { if: "they offer", then: "I leave" },
  ]);
});

test.each([
  ["title", { title: "a".repeat(81) }],
  ["drinkChoice", { drinkChoice: "a".repeat(81) }],
  ["sayNoLines.0.text", { sayNoLines: [{ text: "a".repeat(281) }] }],
  ["ifThen.0.if", { ifThen: [{ if: "a".repeat(281), then: "b" }] }],
  ["menu", { menu: "a".repeat(2001) }],
  ["futureNote", { futureNote: "a".repeat(2001) }],
])("%s over its limit has an error", (path, changes) => {
  expect(Object.keys(getErrors(changes))).toEqual([path]);
});

test("a skipped plan that is moved to the future is upcoming", () => {
  expect(
    editPlan(createPlan({ status: "skipped" }), { date: "2027-01-25" }).status,
  ).toBe("upcoming");
});

test("a done plan that is moved within the past stays done", () => {
  expect(
    editPlan(createPlan({ status: "done" }), { date: "2027-01-15" }).status,
  ).toBe("done");
});

test.each(PLAN_TYPES)(
  "the suggestions for %s fit in one valid plan",
  (type) => {
    const { sayNoLines, ifThen } = planSuggestions[type];
    expect(v.is(planSchema, createPlan({ type, sayNoLines, ifThen }))).toBe(
      true,
    );
  },
);
