import DayCalendarScreen from "./DayCalendarScreen";
import MilestoneCardScreen from "./MilestoneCardScreen";
import RunListScreen from "./RunListScreen";

export const JOURNEY_ROUTES = [
  { name: "DayCalendar", component: DayCalendarScreen },
  { name: "Runs", component: RunListScreen },
  { name: "MilestoneCard", component: MilestoneCardScreen },
];
