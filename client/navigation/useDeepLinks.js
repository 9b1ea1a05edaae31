import { useEffect } from "react";
import { useRecordStore } from "../stores/recordStore";
import { subscribeToLinks } from "../stores/widgetStore";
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
  useEffect(() => subscribeToLinks(openLink), []);
};
