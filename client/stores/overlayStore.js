import { createStore } from "./createStore";

/** The ids of the open sheets and dialogs. */
export const useOverlayStore = createStore({ overlayIds: [] });

export const addOverlay = (id) =>
  useOverlayStore.setState(({ overlayIds }) => ({
    overlayIds: [...overlayIds, id],
  }));

export const removeOverlay = (id) =>
  useOverlayStore.setState(({ overlayIds }) => ({
    overlayIds: overlayIds.filter((overlayId) => overlayId !== id),
  }));
