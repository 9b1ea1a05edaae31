import { Button, PageIntro, Screen } from "../../components";
import { useIsSyncOn } from "../../hooks/useIsSyncOn";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import JoinProgressView from "./components/JoinProgressView";
import StartDateConflictView from "./components/StartDateConflictView";
import SyncAvailabilityGate from "./components/SyncAvailabilityGate";
import SyncCodeForm from "./components/SyncCodeForm";

const JoinStep = ({ onDone }) => {
  const isSyncOn = useIsSyncOn();
  const isJoining = useSyncStatusStore((state) => state.isJoining);
  const conflict = useSyncStatusStore((state) => state.startDateConflict);

  if (!isSyncOn) {
    return <SyncCodeForm />;
  }
  if (conflict) {
    return <StartDateConflictView {...conflict} />;
  }
  if (isJoining) {
    return <JoinProgressView />;
  }
  return (
    <>
      <PageIntro
        icon="cloud-done-outline"
        title="Your days are here"
        message="What you add on one phone shows on the other the next time you open Morrow there."
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
};

const SyncJoinScreen = ({ navigation }) => (
  <Screen title="Sync this phone">
    <SyncAvailabilityGate>
      <JoinStep onDone={() => navigation.goBack()} />
    </SyncAvailabilityGate>
  </Screen>
);

export default SyncJoinScreen;
