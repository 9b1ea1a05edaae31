import { useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { endJourneyVisit } from "../../stores/journeyVisitStore";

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
    // "inactive" counts too, because iOS shows the app switcher in that state.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") {
        endJourneyVisit();
      }
    });
    return () => {
      subscription.remove();
      endJourneyVisit();
    };
  }, [isTabSelected]);
};
