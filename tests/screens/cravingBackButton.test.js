import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { pressBackButton } from "../support/backButton";
import { pressControl, renderApp } from "../support/renderApp";

const openGround = async () => {
  await renderApp({ fixture: "day-48" });
  jest.replaceProperty(Platform, "OS", "android");
  await pressControl("Need a minute");
  await pressControl("Skip");
};

test("Back returns to the previous step", async () => {
  await openGround();
  await pressBackButton();
  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

test("Back on the first step closes the flow", async () => {
  await openGround();
  await pressBackButton();
  await pressBackButton();
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Today");
});

test("Back on Support returns to the same step", async () => {
  await openGround();
  await pressControl("Support");
  await pressBackButton();
  expect(
    await screen.findByText("Find 5 things you can see"),
  ).toBeOnTheScreen();
});
