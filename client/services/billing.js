import { BillingError } from "../domain/BillingError";

const rejectAsUnavailable = () =>
  Promise.reject(new BillingError("unavailable"));

/** The release `BillingService`. It has no store binding; docs/premium.md specifies the interface. */
export const createBillingService = () => ({
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
});
