import { screen } from "@testing-library/react-native";
import { addDays, getLocalDate } from "../../../client/domain/dates";
import {
  advanceTime,
  changeAppState,
  pressControl,
  renderApp,
  typeText,
} from "../../support/renderApp";

const VISIT_TIME = "20:00:00";
/** Exceeds the delay before a celebration opens. */
const VISIT_DURATION_MS = 1000;
const CELEBRATION_CAPTION = /^\d+ alcohol-free days$/;

export const installApp = (date) => renderApp({ now: `${date}T${VISIT_TIME}` });

/** Answers Setup with today, and saves a usual spend of 10.00 and 4 units a day. */
export const completeSetup = async () => {
  await pressControl("Begin");
  await pressControl(/Add your usual spend/);
  await typeText("Drinks in a usual week", "14");
  await typeText("Price of one drink", "5");
  await typeText("Units in one drink", "2");
  await pressControl("Save");
  await advanceTime(VISIT_DURATION_MS);
};

export const chooseGoal = async (name) => {
  await pressControl("Settings");
  await pressControl(/^Goal/);
  await pressControl(name, "radio");
  await pressControl("Save");
  await pressControl("Back");
};

/** Saves "I drank" after pressing each radio in `radioNames`. */
export const logDrinkDay = async (...radioNames) => {
  await pressControl("I drank");
  for (const name of radioNames) {
    await pressControl(name, "radio");
  }
  await pressControl("Save");
};

/** Resumes the app on `date`. Closes a celebration and returns its day count, or returns null. */
export const resumeApp = async (date) => {
  await changeAppState("background");
  jest.setSystemTime(new Date(`${date}T${VISIT_TIME}`));
  await changeAppState("active");
  await advanceTime(VISIT_DURATION_MS);
  const caption = screen.queryByText(CELEBRATION_CAPTION);
  if (!caption) {
    return null;
  }
  const dayCount = Number.parseInt(caption.props.children, 10);
  await pressControl("Keep going");
  return dayCount;
};

/** Resumes the app on each date up to `lastDate`. Returns the celebrated day counts by date. */
export const resumeDailyUntil = async (lastDate) => {
  const dayCountsByDate = {};
  while (getLocalDate(Date.now()) < lastDate) {
    const date = addDays(getLocalDate(Date.now()), 1);
    const dayCount = await resumeApp(date);
    if (dayCount) {
      dayCountsByDate[date] = dayCount;
    }
  }
  return dayCountsByDate;
};
