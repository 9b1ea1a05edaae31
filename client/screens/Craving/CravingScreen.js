import { useIsFocused } from "@react-navigation/native";
import { useLockStore } from "../../stores/lockStore";
import { useRecordStore } from "../../stores/recordStore";
import AnonymousBreathing from "./components/AnonymousBreathing";
import CravingFlow from "./components/CravingFlow";

/** `route.params` is `{ step, requestedAt, isAnonymous }`. The lock's stack passes `isAnonymous`. */
const CravingScreen = ({ route }) => {
  const { step, requestedAt, isAnonymous } = route.params;
  const hasProfile = useRecordStore((state) => state.profile !== null);
  const isLocked = useLockStore((state) => state.isLocked);
  const isFocused = useIsFocused();

  if (isAnonymous || !hasProfile) {
    return <AnonymousBreathing isVisible={isFocused} />;
  }
  return (
    <CravingFlow
      initialStep={step}
      requestedAt={requestedAt}
      isVisible={isFocused && !isLocked}
    />
  );
};

export default CravingScreen;
