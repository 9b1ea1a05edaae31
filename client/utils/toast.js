import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { useLockStore } from "../stores/lockStore";

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

const SAVE_FAILED_MESSAGE =
  "That couldn't be saved. Nothing is lost, so please try again.";

const presentToast = (type, message, action) => {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
  if (!useLockStore.getState().isLocked) {
    AccessibilityInfo.announceForAccessibility(message);
  }
};

export const showToast = (message) => presentToast("success", message);

export const showErrorToast = (message = SAVE_FAILED_MESSAGE) =>
  presentToast("error", message);

/** Shows `message` with an Undo button that calls the async `undoChange`. */
export const showUndoToast = (message, undoChange) =>
  presentToast("success", message, {
    label: "Undo",
    onPress: () => {
      Toast.hide();
      undoChange().catch(() => showErrorToast("That couldn't be undone."));
    },
  });
