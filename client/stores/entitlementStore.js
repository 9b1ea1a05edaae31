import { createStore } from "./createStore";

export const useEntitlementStore = createStore({
  isPremium: false,
  entitlement: null,
});

export const startEntitlementChecks = () => () => {};

export const deleteCachedEntitlement = async () => {};
