import { useEffect, useEffectEvent, useId } from "react";
import { Keyboard } from "react-native";
import { useIsCravingFlowOpen } from "../navigation/useIsRouteOpen";
import { useLockStore } from "../stores/lockStore";
import { addOverlay, removeOverlay } from "../stores/overlayStore";
import { useBackHandler } from "./useBackHandler";

/** Makes a mounted sheet or dialog modal: screen readers skip what is under it, and Back calls `onClose`. */
export const useOverlay = (onClose) => {
  const overlayId = useId();
  const isLocked = useLockStore((state) => state.isLocked);
  const isCravingFlowOpen = useIsCravingFlowOpen();
  const handleClose = useEffectEvent(onClose);
  useBackHandler(onClose, !isLocked);

  // A widget or shortcut can open the craving flow under an overlay, which must never cover it.
  useEffect(() => {
    if (isCravingFlowOpen) {
      handleClose();
    }
  }, [isCravingFlowOpen]);

  useEffect(() => {
    Keyboard.dismiss();
    addOverlay(overlayId);
    return () => removeOverlay(overlayId);
  }, [overlayId]);
};
