import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const createScreenPrivacyService = () => ({
  /** Hides the app in the app switcher. Android does so with FLAG_SECURE, which also blocks screenshots. */
  setProtection: (isEnabled) => {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
});
