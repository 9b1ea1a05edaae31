// Thirteen weeks from Monday 2027-01-04 with a limit of 3 drinking days, exceeded in the third week.
import { screen } from "@testing-library/react-native";
import { selectTab } from "../support/renderApp";
import {
  chooseGoal,
  completeSetup,
  installApp,
  logDrinkDay,
  resumeDailyUntil,
} from "./support/actions";

const DRINK_DATES = [
  "2027-01-08",
  "2027-01-09",
  "2027-01-16",
  "2027-01-21",
  "2027-01-22",
  "2027-01-23",
  "2027-01-24",
  "2027-02-05",
  "2027-02-06",
  "2027-02-07",
  "2027-02-27",
  "2027-03-28",
];

const runScenarioUntil = async (lastDate) => {
  await installApp("2027-01-04");
  await completeSetup();
  await chooseGoal(/Cut down/);
  for (const drinkDate of DRINK_DATES.filter((date) => date <= lastDate)) {
    await resumeDailyUntil(drinkDate);
    await logDrinkDay();
  }
  await resumeDailyUntil(lastDate);
};

test("a week over the limit shows its drinking days", async () => {
  await runScenarioUntil("2027-01-24");
  expect(screen.getByText("4 of 3 drinking days this week")).toBeOnTheScreen();
});

test("the weekly count restarts on Monday", async () => {
  await runScenarioUntil("2027-01-25");
  expect(screen.getByText("0 of 3 drinking days this week")).toBeOnTheScreen();
});

test("every week but the third is on target after three months", async () => {
  await runScenarioUntil("2027-04-05");
  expect(screen.getByText("12 of 13 weeks on target.")).toBeOnTheScreen();
});

test("Journey totals the free days of the three months", async () => {
  await runScenarioUntil("2027-04-05");
  await selectTab("Journey");
  expect(
    screen.getByLabelText("79 days alcohol-free in all"),
  ).toBeOnTheScreen();
});
