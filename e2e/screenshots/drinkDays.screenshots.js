import { openTab, pressControl } from "../support/actions";
import { test } from "../support/screenshots";

const openHistory = async (page) => {
  await openTab(page, "Journey");
  await pressControl(page, /^Drinking days/);
};

test("history and editor", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openHistory(page);
  await capture("drink-days");
  await pressControl(page, /Count reset/);
  await capture("drink-days-editor");
});

test("empty history", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "dry-month" });
  await openHistory(page);
  await capture("drink-days-empty");
});
