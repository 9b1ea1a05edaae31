import { screen } from "@testing-library/react-native";
import { createDrinkDay } from "../support/factories";
import { openJourney } from "../support/openJourney";
import {
  changeAppState,
  pressControl,
  selectTab,
  typeText,
} from "../support/renderApp";

const DISCREET = { settings: { discreetMode: true } };

const queryYearDots = () =>
  screen.queryByLabelText(/Open the calendar/, { includeHiddenElements: true });

const revealJourney = async () => {
  await openJourney(DISCREET);
  await pressControl("Show");
};

const revealDrinkDays = async () => {
  await openJourney({ ...DISCREET, drinkDays: [createDrinkDay()] });
  await pressControl("Show");
  await pressControl(/^Drinking days/);
};

test("Journey is covered in discreet mode", async () => {
  await openJourney(DISCREET);
  expect(queryYearDots()).toBeNull();
});

test("Show reveals Journey", async () => {
  await revealJourney();
  expect(queryYearDots()).toBeOnTheScreen();
});

test("a screen opened from Journey is part of the visit", async () => {
  await revealJourney();
  await pressControl(/longest run/);
  expect(screen.getByLabelText(/^This run/)).toBeOnTheScreen();
});

test("the visit continues after going back from a screen", async () => {
  await revealJourney();
  await pressControl(/longest run/);
  await pressControl("Back");
  expect(queryYearDots()).toBeOnTheScreen();
});

test("selecting another tab ends the visit", async () => {
  await revealJourney();
  await selectTab("Today");
  await selectTab("Journey");
  expect(queryYearDots()).toBeNull();
});

test("backgrounding ends the visit", async () => {
  await revealJourney();
  await changeAppState("background");
  await changeAppState("active");
  expect(queryYearDots()).toBeNull();
});

test("backgrounding covers a screen opened from Journey", async () => {
  await revealJourney();
  await pressControl(/longest run/);
  await changeAppState("background");
  expect(screen.queryByLabelText(/^This run/)).toBeNull();
});

test("backgrounding closes a sheet opened from Journey", async () => {
  await revealJourney();
  await pressControl(/money kept/);
  await changeAppState("background");
  expect(screen.queryByText("Kept so far")).toBeNull();
});

test("backgrounding covers the drinking days", async () => {
  await revealDrinkDays();
  await changeAppState("background");
  expect(screen.queryByText(/15 January/)).toBeNull();
});

test("backgrounding covers the editor of a drinking day", async () => {
  await revealDrinkDays();
  await pressControl(/15 January/);
  await changeAppState("background");
  expect(screen.queryByLabelText("Date")).toBeNull();
});

test("the editor of a drinking day keeps its text while covered", async () => {
  await revealDrinkDays();
  await pressControl(/15 January/);
  await typeText("Note", "A toast");
  await changeAppState("background");
  await changeAppState("active");
  await pressControl("Show");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("A toast");
});
