import { screen } from "@testing-library/react-native";
import { useRecordStore } from "../../client/stores/recordStore";
import { createDrinkDay, createProfile } from "../support/factories";
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
} from "../support/renderApp";

const renderToday = ({ profile, drinkDays = [], ...options } = {}) =>
  renderApp({
    records: { Profile: [createProfile(profile)], DrinkDay: drinkDays },
    ...options,
  });

const FINISHED_DRY_MONTH = {
  profile: {
    goalType: "dry_month",
    runStartDate: "2026-12-01",
    goalStartDate: "2026-12-01",
  },
  drinkDays: [createDrinkDay({ date: "2026-12-24" })],
};

test("the count advances at midnight with the app open", async () => {
  await renderToday({ now: "2027-01-20T23:59:58" });
  await advanceTime(2000);
  expect(screen.getByRole("heading", { name: "Day 12" })).toBeOnTheScreen();
});

test("the count advances on resume", async () => {
  await renderToday();
  await changeAppState("background");
  jest.setSystemTime(new Date("2027-01-23T08:00:00"));
  await changeAppState("active");
  expect(screen.getByRole("heading", { name: "Day 14" })).toBeOnTheScreen();
});

test("a run without drinking days is called alcohol-free", async () => {
  await renderToday();
  expect(screen.getByText("Alcohol-free since 10 January")).toBeOnTheScreen();
});

test("a run with a logged day names the drinking day", async () => {
  await renderToday({ drinkDays: [createDrinkDay()] });
  expect(
    screen.getByText("Since 10 January · 1 drinking day"),
  ).toBeOnTheScreen();
});

test("the cut-down goal never claims an unbroken run", async () => {
  await renderToday({
    profile: { goalType: "cut_down", weeklyDrinkDayLimit: 3 },
  });
  expect(
    screen.queryByText(/Alcohol-free since|Two weeks/),
  ).not.toBeOnTheScreen();
});

test("the cut-down goal shows the weekly limit", async () => {
  await renderToday({
    profile: { goalType: "cut_down", weeklyDrinkDayLimit: 3 },
    drinkDays: [createDrinkDay({ date: "2027-01-19" })],
  });
  expect(screen.getByText("1 of 3 drinking days this week")).toBeOnTheScreen();
});

test("the dry-month goal shows its days", async () => {
  await renderToday({
    profile: { goalType: "dry_month", goalStartDate: "2027-01-10" },
  });
  expect(screen.getByText("11 of 31 days")).toBeOnTheScreen();
});

test("the finish screen shows the dry days of the month", async () => {
  await renderToday(FINISHED_DRY_MONTH);
  await pressControl("See how it went");
  expect(
    screen.getByRole("heading", { name: "30 of 31 dry" }),
  ).toBeOnTheScreen();
});

test("carrying on after a dry month keeps the start date", async () => {
  await renderToday(FINISHED_DRY_MONTH);
  await pressControl("See how it went");
  await pressControl("Carry on alcohol-free");
  expect(useRecordStore.getState().profile).toMatchObject({
    goalType: "quit",
    runStartDate: "2026-12-01",
  });
});

test("another dry month starts today and keeps the start date", async () => {
  await renderToday(FINISHED_DRY_MONTH);
  await pressControl("See how it went");
  await pressControl("Start another dry month");
  await pressControl("Save");
  expect(useRecordStore.getState().profile).toMatchObject({
    goalStartDate: "2027-01-20",
    runStartDate: "2026-12-01",
  });
});
