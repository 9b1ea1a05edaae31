import { createBillingService } from "../../client/services/billing";

test.each(["getProducts", "purchase", "restore", "getEntitlement"])(
  "the release service's %s reports the store as unavailable",
  async (methodName) => {
    await expect(createBillingService()[methodName]()).rejects.toMatchObject({
      name: "BillingError",
      code: "unavailable",
    });
  },
);
