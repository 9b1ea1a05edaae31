import { screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { createDrinkDay } from "../support/factories";
import { openToday } from "../support/openJourney";
import { pressControl } from "../support/renderApp";

test("Today shows the current card", async () => {
  await openToday();
  expect(screen.getByText("Decide in daylight")).toBeOnTheScreen();
});

test("Today names the consecutive days after a logged date", async () => {
  await openToday({ drinkDays: [createDrinkDay()] });
  expect(screen.getByText("5 days since you drank")).toBeOnTheScreen();
});

test("Today shows a card with no health claim on a drinking date", async () => {
  await openToday({ drinkDays: [createDrinkDay({ date: "2027-01-20" })] });
  expect(screen.getByText("Be kind to yourself")).toBeOnTheScreen();
});

test("the card of day 10 opens Support in one tap", async () => {
  await openToday({ profile: { runStartDate: "2027-01-11" } });
  await pressControl("Get support");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Support");
});

test("the source of a card says who was studied", async () => {
  await openToday({ profile: { runStartDate: "2027-01-14" } });
  await pressControl("Source: Nutrients");
  expect(screen.getByText(/37 patients/)).toBeOnTheScreen();
});

test("the card on Today opens the timeline", async () => {
  await openToday();
  await pressControl("Read the story");
  expect(screen.getByText("Day 11 · You are here")).toBeOnTheScreen();
});

test("a card reached before a logged date says so", async () => {
  await openToday({ drinkDays: [createDrinkDay({ date: "2027-01-17" })] });
  await pressControl("Read the story");
  expect(screen.getByText("Day 7 · Reached earlier")).toBeOnTheScreen();
});
