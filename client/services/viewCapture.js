import { Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

// captureRef resolves to a path on iOS, and to a file URI on Android.
const URI_PREFIX = Platform.OS === "ios" ? "file://" : "";

export const createViewCaptureService = () => ({
  /** Writes the view that `viewRef` holds to a temporary file. Resolves to `{ uri, mimeType }`. */
  captureImage: async (viewRef) => ({
    uri:
      URI_PREFIX +
      (await captureRef(viewRef, { format: "png", result: "tmpfile" })),
    mimeType: "image/png",
  }),
});
