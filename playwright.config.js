const { defineConfig } = require("@playwright/test");
const which = require("which");

const createScreenshotProject = (name, width, height, options) => ({
  name: `screenshots-${name}`,
  testMatch: "e2e/screenshots/*.screenshots.js",
  use: { viewport: { width, height }, deviceScaleFactor: 2, ...options },
});

const NOTCH_INSETS = { top: 47, bottom: 34 };

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  projects: [
    { name: "e2e", testMatch: "e2e/*.spec.js" },
    {
      name: "bench",
      testMatch: "bench/*.bench.js",
      timeout: 900_000,
      use: { hasDiskProfile: true },
    },
    createScreenshotProject("390", 390, 844, { safeAreaInsets: NOTCH_INSETS }),
    createScreenshotProject("320", 320, 568, { safeAreaInsets: { top: 20 } }),
    createScreenshotProject("430", 430, 932, {
      safeAreaInsets: { top: 59, bottom: 34 },
    }),
    createScreenshotProject("large-text", 390, 844, {
      safeAreaInsets: NOTCH_INSETS,
      fontScale: 2,
    }),
  ],
});
