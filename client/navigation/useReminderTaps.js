import { useEffect } from "react";
import { getReminderPlanId } from "../domain/reminders";
import { getServices } from "../stores/dependencies";
import { useRecordStore } from "../stores/recordStore";
import { mainNavigation } from "./navigationActions";

const openReminder = (reminderId) => {
  // Neither route exists before Setup or after a failed start.
  if (!useRecordStore.getState().profile) {
    return;
  }
  const planId = getReminderPlanId(reminderId);
  if (planId) {
    mainNavigation.navigate("PlanDetail", { planId });
  } else {
    mainNavigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  }
};

/** Opens the plan, or Today, when a reminder is tapped. The lock still covers either. */
export const useReminderTaps = () => {
  useEffect(
    () => getServices().notifications.subscribeToTaps(openReminder),
    [],
  );
};
