// A dry January from 2027-01-01, with one drinking day on 2027-01-16 that is logged a day later.
import { screen } from "@testing-library/react-native";
import { pressControl, selectTab } from "../support/renderApp";
import {
  chooseGoal,
  completeSetup,
  installApp,
  logDrinkDay,
  resumeDailyUntil,
} from "./support/actions";

/** `lastDate` is 2027-01-17 or later. Returns the celebrated day counts by date. */
const runScenarioUntil = async (lastDate) => {
  await installApp("2027-01-01");
  await completeSetup();
  await chooseGoal(/A dry month/);
  const earlierDayCounts = await resumeDailyUntil("2027-01-17");
  await logDrinkDay("Yesterday");
  return { ...earlierDayCounts, ...(await resumeDailyUntil(lastDate)) };
};

test("the drinking day leaves the day count running", async () => {
  await runScenarioUntil("2027-01-17");
  expect(screen.getByLabelText("Day 17")).toBeOnTheScreen();
});

test("the drinking day is left out of the month's dry days", async () => {
  await runScenarioUntil("2027-01-31");
  expect(screen.getByText("30 of 31 days")).toBeOnTheScreen();
});

test("the drinking day postpones the one-month celebration by one day", async () => {
  expect(await runScenarioUntil("2027-02-01")).toEqual({
    "2027-01-03": 3,
    "2027-01-07": 7,
    "2027-01-14": 14,
    "2027-01-31": 30,
  });
});

test("the finish screen totals the money of the 30 dry days", async () => {
  await runScenarioUntil("2027-02-01");
  await pressControl("See how it went");
  expect(screen.getByLabelText("£300.00 kept in the month")).toBeOnTheScreen();
});

test("the year in dots counts 30 free days and the drinking day", async () => {
  await runScenarioUntil("2027-02-01");
  await selectTab("Journey");
  expect(
    screen.getByLabelText(/^2027: 30 alcohol-free days and 1 drinking day/),
  ).toBeOnTheScreen();
});

test("carrying on continues the day count", async () => {
  await runScenarioUntil("2027-02-01");
  await pressControl("See how it went");
  await pressControl("Carry on alcohol-free");
  await resumeDailyUntil("2027-02-02");
  expect(screen.getByLabelText("Day 33")).toBeOnTheScreen();
});
