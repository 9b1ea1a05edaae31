import { useState } from "react";
import { Screen } from "../../components";
import { useIsSyncOn } from "../../hooks/useIsSyncOn";
import SyncAvailabilityGate from "./components/SyncAvailabilityGate";
import SyncOffView from "./components/SyncOffView";
import SyncOnView from "./components/SyncOnView";

const SyncScreen = () => {
  const isSyncOn = useIsSyncOn();
  const [isCodeVisible, setIsCodeVisible] = useState(false);

  // The key resets the scroll offset when the view changes.
  return (
    <Screen key={String(isSyncOn)} title="Cloud sync">
      <SyncAvailabilityGate>
        {isSyncOn ? (
          <SyncOnView
            isCodeVisible={isCodeVisible}
            onChangeCodeVisibility={setIsCodeVisible}
          />
        ) : (
          <SyncOffView onCreateCode={() => setIsCodeVisible(true)} />
        )}
      </SyncAvailabilityGate>
    </Screen>
  );
};

export default SyncScreen;
