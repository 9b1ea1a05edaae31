import { defineMode } from "./fakeModes";

const getViewCaptureMode = defineMode("viewCapture", ["working", "fails"]);

export const createViewCaptureFake = () => ({
  captureImage: async (viewRef) => {
    if (!viewRef.current) {
      throw new Error("viewRef.current is null; expected a mounted view");
    }
    if (getViewCaptureMode() === "fails") {
      throw new Error('Capture failed: the viewCapture mode is "fails"');
    }
    return { uri: "file:///cache/milestone-card.png", mimeType: "image/png" };
  },
});
