import { startApp, stopApp } from "../../client/stores/appStore";
import { setServices } from "../../client/stores/dependencies";
import {
  deleteCachedEntitlement,
  useEntitlementStore,
} from "../../client/stores/entitlementStore";
import { purchaseProduct } from "../../client/stores/purchaseStore";
import { saveFakePurchase } from "../../dev/billing.fake";
import { setMode } from "../../dev/fakeModes";
import { advanceTime, changeAppState } from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const FREE_ENTITLEMENT = { premium: false, kind: "none", expiresAt: null };

const getIsPremium = () => useEntitlementStore.getState().isPremium;

const launchStores = async (services, now = Date.now()) => {
  stopApp();
  jest.setSystemTime(new Date(now));
  setServices(services);
  await startApp();
  await advanceTime(0);
};

/** Starts on 20 January at 12:00 with a yearly subscription, then sets the billingStore mode. */
const launchSubscribed = async (storeMode = "available") => {
  const services = await createTestServices({ isPremium: true });
  await launchStores(services);
  setMode("billingStore", storeMode);
  return services;
};

/** Moves the clock to `now` and runs the next minute's check. */
const moveClock = async (now) => {
  jest.setSystemTime(new Date(now));
  await advanceTime(60_000);
};

/** Makes the next getEntitlement call wait. Returns the function that resolves it. */
const deferEntitlement = ({ billing }) => {
  let resolveEntitlement;
  jest.spyOn(billing, "getEntitlement").mockReturnValueOnce(
    new Promise((resolve) => {
      resolveEntitlement = resolve;
    }),
  );
  return async (entitlement) => {
    resolveEntitlement(entitlement);
    await advanceTime(0);
  };
};

afterEach(stopApp);

describe("at launch", () => {
  test("the cache grants Premium before the store answers", async () => {
    await launchStores(await launchSubscribed("slow"));
    expect(getIsPremium()).toBe(true);
  });

  test("a 6-day-old cache grants Premium offline", async () => {
    await launchStores(
      await launchSubscribed("unreachable"),
      "2027-01-26T12:00",
    );
    expect(getIsPremium()).toBe(true);
  });

  test("a 7-day-old cache grants nothing offline", async () => {
    await launchStores(
      await launchSubscribed("unreachable"),
      "2027-01-27T12:00",
    );
    expect(getIsPremium()).toBe(false);
  });

  test("an answer from the store restarts the 7 days", async () => {
    const services = await launchSubscribed();
    await launchStores(services, "2027-01-26T12:00");
    setMode("billingStore", "unreachable");
    await launchStores(services, "2027-02-01T12:00");
    expect(getIsPremium()).toBe(true);
  });

  test("setting the clock back does not reactivate an expired cache", async () => {
    const services = await launchSubscribed("unreachable");
    await launchStores(services, "2027-01-28T12:00");
    await launchStores(services, "2027-01-21T12:00");
    expect(getIsPremium()).toBe(false);
  });

  test("a malformed cache is ignored", async () => {
    const services = await launchSubscribed("unreachable");
    await services.secureStorage.setItem("entitlement", '{"premium":true}');
    await launchStores(services);
    expect(useEntitlementStore.getState()).toEqual({
      isPremium: false,
      entitlement: null,
    });
  });

  test("the store grants Premium while secure storage fails", async () => {
    const services = await launchSubscribed();
    const rejectRequest = () => Promise.reject(new Error("Keychain locked"));
    await launchStores({
      ...services,
      secureStorage: {
        ...services.secureStorage,
        getItem: rejectRequest,
        setItem: rejectRequest,
      },
    });
    expect(getIsPremium()).toBe(true);
  });

  test("a malformed answer from the store keeps the cached Premium", async () => {
    const services = await launchSubscribed();
    jest.spyOn(services.billing, "getEntitlement").mockResolvedValue(undefined);
    await launchStores(services);
    expect(getIsPremium()).toBe(true);
  });
});

describe("with the app open", () => {
  test("Premium drops after 7 days of a store that throws", async () => {
    await launchSubscribed("throws");
    await moveClock("2027-01-27T12:00");
    expect(getIsPremium()).toBe(false);
  });

  test("Premium continues after 7 days if the store confirms it", async () => {
    await launchSubscribed();
    await moveClock("2027-01-27T12:00");
    expect(getIsPremium()).toBe(true);
  });

  test("Premium drops when the subscription expires", async () => {
    await launchStores(await launchSubscribed(), "2028-01-20T11:58");
    await advanceTime(120_000);
    expect(getIsPremium()).toBe(false);
  });

  test("Premium drops offline when the clock moves a month back", async () => {
    await launchSubscribed("unreachable");
    await moveClock("2026-12-20T12:00");
    expect(getIsPremium()).toBe(false);
  });

  test("a refund revokes Premium on resume", async () => {
    const { billing } = await launchSubscribed();
    jest.spyOn(billing, "getEntitlement").mockResolvedValue(FREE_ENTITLEMENT);
    await changeAppState("active");
    expect(getIsPremium()).toBe(false);
  });

  test("a purchase made elsewhere grants Premium on resume", async () => {
    await launchStores(await createTestServices());
    await saveFakePurchase("lifetime");
    await changeAppState("active");
    expect(getIsPremium()).toBe(true);
  });

  test("a refresh that started before a purchase does not revoke it", async () => {
    const services = await createTestServices();
    const resolveEntitlement = deferEntitlement(services);
    await launchStores(services);
    await purchaseProduct("yearly");
    await resolveEntitlement(FREE_ENTITLEMENT);
    expect(getIsPremium()).toBe(true);
  });

  test("a refresh in flight does not rewrite a deleted cache", async () => {
    const services = await createTestServices({ isPremium: true });
    const resolveEntitlement = deferEntitlement(services);
    await launchStores(services);
    await deleteCachedEntitlement();
    await resolveEntitlement({ premium: true, kind: "lifetime" });
    expect(await services.secureStorage.getItem("entitlement")).toBeNull();
  });
});
