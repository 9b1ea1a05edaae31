import { AppText, CountStat, Divider, Stack } from "../../../components";
import { formatCount } from "../../../utils/format";
import BarList from "./BarList";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";

const WritingCard = ({ entryCount, wordCount, writingDayCount, topTags }) =>
  entryCount === 0 ? (
    <PendingInsightCard
      icon="create-outline"
      title="Your writing"
      message="Shows after 1 entry."
    />
  ) : (
    <InsightCard
      headline={`You made time to write on ${formatCount(writingDayCount, "day")}`}
    >
      <Stack isRow isWrapping>
        <CountStat count={entryCount} singular="entry" plural="entries" />
        <CountStat count={wordCount} singular="word" plural="words" />
        <CountStat
          count={writingDayCount}
          singular="writing day"
          plural="writing days"
        />
      </Stack>
      {topTags.length > 0 && (
        <>
          <Divider />
          <AppText variant="label">Most used tags</AppText>
          <BarList
            bars={topTags.map(({ tag, count }) => ({
              label: tag,
              value: count,
            }))}
            maxValue={entryCount}
          />
        </>
      )}
    </InsightCard>
  );

export default WritingCard;
