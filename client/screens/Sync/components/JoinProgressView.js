import { ActivityIndicator } from "react-native";
import { Button, PageIntro } from "../../../components";
import { colors } from "../../../constants/theme";
import { getSyncStatus } from "../../../domain/syncStatus";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { syncNow } from "../../../stores/syncEngine";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { forgetSyncCode } from "../../../stores/syncStore";
import { STATUS_TEXT } from "../statusText";
import SyncProgress from "./SyncProgress";

const JoinProgressView = () => {
  const status = useSyncStatusStore(getSyncStatus);
  const [handleCancel] = useAsyncAction(forgetSyncCode);

  return (
    <>
      {status === "syncing" ? (
        <>
          <PageIntro
            icon="cloud-download-outline"
            title="Bringing your days over"
            message="Your count appears once everything has arrived."
          />
          <ActivityIndicator aria-label="Syncing" color={colors.secondary} />
          <SyncProgress align="center" />
        </>
      ) : (
        <>
          <PageIntro {...STATUS_TEXT[status]} />
          <Button label="Try again" onPress={syncNow} />
        </>
      )}
      <Button variant="text" label="Cancel" onPress={handleCancel} />
    </>
  );
};

export default JoinProgressView;
