import { readRecords } from "../../client/storage/recordReads";
import { runQuery } from "../../client/stores/recordStore";
import { renderApp, selectTab } from "./renderApp";

/** Renders the app with only `plans`, on the Plan tab, and returns the services. */
export const openPlanTab = async (plans = [], options) => {
  const services = await renderApp({
    fixture: "dry-month",
    records: { Plan: plans },
    ...options,
  });
  await selectTab("Plan");
  return services;
};

/** Returns the stored plans, latest first. */
export const loadAllPlans = () => runQuery(readRecords, "Plan");
