// A year from 2027-01-01, with a reset on 2027-02-14 and a change of phone on 2027-07-01.
import { screen } from "@testing-library/react-native";
import { createPickedFile } from "../support/dataFiles";
import { pressControl, selectTab } from "../support/renderApp";
import {
  completeSetup,
  installApp,
  logDrinkDay,
  resumeApp,
  resumeDailyUntil,
} from "./support/actions";

/** Returns the services of the first phone. */
const runScenarioUntilReset = async () => {
  const services = await installApp("2027-01-01");
  await completeSetup();
  await resumeDailyUntil("2027-02-14");
  await logDrinkDay(/Reset my count/);
  return services;
};

const exportFile = async ({ files }) => {
  await pressControl("Settings");
  await pressControl("Export everything");
  await pressControl("Export a full copy");
  return createPickedFile(files.sharedFiles[0].text);
};

const restoreBeforeSetup = async ({ files }, file) => {
  await pressControl("I already use Morrow");
  await pressControl(/Restore from a file/);
  files.pickQueue.push(file);
  await pressControl("Choose a file");
  await pressControl("Restore");
};

const runScenarioUntilRestore = async () => {
  const oldServices = await runScenarioUntilReset();
  await resumeApp("2027-07-01");
  const file = await exportFile(oldServices);
  screen.unmount();
  await restoreBeforeSetup(await installApp("2027-07-01"), file);
  await resumeApp("2027-07-01");
};

test("the reset keeps the money saved", async () => {
  await runScenarioUntilReset();
  expect(screen.getByLabelText("£440.00 money saved")).toBeOnTheScreen();
});

test("the second run celebrates only the badge that the first did not reach", async () => {
  await runScenarioUntilReset();
  expect(await resumeDailyUntil("2027-04-15")).toEqual({
    "2027-04-15": 60,
  });
});

test("the new phone continues the day count", async () => {
  await runScenarioUntilRestore();
  expect(screen.getByLabelText("Day 137")).toBeOnTheScreen();
});

test("the new phone celebrates one year 365 days after the reset", async () => {
  await runScenarioUntilRestore();
  await resumeApp("2028-02-01");
  expect(await resumeDailyUntil("2028-02-15")).toEqual({ "2028-02-14": 365 });
});

test("the finished year in dots includes the days from both phones", async () => {
  await runScenarioUntilRestore();
  await resumeApp("2028-01-01");
  await selectTab("Journey");
  await pressControl("Previous year");
  expect(
    screen.getByLabelText(/^2027: 364 alcohol-free days and 1 drinking day/),
  ).toBeOnTheScreen();
});
