import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { createScreenPrivacyService } from "../../client/services/screenPrivacy";

jest.mock("expo-screen-capture");

test("protection is a full blur on iOS and FLAG_SECURE on Android", async () => {
  await createScreenPrivacyService().setProtection(true);
  expect({
    blurCalls: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls,
    flagCalls: ScreenCapture.preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { blurCalls: [[1]], flagCalls: [] },
      android: { blurCalls: [], flagCalls: [[]] },
    }),
  );
});

test("turning protection off undoes it", () => {
  createScreenPrivacyService().setProtection(false);
  expect(
    Platform.select({
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    }),
  ).toHaveBeenCalled();
});
