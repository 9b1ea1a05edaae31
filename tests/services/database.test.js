import { nativeModules } from "../support/iosNativeModules";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { createDatabaseService } from "../../client/services/database";

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: jest.fn(),
}));

const { createExcludedDirectory } = nativeModules.BackupExclusion;

const openOnPlatform = (platform) => {
  jest.replaceProperty(Platform, "OS", platform);
  return createDatabaseService().openConnection();
};

beforeEach(() => jest.clearAllMocks());

test("iOS excludes the database directory from backups", async () => {
  await openOnPlatform("ios");
  expect(createExcludedDirectory).toHaveBeenCalledWith("/Documents/SQLite");
});

test("iOS opens no database in a directory that could not be excluded", async () => {
  createExcludedDirectory.mockRejectedValueOnce(
    new Error("setResourceValues failed"),
  );
  await expect(openOnPlatform("ios")).rejects.toThrow(
    "setResourceValues failed",
  );
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

test("Android does not call the iOS module", async () => {
  await openOnPlatform("android");
  expect(createExcludedDirectory).not.toHaveBeenCalled();
});
