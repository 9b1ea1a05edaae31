import { useState } from "react";
import {
  QueryFallback,
  SectionLabel,
  SegmentedControl,
} from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { loadInsights } from "../../../stores/insights";
import { useInsightQuery } from "../useInsightQuery";
import HelpCard from "./HelpCard";
import IntensityCard from "./IntensityCard";
import MoodAfterDrinkingCard from "./MoodAfterDrinkingCard";
import MoodByTagCard from "./MoodByTagCard";
import MoodTrendCard from "./MoodTrendCard";
import TriggersCard from "./TriggersCard";
import UrgeTimesCard from "./UrgeTimesCard";
import WritingCard from "./WritingCard";

const DEFAULT_DAY_COUNT = 90;

const RANGE_OPTIONS = [
  { value: 30, label: "30 days" },
  { value: 90, label: "90 days" },
  { value: 365, label: "Year" },
  { value: null, label: "All" },
];

const InsightCards = ({ insights }) => (
  <>
    <UrgeTimesCard {...insights.urgeTimes} />
    <IntensityCard {...insights.intensityTrend} />
    <TriggersCard {...insights.triggerRanking} />
    <HelpCard {...insights.helpRanking} />
    <SectionLabel>Mood and writing</SectionLabel>
    <MoodTrendCard {...insights.moodTrend} />
    <MoodByTagCard {...insights.moodByTag} />
    <MoodAfterDrinkingCard {...insights.moodAfterDrinking} />
    <WritingCard {...insights.writingSummary} />
  </>
);

const RangeInsights = () => {
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useInsightQuery(loadInsights, { dayCount, today });

  return (
    <>
      <SegmentedControl
        label="Time range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {query.data ? (
        <InsightCards insights={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
};

export default RangeInsights;
