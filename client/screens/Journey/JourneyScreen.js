import { StyleSheet, View } from "react-native";
import { ScreenFrame, SegmentedControl } from "../../components";
import { spacing } from "../../constants/theme";
import InsightsView from "../Insights/InsightsView";

const SEGMENTS = [
  { value: "progress", label: "Progress" },
  { value: "timeline", label: "Story" },
  { value: "insights", label: "Insights" },
];

/** `route.params.segment` is the `value` of the selected segment. */
const JourneyScreen = ({ navigation, route }) => {
  const segment = route.params?.segment ?? "progress";
  return (
    <ScreenFrame isTabRoot title="Journey">
      <View style={styles.segments}>
        <SegmentedControl
          label="Journey sections"
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === "insights" && <InsightsView />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default JourneyScreen;
