// Converts between a Plan record and the values of its editor.
import * as v from "valibot";
import { createLocalInstant, getLocalDate, getLocalTime } from "./dates";
import { hasPlanPassed } from "./plans";
import { dateSchema, planSchema, timeSchema } from "./schemas";

const { title, type, drinkChoice, sayNoLines, menu, futureNote, ifThen } =
  planSchema.entries;

const isBlank = (text) => text.trim() === "";

/** Drops each row for which `isRowBlank` is true, and validates the others with `rowSchema`. */
const createRowsSchema = (rowSchema, isRowBlank) =>
  v.pipe(
    v.array(v.lazy((row) => (isRowBlank(row) ? v.any() : rowSchema))),
    v.filterItems((row) => !isRowBlank(row)),
  );

export const planFormSchema = v.object({
  title,
  date: dateSchema,
  time: timeSchema,
  type,
  drinkChoice,
  sayNoLines: createRowsSchema(v.object({ text: sayNoLines.item }), (line) =>
    isBlank(line.text),
  ),
  ifThen: createRowsSchema(
    ifThen.item,
    (rule) => isBlank(rule.if) && isBlank(rule.then),
  ),
  menu,
  futureNote,
});

export const createPlanFormValues = (plan) => ({
  title: plan.title,
  date: getLocalDate(plan.at),
  time: getLocalTime(plan.at),
  type: plan.type,
  drinkChoice: plan.drinkChoice ?? "",
  // The rows of a react-hook-form field array must be objects.
  sayNoLines: plan.sayNoLines.map((text) => ({ text })),
  ifThen: plan.ifThen,
  menu: plan.menu ?? "",
  futureNote: plan.futureNote ?? "",
});

/** Screens print "If" and "then" themselves, so a typed one would appear twice. */
const removeRuleKeywords = (rule) => ({
  ...rule,
  if: rule.if.replace(/^if\s+/i, ""),
  then: rule.then.replace(/^then\s+/i, ""),
});

/** Returns `plan` with the output of `planFormSchema`. A plan moved to after `now` is upcoming again. */
export const applyPlanFormValues = (plan, { date, time, ...values }, now) => {
  // A local time is ambiguous when DST ends, so an unchanged one keeps its instant.
  const isMoved =
    date !== getLocalDate(plan.at) || time !== getLocalTime(plan.at);
  const at = isMoved ? createLocalInstant(date, time).toISOString() : plan.at;
  return {
    ...plan,
    ...values,
    at,
    drinkChoice: values.drinkChoice || null,
    sayNoLines: values.sayNoLines.map(({ text }) => text),
    ifThen: values.ifThen.map(removeRuleKeywords),
    menu: values.menu || null,
    futureNote: values.futureNote || null,
    status: isMoved && !hasPlanPassed({ at }, now) ? "upcoming" : plan.status,
  };
};
