import { EmptyState, QueryFallback } from "../../../components";
import { useSyncStatusStore } from "../../../stores/syncStatusStore";
import { startSync } from "../../../stores/syncStore";

/** Renders `children` once sync has loaded, in a build that has a server address. */
const SyncAvailabilityGate = ({ children }) => {
  const loadStatus = useSyncStatusStore((state) => state.loadStatus);

  if (loadStatus === "unavailable") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="secondary"
        title="Sync isn't available"
        message="This version of Morrow keeps everything on this phone. To move to a new one, export a file and restore it there."
      />
    );
  }
  if (loadStatus !== "ready") {
    return <QueryFallback query={{ status: loadStatus, reload: startSync }} />;
  }
  return children;
};

export default SyncAvailabilityGate;
