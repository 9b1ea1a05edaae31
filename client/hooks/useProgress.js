import { useMemo } from "react";
import { getProgress } from "../domain/progress";
import { useRecordStore } from "../stores/recordStore";
import { useProfile } from "./useProfile";
import { useToday } from "./useToday";

/** Requires a profile. Call it once per screen and pass the result down. */
export const useProgress = () => {
  const profile = useProfile();
  const drinkDays = useRecordStore((state) => state.drinkDays);
  const today = useToday();
  return useMemo(
    () => getProgress({ profile, drinkDays, today }),
    [profile, drinkDays, today],
  );
};
