import {
  deleteLocalValue,
  readLocalValue,
  writeLocalValue,
} from "../storage/localValues";
import { runQuery } from "./recordStore";

export const loadLocalValue = (key) => runQuery(readLocalValue, key);

export const saveLocalValue = (key, value) =>
  runQuery(writeLocalValue, key, value);

export const removeLocalValue = (key) => runQuery(deleteLocalValue, key);
