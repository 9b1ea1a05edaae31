import { test as base, expect } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../dev/dist");

/** A Thursday, in Europe/London. */
const DEFAULT_NOW = "2027-05-13T17:00:00+01:00";

/**
 * Opens the preview in `page` with the clock running from `now`, or the real clock if `now` is null.
 * `query` sets fake modes. The other options are the overrides of `loadFixture`.
 */
export const openPreview = async (
  page,
  previewUrl,
  { fixture = "fresh", now = DEFAULT_NOW, query, ...overrides } = {},
) => {
  if (now) {
    await page.clock.install({ time: new Date(now) });
  }
  const searchParams = new URLSearchParams({
    fixture,
    overrides: JSON.stringify(overrides),
    ...query,
  });
  await page.goto(`${previewUrl}/?${searchParams}`);
  await page.getByRole("button").first().waitFor({ timeout: 60_000 });
};

export const test = base.extend({
  previewUrl: [
    async ({}, provide) => {
      const server = createServer(
        { maxHeaderSize: 2 ** 20 },
        sirv(PREVIEW_DIRECTORY),
      ).listen(0, "127.0.0.1");
      await once(server, "listening");
      await provide(`http://localhost:${server.address().port}`);
      server.close();
      server.closeAllConnections();
    },
    { scope: "worker" },
  ],

  hasDiskProfile: [false, { option: true }],

  /**
   * Provides a function that opens a browser context with its own storage. An incognito context
   * passes each SQLite page through IPC, so benchmarks use a profile on disk.
   */
  createContext: async (
    { browser, launchOptions, hasDiskProfile },
    provide,
  ) => {
    const contexts = [];
    await provide(async () => {
      const context = await (hasDiskProfile
        ? browser.browserType().launchPersistentContext("", launchOptions)
        : browser.newContext());
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  context: async ({ createContext }, provide) => provide(await createContext()),

  openApp: async ({ page, previewUrl }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) =>
      pageErrors.push(error.stack ?? error.message),
    );
    await provide((options) => openPreview(page, previewUrl, options));
    expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});

export { expect };
