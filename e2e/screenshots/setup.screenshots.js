import { pressControl } from "../support/actions";
import { test } from "../support/screenshots";

test("setup", async ({ page, openApp, capture }) => {
  await openApp();
  await capture("setup");
  await pressControl(page, "An earlier day", "radio");
  await page.getByLabel("Date").fill("2027-06-01");
  await pressControl(page, "Begin");
  await capture("setup-future-date");
  await pressControl(page, "I already use Morrow");
  await capture("setup-returning");
});

test("startup error", async ({ openApp, capture }) => {
  await openApp({ query: { database: "open-fails" } });
  await capture("startup-error");
});
