import {
  AppText,
  ContentList,
  DiscreetGate,
  ScreenFrame,
  SectionLabel,
  Stack,
} from "../../components";
import { findLongestRun, listEarlierRuns } from "../../domain/runs";
import { useProgress } from "../../hooks/useProgress";
import RunCard from "./components/RunCard";

const RunListScreen = () => {
  const progress = useProgress();
  const longestRun = findLongestRun(progress);
  const earlierRuns = listEarlierRuns(progress);

  return (
    <ScreenFrame title="Your runs">
      <DiscreetGate>
        <ContentList
          data={earlierRuns}
          keyExtractor={(run) => run.startDate}
          renderItem={({ item }) => (
            <RunCard run={item} longestRun={longestRun} />
          )}
          ListHeaderComponent={
            <Stack>
              <RunCard run={progress.currentRun} longestRun={longestRun} />
              <AppText variant="small">
                A run lasts until you choose to reset your count. Your free
                days, money and badges stay with you from one to the next.
              </AppText>
              {earlierRuns.length > 0 && (
                <SectionLabel>Earlier runs</SectionLabel>
              )}
            </Stack>
          }
        />
      </DiscreetGate>
    </ScreenFrame>
  );
};

export default RunListScreen;
