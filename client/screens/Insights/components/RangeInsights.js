import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  QueryFallback,
  SectionLabel,
  SegmentedControl,
  Stack,
} from "../../../components";
import { opacities } from "../../../constants/theme";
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

const InsightCards = ({ insights, isStale }) => (
  <Stack aria-busy={isStale} style={isStale && styles.stale}>
    <UrgeTimesCard {...insights.urgeTimes} />
    <IntensityCard {...insights.intensityTrend} />
    <TriggersCard {...insights.triggerRanking} />
    <HelpCard {...insights.helpRanking} />
    <SectionLabel>Mood and writing</SectionLabel>
    <MoodTrendCard {...insights.moodTrend} />
    <MoodByTagCard {...insights.moodByTag} />
    <MoodAfterDrinkingCard {...insights.moodAfterDrinking} />
    <WritingCard {...insights.writingSummary} />
  </Stack>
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
        <InsightCards
          insights={query.data}
          isStale={query.data.dayCount !== dayCount}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  stale: { opacity: opacities.disabled },
});

export default RangeInsights;
