import { act, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { useLockStore } from "../../client/stores/lockStore";
import { setMode } from "../../dev/fakeModes";
import { openToday } from "../support/openJourney";
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
  renderApp,
  selectTab,
} from "../support/renderApp";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const PENDING = { isCelebrationPending: true };

const waitForDelay = () => advanceTime(1000);

const queryCelebration = () =>
  screen.queryByLabelText(/^New badge/, { includeHiddenElements: true });

const openCelebration = async () => {
  const services = await openToday(PENDING);
  await waitForDelay();
  return services;
};

const completeSetup = async () => {
  const services = await renderApp();
  await pressControl("Begin");
  await waitForDelay();
  return services;
};

const relaunchApp = async (services) => {
  screen.unmount();
  await launchApp(services);
  await waitForDelay();
};

beforeEach(() => Haptics.notificationAsync.mockClear());

test("the highest badge is celebrated", async () => {
  await openCelebration();
  expect(screen.getByLabelText("New badge: One week")).toBeOnTheScreen();
});

test("a celebration plays one haptic", async () => {
  await openCelebration();
  await waitForDelay();
  expect(Haptics.notificationAsync.mock.calls).toEqual([["success"]]);
});

test("a closed celebration does not return after a relaunch", async () => {
  const services = await openCelebration();
  await pressControl("Keep going");
  await relaunchApp(services);
  expect(queryCelebration()).toBeNull();
});

test("a celebration closes even if the write fails", async () => {
  await openCelebration();
  setMode("database", "writes-fail");
  await pressControl("Keep going");
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("a badge earned in the background is celebrated on resume", async () => {
  await openToday();
  jest.setSystemTime(new Date("2027-01-23T08:00:00"));
  await changeAppState("active");
  await waitForDelay();
  expect(screen.getByLabelText("New badge: Two weeks")).toBeOnTheScreen();
});

test("a fixture opens without a celebration", async () => {
  await openToday();
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("discreet mode has no celebration", async () => {
  await openToday({ ...PENDING, settings: { discreetMode: true } });
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("no celebration opens on another tab", async () => {
  await openToday(PENDING);
  await selectTab("Journey");
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("no celebration opens over a sheet", async () => {
  await openToday(PENDING);
  await pressControl("I drank");
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("a postponed celebration opens after the sheet closes", async () => {
  await openToday(PENDING);
  await pressControl("I drank");
  await waitForDelay();
  await pressControl("Close");
  await waitForDelay();
  expect(queryCelebration()).toBeOnTheScreen();
});

test("the lock closes a celebration", async () => {
  await openCelebration();
  await act(async () => useLockStore.setState({ isLocked: true }));
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

test("the breathing shortcut replaces a celebration", async () => {
  await openCelebration();
  await pressControl("Need a minute");
  await waitForDelay();
  expect(queryCelebration()).toBeNull();
});

describe("the first badge", () => {
  test("does not cover Today", async () => {
    await completeSetup();
    expect(screen.getByRole("heading", { name: "Day 1" })).toBeOnTheScreen();
  });

  test("is a card on Today", async () => {
    await completeSetup();
    expect(screen.getByText("Your first badge")).toBeOnTheScreen();
  });

  test("plays its haptic once across launches", async () => {
    await relaunchApp(await completeSetup());
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  test("is gone on the next day", async () => {
    const services = await completeSetup();
    jest.setSystemTime(new Date("2027-01-21T08:00:00"));
    await relaunchApp(services);
    expect(screen.queryByText("Your first badge")).toBeNull();
  });
});
