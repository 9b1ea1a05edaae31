import {
  listAndroidSurfaces,
  listIosSurfaces,
} from "../client/widgets/surfaces";
import { defineMode, subscribeToModes } from "./fakeModes";

const SURFACES_BY_PHONE = {
  "recent-iphone": listIosSurfaces({
    majorVersion: 26,
    modelIdentifier: "iPhone17,1",
    isWatchPaired: true,
  }),
  "older-iphone": listIosSurfaces({
    majorVersion: 16,
    modelIdentifier: "iPhone10,4",
    isWatchPaired: false,
  }),
  android: listAndroidSurfaces({ apiLevel: 36 }),
};

const getPhoneMode = defineMode("phone", Object.keys(SURFACES_BY_PHONE));
const getFocusMode = defineMode("focus", ["off", "on"]);
const getWidgetMode = defineMode("widgets", [
  "working",
  "writes-fail",
  "placement-unsupported",
]);
// Set before launch it is the launch link. Set later it opens the running app.
const getLinkMode = defineMode("link", [
  "none",
  "morrow://breathe",
  "morrow://unknown",
]);

export const createWidgetFake = () => {
  let snapshot = null;
  let isLaunchLinkPending = true;

  return {
    writeSnapshot: async (nextSnapshot) => {
      if (getWidgetMode() === "writes-fail") {
        throw new Error(
          'writeSnapshot failed: the widgets mode is "writes-fail"',
        );
      }
      snapshot = nextSnapshot;
    },

    getSystemState: async () => ({
      isFocusActive: getFocusMode() === "on",
      surfaces: SURFACES_BY_PHONE[getPhoneMode()],
    }),

    subscribeToSystemState: (listener) =>
      subscribeToModes((name) => {
        if (name === "phone" || name === "focus") {
          listener();
        }
      }),

    subscribeToLinks: (listener) => {
      const deliverLink = () => {
        if (getLinkMode() !== "none") {
          listener(getLinkMode());
        }
      };
      if (isLaunchLinkPending) {
        isLaunchLinkPending = false;
        deliverLink();
      }
      return subscribeToModes((name) => name === "link" && deliverLink());
    },

    requestWidgetPlacement: async () =>
      getWidgetMode() !== "placement-unsupported",

    /** For tests: the last snapshot written. */
    getSnapshot: () => snapshot,
  };
};
