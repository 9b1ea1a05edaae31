import { StyleSheet, View } from "react-native";
import { DiscreetGate, ScreenFrame, SegmentedControl } from "../../components";
import { spacing } from "../../constants/theme";
import InsightsView from "../Insights/InsightsView";
import ProgressView from "./components/ProgressView";
import TimelineView from "./components/TimelineView";
import { useJourneyVisit } from "./useJourneyVisit";

const SEGMENTS = [
  { value: "progress", label: "Progress" },
  { value: "timeline", label: "Story" },
  { value: "insights", label: "Insights" },
];

/** `route.params.segment` is the `value` of the selected segment. */
const JourneyScreen = ({ navigation, route }) => {
  const segment = route.params?.segment ?? "progress";
  useJourneyVisit();

  return (
    <ScreenFrame isTabRoot title="Journey">
      <DiscreetGate>
        <View style={styles.segments}>
          <SegmentedControl
            label="Journey sections"
            options={SEGMENTS}
            value={segment}
            onChange={(value) => navigation.setParams({ segment: value })}
          />
        </View>
        {segment === "progress" && <ProgressView />}
        {segment === "timeline" && <TimelineView />}
        {segment === "insights" && <InsightsView />}
      </DiscreetGate>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default JourneyScreen;
