import { AppText, ProgressBar, Stack } from "../../../components";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { formatCount, formatNumber } from "../../../utils/format";

/** A smaller push ends before a bar could be read. */
const MIN_VISIBLE_TOTAL_COUNT = 200;

const SyncProgress = ({ align }) => {
  const progress = useSyncStatusStore((state) => state.progress);

  if (progress?.phase === "pull") {
    return (
      <AppText variant="small" color="body" align={align}>
        {formatCount(progress.doneCount, "item")} received so far
      </AppText>
    );
  }
  if (!progress || progress.totalCount < MIN_VISIBLE_TOTAL_COUNT) {
    return null;
  }
  const { doneCount, totalCount } = progress;
  return (
    <Stack gap="sm">
      <ProgressBar
        label="Sync progress"
        color="secondaryDeep"
        fraction={doneCount / totalCount}
      />
      <AppText variant="small" color="body" align={align}>
        {formatNumber(doneCount)} of {formatCount(totalCount, "item")} sent
      </AppText>
    </Stack>
  );
};

export default SyncProgress;
