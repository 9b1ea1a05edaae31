import { useState } from "react";
import { Button, Dialog } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsSyncOn } from "../../hooks/useIsSyncOn";
import { mainNavigation } from "../../navigation/navigationActions";
import {
  useIsCravingFlowOpen,
  useIsRouteOpen,
} from "../../navigation/useIsRouteOpen";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { dismissRevocationNotice } from "../../stores/syncStore";
import { STATUS_TEXT } from "./statusText";

const RevocationDialog = () => {
  const [handleDismiss] = useAsyncAction(dismissRevocationNotice);

  const handleDelete = () => {
    handleDismiss();
    mainNavigation.navigate("DeleteData");
  };

  return (
    <Dialog
      icon="cloud-offline-outline"
      color="secondary"
      title="Your synced copy was deleted"
      message="It was deleted from another phone, so sync is now off. Everything on this phone is still here."
      onClose={handleDismiss}
    >
      <Button label="Keep it on this phone" onPress={handleDismiss} />
      <Button
        variant="text"
        color="danger"
        label="Delete it here too"
        onPress={handleDelete}
      />
    </Dialog>
  );
};

const ConflictDialog = ({ onClose }) => {
  const handleChoose = () => {
    onClose();
    mainNavigation.navigate("SyncJoin");
  };

  return (
    <Dialog {...STATUS_TEXT.conflict} onClose={onClose}>
      <Button label="Choose now" onPress={handleChoose} />
      <Button variant="text" label="Later" onPress={onClose} />
    </Dialog>
  );
};

/** Shows what sync needs to tell the user, but never during a craving. */
const SyncNoticeHost = () => {
  const isSyncOn = useIsSyncOn();
  const hasRevocationNotice = useSyncStatusStore(
    (state) => state.hasRevocationNotice,
  );
  const hasConflict = useSyncStatusStore(
    (state) => state.startDateConflict !== null,
  );
  const isInCravingFlow = useIsCravingFlowOpen();
  const isInSyncScreens = useIsRouteOpen(["Sync", "SyncJoin"]);
  const [isConflictDismissed, setIsConflictDismissed] = useState(false);

  if (isInCravingFlow) {
    return null;
  }
  if (hasRevocationNotice) {
    return <RevocationDialog />;
  }
  if (isSyncOn && hasConflict && !isInSyncScreens && !isConflictDismissed) {
    return <ConflictDialog onClose={() => setIsConflictDismissed(true)} />;
  }
  return null;
};

export default SyncNoticeHost;
