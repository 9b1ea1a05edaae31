import AsyncStorage from "@react-native-async-storage/async-storage";
import moment from "moment";
import { BillingError } from "../client/domain/BillingError";
import { defineMode } from "./fakeModes";

const PURCHASE_KEY = "fake-billing:purchase";
const SLOW_RESPONSE_MS = 30_000;

const PRODUCTS = [
  { id: "monthly", price: "£3.99", monthCount: 1 },
  { id: "yearly", price: "£24.99", monthCount: 12 },
  { id: "lifetime", price: "£59.99", monthCount: null },
];

/** The outcome of a purchase. While "offline", only the cached product list is readable. */
const getBillingMode = defineMode("billing", [
  "succeed",
  "cancelled",
  "offline",
  "refused",
]);

/** The condition of the store, which applies to all four methods. */
const getStoreMode = defineMode("billingStore", [
  "available",
  "slow",
  "unreachable",
  "throws",
  "unavailable",
]);

const connectToStore = async () => {
  switch (getStoreMode()) {
    case "slow":
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      break;
    case "unreachable":
      throw new BillingError("offline");
    case "unavailable":
      throw new BillingError("unavailable");
    case "throws":
      throw new Error('The billingStore mode is "throws"');
  }
};

/** Records a purchase on the fake store account. A subscription does not renew, so it can expire. */
export const saveFakePurchase = (productId) => {
  const { monthCount } = PRODUCTS.find(({ id }) => id === productId);
  const purchase = monthCount
    ? { kind: "subscription", expiresAt: moment().add(monthCount, "months") }
    : { kind: "lifetime", expiresAt: null };
  return AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
};

export const readFakeEntitlement = async () => {
  const purchase = JSON.parse(await AsyncStorage.getItem(PURCHASE_KEY));
  const lastChecked = new Date().toISOString();
  const isActive =
    purchase !== null &&
    (purchase.expiresAt === null || lastChecked < purchase.expiresAt);
  return isActive
    ? { premium: true, ...purchase, lastChecked }
    : { premium: false, kind: "none", expiresAt: null, lastChecked };
};

const getEntitlement = async () => {
  await connectToStore();
  if (getBillingMode() === "offline") {
    throw new BillingError("offline");
  }
  return readFakeEntitlement();
};

export const createBillingFake = () => ({
  getProducts: async () => {
    await connectToStore();
    return PRODUCTS.map(({ id, price }) => ({ id, price }));
  },
  purchase: async (productId) => {
    await connectToStore();
    if (getBillingMode() !== "succeed") {
      throw new BillingError(getBillingMode());
    }
    await saveFakePurchase(productId);
    return readFakeEntitlement();
  },
  restore: getEntitlement,
  getEntitlement,
});
