import { useEffect } from "react";
import { AppState } from "react-native";
import { useRecordStore } from "../stores/recordStore";
import { subscribeToLinks } from "../stores/widgetStore";
import { subscribeToResume } from "../utils/appState";
import { isBreathingLink } from "../widgets/links";
import { mainNavigation, openBreathingStep } from "./navigationActions";

const openLink = (url) => {
  if (isBreathingLink(url)) {
    openBreathingStep();
  } else if (useRecordStore.getState().profile) {
    mainNavigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  }
};

/** Opens breathing for its link and Today for any other. Mount it once the lock state is known. */
export const useDeepLinks = () => {
  useEffect(() => {
    // A link arrives before the resume event that can engage the lock. Opened at once,
    // breathing would start among the main screens and then be covered by the lock.
    let deferredUrl = null;

    const unsubscribeFromResume = subscribeToResume(() => {
      if (deferredUrl !== null) {
        openLink(deferredUrl);
        deferredUrl = null;
      }
    });
    const unsubscribeFromLinks = subscribeToLinks((url) => {
      if (AppState.currentState === "background") {
        deferredUrl = url;
      } else {
        openLink(url);
      }
    });

    return () => {
      unsubscribeFromResume();
      unsubscribeFromLinks();
    };
  }, []);
};
