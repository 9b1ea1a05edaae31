import { screen } from "@testing-library/react-native";
import { useDrinkDaySheetStore } from "../../client/stores/drinkDaySheetStore";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { loadAllPlans, openPlanTab } from "../support/plans";
import {
  advanceTime,
  pressControl,
  renderApp,
  selectTab,
} from "../support/renderApp";

const passedPlan = createPlan({ at: "2027-01-20T00:30:00.000Z" });

test("plans are listed next first, then coming up, then past", async () => {
  await openPlanTab([
    createPlan({
      title: "Plan D",
      at: "2027-01-15T19:00:00.000Z",
      status: "done",
    }),
    createPlan({ title: "Plan C", at: "2027-02-01T19:00:00.000Z" }),
    createPlan({ title: "Plan A", at: "2027-01-21T19:00:00.000Z" }),
    createPlan({ title: "Plan B", at: "2027-01-25T19:00:00.000Z" }),
  ]);
  expect(
    screen.getAllByText(/^Plan [A-D]$/).map(({ props }) => props.children),
  ).toEqual(["Plan A", "Plan B", "Plan C", "Plan D"]);
});

test("a plan asks how it went when its time passes", async () => {
  await openPlanTab([createPlan({ at: "2027-01-20T12:01:00.000Z" })]);
  expect(screen.queryByText("How did it go?")).toBeNull();
  await advanceTime(60_000);
  expect(screen.getByText("How did it go?")).toBeOnTheScreen();
});

test.each([
  ["Done", "done"],
  ["Skipped", "skipped"],
])("%s sets the status %s", async (label, status) => {
  await openPlanTab([passedPlan]);
  await pressControl(`${label}: Dinner`);
  expect(await loadAllPlans()).toMatchObject([{ status }]);
});

test("I drank opens the drinking day sheet on the night of the plan", async () => {
  await openPlanTab([passedPlan]);
  await pressControl("I drank: Dinner");
  expect(useDrinkDaySheetStore.getState()).toMatchObject({
    isOpen: true,
    date: "2027-01-19",
  });
});

test("saving the drinking day marks the plan done", async () => {
  await openPlanTab([passedPlan]);
  await pressControl("I drank: Dinner");
  await pressControl("Save");
  expect(await loadAllPlans()).toMatchObject([{ status: "done" }]);
});

test("closing the drinking day sheet leaves the plan open", async () => {
  await openPlanTab([passedPlan]);
  await pressControl("I drank: Dinner");
  await pressControl("Close");
  expect(await loadAllPlans()).toMatchObject([{ status: "upcoming" }]);
});

test("an outcome can be undone", async () => {
  await openPlanTab([passedPlan]);
  await pressControl("Done: Dinner");
  await pressControl("Undo");
  expect(await loadAllPlans()).toEqual([passedPlan]);
});

test("a future plan can be skipped", async () => {
  await openPlanTab([createPlan()]);
  await pressControl(/^Dinner, /);
  await pressControl("Skip this plan");
  expect(await loadAllPlans()).toMatchObject([{ status: "skipped" }]);
});

test("a skipped plan can be reopened", async () => {
  await openPlanTab([createPlan({ status: "skipped" })]);
  await pressControl(/^Dinner, /);
  await pressControl("Reopen this plan");
  expect(await loadAllPlans()).toMatchObject([{ status: "upcoming" }]);
});

test("a deleted plan comes back with Undo", async () => {
  const plan = createPlan();
  await openPlanTab([plan]);
  await pressControl(/^Dinner, /);
  await pressControl("Delete plan");
  expect(await loadAllPlans()).toEqual([]);
  await pressControl("Undo");
  expect(await loadAllPlans()).toEqual([plan]);
});

test("a failed load can be retried", async () => {
  await renderApp({ fixture: "day-48" });
  setMode("database", "reads-fail");
  await selectTab("Plan");
  setMode("database", "working");
  await pressControl("Try again");
  expect(screen.getByText("Coming up")).toBeOnTheScreen();
});

test("tonight's plan opens from Today", async () => {
  await renderApp({ fixture: "day-48" });
  await pressControl(
    "Tonight · 19:30, Dinner with the team, Ginger beer with lime · 2 lines ready",
  );
  expect(screen.getByText("“I'm good with this one.”")).toBeOnTheScreen();
});
