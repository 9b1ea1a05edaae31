import { MAX_MOOD } from "../../../constants/moods";
import { formatMean, formatMoreCount } from "../insightText";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";
import TrendChart from "./TrendChart";

const MOOD_SCALE = [1, MAX_MOOD];

const HEADLINES = {
  rising: "Your mood is rising",
  falling: "Your mood has been lower lately",
  steady: "Your mood is holding steady",
};

const MoodTrendCard = ({ missingCount, ...trend }) =>
  missingCount > 0 ? (
    <PendingInsightCard
      icon="happy-outline"
      title="Your mood over time"
      message={`Shows after entries on ${formatMoreCount(missingCount, "day")}.`}
    />
  ) : (
    <InsightCard
      headline={HEADLINES[trend.direction]}
      detail={`Lately ${formatMean(trend.laterMean)} out of ${MAX_MOOD} on average, and ${formatMean(trend.earlierMean)} before.`}
    >
      <TrendChart
        label="Mood over time"
        points={trend.points}
        scale={MOOD_SCALE}
        color="primary"
      />
    </InsightCard>
  );

export default MoodTrendCard;
