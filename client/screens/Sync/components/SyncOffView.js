import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
  Button,
  ListRow,
  ListSection,
  NoticeCard,
  PageIntro,
} from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSettingsStore } from "../../../stores/settingsStore";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { startNewSync } from "../../../stores/syncStore";
import ReplaceCodeDialog from "./ReplaceCodeDialog";
import SyncPausedView from "./SyncPausedView";

const SyncGuaranteeSection = () => (
  <ListSection>
    <ListRow
      icon="lock-closed-outline"
      color="secondary"
      title="Only you can read it"
      description="It's encrypted before it leaves your phone."
    />
    <ListRow
      icon="key-outline"
      color="secondary"
      title="No account, just a code"
      description="Keep it safe. A lost code can't be recovered."
    />
  </ListSection>
);

const SyncOffView = ({ onCreateCode }) => {
  const navigation = useNavigation();
  const isEnabled = useSettingsStore((state) => state.syncEnabled);
  const hasCode = useSyncStatusStore((state) => state.code !== null);
  const hasPendingDeletion = useSyncStatusStore(
    (state) => state.hasPendingDeletion,
  );
  const [isReplacing, setIsReplacing] = useState(false);

  const [handleStart, isStarting] = useAsyncAction(async (options) => {
    setIsReplacing(false);
    onCreateCode();
    await startNewSync(options);
  }, "Sync couldn't be turned on. Please try again.");

  const handleEnterCode = () => navigation.navigate("SyncJoin");

  if (hasCode && !isStarting) {
    return (
      <>
        <SyncPausedView
          onEnterCode={handleEnterCode}
          onStartAgain={() => setIsReplacing(true)}
        />
        {isReplacing && (
          <ReplaceCodeDialog
            onConfirm={handleStart}
            onClose={() => setIsReplacing(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <PageIntro
        icon="cloud-outline"
        title="Your days, on any phone"
        message="Sync keeps a private copy of your count, plans and journal. It's off until you turn it on."
      />
      {isEnabled && (
        <NoticeCard
          icon="key-outline"
          color="primary"
          title="This phone no longer has its code"
          message="Enter it again to carry on syncing."
        />
      )}
      {hasPendingDeletion && (
        <NoticeCard
          icon="time-outline"
          color="tertiary"
          title="Deleting your old synced copy"
          message="Morrow keeps trying until it's gone."
        />
      )}
      <SyncGuaranteeSection />
      <Button
        label="Start syncing"
        isLoading={isStarting}
        onPress={() => handleStart()}
      />
      <Button
        variant="outline"
        label="Enter a sync code"
        onPress={handleEnterCode}
      />
    </>
  );
};

export default SyncOffView;
