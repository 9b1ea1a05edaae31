import { getLocalDate } from "../../domain/dates";
import { formatDate } from "../../utils/format";

/** Describes an active `entitlement`. The store does not report whether a subscription renews. */
export const describeEntitlement = ({ kind, expiresAt }) => {
  if (kind === "lifetime") {
    return "Yours for life";
  }
  return expiresAt
    ? `Paid until ${formatDate(getLocalDate(expiresAt))}`
    : "Active";
};
