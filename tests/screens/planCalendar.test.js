import { screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { loadAllPlans, openPlanTab } from "../support/plans";
import { changeAppState, pressControl } from "../support/renderApp";

const openAsPremium = (mode) => {
  setMode("calendar", mode);
  return openPlanTab([], { isPremium: true });
};

test("the calendar of a free user is never read", async () => {
  const calendar = { getPermission: jest.fn() };
  await openPlanTab([], { services: { calendar } });
  expect(calendar.getPermission).not.toHaveBeenCalled();
});

test("the teaser opens the paywall", async () => {
  await openPlanTab();
  await pressControl(/^Calendar heads-up, Premium/);
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Paywall");
});

test("granting access shows suggestions", async () => {
  await openAsPremium("will-grant");
  await pressControl("Connect calendar");
  expect(screen.getByText("Wedding on Friday")).toBeOnTheScreen();
});

test("access granted in the phone's settings takes effect on resume", async () => {
  await openAsPremium("denied");
  await pressControl("Open settings");
  await changeAppState("active");
  expect(screen.getByText("Wedding on Friday")).toBeOnTheScreen();
});

test("Not now collapses the permission card to a row that reopens it", async () => {
  await openAsPremium("denied");
  await pressControl("Not now");
  await pressControl("Calendar heads-up, Off");
  expect(screen.getByText("Calendar access is off")).toBeOnTheScreen();
});

test("a plan made from an event holds the keyword's label and not the event's title", async () => {
  await openAsPremium("granted");
  await pressControl("Make a plan: Wedding on Friday");
  await pressControl("Save");
  expect(await loadAllPlans()).toEqual([
    createPlan({
      id: expect.any(String),
      title: "Wedding",
      at: "2027-01-22T14:00:00.000Z",
      sourceEventId: "102",
    }),
  ]);
});

test("a dismissed suggestion stays dismissed", async () => {
  await openAsPremium("granted");
  await pressControl("Dismiss: Wedding on Friday");
  await changeAppState("active");
  expect(screen.queryByText("Wedding on Friday")).toBeNull();
});

test("a dismissal can be undone", async () => {
  await openAsPremium("granted");
  await pressControl("Dismiss: Wedding on Friday");
  await pressControl("Undo");
  expect(screen.getByText("Wedding on Friday")).toBeOnTheScreen();
});

test("a failed calendar read can be retried", async () => {
  await openAsPremium("failing");
  setMode("calendar", "granted");
  await pressControl("Try again");
  expect(screen.getByText("Wedding on Friday")).toBeOnTheScreen();
});
