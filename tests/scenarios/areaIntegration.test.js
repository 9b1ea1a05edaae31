import { act, screen } from "@testing-library/react-native";
import { openBreathingStep } from "../../client/navigation/navigationActions";
import { useRecordStore } from "../../client/stores/recordStore";
import { createExportFile } from "../support/dataFiles";
import {
  createDrinkDay,
  createPlan,
  createProfile,
} from "../support/factories";
import { openJourney, openToday } from "../support/openJourney";
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
} from "../support/renderApp";
import { logDrinkDay, resumeApp } from "./support/actions";

const restoreBeforeSetup = async (fields) => {
  const services = await renderApp();
  await pressControl("I already use Morrow");
  await pressControl(/Restore from a file/);
  services.files.pickQueue.push(createExportFile(fields));
  await pressControl("Choose a file");
  await pressControl("Restore");
  return services;
};

test("a breathing link is not covered by an open sheet", async () => {
  await openToday();
  await pressControl("I drank");
  act(() => openBreathingStep());
  await advanceTime(1000);
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

test("a restore keeps the file's usual spend when the local profile has none", async () => {
  const { files } = await openToday({
    profile: {
      costPerDrink: null,
      unitsPerDay: null,
      unitsPerDrink: null,
      createdAt: "2027-01-20T09:00:00.000Z",
    },
  });
  await pressControl("Settings");
  await pressControl("Restore from a file");
  files.pickQueue.push(createExportFile({ drinkDays: [createDrinkDay()] }));
  await pressControl("Choose a file");
  await pressControl("Restore");
  expect(useRecordStore.getState().profile.costPerDrink).toBe(5);
});

test("a restored plan gets its reminder", async () => {
  const { notifications } = await restoreBeforeSetup({
    plans: [createPlan({ at: "2027-01-23T19:00:00.000Z" })],
  });
  await advanceTime(1000);
  expect(notifications.listScheduled()).toHaveLength(1);
});

test("a restore does not celebrate an earlier badge again", async () => {
  await restoreBeforeSetup({
    profile: createProfile({ runStartDate: "2026-09-01" }),
  });
  expect(await resumeApp("2027-01-20")).toBeNull();
});

test("a lower weekly limit does not apply to earlier weeks", async () => {
  await openToday({
    profile: {
      goalType: "cut_down",
      goalStartDate: "2027-01-11",
      weeklyDrinkDayLimit: 3,
    },
    drinkDays: ["2027-01-12", "2027-01-15", "2027-01-16"].map((date) =>
      createDrinkDay({ date }),
    ),
  });
  await pressControl("Settings");
  await pressControl(/^Goal/);
  await pressControl("2", "radio");
  await pressControl("Save");
  await pressControl("Back");
  expect(
    screen.getByText("This is your first week at this limit."),
  ).toBeOnTheScreen();
});

test("the sheet's free days exclude the date being logged", async () => {
  await openToday();
  await pressControl("I drank");
  await pressControl("Yesterday", "radio");
  expect(screen.getByText(/^Your 9 free days/)).toBeOnTheScreen();
});

test("logging a date twice keeps one record", async () => {
  await openToday();
  await logDrinkDay(/Reset my count/);
  await logDrinkDay(/Reset my count/);
  expect(useRecordStore.getState().drinkDays).toHaveLength(1);
});

test("logging a reset date again preselects the reset", async () => {
  await openToday({
    profile: { goalType: "cut_down" },
    drinkDays: [createDrinkDay({ date: "2027-01-20", resetStreak: true })],
  });
  await pressControl("I drank");
  expect(screen.getByRole("radio", { name: /Reset my count/ })).toBeChecked();
});

test("in discreet mode, Journey shows the goal", async () => {
  await openJourney({
    settings: { discreetMode: true },
    profile: { goalType: "dry_month", goalStartDate: "2027-01-10" },
  });
  await pressControl("Show");
  expect(screen.getByText("11 of 31 days")).toBeOnTheScreen();
});

test("in discreet mode, the start date is covered again after a resume", async () => {
  await openToday({ settings: { discreetMode: true } });
  await pressControl("Settings");
  await pressControl(/^Start date/);
  await pressControl("Show");
  await changeAppState("background");
  await changeAppState("active");
  expect(screen.queryByLabelText("Date")).not.toBeOnTheScreen();
});

test("Today asks how last night's plan went", async () => {
  await renderApp({
    fixture: "dry-month",
    records: { Plan: [createPlan({ at: "2027-01-19T19:30:00.000Z" })] },
  });
  expect(screen.getByText("How did it go?")).toBeOnTheScreen();
});

test("cutting down shows no withdrawal card after a planned drinking day", async () => {
  await openToday({
    profile: { goalType: "cut_down" },
    drinkDays: [createDrinkDay({ date: "2027-01-19" })],
  });
  expect(screen.queryByText("Only today")).not.toBeOnTheScreen();
});

test("the badges of the cut-down goal count free days", async () => {
  await openJourney({ profile: { goalType: "cut_down" } });
  expect(
    screen.getByRole("button", { name: "7 free days, earned" }),
  ).toBeOnTheScreen();
});
