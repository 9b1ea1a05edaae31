import { fireEvent, screen } from "@testing-library/react-native";
import { createProfile } from "./factories";
import { advanceTime, renderApp } from "./renderApp";

const TAB_TRANSITION_MS = 50;

/** Finds the tab by its label, because its role differs between iOS and Android. */
export const selectTab = async (name) => {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(TAB_TRANSITION_MS);
};

/** Renders Today on 2027-01-20 for a start on 2027-01-10. The other options are those of `renderApp`. */
export const openToday = ({ drinkDays = [], ...options } = {}) =>
  renderApp({
    records: { Profile: [createProfile()], DrinkDay: drinkDays },
    ...options,
  });

export const openJourney = async (options) => {
  const services = await openToday(options);
  await selectTab("Journey");
  return services;
};
