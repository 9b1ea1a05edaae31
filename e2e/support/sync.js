import { getText, pressControl } from "./actions";
import { openPreview } from "./fixtures";

/** Playwright fixtures: `syncServer` is the real server on a new database, and `openPhone` opens the app against it. */
export const syncFixtures = {
  syncServer: async ({}, provide) => {
    const { startTestServer } =
      await import("../../server/tests/support/testServer.js");
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  /** Each call opens a browser context with its own storage, and returns its page. */
  openPhone: async ({ createContext, previewUrl, syncServer }, provide) => {
    await provide(async (options) => {
      const context = await createContext();
      const page = await context.newPage();
      await openPreview(page, previewUrl, {
        query: { syncUrl: syncServer.url },
        ...options,
      });
      return page;
    });
  },
};

export const openSyncScreen = async (page) => {
  await pressControl(page, "Settings");
  await pressControl(page, "Cloud sync", "switch");
};

export const readSyncCode = async (page) =>
  (await page.getByLabel(/^Sync code: /).innerText()).replace(/\s+/g, "-");

const waitUntilSynced = (page, options) =>
  page.getByRole("heading", { name: "Up to date" }).waitFor(options);

/** Turns sync on from Today, waits for the upload, and returns the code. */
export const startSyncing = async (page) => {
  await openSyncScreen(page);
  await pressControl(page, "Start syncing");
  await waitUntilSynced(page);
  return readSyncCode(page);
};

export const openCodeFormFromSetup = async (page) => {
  await pressControl(page, "I already use Morrow");
  await getText(page, "Enter a sync code").click();
};

export const submitSyncCode = async (page, code) => {
  await page.getByRole("textbox", { name: "Sync code" }).fill(code);
  await pressControl(page, "Continue");
};
