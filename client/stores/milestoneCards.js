import { getServices } from "./dependencies";

/** Opens the share sheet with an image of the view that `viewRef` holds. */
export const shareMilestoneCard = async (viewRef) => {
  const { files, viewCapture } = getServices();
  await files.shareTemporaryFile(await viewCapture.captureImage(viewRef));
};
