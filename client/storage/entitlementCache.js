import { parseEntitlement } from "../domain/entitlement";

const ENTITLEMENT_KEY = "entitlement";

/** Returns the cached entitlement or null. Rejects if the stored value is malformed. */
export const readEntitlement = async (secureStorage) => {
  const json = await secureStorage.getItem(ENTITLEMENT_KEY);
  return json === null ? null : parseEntitlement(JSON.parse(json));
};

export const writeEntitlement = (secureStorage, entitlement) =>
  secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));

export const deleteEntitlement = (secureStorage) =>
  secureStorage.deleteItem(ENTITLEMENT_KEY);
