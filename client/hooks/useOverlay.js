import { useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { useLockStore } from "../stores/lockStore";
import { addOverlay, removeOverlay } from "../stores/overlayStore";
import { useBackHandler } from "./useBackHandler";

/** Makes a mounted sheet or dialog modal: screen readers skip what is under it, and Back calls `onClose`. */
export const useOverlay = (onClose) => {
  const overlayId = useId();
  const isLocked = useLockStore((state) => state.isLocked);
  useBackHandler(onClose, !isLocked);

  useEffect(() => {
    Keyboard.dismiss();
    addOverlay(overlayId);
    return () => removeOverlay(overlayId);
  }, [overlayId]);
};
