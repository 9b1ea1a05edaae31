import { screen } from "@testing-library/react-native";
import { useSettingsStore } from "../../client/stores/settingsStore";
import { useRecordStore } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createSyncFake } from "../../dev/sync.fake";
import { createDrinkDay, createProfile } from "../support/factories";
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import {
  createSyncedDevice,
  TEST_CODE,
  TEST_KEYS,
} from "../support/syncDevices";

const FAKE_DELAY_MS = 3000;

/** Renders the app beside an old phone on Day 200, whose records take two pages. */
const renderBesideOldPhone = async () => {
  const syncTransport = createSyncFake({ pageSize: 1 });
  const services = await renderApp({ services: { syncTransport } });
  await createSyncedDevice(syncTransport, {
    Profile: [createProfile({ runStartDate: "2026-01-01" })],
    DrinkDay: [createDrinkDay({ date: "2026-07-04", resetStreak: true })],
  });
  return services;
};

const submitCode = async (code) => {
  await typeText("Sync code", code);
  await pressControl("Continue");
};

const joinFromSetup = async (code = TEST_CODE) => {
  await pressControl("I already use Morrow");
  await pressControl(/Enter a sync code/);
  await submitCode(code);
};

const joinAfterSetup = async () => {
  await pressControl("Begin");
  await pressControl("Settings");
  await pressControl("Cloud sync", "switch");
  await pressControl("Enter a sync code");
  await submitCode(TEST_CODE);
};

test("a new phone that joins keeps the old phone's day count", async () => {
  await renderBesideOldPhone();
  await joinFromSetup(TEST_CODE.toLowerCase());
  expect(await screen.findByLabelText(/^Day 200/)).toBeOnTheScreen();
});

test("a half-finished first pull shows its progress and no count", async () => {
  await renderBesideOldPhone();
  setMode("sync", "delay");
  await joinFromSetup();
  await advanceTime(2 * FAKE_DELAY_MS);
  expect(screen.getByText("1 item received so far")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Day \d/)).toBeNull();
});

test("a join that finishes during a craving leaves the breathing step open", async () => {
  await renderBesideOldPhone();
  setMode("sync", "delay");
  await joinFromSetup();
  await advanceTime(FAKE_DELAY_MS);
  await pressControl("Need a minute");
  await advanceTime(3 * FAKE_DELAY_MS);
  expect(useRecordStore.getState().profile).not.toBeNull();
  expect(
    screen.getByRole("button", { name: "I'm okay now" }),
  ).toBeOnTheScreen();
});

test("Cancel stops a join", async () => {
  await renderBesideOldPhone();
  setMode("sync", "delay");
  await joinFromSetup();
  await advanceTime(FAKE_DELAY_MS);
  await pressControl("Cancel");
  await advanceTime(3 * FAKE_DELAY_MS);
  expect(useRecordStore.getState().profile).toBeNull();
});

test("a typo is refused without a request", async () => {
  const { syncTransport } = await renderBesideOldPhone();
  const getRecords = jest.spyOn(syncTransport, "getRecords");
  await joinFromSetup(`Z${TEST_CODE.slice(1)}`);
  expect(screen.getByRole("alert")).toHaveTextContent(/typo/);
  expect(getRecords).not.toHaveBeenCalled();
});

test("a code with no synced copy leaves sync off", async () => {
  await renderApp();
  await joinFromSetup();
  expect(screen.getByRole("alert")).toHaveTextContent(/Nothing is synced/);
  expect(useSettingsStore.getState().syncEnabled).toBe(false);
});

test("a deleted code is explained", async () => {
  const { syncTransport } = await renderBesideOldPhone();
  await syncTransport.deleteAll(TEST_KEYS);
  await joinFromSetup();
  expect(screen.getByRole("alert")).toHaveTextContent(/was deleted/);
});

test("joining offline reports no connection", async () => {
  await renderBesideOldPhone();
  setMode("sync", "offline");
  await joinFromSetup();
  expect(screen.getByRole("alert")).toHaveTextContent(/No connection/);
});

test("joining offline keeps the typed code", async () => {
  await renderBesideOldPhone();
  setMode("sync", "offline");
  await joinFromSetup();
  expect(screen.getByLabelText("Sync code")).toHaveDisplayValue(TEST_CODE);
});

test("different start dates are offered with the earlier one selected", async () => {
  await renderBesideOldPhone();
  await joinAfterSetup();
  expect(screen.getByRole("radio", { name: /1 January 2026/ })).toBeChecked();
});

test("the chosen start date is saved", async () => {
  await renderBesideOldPhone();
  await joinAfterSetup();
  await pressControl(/20 January 2027/, "radio");
  await pressControl("Use this date");
  expect(screen.getByText("Your days are here")).toBeOnTheScreen();
  expect(useRecordStore.getState().profile.runStartDate).toBe("2027-01-20");
});

test("an unanswered start date choice is offered again after a restart", async () => {
  const services = await renderBesideOldPhone();
  await joinAfterSetup();
  screen.unmount();
  await launchApp(services);
  await pressControl("Choose now");
  await pressControl("Use this date");
  expect(useRecordStore.getState().profile.runStartDate).toBe("2026-01-01");
});
