import { Button, NoticeCard } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { turnSyncOff } from "../../../stores/syncStore";
import { formatCount } from "../../../utils/format";
import SyncCodeCard from "./SyncCodeCard";
import SyncStatusCard from "./SyncStatusCard";

const SyncOnView = ({ isCodeVisible, onChangeCodeVisibility }) => {
  const code = useSyncStatusStore((state) => state.code);
  const quarantinedCount = useSyncStatusStore(
    (state) => state.quarantinedCount,
  );
  const [handleTurnOff] = useAsyncAction(turnSyncOff);

  return (
    <>
      <SyncStatusCard />
      {quarantinedCount > 0 && (
        <NoticeCard
          icon="alert-circle-outline"
          color="danger"
          title={`${formatCount(quarantinedCount, "item")} couldn't be synced`}
          message="Everything else carries on. Updating Morrow on each phone may fix this."
        />
      )}
      <SyncCodeCard
        code={code}
        isVisible={isCodeVisible}
        onChangeVisibility={onChangeCodeVisibility}
      />
      <Button variant="text" label="Turn off sync" onPress={handleTurnOff} />
    </>
  );
};

export default SyncOnView;
