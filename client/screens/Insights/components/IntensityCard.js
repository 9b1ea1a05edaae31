import { formatMean, formatMoreCount } from "../insightText";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";
import TrendChart from "./TrendChart";

const INTENSITY_SCALE = [0, 10];

const HEADLINES = {
  rising: "Cravings have been stronger lately",
  falling: "Your cravings are easing",
  steady: "Cravings are about as strong as before",
};

const IntensityCard = ({ missingCount, ...trend }) =>
  missingCount > 0 ? (
    <PendingInsightCard
      icon="pulse-outline"
      color="secondary"
      title="How strong they are"
      message={`Shows after ${formatMoreCount(missingCount, "day")} with a rated craving.`}
    />
  ) : (
    <InsightCard
      headline={HEADLINES[trend.direction]}
      detail={`Lately ${formatMean(trend.laterMean)} out of 10 on average, and ${formatMean(trend.earlierMean)} before.`}
    >
      <TrendChart
        label="Craving strength over time"
        points={trend.points}
        scale={INTENSITY_SCALE}
        color="secondaryDeep"
      />
    </InsightCard>
  );

export default IntensityCard;
