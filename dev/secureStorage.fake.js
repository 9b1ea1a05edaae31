import AsyncStorage from "@react-native-async-storage/async-storage";

const getStorageKey = (key) => `fake-secure-storage:${key}`;

export const createSecureStorageFake = () => ({
  getItem: (key) => AsyncStorage.getItem(getStorageKey(key)),
  setItem: (key, value) => AsyncStorage.setItem(getStorageKey(key), value),
  deleteItem: (key) => AsyncStorage.removeItem(getStorageKey(key)),
});
