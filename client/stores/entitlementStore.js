import { isEntitlementActive, parseEntitlement } from "../domain/entitlement";
import {
  deleteEntitlement,
  readEntitlement,
  writeEntitlement,
} from "../storage/entitlementCache";
import { subscribeToResume } from "../utils/appState";
import { useClockStore } from "./clockStore";
import { createStore } from "./createStore";
import { getServices } from "./dependencies";

export const useEntitlementStore = createStore({
  isPremium: false,
  entitlement: null,
});

/** Increments to discard the result of any `refreshEntitlement` call in flight. */
let refreshGeneration = 0;

/** An inactive entitlement is cached with `premium: false`, so setting the clock back cannot reactivate it. */
const saveEntitlement = async (candidate) => {
  const isPremium = isEntitlementActive(candidate, Date.now());
  const entitlement = { ...candidate, premium: isPremium };
  useEntitlementStore.setState({ isPremium, entitlement });
  try {
    await writeEntitlement(getServices().secureStorage, entitlement);
  } catch {
    // The entitlement stays in memory, and the next refresh writes it again.
  }
};

/** Saves a `BillingService` result. `lastChecked` takes the device clock, which later measures its age. */
export const saveStoreEntitlement = (result) => {
  refreshGeneration += 1;
  return saveEntitlement(
    parseEntitlement({ ...result, lastChecked: new Date().toISOString() }),
  );
};

const refreshEntitlement = async () => {
  refreshGeneration += 1;
  const generation = refreshGeneration;
  try {
    const result = await getServices().billing.getEntitlement();
    if (generation === refreshGeneration) {
      await saveStoreEntitlement(result);
    }
  } catch {
    // Without an answer from the store, the cached entitlement applies.
  }
};

const revokeInactiveEntitlement = () => {
  const { isPremium, entitlement } = useEntitlementStore.getState();
  if (isPremium && !isEntitlementActive(entitlement, Date.now())) {
    saveEntitlement(entitlement);
    refreshEntitlement();
  }
};

/** Loads the cached entitlement before the first render. Never rejects: an unreadable cache is an empty one. */
export const loadEntitlement = async () => {
  const entitlement = await readEntitlement(getServices().secureStorage).catch(
    () => null,
  );
  if (entitlement?.premium && !isEntitlementActive(entitlement, Date.now())) {
    await saveEntitlement(entitlement);
  } else if (entitlement) {
    useEntitlementStore.setState({
      isPremium: entitlement.premium,
      entitlement,
    });
  }
};

/** Queries the store now and on resume, and checks expiry each minute. Returns the stop function. */
export const startEntitlementChecks = () => {
  refreshEntitlement();
  const unsubscribeFromResume = subscribeToResume(refreshEntitlement);
  const unsubscribeFromClock = useClockStore.subscribe(
    revokeInactiveEntitlement,
  );
  return () => {
    refreshGeneration += 1;
    unsubscribeFromResume();
    unsubscribeFromClock();
  };
};

export const deleteCachedEntitlement = async () => {
  refreshGeneration += 1;
  await deleteEntitlement(getServices().secureStorage);
  useEntitlementStore.setState({ isPremium: false, entitlement: null });
};
