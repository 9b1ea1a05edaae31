import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { NativeModules, Platform, View } from "react-native";
import { createViewCaptureService } from "../../client/services/viewCapture";

// Replaces only the native module, so that the library validates the options.
jest.mock("react-native", () => {
  const ReactNative = jest.requireActual("react-native");
  ReactNative.NativeModules.RNViewShot = { captureRef: jest.fn() };
  Object.defineProperty(ReactNative, "findNodeHandle", { value: () => 42 });
  return ReactNative;
});

const NATIVE_RESULTS = { ios: "/tmp/a.png", android: "file:///tmp/a.png" };

const captureView = () => {
  const viewRef = createRef();
  render(<View ref={viewRef} />);
  return createViewCaptureService().captureImage(viewRef);
};

beforeEach(() => {
  NativeModules.RNViewShot.captureRef.mockResolvedValue(
    NATIVE_RESULTS[Platform.OS],
  );
});

test("captureImage requests a temporary PNG file of the view", async () => {
  await captureView();
  expect(NativeModules.RNViewShot.captureRef).toHaveBeenCalledWith(
    42,
    expect.objectContaining({ format: "png", result: "tmpfile" }),
  );
});

test("captureImage resolves to a file URI", async () => {
  await expect(captureView()).resolves.toEqual({
    uri: "file:///tmp/a.png",
    mimeType: "image/png",
  });
});
