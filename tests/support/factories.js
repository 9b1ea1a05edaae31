import { randomUUID } from "node:crypto";
import { PROFILE_ID } from "../../client/domain/schemas";

const CREATED_AT = "2027-01-10T09:00:00.000Z";

export const createProfile = (fields) => ({
  id: PROFILE_ID,
  runStartDate: "2027-01-10",
  goalType: "quit",
  goalStartDate: null,
  weeklyDrinkDayLimit: null,
  currency: "GBP",
  costPerDrink: 5,
  unitsPerDay: 4,
  unitsPerDrink: 2,
  gramsPerUnit: 8,
  createdAt: CREATED_AT,
  ...fields,
});

export const createDrinkDay = (fields) => ({
  id: randomUUID(),
  date: "2027-01-15",
  resetStreak: false,
  note: null,
  ...fields,
});

export const createReason = (fields) => ({
  id: randomUUID(),
  text: "Clear mornings",
  order: 0,
  createdAt: CREATED_AT,
  ...fields,
});

export const createUrge = (fields) => ({
  id: randomUUID(),
  startedAt: "2027-01-15T18:00:00.000Z",
  endedAt: null,
  intensity: null,
  triggers: [],
  helped: [],
  outcome: "rode_out",
  ...fields,
});

export const createPlan = (fields) => ({
  id: randomUUID(),
  title: "Dinner",
  at: "2027-01-20T19:30:00.000Z",
  type: "event",
  drinkChoice: null,
  sayNoLines: [],
  menu: null,
  futureNote: null,
  ifThen: [],
  sourceEventId: null,
  status: "upcoming",
  ...fields,
});

export const createJournalEntry = (fields) => ({
  id: randomUUID(),
  createdAt: CREATED_AT,
  date: "2027-01-15",
  mood: 3,
  text: "A quiet day",
  tags: [],
  ...fields,
});
