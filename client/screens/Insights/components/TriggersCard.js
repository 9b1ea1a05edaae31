import { formatCount } from "../../../utils/format";
import { formatMoreCount } from "../insightText";
import BarList from "./BarList";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";

const describeTriggers = ([first, second]) =>
  first.count === second?.count
    ? "No single trigger stands out"
    : `“${first.tag}” is your most common trigger`;

const TriggersCard = ({ missingCount, urgeCount, triggers }) =>
  missingCount > 0 ? (
    <PendingInsightCard
      icon="flash-outline"
      color="secondary"
      title="What sets them off"
      message={`Shows after ${formatMoreCount(missingCount, "craving")} with a trigger.`}
    />
  ) : (
    <InsightCard
      headline={describeTriggers(triggers)}
      detail={`From the ${formatCount(urgeCount, "craving")} where you named one.`}
    >
      <BarList
        bars={triggers.map(({ tag, count }) => ({ label: tag, value: count }))}
        maxValue={urgeCount}
        color="secondaryDeep"
      />
    </InsightCard>
  );

export default TriggersCard;
