import { useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { endJourneyVisit } from "../../stores/journeyVisitStore";
import { subscribeToSuspend } from "../../utils/appState";

/**
 * Ends the visit when another tab is selected or the app leaves the foreground.
 * The tab stays selected under a pushed screen, so that screen is part of the visit.
 */
export const useJourneyVisit = () => {
  const route = useRoute();
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index].key === route.key,
  );

  useEffect(() => {
    if (!isTabSelected) {
      return undefined;
    }
    const unsubscribe = subscribeToSuspend(endJourneyVisit);
    return () => {
      unsubscribe();
      endJourneyVisit();
    };
  }, [isTabSelected]);
};
