import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard } from "react-native";
import { openBreathingStep } from "../../client/navigation/navigationActions";
import { useSettingsStore } from "../../client/stores/settingsStore";
import { showToast } from "../../client/utils/toast";
import { setMode } from "../../dev/fakeModes";
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const LOCKED_APP = { fixture: "day-48", settings: { biometricLock: true } };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const renderUnlockedApp = async () => {
  const services = await renderApp(LOCKED_APP);
  await pressControl("Unlock");
  return services;
};

const stayInBackground = async (durationMs) => {
  await changeAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
};

const relockApp = async () => {
  await stayInBackground(120_000);
  await changeAppState("active");
};

describe("at launch", () => {
  test("no content is mounted before the first unlock", async () => {
    await renderApp(LOCKED_APP);
    expect(screen.queryByText("Log a craving", INCLUDE_HIDDEN)).toBeNull();
  });

  test("the prompt opens without a tap", async () => {
    await renderApp(LOCKED_APP);
    await advanceTime(1000);
    expect(await screen.findByText("Log a craving")).toBeOnTheScreen();
  });

  test("a cancelled prompt is not repeated", async () => {
    setMode("authentication", "cancelled");
    const { authentication } = await renderApp(LOCKED_APP);
    await advanceTime(1000);
    await advanceTime(5000);
    expect(authentication.promptMessages).toEqual(["Unlock Morrow"]);
  });

  test("a lockout says how to recover", async () => {
    setMode("authentication", "lockout");
    await renderUnlockedApp();
    expect(screen.getByRole("alert")).toHaveTextContent(/Too many tries/);
  });

  test("a prompt that throws stays locked", async () => {
    const { authentication } = await renderApp(LOCKED_APP);
    jest
      .spyOn(authentication, "authenticate")
      .mockRejectedValue(new Error("no activity"));
    await pressControl("Unlock");
    expect(screen.getByText("Morrow is locked")).toBeOnTheScreen();
  });

  test("a phone whose passcode was removed opens", async () => {
    setMode("biometrics", "noPasscode");
    await renderUnlockedApp();
    expect(screen.getByText("Log a craving")).toBeOnTheScreen();
  });
});

describe("after the timeout", () => {
  test("an open sheet is hidden", async () => {
    await renderUnlockedApp();
    await pressControl("I drank");
    await relockApp();
    expect(screen.queryByText("Thanks for being honest")).toBeNull();
  });

  test("a toast is hidden", async () => {
    await renderUnlockedApp();
    await relockApp();
    await act(async () => showToast("Day 48"));
    expect(screen.queryByText("Day 48")).toBeNull();
  });

  test("a toast is not announced", async () => {
    await renderUnlockedApp();
    await relockApp();
    const announce = jest
      .spyOn(AccessibilityInfo, "announceForAccessibility")
      .mockClear();
    await act(async () => showToast("Day 48"));
    expect(announce).not.toHaveBeenCalled();
  });

  test("the keyboard is dismissed", async () => {
    await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
    await relockApp();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("typed text is still there after the unlock", async () => {
    await renderUnlockedApp();
    await pressControl("Settings");
    await pressControl("Delete all data");
    await typeText("Type DELETE to confirm", "DEL");
    await relockApp();
    await pressControl("Unlock");
    expect(screen.getByDisplayValue("DEL")).toBeOnTheScreen();
  });
});

describe("breathing", () => {
  test("a link at launch opens breathing with no prompt", async () => {
    const { authentication } = await renderApp(LOCKED_APP);
    await act(async () => openBreathingStep());
    await advanceTime(2000);
    expect(authentication.promptMessages).toEqual([]);
  });

  test("it shows no reason while locked", async () => {
    await renderApp(LOCKED_APP);
    await pressControl("Need a minute");
    await screen.findByText("Breathe in");
    expect(screen.queryByText(/You wrote/i, INCLUDE_HIDDEN)).toBeNull();
  });

  test("closing it returns to the lock", async () => {
    setMode("authentication", "cancelled");
    await renderApp(LOCKED_APP);
    await pressControl("Need a minute");
    await pressControl("I'm okay now");
    expect(await screen.findByText("Morrow is locked")).toBeOnTheScreen();
  });

  test("a link that arrives before the resume event is not covered by the lock", async () => {
    await renderUnlockedApp();
    setMode("authentication", "cancelled");
    await stayInBackground(120_000);
    await act(async () => openBreathingStep());
    await changeAppState("active");
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });

  test("a link that arrives under the prompt survives the unlock", async () => {
    const { authentication } = await renderApp(LOCKED_APP);
    let finishPrompt;
    jest
      .spyOn(authentication, "authenticate")
      .mockReturnValue(new Promise((resolve) => (finishPrompt = resolve)));
    await pressControl("Unlock");
    await act(async () => openBreathingStep());
    await act(async () => finishPrompt("success"));
    expect(await screen.findByText(/You wrote/i)).toBeOnTheScreen();
  });
});

describe("in Settings", () => {
  const openSettings = async () => {
    const services = await renderApp({ fixture: "day-48" });
    await pressControl("Settings");
    return services;
  };

  test("turning the lock on protects the app switcher", async () => {
    const { screenPrivacy } = await openSettings();
    await pressControl(/Lock with Face ID/, "switch");
    expect(screenPrivacy.isProtected).toBe(true);
  });

  test("a cancelled prompt leaves the lock off", async () => {
    await openSettings();
    setMode("authentication", "cancelled");
    await pressControl(/Lock with/, "switch");
    expect(useSettingsStore.getState().biometricLock).toBe(false);
  });

  test("a failed prompt leaves the lock on", async () => {
    await renderUnlockedApp();
    await pressControl("Settings");
    setMode("authentication", "failed");
    await pressControl(/Lock with/, "switch");
    expect(useSettingsStore.getState().biometricLock).toBe(true);
  });

  test("the lock can be turned off after the biometrics are removed", async () => {
    setMode("biometrics", "notEnrolled");
    await renderUnlockedApp();
    await pressControl("Settings");
    await pressControl(/Lock with/, "switch");
    expect(useSettingsStore.getState().biometricLock).toBe(false);
  });

  test.each([
    ["noHardware", /no fingerprint or face sensor/],
    ["notEnrolled", /Set up Face ID/],
    ["denied", /Allow Face ID/],
    ["noPasscode", /Needs a passcode/],
  ])("the switch is disabled with its reason for %s", async (status, name) => {
    setMode("biometrics", status);
    await openSettings();
    expect(screen.getByRole("switch", { name })).toBeDisabled();
  });

  test("the switch is enabled on return from enrolling", async () => {
    setMode("biometrics", "notEnrolled");
    await openSettings();
    setMode("biometrics", "available");
    await changeAppState("active");
    expect(screen.getByRole("switch", { name: /Lock with/ })).toBeEnabled();
  });

  test("the discreet switch saves the setting", async () => {
    await openSettings();
    await pressControl(/Discreet mode/, "switch");
    expect(useSettingsStore.getState().discreetMode).toBe(true);
  });
});
