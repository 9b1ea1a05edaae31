import { requireNativeModule } from "expo";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

export const createDatabaseService = () => ({
  openConnection: async () => {
    // On Android the manifest excludes all app data (plugins/withAndroidBackupRules.js).
    if (Platform.OS === "ios") {
      await requireNativeModule("BackupExclusion").createExcludedDirectory(
        defaultDatabaseDirectory,
      );
    }
    return openDatabaseAsync("morrow.db");
  },
});
