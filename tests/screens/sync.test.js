import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { saveRecord, useRecordStore } from "../../client/stores/recordStore";
import { useSettingsStore } from "../../client/stores/settingsStore";
import { useSyncStatusStore } from "../../client/stores/syncStatusStore";
import { deriveKeys } from "../../client/sync/keys";
import { setMode } from "../../dev/fakeModes";
import { createPlan, createReason } from "../support/factories";
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import { createSyncedDevice } from "../support/syncDevices";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const openSyncScreen = async (options) => {
  const services = await renderApp({ fixture: "day-48", ...options });
  await pressControl("Settings");
  await pressControl("Cloud sync", "switch");
  return services;
};

const startSyncing = async () => {
  const { syncTransport } = await openSyncScreen();
  await pressControl("Start syncing");
  const { code } = useSyncStatusStore.getState();
  return {
    code,
    syncOtherDevice: (records) =>
      createSyncedDevice(syncTransport, records, { code }),
    deleteSyncedCopy: () => syncTransport.deleteAll(deriveKeys(code)),
  };
};

const openRoute = async (...request) => {
  await act(async () => mainNavigation.navigate(...request));
  await advanceTime(500);
};

const getHeading = (name) => screen.getByRole("heading", { name });

test("a build without a server address says that sync is not available", async () => {
  setMode("sync", "unavailable");
  await openSyncScreen();
  expect(getHeading("Sync isn't available")).toBeOnTheScreen();
});

test("Start syncing uploads everything", async () => {
  await startSyncing();
  expect(getHeading("Up to date")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last synced: Today, 12:00")).toBeOnTheScreen();
});

test("a new code is shown with its warning", async () => {
  const { code } = await startSyncing();
  expect(screen.getByText(code.slice(0, 4))).toBeOnTheScreen();
  expect(screen.getByText("A lost code can't be recovered.")).toBeOnTheScreen();
});

test("the code is hidden on a later visit", async () => {
  await startSyncing();
  await pressControl("Back");
  await advanceTime(1000);
  await pressControl(/Sync status and code/);
  expect(screen.getByLabelText("Sync code: hidden")).toBeOnTheScreen();
});

test("Copy puts the code on the clipboard", async () => {
  const { code } = await startSyncing();
  await pressControl("Copy code");
  expect(setStringAsync).toHaveBeenLastCalledWith(code);
});

test.each([
  ["offline", "No connection"],
  ["fail", "Can't sync right now"],
  ["401", "Can't sync right now"],
])("the server mode %s is explained as %j", async (mode, title) => {
  await startSyncing();
  setMode("sync", mode);
  await pressControl("Sync now");
  expect(getHeading(title)).toBeOnTheScreen();
});

test("a change made offline is counted as waiting", async () => {
  await startSyncing();
  setMode("sync", "offline");
  await act(() => saveRecord("Reason", createReason()));
  await advanceTime(1100);
  expect(screen.getByLabelText("Changes waiting: 1")).toBeOnTheScreen();
});

test("the Settings switch turns sync off", async () => {
  await startSyncing();
  await pressControl("Back");
  await pressControl("Cloud sync", "switch");
  expect(useSettingsStore.getState().syncEnabled).toBe(false);
});

test("a new code first offers to delete the old synced copy", async () => {
  await startSyncing();
  await pressControl("Turn off sync");
  await pressControl("Start with a new code");
  expect(getHeading("Delete your old synced copy?")).toBeOnTheScreen();
});

test("a phone whose keychain lost the code asks for it again", async () => {
  await openSyncScreen({ settings: { syncEnabled: true } });
  expect(
    screen.getByText("This phone no longer has its code"),
  ).toBeOnTheScreen();
});

test("a resume pulls the other phone's changes", async () => {
  const { syncOtherDevice } = await startSyncing();
  const reason = createReason({ text: "From the other phone" });
  await syncOtherDevice({ Reason: [reason] });
  await changeAppState("active");
  expect(useRecordStore.getState().reasons).toContainEqual(reason);
});

test("a pulled edit leaves the text in an open editor", async () => {
  const { syncOtherDevice } = await startSyncing();
  const plan = createPlan();
  await syncOtherDevice({ Plan: [plan] });
  await changeAppState("active");
  await openRoute("PlanEditor", { planId: plan.id });
  await typeText("Title", "Typed here");
  await syncOtherDevice({ Plan: [{ ...plan, title: "Edited elsewhere" }] });
  await changeAppState("active");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Typed here");
});

test("a revoked phone offers to delete its own data too", async () => {
  const { deleteSyncedCopy } = await startSyncing();
  await deleteSyncedCopy();
  await pressControl("Sync now");
  await pressControl("Delete it here too");
  expect(screen.getByLabelText("Type DELETE to confirm")).toBeOnTheScreen();
});

test("the revocation notice waits until the craving flow closes", async () => {
  const { deleteSyncedCopy } = await startSyncing();
  await pressControl("Need a minute");
  await deleteSyncedCopy();
  await changeAppState("active");
  expect(screen.queryByText("Your synced copy was deleted")).toBeNull();
  await pressControl("Close");
  expect(await screen.findByText("Your synced copy was deleted")).toBeVisible();
});
