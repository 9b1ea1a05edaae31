import { Linking, Platform } from "react-native";
import { createAndroidWidgetService } from "./androidWidgets";
import { createIosWidgetService } from "./iosWidgets";

/** Everything that shows or opens the app from outside it. docs/native.md lists the surfaces. */
export const createWidgetService = () => {
  const { subscribeToShortcutLinks, ...platformService } =
    Platform.OS === "ios"
      ? createIosWidgetService()
      : createAndroidWidgetService();
  let isLaunchLinkPending = true;

  return {
    ...platformService,

    /** Calls `listener(url)` for each link that opens the app. Only the first subscriber gets the launch link. */
    subscribeToLinks: (listener) => {
      if (isLaunchLinkPending) {
        isLaunchLinkPending = false;
        Linking.getInitialURL().then((url) => url && listener(url));
      }
      const subscription = Linking.addEventListener("url", ({ url }) =>
        listener(url),
      );
      const unsubscribeFromShortcuts = subscribeToShortcutLinks(listener);
      return () => {
        subscription.remove();
        unsubscribeFromShortcuts();
      };
    },
  };
};
