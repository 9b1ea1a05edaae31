import { screen } from "@testing-library/react-native";
import { useRecordStore } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { pickDate, pressControl, renderApp } from "../support/renderApp";

test("Begin saves today as the start date by default", async () => {
  await renderApp();
  await pressControl("Begin");
  expect(useRecordStore.getState().profile.runStartDate).toBe("2027-01-20");
});

test("Begin saves an earlier start date", async () => {
  await renderApp();
  await pressControl("An earlier day", "radio");
  await pickDate("Date", "2026-12-01");
  await pressControl("Begin");
  expect(useRecordStore.getState().profile.runStartDate).toBe("2026-12-01");
});

test("a future start date is rejected with a message", async () => {
  await renderApp();
  await pressControl("An earlier day", "radio");
  await pickDate("Date", "2027-01-21");
  await pressControl("Begin");
  expect(screen.getByRole("alert")).toHaveTextContent(/hasn't come yet/);
});

test("a failed write is reported", async () => {
  await renderApp();
  setMode("database", "writes-fail");
  await pressControl("Begin");
  expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
});

test("a returning user is offered restore", async () => {
  await renderApp();
  await pressControl("I already use Morrow");
  expect(
    screen.getByRole("button", { name: /Restore from a file/ }),
  ).toBeOnTheScreen();
});
