import {
  getControl,
  getText,
  pressControl,
  setFakeMode,
} from "../support/actions";
import { scrollDown, test as base } from "../support/screenshots";
import {
  openCodeFormFromSetup,
  openSyncScreen,
  startSyncing,
  submitSyncCode,
  syncFixtures,
} from "../support/sync";

const test = base.extend(syncFixtures);

const UNUSED_CODE = "000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6";

/** Lets the first `requestCount` requests of `method` through and leaves the rest unanswered. */
const stallRequests = (page, method, requestCount) => {
  let remainingCount = requestCount;
  return page.route("**/sync/**", (route) =>
    route.request().method() !== method || remainingCount-- > 0
      ? route.continue()
      : undefined,
  );
};

test("sync on and off", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openSyncScreen(page);
  await capture("sync-off");
  await pressControl(page, "Start syncing");
  await getControl(page, "Hide code").waitFor();
  await capture("sync-on");
  await scrollDown(page);
  await capture("sync-on-end");
  await pressControl(page, "Hide code");
  await setFakeMode(page, "sync", "offline");
  await pressControl(page, "Sync now");
  await capture("sync-offline");
  await setFakeMode(page, "sync", "fail");
  await pressControl(page, "Sync now");
  await capture("sync-failing");
  await pressControl(page, "Back");
  const statusRow = getControl(page, /Sync status and code/);
  await statusRow.scrollIntoViewIfNeeded();
  await capture("sync-settings-row");
  await statusRow.click();
  await pressControl(page, "Turn off sync");
  await capture("sync-paused");
  await pressControl(page, "Start with a new code");
  await capture("sync-replace-dialog");
  await pressControl(page, "Cancel");
  await pressControl(page, "Delete the synced copy");
  await capture("sync-delete-dialog");
  await pressControl(page, "Delete synced copy");
  await capture("sync-deletion-pending");
});

test("sync unavailable", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48", query: { sync: "unavailable" } });
  await openSyncScreen(page);
  await capture("sync-unavailable");
});

test("sync code form", async ({ page, openApp, capture }) => {
  await openApp();
  await openCodeFormFromSetup(page);
  await capture("sync-join");
  await submitSyncCode(page, UNUSED_CODE);
  await capture("sync-join-error");
});

test("first upload", async ({ page, openApp, capture, syncServer }) => {
  await openApp({ fixture: "one-year", query: { syncUrl: syncServer.url } });
  await stallRequests(page, "PUT", 2);
  await openSyncScreen(page);
  await pressControl(page, "Start syncing");
  await page.getByText(/^[1-9].* items sent$/).waitFor();
  await capture("sync-uploading");
});

test("first download", async ({
  page,
  openApp,
  capture,
  openPhone,
  syncServer,
}) => {
  const code = await startSyncing(await openPhone({ fixture: "one-year" }));
  await openApp({ query: { syncUrl: syncServer.url } });
  await stallRequests(page, "GET", 2);
  await openCodeFormFromSetup(page);
  await submitSyncCode(page, code);
  await page.getByText(/received so far/).waitFor();
  await capture("sync-join-downloading");
  await page.route("**/sync/**", (route) => route.abort());
  await getText(page, "No connection").waitFor({ timeout: 40_000 });
  await capture("sync-join-offline");
});

test("start date choice", async ({
  page,
  openApp,
  capture,
  openPhone,
  syncServer,
}) => {
  const code = await startSyncing(await openPhone({ fixture: "day-48" }));
  await openApp({ fixture: "dry-month", query: { syncUrl: syncServer.url } });
  await openSyncScreen(page);
  await pressControl(page, "Enter a sync code");
  await submitSyncCode(page, code);
  await getControl(page, "Use this date").waitFor();
  await capture("sync-join-start-date");
  await page.reload();
  await getControl(page, "Choose now").waitFor();
  await capture("sync-start-date-dialog");
  await pressControl(page, "Choose now");
  await pressControl(page, "Use this date");
  await getControl(page, "Done").waitFor();
  await capture("sync-join-done");
});

test("unreadable record and revocation", async ({
  page,
  openApp,
  capture,
  syncServer,
}) => {
  await openApp({ fixture: "day-48", query: { syncUrl: syncServer.url } });
  await startSyncing(page);
  const records = [{ id: "unreadable", revision: "1", payload: "AQID" }];
  await page.route("**/sync/**", (route) =>
    route.fulfill({
      json: { records, cursor: 1, hasNextPage: false, epoch: 1 },
    }),
  );
  await pressControl(page, "Sync now");
  await capture("sync-quarantine");
  await page.route("**/sync/**", (route) => route.fulfill({ status: 410 }));
  await pressControl(page, "Sync now");
  await getControl(page, "Keep it on this phone").waitFor();
  await capture("sync-revoked");
});
