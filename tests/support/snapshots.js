import { DEFAULT_SETTINGS } from "../../client/storage/settings";
import { buildSnapshot } from "../../client/widgets/snapshot";
import { createProfile } from "./factories";

/** Builds the widget snapshot of a run that starts on 2027-01-10. */
export const createSnapshot = ({ settings, ...inputs } = {}) =>
  buildSnapshot({
    profile: createProfile(),
    drinkDays: [],
    plans: [],
    settings: { ...DEFAULT_SETTINGS, ...settings },
    ...inputs,
  });
