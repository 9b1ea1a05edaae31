import { act, screen } from "@testing-library/react-native";
import { setMode } from "../../dev/fakeModes";
import { createPlan, createProfile } from "../support/factories";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

const renderWithPlan = (settings) =>
  renderApp({
    records: { Profile: [createProfile()], Plan: [createPlan()] },
    settings,
  });

const openShortcuts = async (phone, settings) => {
  setMode("phone", phone);
  await renderWithPlan(settings);
  await pressControl("Settings");
  await pressControl("Widgets and shortcuts");
};

const listGuideTitles = () =>
  [
    "Home Screen",
    "Home screen",
    "Lock Screen",
    "StandBy",
    "Apple Watch",
    "App icon",
    "Control Center",
    "Action button",
    "Siri and Spotlight",
    "Focus",
  ].filter((title) => screen.queryByText(title));

describe("the guide", () => {
  test.each([
    [
      "recent-iphone",
      [
        "Home Screen",
        "Lock Screen",
        "StandBy",
        "Apple Watch",
        "App icon",
        "Control Center",
        "Action button",
        "Siri and Spotlight",
        "Focus",
      ],
    ],
    [
      "older-iphone",
      ["Home Screen", "Lock Screen", "App icon", "Siri and Spotlight", "Focus"],
    ],
    ["android", ["Home screen", "App icon"]],
  ])("lists only what %s supports", async (phone, expectedTitles) => {
    await openShortcuts(phone);
    expect(listGuideTitles()).toEqual(expectedTitles);
  });

  test("draws the user's count", async () => {
    await openShortcuts("older-iphone");
    expect(
      screen.getByText("Day 11", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("draws no count in discreet mode", async () => {
    await openShortcuts("recent-iphone", { discreetMode: true });
    expect(
      screen.queryByText(/\b11\b/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test("points to the steps when the launcher cannot add the widget", async () => {
    setMode("widgets", "placement-unsupported");
    await openShortcuts("android");
    await pressControl("Add it for me");
    expect(screen.getByText(/Follow the steps instead/)).toBeOnTheScreen();
  });
});

describe("Focus", () => {
  const getFirstCardLabel = () =>
    screen
      .getAllByRole("button", { name: /Dinner|^Log a craving$/ })
      .map((button) => button.props.accessibilityLabel)[0];

  const activateFocus = async () => {
    await act(async () => setMode("focus", "on"));
    await advanceTime(100);
  };

  test("tonight's plan comes first on Today while the filter is active", async () => {
    await renderWithPlan();
    await activateFocus();
    expect(getFirstCardLabel()).toMatch(/Dinner/);
  });

  test("the order is unchanged while the filter is inactive", async () => {
    await renderWithPlan();
    expect(getFirstCardLabel()).toBe("Log a craving");
  });

  test("the order is unchanged while the switch is off", async () => {
    await renderWithPlan({ focusShowsPlan: false });
    await activateFocus();
    expect(getFirstCardLabel()).toBe("Log a craving");
  });

  test("the switch in Settings reaches the widgets", async () => {
    const { widgets } = await renderWithPlan();
    await pressControl("Settings");
    await pressControl(/^Plan first during Focus/, "switch");
    expect(widgets.getSnapshot().focusShowsPlan).toBe(false);
  });

  test("Settings has no switch on Android", async () => {
    setMode("phone", "android");
    await renderWithPlan();
    await pressControl("Settings");
    expect(screen.queryByRole("switch", { name: /Focus/ })).toBeNull();
  });
});

test("a failed widget update is reported", async () => {
  await renderWithPlan();
  setMode("widgets", "writes-fail");
  await pressControl("Settings");
  await pressControl(/^Discreet mode/, "switch");
  expect(screen.getByText(/widgets couldn't be updated/)).toBeOnTheScreen();
});
