import { useEffect, useEffectEvent } from "react";
import { subscribeToResume } from "../utils/appState";

/** Calls `onResume` each time the app becomes active. */
export const useResumeEffect = (onResume) => {
  const handleResume = useEffectEvent(onResume);
  useEffect(() => subscribeToResume(() => handleResume()), []);
};
