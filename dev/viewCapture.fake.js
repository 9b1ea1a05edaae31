import { captureRef } from "react-native-view-shot";
import { defineMode } from "./fakeModes";

const getViewCaptureMode = defineMode("viewCapture", ["working", "failing"]);

/** A browser renders a real image to a data URI. Jest draws nothing, so it gets a file URI with no file. */
export const createViewCaptureFake = () => ({
  captureImage: async (viewRef) => {
    if (!viewRef.current) {
      throw new Error("viewRef.current is null; expected a mounted view");
    }
    if (getViewCaptureMode() === "failing") {
      throw new Error('The viewCapture mode is "failing"');
    }
    const uri =
      typeof document === "undefined"
        ? "file:///cache/capture.png"
        : await captureRef(viewRef, { result: "data-uri" });
    return { uri, mimeType: "image/png" };
  },
});
