import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useChangeCount } from "../../hooks/useChangeCount";
import { useQuery } from "../../hooks/useQuery";

const SOURCE_TYPES = ["Profile", "DrinkDay", "Urge", "JournalEntry"];

/** `useQuery` that defers reloading until its screen is focused, so analytics never delay the craving flow. */
export const useInsightQuery = (load, parameters) => {
  const isFocused = useIsFocused();
  const latestChangeCount = useChangeCount(SOURCE_TYPES);
  const [changeCount, setChangeCount] = useState(latestChangeCount);
  if (isFocused && changeCount !== latestChangeCount) {
    setChangeCount(latestChangeCount);
  }
  return useQuery(load, { ...parameters, changeCount });
};
