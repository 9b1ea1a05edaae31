import { getText, openTab, pressControl } from "./support/actions";
import {
  chooseRestoreFile,
  deleteAllData,
  downloadExport,
  openRestoreFromSetup,
} from "./support/dataActions";
import { expect, test } from "./support/fixtures";

const createPlan = async (page, title) => {
  await openTab(page, "Plan");
  await pressControl(page, "New plan");
  await page.getByLabel("Title", { exact: true }).fill(title);
  await pressControl(page, "Save");
  await openTab(page, "Today");
};

const createUrge = async (page, intensity) => {
  await pressControl(page, "Need a minute");
  await pressControl(page, "I'm okay now");
  await pressControl(page, `${intensity} of 10`, "radio");
  await pressControl(page, "Save");
};

const createEntry = async (page, text) => {
  await pressControl(page, "Write");
  await pressControl(page, "Good", "radio");
  await page.getByLabel("What's on your mind?").fill(text);
  await pressControl(page, "Save");
};

const visitScreen = async (page, name) => {
  await pressControl(page, name);
  await pressControl(page, "Back");
};

const exportFromToday = async (page) => {
  await pressControl(page, "Settings");
  await pressControl(page, "Export everything");
  const text = await downloadExport(page);
  await pressControl(page, "Back");
  return text;
};

/** The preview's sync transport is in memory, so its calls are recorded as well as real requests. */
const recordSyncCalls = (page) =>
  page.addInitScript(() => {
    let devTools;
    window.syncCallNames = [];
    Object.defineProperty(window, "morrowDev", {
      get: () => devTools,
      set: (value) => {
        devTools = value;
        const transport = value.services.syncTransport;
        for (const name of ["getRecords", "putRecords", "deleteAll"]) {
          const callTransport = transport[name].bind(transport);
          transport[name] = (...parameters) => {
            window.syncCallNames.push(name);
            return callTransport(...parameters);
          };
        }
      },
    });
  });

test("acceptance 11: the exported JSON contains every plan, urge and entry that was created", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "dry-month", records: { JournalEntry: [] } });
  await createPlan(page, "Quiz night");
  await createPlan(page, "Sam's wedding");
  await createUrge(page, 6);
  await createUrge(page, 3);
  await createEntry(page, 'I said "no" 🌅');
  await createEntry(page, "Slept well");

  const { plans, urges, journalEntries } = JSON.parse(
    await exportFromToday(page),
  );
  expect({
    titles: plans.map(({ title }) => title),
    intensities: urges.map(({ intensity }) => intensity),
    texts: journalEntries.map(({ text }) => text),
  }).toEqual({
    titles: ["Quiz night", "Sam's wedding"],
    intensities: [6, 3],
    texts: ['I said "no" 🌅', "Slept well"],
  });
});

test("an export restores the count after all data is deleted", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48" });
  const text = await exportFromToday(page);
  await deleteAllData(page);
  await openRestoreFromSetup(page);
  await chooseRestoreFile(page, text);
  await pressControl(page, "Restore");
  await expect(getText(page, "Alcohol-free since 27 March")).toBeVisible();
});

test("a tour of the app with sync off makes no request to another origin", async ({
  page,
  context,
  openApp,
  previewUrl,
}) => {
  test.slow();
  const origins = new Set();
  context.on("request", (request) =>
    origins.add(new URL(request.url()).origin),
  );
  page.on("websocket", (socket) => origins.add(new URL(socket.url()).origin));
  await recordSyncCalls(page);
  await openApp({ fixture: "premium" });

  await createUrge(page, 5);
  await createEntry(page, "A good day");
  await createPlan(page, "Quiz night");
  await pressControl(page, "I drank");
  await pressControl(page, "Close");

  await openTab(page, "Journey");
  await visitScreen(page, /^Drinking days/);
  await pressControl(page, "Story", "tab");
  await pressControl(page, "Insights", "tab");
  await openTab(page, "Plan");
  await pressControl(page, "Connect calendar");
  await visitScreen(page, /^Film night, Friday 21 May/);
  await openTab(page, "Journal");
  await page.getByLabel("Search your journal").fill("good");
  await pressControl(page, "Show calendar");

  await openTab(page, "Today");
  const text = await exportFromToday(page);
  for (const name of [
    /^Goal/,
    /^Usual spend/,
    /^Reasons/,
    /^Craving history/,
    /^App icon/,
    /^Widgets and shortcuts/,
    "Your privacy",
    "Support and safety",
  ]) {
    await visitScreen(page, name);
  }
  await pressControl(page, /^Morrow Premium/);
  await pressControl(page, "Close");
  await pressControl(page, /^Daily reminder/, "switch");
  await pressControl(page, /^Lock with/, "switch");
  await pressControl(page, /^Discreet mode/, "switch");
  await page.clock.fastForward("30:00");

  await deleteAllData(page);
  await openRestoreFromSetup(page);
  await chooseRestoreFile(page, text);
  await pressControl(page, "Restore");
  await getText(page, "Your copy is restored").waitFor();

  expect({
    origins: [...origins],
    syncCallNames: await page.evaluate(() => window.syncCallNames),
  }).toEqual({ origins: [previewUrl], syncCallNames: [] });
});
