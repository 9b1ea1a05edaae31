import { addDays, getNightDate } from "../../../domain/dates";
import { useNightDate } from "../../../hooks/useNightDate";
import { useQuery } from "../../../hooks/useQuery";
import { loadOpenPlans } from "../../../stores/plans";
import PlanOutcomeCard from "./PlanOutcomeCard";

/** Asks about the latest plan of the previous night that has no outcome. */
const LastNightOutcomeCard = () => {
  const nightDate = useNightDate();
  const { data: openPlans = [] } = useQuery(loadOpenPlans, nightDate, ["Plan"]);
  const plan = openPlans
    .filter(({ at }) => getNightDate(at) === addDays(nightDate, -1))
    .at(-1);
  return plan ? <PlanOutcomeCard plan={plan} isPlanLinked /> : null;
};

export default LastNightOutcomeCard;
