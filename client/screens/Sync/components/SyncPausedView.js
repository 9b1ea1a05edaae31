import { useState } from "react";
import {
  Button,
  Dialog,
  ListRow,
  ListSection,
  PageIntro,
} from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { deleteSyncedCopy, turnSyncOn } from "../../../stores/syncStore";

/** Sync is off, and this phone still has its code. */
const SyncPausedView = ({ onEnterCode, onStartAgain }) => {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [handleTurnOn] = useAsyncAction(turnSyncOn);
  const [handleDelete, isDeleting] = useAsyncAction(
    deleteSyncedCopy,
    "That couldn't be deleted. Please try again.",
  );
  const handleCancel = () => setIsConfirmingDeletion(false);

  return (
    <>
      <PageIntro
        icon="cloud-offline-outline"
        title="Sync is off"
        message="Nothing leaves this phone. It still has your code, so you can pick up where you stopped."
      />
      <Button label="Turn sync back on" onPress={handleTurnOn} />
      <ListSection title="Other options">
        <ListRow
          icon="key-outline"
          color="secondary"
          title="Enter a sync code"
          onPress={onEnterCode}
        />
        <ListRow
          icon="add-outline"
          color="secondary"
          title="Start with a new code"
          onPress={onStartAgain}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete the synced copy"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListSection>
      {isConfirmingDeletion && (
        <Dialog
          icon="trash-outline"
          color="danger"
          title="Delete the synced copy?"
          message="Your code stops working on every phone, for good. What's already on each phone stays there."
          onClose={handleCancel}
        >
          <Button
            variant="tonal"
            color="danger"
            label="Delete synced copy"
            isLoading={isDeleting}
            onPress={handleDelete}
          />
          <Button variant="text" label="Cancel" onPress={handleCancel} />
        </Dialog>
      )}
    </>
  );
};

export default SyncPausedView;
