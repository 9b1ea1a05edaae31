import { act, screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { openPlanTab } from "../support/plans";
import {
  advanceTime,
  launchApp,
  pickDate,
  pressControl,
  renderApp,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const plan = createPlan();

const openSettings = async (mode) => {
  setMode("notifications", mode);
  const services = await renderApp({ fixture: "day-48" });
  await pressControl("Settings");
  return services;
};

const tapReminder = async ({ notifications }, id) => {
  act(() => notifications.simulateTap(id));
  await advanceTime(500);
};

const launchByTap = async (id, options) => {
  const services = await createTestServices(options);
  services.notifications.simulateTap(id);
  await launchApp(services);
};

test("the daily reminder is scheduled for the chosen time", async () => {
  const { notifications } = await openSettings("will-grant");
  await pressControl("Daily reminder", "switch");
  await pickDate("Time", "21:15");
  expect(notifications.listScheduled()).toContainEqual(
    expect.objectContaining({ id: "daily", time: "21:15" }),
  );
});

test("denied permission is explained", async () => {
  await openSettings("will-deny");
  await pressControl("Daily reminder", "switch");
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

test("a scheduling failure can be retried", async () => {
  const { notifications } = await openSettings("failing");
  setMode("notifications", "granted");
  await pressControl(/^Reminders couldn't be set/);
  expect(notifications.listScheduled()).toHaveLength(3);
});

test("a tap while the app runs opens the plan", async () => {
  await tapReminder(await openPlanTab([plan]), `plan:${plan.id}`);
  expect(screen.getByRole("heading", { name: "Dinner" })).toBeOnTheScreen();
});

test("a tap that launches the app opens the plan", async () => {
  await launchByTap(`plan:${plan.id}`, {
    fixture: "dry-month",
    records: { Plan: [plan] },
  });
  expect(
    await screen.findByRole("heading", { name: "Dinner" }),
  ).toBeOnTheScreen();
});

test("a tap opens the plan only after unlock", async () => {
  setMode("authentication", "cancelled");
  await launchByTap(`plan:${plan.id}`, {
    fixture: "dry-month",
    records: { Plan: [plan] },
    settings: { biometricLock: true },
  });
  expect(screen.queryByText("Dinner")).toBeNull();
  setMode("authentication", "success");
  await pressControl(/^Unlock/);
  expect(
    await screen.findByRole("heading", { name: "Dinner" }),
  ).toBeOnTheScreen();
});

test("a tap on the daily reminder opens Today", async () => {
  await tapReminder(await openSettings("granted"), "daily");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Today");
});

test("a tap for a deleted plan says so", async () => {
  await tapReminder(await openPlanTab(), `plan:${plan.id}`);
  expect(screen.getByText("This was deleted")).toBeOnTheScreen();
});

test("a tap before Setup stays on Setup", async () => {
  await launchByTap("daily");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Setup");
});
