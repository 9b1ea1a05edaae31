import { screen } from "@testing-library/react-native";
import { useEntitlementStore } from "../../client/stores/entitlementStore";
import { loadRecord, loadRecordCount } from "../../client/stores/recordStore";
import { loadUrgePage } from "../../client/stores/urges";
import { setMode } from "../../dev/fakeModes";
import {
  createJournalEntry,
  createProfile,
  createReason,
} from "../support/factories";
import {
  advanceTime,
  launchApp,
  pressControl,
  selectTab,
  typeText,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const LATEST_ENTRY = createJournalEntry({
  date: "2027-01-19",
  text: "Walked home",
});

const RECORDS = {
  Profile: [createProfile({ runStartDate: "2027-01-10" })],
  Reason: [createReason({ text: "Clear mornings" })],
  JournalEntry: [
    LATEST_ENTRY,
    ...Array.from({ length: 39 }, () => createJournalEntry()),
  ],
};

const throwBillingError = () => {
  throw new Error("The billing service crashed");
};

/** Launches on 20 January with 40 entries, a subscription that expired that morning, and billing methods that throw. */
const launchExpired = async (settings) => {
  const services = await createTestServices({
    records: RECORDS,
    settings,
    services: {
      billing: {
        getProducts: throwBillingError,
        purchase: throwBillingError,
        restore: throwBillingError,
        getEntitlement: throwBillingError,
      },
    },
  });
  await services.secureStorage.setItem(
    "entitlement",
    JSON.stringify({
      premium: true,
      kind: "subscription",
      expiresAt: "2027-01-20T09:00:00.000Z",
      lastChecked: "2027-01-19T09:00:00.000Z",
    }),
  );
  await launchApp(services);
  return services;
};

test("Premium is off", async () => {
  await launchExpired();
  expect(useEntitlementStore.getState()).toMatchObject({
    isPremium: false,
    entitlement: { kind: "subscription" },
  });
});

test("the counter shows the day", async () => {
  await launchExpired();
  expect(screen.getByLabelText(/^Day 11\b/)).toBeOnTheScreen();
});

test("the breathing shortcut opens the circle", async () => {
  await launchExpired();
  await pressControl("Need a minute");
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

test("the craving flow saves an urge", async () => {
  await launchExpired();
  await pressControl("Log a craving");
  await pressControl("I'm okay now");
  await pressControl("Save");
  expect(await loadUrgePage({ limit: 10 })).toMatchObject([
    { outcome: "rode_out" },
  ]);
});

test("a reason can be added", async () => {
  await launchExpired();
  await pressControl(/^Your reasons/);
  await pressControl("New reason");
  await typeText("Your reason", "Better sleep");
  await pressControl("Save");
  expect(await loadRecordCount("Reason")).toBe(2);
});

test("a plan can be added", async () => {
  await launchExpired();
  await selectTab("Plan");
  await pressControl("New plan");
  await typeText("Title", "Dinner");
  await pressControl("Save");
  expect(await loadRecordCount("Plan")).toBe(1);
});

test("the export holds all 40 entries", async () => {
  const { files } = await launchExpired();
  await pressControl("Settings");
  await pressControl("Export everything");
  await pressControl("Export a full copy");
  await advanceTime(1000);
  expect(JSON.parse(files.sharedFiles[0].text).journalEntries).toHaveLength(40);
});

test("the lock hides Today", async () => {
  setMode("authentication", "cancelled");
  await launchExpired({ biometricLock: true });
  await advanceTime(1000);
  expect(screen.queryByLabelText(/^Day 11\b/)).not.toBeOnTheScreen();
});

test("Unlock reveals Today", async () => {
  await launchExpired({ biometricLock: true });
  await pressControl("Unlock");
  expect(await screen.findByLabelText(/^Day 11\b/)).toBeOnTheScreen();
});

test("an entry over the free limit stays editable", async () => {
  await launchExpired();
  await selectTab("Journal");
  await pressControl(/Walked home/);
  await typeText("What's on your mind?", "Walked home in the rain");
  await pressControl("Save");
  expect((await loadRecord(LATEST_ENTRY.id)).text).toBe(
    "Walked home in the rain",
  );
});

test("a new entry opens the upgrade sheet", async () => {
  await launchExpired();
  await pressControl("Write");
  expect(screen.getByText("Keep writing with Premium")).toBeOnTheScreen();
});
