import { findTonightPlan, getNightStart } from "../domain/plans";
import { useClockStore } from "../stores/clockStore";
import { loadUpcomingPlans } from "../stores/plans";
import { useNightDate } from "./useNightDate";
import { useQuery } from "./useQuery";

/** Returns null if tonight has no plan, while it loads, and if the database is unavailable. */
export const useTonightPlan = () => {
  const nightStart = getNightStart(useNightDate());
  const { data: plans = [] } = useQuery(loadUpcomingPlans, nightStart, [
    "Plan",
  ]);
  return useClockStore(({ now }) => findTonightPlan(plans, now));
};
