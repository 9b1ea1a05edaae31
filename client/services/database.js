import { openDatabaseAsync } from "expo-sqlite";

export const createDatabaseService = () => ({
  openConnection: () => openDatabaseAsync("morrow.db"),
});
