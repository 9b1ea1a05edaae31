import { BillingError } from "../domain/BillingError";
import { createStore } from "./createStore";
import { getServices } from "./dependencies";
import { saveStoreEntitlement, useEntitlementStore } from "./entitlementStore";

const PRODUCTS_TIMEOUT_MS = 15_000;

/** The products that the app sells, in display order. */
const PRODUCT_IDS = ["yearly", "monthly", "lifetime"];

/** `pendingRequest` is "purchase", "restore" or null. It outlives the screen that started the request. */
export const usePurchaseStore = createStore({ pendingRequest: null });

const getErrorCode = (error) =>
  error instanceof BillingError ? error.code : "failed";

/** Resolves to `{ products }`, or to `{ errorCode }` with a `BillingError` code or "failed". */
export const loadProducts = async () => {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve([]), PRODUCTS_TIMEOUT_MS);
  });
  try {
    const storeProducts = await Promise.race([
      getServices().billing.getProducts(),
      timeout,
    ]);
    const products = PRODUCT_IDS.flatMap((productId) =>
      storeProducts.filter(({ id }) => id === productId),
    );
    return products.length > 0 ? { products } : { errorCode: "failed" };
  } catch (error) {
    return { errorCode: getErrorCode(error) };
  } finally {
    clearTimeout(timeoutId);
  }
};

/** Resolves to "premium", "notPremium", a `BillingError` code or "failed", or to null if a request is already pending. */
const requestEntitlement = async (requestName, sendRequest) => {
  if (usePurchaseStore.getState().pendingRequest) {
    return null;
  }
  usePurchaseStore.setState({ pendingRequest: requestName });
  try {
    await saveStoreEntitlement(await sendRequest(getServices().billing));
    return useEntitlementStore.getState().isPremium ? "premium" : "notPremium";
  } catch (error) {
    return getErrorCode(error);
  } finally {
    usePurchaseStore.setState({ pendingRequest: null });
  }
};

export const purchaseProduct = (productId) =>
  requestEntitlement("purchase", (billing) => billing.purchase(productId));

export const restorePurchases = () =>
  requestEntitlement("restore", (billing) => billing.restore());
