import { useRef, useState } from "react";
import { showErrorToast } from "../utils/toast";

/**
 * Returns `[runAction, isPending]`. A call made while `action` is pending is ignored, so a
 * double tap acts once. A rejection shows `errorMessage`, or the default failed-save message.
 */
export const useAsyncAction = (action, errorMessage) => {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runAction = async (...parameters) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch {
      showErrorToast(errorMessage);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};
