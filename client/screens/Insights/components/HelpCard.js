import { HELPED_LABELS } from "../../../constants/urges";
import { formatCount, formatNumber } from "../../../utils/format";
import { formatMoreCount } from "../insightText";
import BarList from "./BarList";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";

/** The labels as the subject of a sentence that addresses the user. */
const SUBJECTS = {
  ...HELPED_LABELS,
  reason: "Your reason",
  other: "Something else",
};

const HelpCard = ({ missingCount, urgeCount, rodeOutCount, helpedTypes }) => {
  if (missingCount > 0) {
    return (
      <PendingInsightCard
        icon="leaf-outline"
        color="secondary"
        title="What helps"
        message={`Shows after ${formatMoreCount(missingCount, "craving")} seen through to the last step.`}
      />
    );
  }
  const bars = helpedTypes.map(({ type, count }) => ({
    label: SUBJECTS[type],
    value: count,
  }));
  const outcomeText = `You rode out ${formatNumber(rodeOutCount)} of ${formatCount(urgeCount, "craving")}`;

  return bars.length === 0 ? (
    <InsightCard
      headline={outcomeText}
      detail="Note what helped after the next one, and it will show here."
    />
  ) : (
    <InsightCard
      headline={`${bars[0].label} helped ${formatNumber(bars[0].value)} of ${formatCount(urgeCount, "time")}`}
      detail={`${outcomeText}. Those you left early aren't counted.`}
    >
      <BarList bars={bars} maxValue={urgeCount} color="secondaryDeep" />
    </InsightCard>
  );
};

export default HelpCard;
