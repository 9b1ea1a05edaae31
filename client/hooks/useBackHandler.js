import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces the action of Android's back button with `onBack` while `isEnabled`. */
export const useBackHandler = (onBack, isEnabled = true) => {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
