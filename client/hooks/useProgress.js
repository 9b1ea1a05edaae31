import { useMemo } from "react";
import { getProgress } from "../domain/progress";
import { useDrinkDays } from "./useDrinkDays";
import { useProfile } from "./useProfile";
import { useToday } from "./useToday";

/** Requires a profile. Call it once per screen and pass the result down. */
export const useProgress = () => {
  const profile = useProfile();
  const drinkDays = useDrinkDays();
  const today = useToday();
  return useMemo(
    () => getProgress({ profile, drinkDays, today }),
    [profile, drinkDays, today],
  );
};
