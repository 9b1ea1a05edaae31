import { act, screen } from "@testing-library/react-native";
import { resetAppIcon } from "../../client/stores/appIcon";
import { setMode } from "../../dev/fakeModes";
import { pressControl, renderApp } from "../support/renderApp";

const openIconPicker = async (options) => {
  const services = await renderApp({ fixture: "dry-month", ...options });
  await pressControl("Settings");
  await pressControl(/^App icon/);
  return services;
};

test("a subscriber changes the icon", async () => {
  const { appIcons } = await openIconPicker({ isPremium: true });
  await pressControl(/^Plain/, "radio");
  expect(appIcons.getIconName()).toBe("Plain");
});

test("Settings names the chosen icon", async () => {
  await openIconPicker({ isPremium: true });
  await pressControl(/^Blush/, "radio");
  await pressControl("Back");
  expect(
    await screen.findByRole("button", { name: "App icon, Blush" }),
  ).toBeOnTheScreen();
});

test("a refused change keeps the previous selection", async () => {
  await openIconPicker({ isPremium: true });
  setMode("appIcons", "refused");
  await pressControl(/^Plain/, "radio");
  expect(screen.getByRole("radio", { name: /^Sunrise/ })).toBeChecked();
});

test("a locked icon opens the paywall", async () => {
  await openIconPicker();
  await pressControl(/^Plain/, "radio");
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});

test("the default icon is selectable after Premium ends", async () => {
  await openIconPicker({ settings: { appIcon: "Plain" } });
  await pressControl(/^Sunrise/, "radio");
  expect(screen.getByRole("radio", { name: /^Sunrise/ })).toBeChecked();
});

test("resetAppIcon restores the default icon", async () => {
  const { appIcons } = await openIconPicker({ isPremium: true });
  await pressControl(/^Plain/, "radio");
  await act(resetAppIcon);
  expect(appIcons.getIconName()).toBeNull();
});

test("resetAppIcon resolves if the system refuses the change", async () => {
  await openIconPicker();
  setMode("appIcons", "refused");
  await expect(resetAppIcon()).resolves.toBeUndefined();
});
