import { MAX_MOOD } from "../../../constants/moods";
import { MIN_GROUP_SIZE } from "../../../domain/journalAnalytics";
import { formatNumber } from "../../../utils/format";
import BarList from "./BarList";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";

const MoodByTagCard = ({ missingCount, tags, isDifferent }) =>
  missingCount > 0 ? (
    <PendingInsightCard
      icon="pricetags-outline"
      title="Your mood by tag"
      message={`Shows once two tags are on ${MIN_GROUP_SIZE} entries each: ${formatNumber(missingCount)} more to go.`}
    />
  ) : (
    <InsightCard
      headline={
        isDifferent
          ? `“${tags[0].tag}” goes with your better days`
          : "Your mood is much the same across tags"
      }
      detail={`Average mood out of ${MAX_MOOD} for your most used tags.`}
    >
      <BarList
        bars={tags.map(({ tag, meanMood }) => ({
          label: tag,
          value: meanMood,
        }))}
        maxValue={MAX_MOOD}
      />
    </InsightCard>
  );

export default MoodByTagCard;
