import * as v from "valibot";

const HOUR_MS = 3_600_000;

/** How long a cached entitlement is trusted without an answer from the store. */
const CACHE_LIFETIME_MS = 7 * 24 * HOUR_MS;

/** How far the clock may precede `lastChecked`, which allows for a clock correction. */
const CLOCK_TOLERANCE_MS = 24 * HOUR_MS;

const instantSchema = v.pipe(v.string(), v.isoTimestamp());

const entitlementSchema = v.object({
  premium: v.boolean(),
  kind: v.picklist(["none", "subscription", "lifetime"]),
  expiresAt: v.nullish(instantSchema, null),
  lastChecked: instantSchema,
});

/** Returns `value` as an entitlement, or throws a ValiError. */
export const parseEntitlement = (value) => v.parse(entitlementSchema, value);

/** Returns whether `entitlement` grants Premium at the epoch milliseconds `now`. */
export const isEntitlementActive = (entitlement, now) => {
  const { premium, expiresAt, lastChecked } = entitlement;
  const cacheAgeMs = now - Date.parse(lastChecked);
  return (
    premium &&
    cacheAgeMs >= -CLOCK_TOLERANCE_MS &&
    cacheAgeMs < CACHE_LIFETIME_MS &&
    (expiresAt === null || now < Date.parse(expiresAt))
  );
};

/** Returns whether a purchase stopped granting Premium before the store confirmed that it ended. */
export const isEntitlementUnconfirmed = (entitlement) =>
  entitlement !== null && !entitlement.premium && entitlement.kind !== "none";
