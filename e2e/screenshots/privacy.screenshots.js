import { randomUUID } from "node:crypto";
import {
  getText,
  pressControl,
  setAppVisibility,
  setFakeMode,
} from "../support/actions";
import {
  chooseRestoreFile,
  deleteAllData,
  downloadExport,
  openRestoreFromSetup,
} from "../support/dataActions";
import { scrollDown, test } from "../support/screenshots";

test("lock", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    settings: { biometricLock: true },
    query: { authentication: "cancelled" },
  });
  await capture("lock");
  await setFakeMode(page, "authentication", "lockout");
  await pressControl(page, "Unlock");
  await capture("lock-lockout");
  await setFakeMode(page, "authentication", "success");
  await pressControl(page, "Unlock");
  await setAppVisibility(page, false);
  await capture("lock-app-switcher");
});

test("lock setting without biometrics", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48", query: { biometrics: "notEnrolled" } });
  await pressControl(page, "Settings");
  await getText(page, "Cloud sync").scrollIntoViewIfNeeded();
  await capture("lock-setting-unavailable");
});

test("keep a copy", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    profile: { createdAt: "2027-01-05T12:00:00.000Z" },
  });
  await getText(page, "Export a copy").waitFor();
  await scrollDown(page);
  await capture("data-keep-copy");
  await pressControl(page, "Export a copy");
  await capture("data-export");
  await setFakeMode(page, "files", "failing");
  await pressControl(page, "Export a full copy");
  await capture("data-export-failed");
});

test("privacy", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await pressControl(page, "Your privacy");
  await capture("data-privacy");
  await scrollDown(page);
  await capture("data-privacy-end");
});

test("delete all data", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await pressControl(page, "Delete all data");
  await pressControl(page, "Delete everything");
  await capture("data-delete");
});

test("restore", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await pressControl(page, "Export everything");
  const text = await downloadExport(page);
  await pressControl(page, "Back");
  await pressControl(page, "Restore from a file");
  await capture("restore");
  await chooseRestoreFile(page, text.slice(0, 500));
  await getText(page, "This export is incomplete").waitFor();
  await capture("restore-truncated");
  await chooseRestoreFile(page, text);
  await getText(page, "You already have all of this").waitFor();
  await capture("restore-unchanged");

  await pressControl(page, "Back");
  await deleteAllData(page);
  await pressControl(page, "Begin");
  await pressControl(page, "Settings");
  await pressControl(page, "Restore from a file");
  await chooseRestoreFile(page, text);
  await getText(page, "Ready to restore").waitFor();
  await capture("restore-start-date");
});

test("restore of a large file", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await pressControl(page, "Export everything");
  const exported = JSON.parse(await downloadExport(page));
  const text = JSON.stringify({
    ...exported,
    journalEntries: Array.from({ length: 30_000 }, () => ({
      ...exported.journalEntries[0],
      id: randomUUID(),
    })),
  });
  await pressControl(page, "Back");
  await deleteAllData(page);
  await openRestoreFromSetup(page);
  await chooseRestoreFile(page, text);
  await getText(page, "Ready to restore").waitFor();
  await capture("restore-summary");
  await pressControl(page, "Restore");
  await capture("restore-progress");
});
