import { act, screen } from "@testing-library/react-native";
import { startApp, stopApp } from "../../client/stores/appStore";
import { setMode } from "../../dev/fakeModes";
import { createProfile, createReason } from "../support/factories";
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressControl,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const BREATHING_LINK = "morrow://breathe";
const UNKNOWN_LINK = "morrow://unknown";
const RECORDS = {
  Profile: [createProfile()],
  Reason: [createReason({ text: "Clear mornings" })],
};
const LOCK_SETTINGS = { biometricLock: true };

const launchWithLink = async ({
  link = "none",
  modes = {},
  ...options
} = {}) => {
  const services = await createTestServices({ records: RECORDS, ...options });
  Object.entries({ link, ...modes }).forEach(([name, mode]) =>
    setMode(name, mode),
  );
  await launchApp(services);
};

const openLink = async (link) => {
  await act(async () => setMode("link", link));
  await advanceTime(1000);
};

const findBreathingStep = () =>
  screen.findByRole("button", { name: "I'm okay now" });

describe("the breathing link", () => {
  test("opens breathing from a cold start", async () => {
    await launchWithLink({ link: BREATHING_LINK });
    expect(await findBreathingStep()).toBeOnTheScreen();
  });

  test("opens breathing from a warm start", async () => {
    await launchWithLink();
    await changeAppState("background");
    await openLink(BREATHING_LINK);
    await changeAppState("active");
    expect(await findBreathingStep()).toBeOnTheScreen();
  });

  test("opens breathing before Setup", async () => {
    await launchWithLink({ link: BREATHING_LINK, records: {} });
    expect(await findBreathingStep()).toBeOnTheScreen();
  });

  test("opens breathing when the database does not open", async () => {
    await launchWithLink({
      link: BREATHING_LINK,
      modes: { database: "open-fails" },
    });
    expect(await findBreathingStep()).toBeOnTheScreen();
  });

  test("shows no reason from a locked cold start", async () => {
    await launchWithLink({ link: BREATHING_LINK, settings: LOCK_SETTINGS });
    await findBreathingStep();
    expect(
      screen.queryByText(/Clear mornings/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("opens breathing when it arrives before the resume that engages the lock", async () => {
    await launchWithLink({ settings: LOCK_SETTINGS });
    await screen.findByRole("button", { name: "Log a craving" });
    setMode("authentication", "cancelled");
    await changeAppState("background");
    await advanceTime(120_000);
    await openLink(BREATHING_LINK);
    await changeAppState("active");
    await findBreathingStep();
    expect(screen.queryByText(/Clear mornings/)).toBeNull();
  });

  test("is not opened again when the app restarts in the same process", async () => {
    await launchWithLink({ link: BREATHING_LINK });
    await act(async () => stopApp());
    await act(startApp);
    await advanceTime(1000);
    expect(
      await screen.findByRole("button", { name: "Log a craving" }),
    ).toBeOnTheScreen();
  });
});

describe("an unknown link", () => {
  test("opens Today", async () => {
    await launchWithLink();
    await pressControl("Settings");
    await openLink(UNKNOWN_LINK);
    expect(
      screen.getByRole("button", { name: "Log a craving" }),
    ).toBeOnTheScreen();
  });

  test("stays on Setup before there is a profile", async () => {
    await launchWithLink({ link: UNKNOWN_LINK, records: {} });
    expect(screen.getByRole("button", { name: "Begin" })).toBeOnTheScreen();
  });

  test("does not get past the lock", async () => {
    await launchWithLink({
      link: UNKNOWN_LINK,
      settings: LOCK_SETTINGS,
      modes: { authentication: "cancelled" },
    });
    await advanceTime(1000);
    expect(
      screen.queryByLabelText("Day 11", { includeHiddenElements: true }),
    ).toBeNull();
  });
});
