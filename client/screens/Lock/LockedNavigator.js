import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useBackHandler } from "../../hooks/useBackHandler";
import {
  lockedNavigation,
  openBreathingStep,
} from "../../navigation/navigationActions";
import StackContainer from "../../navigation/StackContainer";
import { useLockStore } from "../../stores/lockStore";
import { CRAVING_ROUTES } from "../Craving/routes";
import LockScreen from "./LockScreen";

const LOCKED_ROUTES = [
  { name: "Lock", component: LockScreen },
  ...CRAVING_ROUTES.map((route) => ({
    ...route,
    initialParams: { ...route.initialParams, isAnonymous: true },
  })),
];

/**
 * Android calls the latest back handler first. This one is registered after those of the
 * hidden screens and before those of the locked stack, so it receives what that stack declines.
 */
const BackButtonFallback = () => {
  useBackHandler(() => BackHandler.exitApp());
  return null;
};

/** A breathing link can arrive under an open prompt. The unlock then removes this stack, so breathing reopens in the app's. */
const reopenBreathingAfterUnlock = ({ isLocked }, previousState) => {
  if (
    previousState.isLocked &&
    !isLocked &&
    lockedNavigation.ref.current?.getCurrentRoute()?.name === "Craving"
  ) {
    openBreathingStep();
  }
};

const LockedNavigator = () => {
  useEffect(() => {
    Keyboard.dismiss();
    return useLockStore.subscribe(reopenBreathingAfterUnlock);
  }, []);

  return (
    <>
      <BackButtonFallback />
      <StackContainer handle={lockedNavigation} routes={LOCKED_ROUTES} />
    </>
  );
};

export default LockedNavigator;
