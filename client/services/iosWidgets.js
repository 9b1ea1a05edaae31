import { ExtensionStorage } from "@bacons/apple-targets";
import { requireNativeModule } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import {
  getIsPaired,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity";
import { listIosSurfaces } from "../widgets/surfaces";

// targets/widget/_shared/AppGroup.swift uses the same names.
const APP_GROUP_ID = "group.app.morrow";
const SNAPSHOT_DIRECTORY_NAME = "Snapshot";
const SNAPSHOT_FILE_NAME = "snapshot.json";
const PENDING_LINK_KEY = "pendingLink";
const FOCUS_STATE_KEY = "focusState";

/** The App Group's UserDefaults are always backed up, so the snapshot is a file in an excluded directory. */
const writeSnapshotFile = async (snapshot) => {
  const directory = new Directory(
    Paths.appleSharedContainers[APP_GROUP_ID],
    SNAPSHOT_DIRECTORY_NAME,
  );
  await requireNativeModule("BackupExclusion").createExcludedDirectory(
    directory.uri,
  );
  new File(directory, SNAPSHOT_FILE_NAME).write(JSON.stringify(snapshot));
};

export const createIosWidgetService = () => {
  const systemShortcuts = requireNativeModule("SystemShortcuts");
  const sharedDefaults = new ExtensionStorage(APP_GROUP_ID);

  return {
    writeSnapshot: async (snapshot) => {
      // An application context is a property list, which has no null. The watch shows no plan.
      updateApplicationContext({
        snapshot: JSON.stringify({ ...snapshot, plans: [] }),
      });
      await writeSnapshotFile(snapshot);
      ExtensionStorage.reloadWidget();
    },

    getSystemState: async () => ({
      isFocusActive: sharedDefaults.get(FOCUS_STATE_KEY) === "active",
      surfaces: listIosSurfaces({
        majorVersion: parseInt(Platform.Version, 10),
        modelIdentifier: systemShortcuts.modelIdentifier,
        isWatchPaired: await getIsPaired(),
      }),
    }),

    subscribeToSystemState: (listener) => {
      const intentSubscription = systemShortcuts.addListener(
        "onIntentPerformed",
        listener,
      );
      const unsubscribeFromPairing = watchEvents.addListener(
        "paired",
        listener,
      );
      const unsubscribeFromInstallation = watchEvents.addListener(
        "installed",
        listener,
      );
      return () => {
        intentSubscription.remove();
        unsubscribeFromPairing();
        unsubscribeFromInstallation();
      };
    },

    /** An App Intent or the app-icon action can run before JavaScript starts, so it leaves its link in the App Group. */
    subscribeToShortcutLinks: (listener) => {
      const deliverPendingLink = () => {
        const link = sharedDefaults.get(PENDING_LINK_KEY);
        if (link) {
          sharedDefaults.remove(PENDING_LINK_KEY);
          listener(link);
        }
      };
      const subscription = systemShortcuts.addListener(
        "onIntentPerformed",
        deliverPendingLink,
      );
      deliverPendingLink();
      return () => subscription.remove();
    },
  };
};
