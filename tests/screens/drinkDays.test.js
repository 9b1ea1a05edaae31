import { act, screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { useRecordStore } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createDrinkDay, createProfile } from "../support/factories";
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const openSheet = async ({ profile, ...options } = {}) => {
  await renderApp({
    records: { Profile: [createProfile(profile)] },
    ...options,
  });
  await pressControl("I drank");
};

const openEditorOfReset = async () => {
  await renderApp({
    records: {
      Profile: [createProfile()],
      DrinkDay: [createDrinkDay({ resetStreak: true })],
    },
  });
  act(() => mainNavigation.navigate("DrinkDays"));
  await pressControl(/15 January/);
};

const getDrinkDays = () => useRecordStore.getState().drinkDays;

test("the quit goal asks for a choice before saving", async () => {
  await openSheet();
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Choose whether to keep or reset your count.",
  );
});

test.each(["dry_month", "cut_down"])(
  "the %s goal preselects only logging",
  async (goalType) => {
    await openSheet({ profile: { goalType } });
    expect(screen.getByRole("radio", { name: /Only log/ })).toBeChecked();
  },
);

test("before 04:00 yesterday is proposed", async () => {
  await openSheet({ now: "2027-01-20T03:59:00" });
  expect(screen.getByRole("radio", { name: "Yesterday" })).toBeChecked();
});

test("before 04:00 on the start date today is proposed", async () => {
  await openSheet({ now: "2027-01-10T01:00:00" });
  expect(screen.getByRole("radio", { name: "Today" })).toBeChecked();
});

test("a backdated reset restarts the count on the next day", async () => {
  await openSheet();
  await pressControl("Another day", "radio");
  await pickDate("Date", "2027-01-17");
  await pressControl(/Reset my count/, "radio");
  await pressControl("Save");
  expect(screen.getByRole("heading", { name: "Day 3" })).toBeOnTheScreen();
});

test("a date before the start date is refused", async () => {
  await openSheet({ profile: { goalType: "cut_down" } });
  await pressControl("Another day", "radio");
  await pickDate("Date", "2027-01-09");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/before your start date/);
});

test("Undo restores the count", async () => {
  await openSheet();
  await pressControl(/Reset my count/, "radio");
  await pressControl("Save");
  await pressControl("Undo");
  expect(screen.getByRole("heading", { name: "Day 11" })).toBeOnTheScreen();
});

test("a failed write keeps the sheet and its choice", async () => {
  await openSheet();
  await pressControl(/Reset my count/, "radio");
  setMode("database", "writes-fail");
  await pressControl("Save");
  expect(screen.getByRole("radio", { name: /Reset my count/ })).toBeChecked();
});

test("in discreet mode the sheet shows no number", async () => {
  await openSheet({ settings: { discreetMode: true } });
  expect(screen.queryByText(/\d/)).not.toBeOnTheScreen();
});

test("the editor changes a reset into a logged day with a note", async () => {
  await openEditorOfReset();
  await pressControl(/Only log/, "radio");
  await typeText("Note", "A toast at the wedding");
  await pressControl("Save");
  expect(getDrinkDays()).toMatchObject([
    { resetStreak: false, note: "A toast at the wedding" },
  ]);
});

test("the editor removes the day", async () => {
  await openEditorOfReset();
  await pressControl("Remove this day");
  expect(getDrinkDays()).toEqual([]);
});
