import { useSyncExternalStore } from "react";
import { mainNavigation } from "./navigationActions";

const subscribeToNavigation = (listener) =>
  mainNavigation.ref.addListener("state", listener);

/** Returns whether the main stack holds one of `routeNames`. It works outside the NavigationContainer. */
export const useIsRouteOpen = (routeNames) =>
  useSyncExternalStore(subscribeToNavigation, () => {
    const { ref } = mainNavigation;
    const routes = ref.isReady() ? (ref.getRootState()?.routes ?? []) : [];
    return routes.some(({ name }) => routeNames.includes(name));
  });

export const useIsCravingFlowOpen = () =>
  useIsRouteOpen(["Craving", "Support"]);
