import { screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { useRecordStore } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createDrinkDay } from "../support/factories";
import { openJourney } from "../support/openJourney";
import { pressControl } from "../support/renderApp";

const getButton = (name) => screen.getByRole("button", { name });

const getRoute = () => mainNavigation.ref.getCurrentRoute();

describe("year in dots", () => {
  test("the spoken summary counts free and drinking days", async () => {
    await openJourney({ drinkDays: [createDrinkDay()] });
    expect(
      getButton(/^2027: 9 alcohol-free days and 1 drinking day\./),
    ).toBeOnTheScreen();
  });

  test("an earlier year is reachable", async () => {
    await openJourney({ profile: { runStartDate: "2026-12-01" } });
    await pressControl("Previous year");
    expect(getButton(/^2026: 31 alcohol-free days/)).toBeOnTheScreen();
  });

  test("no year before the start is reachable", async () => {
    await openJourney({ profile: { runStartDate: "2026-12-01" } });
    await pressControl("Previous year");
    expect(getButton("Previous year")).toBeDisabled();
  });

  test("an earlier year opens the calendar on its December", async () => {
    await openJourney({ profile: { runStartDate: "2026-10-01" } });
    await pressControl("Previous year");
    await pressControl(/Open the calendar/);
    expect(screen.getByText("December 2026")).toBeOnTheScreen();
  });
});

describe("calendar", () => {
  const openDrinkDate = async (drinkDays) => {
    await openJourney({ drinkDays });
    await pressControl(/Open the calendar/);
    await pressControl("15 January 2027, drinking day");
  };

  test("a free date is logged as a drinking day", async () => {
    await openJourney();
    await pressControl(/Open the calendar/);
    await pressControl("12 January 2027, alcohol-free");
    await pressControl(/Only log the day/, "radio");
    await pressControl("Save");
    expect(getButton("12 January 2027, drinking day")).toBeOnTheScreen();
  });

  test("Remove makes the date free again", async () => {
    await openDrinkDate([createDrinkDay()]);
    await pressControl("Remove");
    expect(getButton("15 January 2027, alcohol-free")).toBeOnTheScreen();
  });

  test("Undo restores a removed drinking day", async () => {
    const drinkDay = createDrinkDay({ note: "A wedding" });
    await openDrinkDate([drinkDay]);
    await pressControl("Remove");
    await pressControl("Undo");
    expect(useRecordStore.getState().drinkDays).toEqual([drinkDay]);
  });

  test("a failed removal is reported", async () => {
    await openDrinkDate([createDrinkDay()]);
    setMode("database", "writes-fail");
    await pressControl("Remove");
    expect(screen.getByText(/couldn't be removed/)).toBeOnTheScreen();
  });

  test("Edit opens the record of that date", async () => {
    await openDrinkDate([createDrinkDay({ note: "A wedding" })]);
    await pressControl("Edit");
    expect(await screen.findByDisplayValue("A wedding")).toBeOnTheScreen();
  });

  test("each of two records on one date can be edited", async () => {
    await openDrinkDate([createDrinkDay(), createDrinkDay()]);
    expect(screen.getAllByRole("button", { name: "Edit" })).toHaveLength(2);
  });
});

describe("money", () => {
  test("the sheet lists the calculation", async () => {
    await openJourney();
    await pressControl("£100.00 money kept");
    const rows = screen.getAllByLabelText(/^(Alcohol-free days|×|Kept so)/);
    expect(rows.map((row) => row.props["aria-label"])).toEqual([
      "Alcohol-free days: 10",
      "× usual drinks a day: 2",
      "× price of a drink: £5.00",
      "Kept so far: £100.00",
    ]);
  });

  test("an unset spend leads to its form", async () => {
    await openJourney({ profile: { costPerDrink: null } });
    await pressControl(/Add your usual spend/);
    expect(getRoute().name).toBe("UsualSpend");
  });
});

describe("runs", () => {
  test("the longest run states its drinking days", async () => {
    await openJourney({ drinkDays: [createDrinkDay()] });
    expect(
      getButton("11 days longest run, with 1 drinking day"),
    ).toBeOnTheScreen();
  });

  test("the cut_down goal shows free days in place of a run", async () => {
    await openJourney({
      profile: { goalType: "cut_down", weeklyDrinkDayLimit: 3 },
      drinkDays: [createDrinkDay()],
    });
    expect(getButton("9 days alcohol-free in all")).toBeOnTheScreen();
  });

  test("an earlier run ends on the date before its reset", async () => {
    await openJourney({
      drinkDays: [createDrinkDay({ date: "2027-01-17", resetStreak: true })],
    });
    await pressControl(/longest run/);
    expect(
      screen.getByLabelText("Longest, 7 days, 10 January to 16 January"),
    ).toBeOnTheScreen();
  });
});

describe("badges", () => {
  test("an earned badge shows its date", async () => {
    await openJourney();
    await pressControl("One week, earned");
    expect(screen.getByText("Yours since 16 January")).toBeOnTheScreen();
  });

  test("a badge that is ahead shows the days that remain", async () => {
    await openJourney();
    await pressControl("One month, still ahead");
    expect(screen.getByText("19 free days to go")).toBeOnTheScreen();
  });
});

test.each([
  [/^Craving history/, "Urges"],
  [/^Drinking days/, "DrinkDays"],
])("the row %s opens %s", async (name, expectedRouteName) => {
  await openJourney();
  await pressControl(name);
  expect(getRoute().name).toBe(expectedRouteName);
});
