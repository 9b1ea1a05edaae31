import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useLockStore } from "../../stores/lockStore";
import { useOverlayStore } from "../../stores/overlayStore";

/** Long enough for a screen transition to end, and for a deep link or a sheet to open first. */
const OPEN_DELAY_MS = 700;

/** Returns true once `isRequested` has held for the delay on a focused, unlocked screen with no other overlay. */
export const useCelebrationGate = (isRequested) => {
  const [isOpen, setIsOpen] = useState(false);
  const isFocused = useIsFocused();
  const isLocked = useLockStore((state) => state.isLocked);
  // An open celebration is itself an overlay.
  const hasOtherOverlay = useOverlayStore(
    (state) => state.overlayIds.length > (isOpen ? 1 : 0),
  );
  const canOpen = isRequested && isFocused && !isLocked && !hasOtherOverlay;

  useEffect(() => {
    if (!canOpen) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsOpen(false);
    };
  }, [canOpen]);

  return canOpen && isOpen;
};
