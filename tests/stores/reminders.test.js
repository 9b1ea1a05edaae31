import { addDays } from "../../client/domain/dates";
import { savePlan } from "../../client/stores/plans";
import { deleteRecord, saveRecord } from "../../client/stores/recordStore";
import {
  cancelAllReminders,
  setDailyReminderTime,
  startReminders,
  useReminderStore,
} from "../../client/stores/reminderStore";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { advanceTime, changeAppState } from "../support/renderApp";
import { setUpStores } from "../support/testServices";

const plan = createPlan({
  title: "Wine tasting",
  at: "2027-01-20T19:30:00.000Z",
});

let notifications;
let stopReminders;

const startWithPlans = async (plans, mode = "granted") => {
  ({ notifications } = await setUpStores({ records: { Plan: plans } }));
  setMode("notifications", mode);
  stopReminders = startReminders();
  await advanceTime(0);
};

const listScheduled = async () => {
  await advanceTime(0);
  return notifications.listScheduled();
};

const listDates = async () =>
  (await listScheduled()).map(({ date }) => date.toISOString());

afterEach(() => stopReminders());

test("a reminder is scheduled 2 hours before a plan", async () => {
  await startWithPlans([plan]);
  expect(await listDates()).toEqual(["2027-01-20T17:30:00.000Z"]);
});

test("the text of a reminder says nothing about the plan", async () => {
  await startWithPlans([plan]);
  expect((await listScheduled())[0].text).toBe(
    "You have a plan coming up. Take a quick look.",
  );
});

test("no reminder is scheduled for now or earlier", async () => {
  await startWithPlans([createPlan({ at: "2027-01-20T14:00:00.000Z" })]);
  expect(await listScheduled()).toEqual([]);
});

test("moving a plan moves its reminder", async () => {
  await startWithPlans([plan]);
  await saveRecord("Plan", { ...plan, at: "2027-01-22T20:00:00.000Z" });
  expect(await listDates()).toEqual(["2027-01-22T18:00:00.000Z"]);
});

test("skipping a plan cancels its reminder", async () => {
  await startWithPlans([plan]);
  await saveRecord("Plan", { ...plan, status: "skipped" });
  expect(await listScheduled()).toEqual([]);
});

test("deleting a plan cancels its reminder", async () => {
  await startWithPlans([plan]);
  await deleteRecord("Plan", plan.id);
  expect(await listScheduled()).toEqual([]);
});

describe("with 70 daily plans", () => {
  const plans = Array.from({ length: 70 }, (_, index) =>
    createPlan({ at: `${addDays("2027-01-20", index)}T19:00:00.000Z` }),
  );

  test("only the nearest 60 are scheduled", async () => {
    await startWithPlans(plans);
    expect((await listScheduled()).map(({ id }) => id)).toEqual(
      plans.slice(0, 60).map(({ id }) => `plan:${id}`),
    );
  });

  test("a resume schedules the plans that have come into range", async () => {
    await startWithPlans(plans);
    jest.setSystemTime(new Date("2027-01-21T12:00Z"));
    await changeAppState("active");
    expect((await listDates()).at(-1)).toBe("2027-03-21T17:00:00.000Z");
  });
});

test("the daily reminder follows reminderTime", async () => {
  await startWithPlans([]);
  await setDailyReminderTime("18:00");
  await setDailyReminderTime("08:15");
  expect(await listScheduled()).toEqual([
    {
      id: "daily",
      time: "08:15",
      text: "A quiet moment to check in with yourself.",
    },
  ]);
});

test("clearing reminderTime cancels the daily reminder", async () => {
  await startWithPlans([]);
  await setDailyReminderTime("18:00");
  await setDailyReminderTime(null);
  expect(await listScheduled()).toEqual([]);
});

test("launch does not ask for permission", async () => {
  await startWithPlans([plan], "will-grant");
  expect(await notifications.getPermission()).toBe("undetermined");
});

test("saving a plan asks for permission and then schedules its reminder", async () => {
  await startWithPlans([], "will-grant");
  await savePlan(plan);
  expect(await listDates()).toEqual(["2027-01-20T17:30:00.000Z"]);
});

test("saving a plan that gets no reminder does not ask for permission", async () => {
  await startWithPlans([], "will-grant");
  await savePlan(createPlan({ at: "2027-01-20T13:00:00.000Z" }));
  expect(await notifications.getPermission()).toBe("undetermined");
});

test("nothing is scheduled after permission is denied", async () => {
  await startWithPlans([], "will-deny");
  await savePlan(plan);
  expect(await listScheduled()).toEqual([]);
});

test("permission granted in the phone's settings takes effect on resume", async () => {
  await startWithPlans([plan], "denied");
  setMode("notifications", "granted");
  await changeAppState("active");
  expect(await listScheduled()).toHaveLength(1);
});

test("a scheduler failure sets hasFailed", async () => {
  await startWithPlans([plan], "failing");
  expect(useReminderStore.getState().hasFailed).toBe(true);
});

test("cancelAllReminders also cancels what a reconciliation in flight schedules", async () => {
  await startWithPlans([]);
  await saveRecord("Plan", plan);
  await cancelAllReminders();
  expect(await listScheduled()).toEqual([]);
});
