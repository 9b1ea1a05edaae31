import {
  getControl,
  getText,
  openTab,
  pressControl,
  setAppVisibility,
} from "./support/actions";
import { test as base, expect } from "./support/fixtures";
import {
  openCodeFormFromSetup,
  startSyncing,
  submitSyncCode,
  syncFixtures,
} from "./support/sync";

const test = base.extend(syncFixtures);

/** Returns two synced phones, both on Today. */
const openSyncedPhones = async (openPhone) => {
  const firstPhone = await openPhone({ fixture: "day-48" });
  const code = await startSyncing(firstPhone);
  await firstPhone.reload();
  const secondPhone = await openPhone();
  await openCodeFormFromSetup(secondPhone);
  await submitSyncCode(secondPhone, code);
  await getControl(secondPhone, "Settings").waitFor();
  return { firstPhone, secondPhone };
};

const createPlan = async (page, title) => {
  await openTab(page, "Plan");
  await pressControl(page, "New plan");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await pressControl(page, "Save");
};

const waitForUpload = (page) =>
  page.waitForResponse(
    (response) => response.request().method() === "PUT" && response.ok(),
  );

const queryServer = async ({ databaseUrl }, sql) => {
  const { queryDatabase } =
    await import("../server/tests/support/testDatabase.js");
  return queryDatabase(databaseUrl, sql);
};

test("acceptance 10: a plan saved in airplane mode appears on a second device", async ({
  openPhone,
}) => {
  const { firstPhone, secondPhone } = await openSyncedPhones(openPhone);
  await firstPhone.context().setOffline(true);
  const failedSync = firstPhone.waitForEvent("requestfailed");
  await createPlan(firstPhone, "Harbour picnic");
  await expect(getControl(firstPhone, /^Harbour picnic,/)).toBeVisible();
  await failedSync;

  const upload = waitForUpload(firstPhone);
  await firstPhone.context().setOffline(false);
  await upload;

  await openTab(secondPhone, "Plan");
  await setAppVisibility(secondPhone, false);
  await setAppVisibility(secondPhone, true);
  await expect(getControl(secondPhone, /^Harbour picnic,/)).toBeVisible();
});

test("a new phone that joins shows the old phone's day count", async ({
  openPhone,
}) => {
  const { secondPhone } = await openSyncedPhones(openPhone);
  await expect(secondPhone.getByLabel(/^Day 48/)).toBeVisible();
});

test("the server's tables hold no plaintext, code or token after a sync", async ({
  openPhone,
  syncServer,
}) => {
  const page = await openPhone({ fixture: "day-48" });
  const upload = waitForUpload(page);
  const code = await startSyncing(page);
  const { authorization } = (await upload).request().headers();
  const token = authorization.replace("Bearer ", "");

  const records = await queryServer(syncServer, "SELECT * FROM records");
  const installs = await queryServer(syncServer, "SELECT * FROM installs");
  const dump = [...records, ...installs]
    .flatMap(Object.values)
    .flatMap((value) =>
      Buffer.isBuffer(value)
        ? [value.toString("latin1"), value.toString("hex")]
        : [String(value)],
    )
    .join("\n");
  const secrets = [
    "One glass at the leaving do.",
    "JournalEntry",
    "runStartDate",
    code,
    token,
  ];
  expect(records.length).toBeGreaterThan(30);
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test("after Delete all data, a device that was offline gets 410 and uploads nothing", async ({
  openPhone,
  syncServer,
}) => {
  const { firstPhone, secondPhone } = await openSyncedPhones(openPhone);
  await secondPhone.context().setOffline(true);
  await createPlan(secondPhone, "Harbour picnic");

  const deletion = firstPhone.waitForResponse(
    (response) => response.request().method() === "DELETE",
  );
  await pressControl(firstPhone, "Settings");
  await getText(firstPhone, "Delete all data").click();
  await firstPhone.getByLabel("Type DELETE to confirm").fill("DELETE");
  await pressControl(firstPhone, "Delete everything");
  await deletion;

  const exchanges = [];
  secondPhone.on("response", (response) => {
    if (response.url().startsWith(syncServer.url)) {
      exchanges.push(`${response.request().method()} ${response.status()}`);
    }
  });
  await secondPhone.context().setOffline(false);
  await pressControl(secondPhone, "Keep it on this phone");

  expect(exchanges).toEqual(["GET 410"]);
  expect(await queryServer(syncServer, "SELECT id FROM records")).toEqual([]);
  await expect(getControl(secondPhone, /^Harbour picnic,/)).toBeVisible();
});
