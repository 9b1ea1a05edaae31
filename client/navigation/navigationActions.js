import { createNavigationContainerRef } from "@react-navigation/native";
import { checkIsLocked } from "../stores/lockStore";

/** Navigates one NavigationContainer from outside React, and holds the latest request until it is ready. */
const createNavigationHandle = () => {
  const ref = createNavigationContainerRef();
  let pendingRequest = null;

  const navigate = (...request) => {
    if (ref.isReady()) {
      ref.navigate(...request);
    } else {
      pendingRequest = request;
    }
  };

  const handleReady = () => {
    if (pendingRequest) {
      ref.navigate(...pendingRequest);
      pendingRequest = null;
    }
  };

  return { ref, navigate, handleReady };
};

/** The app's screens. They are hidden while locked, so a request never reveals one. */
export const mainNavigation = createNavigationHandle();

/** The screens that open while locked. */
export const lockedNavigation = createNavigationHandle();

/** Call only after `startApp` has settled, when the lock state is known. */
export const openBreathingStep = () => {
  const navigation = checkIsLocked() ? lockedNavigation : mainNavigation;
  navigation.navigate(
    "Craving",
    { step: "breathe", requestedAt: Date.now() },
    { pop: true },
  );
};
