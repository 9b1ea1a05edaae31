import { MAX_MOOD } from "../../../constants/moods";
import { formatMean, formatMoreCount } from "../insightText";
import BarList from "./BarList";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";

const describeDifference = ({ free, afterDrinking, isDifferent }) => {
  if (!isDifferent) {
    return "Free days and the days after drinking feel much the same";
  }
  return free.meanMood > afterDrinking.meanMood
    ? "You feel better on free days than after drinking"
    : "Your mood has been lower on free days than after drinking";
};

const MoodAfterDrinkingCard = (comparison) => {
  const { free, afterDrinking } = comparison;
  if (free.missingCount > 0) {
    return (
      <PendingInsightCard
        icon="sunny-outline"
        title="Your mood on free days"
        message={`Shows after entries on ${formatMoreCount(free.missingCount, "free day")}.`}
      />
    );
  }
  // This state must never read as a reason to drink.
  if (afterDrinking.missingCount > 0) {
    return (
      <InsightCard
        headline={`Your free days average ${formatMean(free.meanMood)} out of ${MAX_MOOD}`}
        detail={`A comparison would take entries on ${formatMoreCount(afterDrinking.missingCount, "day")} after drinking. This is a good one to leave empty.`}
      />
    );
  }
  return (
    <InsightCard
      headline={describeDifference(comparison)}
      detail={`Average mood out of ${MAX_MOOD}.`}
    >
      <BarList
        bars={[
          { label: "Free days", value: free.meanMood },
          {
            label: "Days after drinking",
            value: afterDrinking.meanMood,
            color: "tertiary",
          },
        ]}
        maxValue={MAX_MOOD}
      />
    </InsightCard>
  );
};

export default MoodAfterDrinkingCard;
