import { useNavigation } from "@react-navigation/native";
import { ListRow, SwitchRow } from "../../../components";
import { getSyncStatus } from "../../../domain/syncStatus";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsSyncOn } from "../../../hooks/useIsSyncOn";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { turnSyncOff } from "../../../stores/syncStore";
import { showToast } from "../../../utils/toast";
import { STATUS_TEXT } from "../statusText";

/** The switch opens the Sync screen, where the user chooses how to turn sync on. */
const SyncRow = () => {
  const navigation = useNavigation();
  const isSyncOn = useIsSyncOn();
  const status = useSyncStatusStore(getSyncStatus);
  const handleOpen = () => navigation.navigate("Sync");
  const [handleTurnOff] = useAsyncAction(async () => {
    await turnSyncOff();
    showToast("Sync is off. This phone keeps your code.");
  });

  return (
    <>
      <SwitchRow
        icon="cloud-outline"
        color="secondary"
        title="Cloud sync"
        isOn={isSyncOn}
        onChange={isSyncOn ? handleTurnOff : handleOpen}
      />
      {isSyncOn && (
        <ListRow
          icon={STATUS_TEXT[status].icon}
          color={STATUS_TEXT[status].color}
          title="Sync status and code"
          description={STATUS_TEXT[status].title}
          onPress={handleOpen}
        />
      )}
    </>
  );
};

export default SyncRow;
