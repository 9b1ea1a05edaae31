import { createProfile } from "./factories";
import { renderApp, selectTab } from "./renderApp";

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
