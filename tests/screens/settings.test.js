import { screen } from "@testing-library/react-native";
import { useRecordStore } from "../../client/stores/recordStore";
import { createProfile } from "../support/factories";
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const openSetting = async (name, options) => {
  await renderApp({ records: { Profile: [createProfile()] }, ...options });
  await pressControl("Settings");
  await pressControl(name);
};

const getProfile = () => useRecordStore.getState().profile;

test("the start date can be corrected", async () => {
  await openSetting(/^Start date/);
  await pickDate("Date", "2027-01-12");
  await pressControl("Save");
  expect(getProfile().runStartDate).toBe("2027-01-12");
});

test("in discreet mode the start date is covered", async () => {
  await openSetting("Start date, Hidden", { settings: { discreetMode: true } });
  expect(screen.queryByLabelText("Date")).not.toBeOnTheScreen();
});

test("choosing the cut-down goal keeps the start date", async () => {
  await openSetting(/^Goal/);
  await pressControl(/^Cut down/, "radio");
  await pressControl("2", "radio");
  await pressControl("Save");
  expect(getProfile()).toMatchObject({
    goalType: "cut_down",
    weeklyDrinkDayLimit: 2,
    goalStartDate: "2027-01-20",
    runStartDate: "2027-01-10",
  });
});

test("a dry month cannot begin before the start date", async () => {
  await openSetting(/^Goal/);
  await pressControl(/^A dry month/, "radio");
  await pickDate("First day", "2027-01-01");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Choose your start date or a later day.",
  );
});

test("an unreadable price keeps the typed text beside its message", async () => {
  await openSetting(/^Usual spend/);
  await typeText("Price of one drink", "abc");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Enter the price as a number, like 4.50.",
  );
  expect(screen.getByLabelText("Price of one drink")).toHaveDisplayValue("abc");
});

test("the form shows the resulting spend per day", async () => {
  await openSetting(/^Usual spend/);
  await typeText("Price of one drink", "4,50");
  expect(screen.getByLabelText("£9.00 each free day")).toBeOnTheScreen();
});

test("a chosen currency is saved with the form", async () => {
  await openSetting(/^Usual spend/);
  await pressControl("Currency, GBP");
  await typeText("Search currencies", "zloty");
  await pressControl(/PLN/, "radio");
  await pressControl("Save");
  expect(getProfile().currency).toBe("PLN");
});

test("saving 15 UK units a day shows the withdrawal warning", async () => {
  await openSetting(/^Usual spend/);
  await typeText("Drinks in a usual week", "52.5");
  await pressControl("Save");
  expect(screen.getByText("Please talk to a doctor first")).toBeOnTheScreen();
});
