import { useShallow } from "zustand/react/shallow";
import { findNextPlan, hasPlanPassed } from "../../domain/plans";
import { useNightDate } from "../../hooks/useNightDate";
import { usePagedQuery } from "../../hooks/usePagedQuery";
import { useQuery } from "../../hooks/useQuery";
import { useClockStore } from "../../stores/clockStore";
import { loadOpenPlans, loadPastPlans } from "../../stores/plans";

const combineStatuses = (statuses) =>
  ["failed", "loading"].find((status) => statuses.includes(status)) ?? "ready";

/** Returns the plans of each section of the Plan tab, and the combined state of their queries. */
export const usePlanSections = () => {
  const nightDate = useNightDate();
  const openQuery = useQuery(loadOpenPlans, nightDate, ["Plan"]);
  const pastQuery = usePagedQuery(loadPastPlans, { nightDate }, ["Plan"]);
  const openPlans = openQuery.data ?? [];

  const nextPlan = useClockStore(({ now }) => findNextPlan(openPlans, now));
  const passedPlans = useClockStore(
    useShallow(({ now }) =>
      openPlans.filter((plan) => hasPlanPassed(plan, now)).reverse(),
    ),
  );

  return {
    nextPlan,
    passedPlans,
    laterPlans: openPlans
      .slice(passedPlans.length)
      .filter((plan) => plan !== nextPlan),
    pastPlans: pastQuery.records,
    status: combineStatuses([openQuery.status, pastQuery.status]),
    loadNextPage: pastQuery.loadNextPage,
    reload: () => {
      openQuery.reload();
      pastQuery.reload();
    },
  };
};
