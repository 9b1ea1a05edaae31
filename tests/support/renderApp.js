import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import App from "../../client/App";
import { createTestServices } from "./testServices";

const SETTLE_DURATION_MS = 50;

export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the app on `services`. Call `screen.unmount()` first to simulate a relaunch. */
export const launchApp = async (services) => {
  render(<App services={services} />);
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime(SETTLE_DURATION_MS);
};

/** Renders the app with the options of `createTestServices`, and returns the services. */
export const renderApp = async (options) => {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
};

/** Presses the control with the accessible `name`, then lets its effects and queries finish. */
export const pressControl = async (name, role = "button") => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
};

/** Presses a tab of the tab bar or a segment of a `SegmentedControl`. */
export const selectTab = (name) =>
  pressControl(name, Platform.select({ ios: "button", android: "tab" }));

export const typeText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
};

/** Sets the date or time picker labelled `label` to `value`. */
export const pickDate = async (label, value) => {
  fireEvent(await screen.findByLabelText(label), "change", {
    target: { value },
  });
  await advanceTime(SETTLE_DURATION_MS);
};

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = "active";
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((eventName, listener) => {
      if (eventName === "change") {
        appStateListeners.add(listener);
      }
      return { remove: () => appStateListeners.delete(listener) };
    });
});

export const changeAppState = async (appState) => {
  AppState.currentState = appState;
  await act(async () =>
    [...appStateListeners].forEach((listener) => listener(appState)),
  );
  await advanceTime(SETTLE_DURATION_MS);
};
