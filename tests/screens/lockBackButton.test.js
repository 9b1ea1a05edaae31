import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { pressBackButton } from "../support/backButton";
import { changeAppState, pressControl, renderApp } from "../support/renderApp";

beforeEach(async () => {
  jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
  await renderApp({ fixture: "day-48", settings: { biometricLock: true } });
  await pressControl("Unlock");
  await pressControl("Settings");
  jest.replaceProperty(Platform, "OS", "android");
  await changeAppState("background");
  jest.setSystemTime(Date.now() + 120_000);
  await changeAppState("active");
});

afterEach(() => jest.restoreAllMocks());

test("Back on the lock screen does not reach the hidden screens", async () => {
  await pressBackButton();
  await pressControl("Unlock");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("Back in Support returns to the lock screen", async () => {
  await pressControl("Support and safety");
  await pressBackButton();
  expect(screen.getByText("Morrow is locked")).toBeOnTheScreen();
});
