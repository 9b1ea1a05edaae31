/** A `BillingService` rejection. `code` is "cancelled", "offline", "refused" or "unavailable". */
export class BillingError extends Error {
  constructor(code) {
    super(`The billing request failed with code "${code}"`);
    this.name = "BillingError";
    this.code = code;
  }
}
