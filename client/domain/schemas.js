// Record schemas. Forms reuse their entries, so messages are written for users.
// Every object is loose: fields added by a later version survive a write by this one.
import * as v from "valibot";
import { isValidDate } from "./dates";
import { countCharacters, removeDuplicateTags } from "./text";

/** The same on every device, so that sync merges profiles into one record. */
export const PROFILE_ID = "6d6f7272-6f77-4000-8000-000000000001";

export const LIMITS = {
  reasonLength: 280,
  drinkDayNoteLength: 280,
  tagLength: 40,
  tagCount: 20,
  planTitleLength: 80,
  planDrinkLength: 80,
  planLineLength: 280,
  planLineCount: 20,
  planNoteLength: 2000,
  journalTextLength: 10000,
};

export const GOAL_TYPES = ["quit", "dry_month", "cut_down"];
export const HELPED_TYPES = [
  "breathing",
  "grounding",
  "talk",
  "reason",
  "other",
];
export const URGE_OUTCOMES = ["rode_out", "drank", "abandoned"];
export const PLAN_TYPES = ["event", "night_in", "hosting"];
const PLAN_STATUSES = ["upcoming", "done", "skipped"];

const createTextSchema = (maxLength) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Keep this to ${maxLength.toLocaleString("en")} characters or fewer.`,
    ),
  );

const createRequiredTextSchema = (maxLength, emptyMessage) =>
  v.pipe(createTextSchema(maxLength), v.nonEmpty(emptyMessage));

const createListSchema = (itemSchema, maxCount) =>
  v.pipe(
    v.array(itemSchema),
    v.maxLength(maxCount, `You can keep up to ${maxCount} of these.`),
  );

const createIntegerSchema = (min, max, message) =>
  v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

/** An absent or null field is stored as null. */
const allowNull = (schema) => v.nullish(schema, null);

// Lower case only: SQLite compares ids as text, and the sync server returns them in lower case.
const idSchema = v.pipe(v.string(), v.uuid(), v.regex(/^[^A-F]*$/));

export const dateSchema = v.pipe(
  v.string("Choose a date."),
  v.check(isValidDate, "Choose a date."),
);

export const timeSchema = v.pipe(
  v.string("Choose a time."),
  v.isoTime("Choose a time."),
);

export const FUTURE_DATE_MESSAGE =
  "That day hasn't come yet. Choose today or an earlier day.";

/** Stored in UTC with milliseconds, so that text order is chronological order. */
const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform((instant) => instant.toISOString()),
);

const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

const tagSchema = createRequiredTextSchema(
  LIMITS.tagLength,
  "Type a word or two first.",
);

export const tagsSchema = v.pipe(
  createListSchema(tagSchema, LIMITS.tagCount),
  v.transform(removeDuplicateTags),
);

/** Returns the message for `tags` that cannot be saved, or undefined. */
export const getTagsError = (tags) =>
  v.safeParse(tagsSchema, tags).issues?.[0].message;

const planLineSchema = createRequiredTextSchema(
  LIMITS.planLineLength,
  "Write a few words, or remove this.",
);

export const profileSchema = v.looseObject({
  id: v.literal(PROFILE_ID),
  runStartDate: dateSchema,
  goalType: v.picklist(GOAL_TYPES),
  goalStartDate: allowNull(dateSchema),
  weeklyDrinkDayLimit: allowNull(createIntegerSchema(1, 6)),
  costPerDrink: allowNull(positiveNumberSchema),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  unitsPerDay: allowNull(positiveNumberSchema),
  unitsPerDrink: allowNull(positiveNumberSchema),
  gramsPerUnit: allowNull(positiveNumberSchema),
  createdAt: instantSchema,
});

export const drinkDaySchema = v.looseObject({
  id: idSchema,
  date: dateSchema,
  resetStreak: v.boolean(),
  note: allowNull(createTextSchema(LIMITS.drinkDayNoteLength)),
});

export const reasonSchema = v.looseObject({
  id: idSchema,
  text: createRequiredTextSchema(
    LIMITS.reasonLength,
    "Write your reason first.",
  ),
  order: v.pipe(v.number(), v.safeInteger()),
  createdAt: instantSchema,
});

export const urgeSchema = v.looseObject({
  id: idSchema,
  startedAt: instantSchema,
  endedAt: allowNull(instantSchema),
  intensity: allowNull(createIntegerSchema(1, 10)),
  triggers: tagsSchema,
  helped: createListSchema(v.picklist(HELPED_TYPES), HELPED_TYPES.length),
  outcome: v.picklist(URGE_OUTCOMES),
});

export const planSchema = v.looseObject({
  id: idSchema,
  title: createRequiredTextSchema(
    LIMITS.planTitleLength,
    "Give your plan a title.",
  ),
  at: instantSchema,
  type: v.picklist(PLAN_TYPES),
  drinkChoice: allowNull(createTextSchema(LIMITS.planDrinkLength)),
  sayNoLines: createListSchema(planLineSchema, LIMITS.planLineCount),
  menu: allowNull(createTextSchema(LIMITS.planNoteLength)),
  futureNote: allowNull(createTextSchema(LIMITS.planNoteLength)),
  ifThen: createListSchema(
    v.looseObject({ if: planLineSchema, then: planLineSchema }),
    LIMITS.planLineCount,
  ),
  sourceEventId: allowNull(v.pipe(v.string(), v.maxLength(1000))),
  status: v.picklist(PLAN_STATUSES),
});

export const journalEntrySchema = v.looseObject({
  id: idSchema,
  createdAt: instantSchema,
  date: dateSchema,
  mood: createIntegerSchema(1, 5, "Choose how you feel."),
  text: createTextSchema(LIMITS.journalTextLength),
  tags: tagsSchema,
});

export const RECORD_SCHEMAS = {
  Profile: profileSchema,
  DrinkDay: drinkDaySchema,
  Reason: reasonSchema,
  Urge: urgeSchema,
  Plan: planSchema,
  JournalEntry: journalEntrySchema,
};

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);

/** Returns the normalized `record`, or throws a `ValiError`. */
export const parseRecord = (type, record) =>
  v.parse(RECORD_SCHEMAS[type], record);
