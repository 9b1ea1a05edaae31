import {
  loadLocalValue,
  removeLocalValue,
  saveLocalValue,
} from "./localValues";

const getStorageKey = (draftKey) => `draft:${draftKey}`;

export const loadDraft = (draftKey) => loadLocalValue(getStorageKey(draftKey));

export const saveDraft = (draftKey, values) =>
  saveLocalValue(getStorageKey(draftKey), values);

export const removeDraft = (draftKey) =>
  removeLocalValue(getStorageKey(draftKey));
