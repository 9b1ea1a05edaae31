import { pressControl } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

const openShortcuts = async (page) => {
  await pressControl(page, "Settings");
  await pressControl(page, "Widgets and shortcuts");
};

test("shortcuts on a recent iPhone", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openShortcuts(page);
  await capture("shortcuts");
  await scrollDown(page, 560);
  await capture("shortcuts-lock-screen");
  await scrollDown(page, 560);
  await capture("shortcuts-watch");
  await scrollDown(page);
  await capture("shortcuts-end");
});

test("shortcuts in discreet mode", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    settings: { discreetMode: true },
    query: { phone: "older-iphone" },
  });
  await openShortcuts(page);
  await capture("shortcuts-discreet");
});

test("shortcuts on Android with a long count", async ({
  page,
  openApp,
  capture,
}) => {
  await openApp({
    fixture: "dry-month",
    profile: { runStartDate: "2023-12-27", goalType: "quit" },
    query: { phone: "android", widgets: "placement-unsupported" },
  });
  await openShortcuts(page);
  await capture("shortcuts-android");
  await pressControl(page, "Add it for me");
  await capture("shortcuts-android-unsupported");
});
