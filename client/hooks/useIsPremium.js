import { useEntitlementStore } from "../stores/entitlementStore";

export const useIsPremium = () =>
  useEntitlementStore((state) => state.isPremium);
