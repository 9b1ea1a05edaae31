// The services that the entry point passed to App, and the database opened through them.
import { createDatabase } from "../storage/database";

let services = null;
let database = null;

export const setServices = (nextServices) => {
  services = nextServices;
  database = null;
};

export const getServices = () => services;

export const openDatabase = async () => {
  database ??= await createDatabase(await services.database.openConnection());
};

export const getDatabase = () => {
  if (!database) {
    throw new Error("getDatabase was called before openDatabase succeeded");
  }
  return database;
};
