import { readLocalValue, writeLocalValue } from "./localValues";

const CELEBRATIONS_KEY = "celebrations";

export const readCelebrations = async (connection) =>
  (await readLocalValue(connection, CELEBRATIONS_KEY)) ?? [];

export const writeCelebrations = (connection, celebrations) =>
  writeLocalValue(connection, CELEBRATIONS_KEY, celebrations);
