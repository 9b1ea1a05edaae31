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
  setProtection: async (isEnabled) => {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // The library skips a repeated request, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    return isEnabled ? preventScreenCaptureAsync() : undefined;
  },
});
