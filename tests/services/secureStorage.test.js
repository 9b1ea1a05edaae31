import * as SecureStore from "expo-secure-store";
import { createSecureStorageService } from "../../client/services/secureStorage";

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
}));

const EXPECTED_OPTIONS = { keychainAccessible: "this-device-only" };

test("setItem keeps the value on this device", () => {
  createSecureStorageService().setItem("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "key",
    "value",
    EXPECTED_OPTIONS,
  );
});

test.each([
  ["getItem", "getItemAsync"],
  ["deleteItem", "deleteItemAsync"],
])("%s calls %s", (method, libraryMethod) => {
  createSecureStorageService()[method]("key");
  expect(SecureStore[libraryMethod]).toHaveBeenCalledWith(
    "key",
    EXPECTED_OPTIONS,
  );
});
