import { PROFILE_ID } from "../domain/schemas";
import { getLocale } from "../utils/locale";
import { saveRecord, useRecordStore } from "./recordStore";

export const createProfile = (runStartDate) =>
  saveRecord("Profile", {
    id: PROFILE_ID,
    runStartDate,
    goalType: "quit",
    currency: getLocale().currencyCode,
    createdAt: new Date().toISOString(),
  });

export const updateProfile = (changes) =>
  saveRecord("Profile", { ...useRecordStore.getState().profile, ...changes });
