import { stopApp } from "../../client/stores/appStore";
import { deleteAllData } from "../../client/stores/dataDeletion";
import { deleteRecord, saveRecord } from "../../client/stores/recordStore";
import { updateSettings } from "../../client/stores/settingsStore";
import { startWidgetUpdates } from "../../client/stores/widgetStore";
import { setMode } from "../../dev/fakeModes";
import {
  createDrinkDay,
  createPlan,
  createProfile,
} from "../support/factories";
import { advanceTime, changeAppState } from "../support/renderApp";
import { setUpStores } from "../support/testServices";

let stopUpdates;

/** Starts the updates and returns a function that resolves to the snapshot once pending writes finish. */
const startUpdates = async (records) => {
  const { widgets } = await setUpStores({
    records: { Profile: [createProfile()], ...records },
  });
  stopUpdates = startWidgetUpdates();
  await advanceTime(0);
  return async () => {
    await advanceTime(0);
    return widgets.getSnapshot();
  };
};

afterEach(() => {
  stopUpdates();
  stopApp();
});

test("a snapshot is written at start", async () => {
  const readSnapshot = await startUpdates();
  expect((await readSnapshot()).run.startDate).toBe("2027-01-10");
});

test("a reset moves the start date", async () => {
  const readSnapshot = await startUpdates();
  await saveRecord("DrinkDay", createDrinkDay({ resetStreak: true }));
  expect((await readSnapshot()).run.startDate).toBe("2027-01-16");
});

test("a deleted plan leaves the snapshot", async () => {
  const plan = createPlan();
  const readSnapshot = await startUpdates({
    Plan: [plan, createPlan({ title: "Cinema" })],
  });
  await deleteRecord("Plan", plan.id);
  expect((await readSnapshot()).plans).toMatchObject([{ title: "Cinema" }]);
});

test("turning on the lock removes the plans", async () => {
  const readSnapshot = await startUpdates({ Plan: [createPlan()] });
  await updateSettings({ biometricLock: true });
  expect((await readSnapshot()).plans).toEqual([]);
});

test("discreet mode hides the count even when the database cannot be read", async () => {
  const readSnapshot = await startUpdates();
  setMode("database", "reads-fail");
  await updateSettings({ discreetMode: true });
  expect((await readSnapshot()).run).toBeNull();
});

test("a failed write is retried on resume", async () => {
  const readSnapshot = await startUpdates();
  setMode("widgets", "writes-fail");
  await updateSettings({ discreetMode: true });
  await advanceTime(0);
  setMode("widgets", "working");
  await changeAppState("active");
  expect((await readSnapshot()).run).toBeNull();
});

test("deleting all data leaves a neutral snapshot", async () => {
  const readSnapshot = await startUpdates({ Plan: [createPlan()] });
  stopUpdates();
  await deleteAllData();
  expect(await readSnapshot()).toMatchObject({
    isDiscreet: false,
    run: null,
    plans: [],
  });
});

test("nothing is written after the updates stop", async () => {
  const readSnapshot = await startUpdates();
  stopUpdates();
  await updateSettings({ discreetMode: true });
  expect((await readSnapshot()).isDiscreet).toBe(false);
});
