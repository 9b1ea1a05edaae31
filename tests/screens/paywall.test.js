import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createBillingService } from "../../client/services/billing";
import { useEntitlementStore } from "../../client/stores/entitlementStore";
import { saveFakePurchase } from "../../dev/billing.fake";
import { setMode } from "../../dev/fakeModes";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

const openPaywall = async (options) => {
  const services = await renderApp({ fixture: "dry-month", ...options });
  await pressControl("Settings");
  await pressControl(/^Morrow Premium/);
  return services;
};

describe("products", () => {
  test("each plan shows the store's price string", async () => {
    await openPaywall();
    expect(
      screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      "Yearly, Billed once a year, £24.99",
      "Monthly, Billed every month, £3.99",
      "Lifetime, Pay once, £59.99",
    ]);
  });

  test("a slow store shows the loading state", async () => {
    setMode("billingStore", "slow");
    await openPaywall();
    expect(
      screen.getByRole("progressbar", { name: "Loading prices" }),
    ).toBeOnTheScreen();
  });

  test("loading times out after 15 seconds", async () => {
    setMode("billingStore", "slow");
    await openPaywall();
    await advanceTime(15_000);
    expect(screen.getByText("Prices didn't load")).toBeOnTheScreen();
  });

  test("Try again loads the plans after a failure", async () => {
    setMode("billingStore", "throws");
    await openPaywall();
    setMode("billingStore", "available");
    await pressControl("Try again");
    expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeChecked();
  });

  test("a store without a known product shows the failed state", async () => {
    const { billing } = await renderApp({ fixture: "dry-month" });
    jest
      .spyOn(billing, "getProducts")
      .mockResolvedValue([{ id: "weekly", price: "£1.00" }]);
    await pressControl("Settings");
    await pressControl(/^Morrow Premium/);
    expect(screen.getByText("Prices didn't load")).toBeOnTheScreen();
  });

  test("an unreachable store asks for a connection", async () => {
    setMode("billingStore", "unreachable");
    await openPaywall();
    expect(screen.getByText("Connect to complete purchase")).toBeOnTheScreen();
  });

  test("the release service shows that Premium is not on sale", async () => {
    await openPaywall({ services: { billing: createBillingService() } });
    expect(
      screen.getByText("Premium isn't on sale right now"),
    ).toBeOnTheScreen();
  });
});

describe("purchase", () => {
  test.each([
    [/^Yearly/, "Paid until 20 January 2028"],
    [/^Monthly/, "Paid until 20 February 2027"],
    [/^Lifetime/, "Yours for life"],
  ])("buying %s shows %s", async (planName, expectedText) => {
    await openPaywall();
    await pressControl(planName, "radio");
    await pressControl("Continue");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["cancelled", "Purchase cancelled. You haven't been charged."],
    ["offline", "Connect to complete purchase"],
    ["refused", /^The store declined the payment/],
  ])("a purchase in the mode %s says %s", async (mode, expectedText) => {
    await openPaywall();
    setMode("billing", mode);
    await pressControl("Continue");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("an unexpected error points to Restore", async () => {
    await openPaywall();
    setMode("billingStore", "throws");
    await pressControl("Continue");
    expect(screen.getByRole("alert")).toHaveTextContent(/tap Restore/);
  });

  test("a purchase that awaits approval says so", async () => {
    const { billing } = await openPaywall();
    jest
      .spyOn(billing, "purchase")
      .mockResolvedValue({ premium: false, kind: "none" });
    await pressControl("Continue");
    expect(screen.getByText(/hasn't approved this yet/)).toBeOnTheScreen();
  });

  test("a second tap does not start a second purchase", async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, "purchase");
    setMode("billingStore", "slow");
    await pressControl("Continue");
    await pressControl("Waiting for the store");
    expect(billing.purchase.mock.calls).toEqual([["yearly"]]);
  });
});

describe("restore", () => {
  test("an earlier purchase grants Premium", async () => {
    await openPaywall();
    await saveFakePurchase("lifetime");
    await pressControl("Restore purchase");
    expect(useEntitlementStore.getState().isPremium).toBe(true);
  });

  test("an account without a purchase has nothing to restore", async () => {
    await openPaywall();
    await pressControl("Restore purchase");
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test("an offline restore asks for a connection", async () => {
    await openPaywall();
    setMode("billing", "offline");
    await pressControl("Restore purchase");
    expect(
      screen.getByText("Connect to restore your purchase"),
    ).toBeOnTheScreen();
  });
});

describe("a subscriber", () => {
  test("is offered no plan", async () => {
    await openPaywall({ isPremium: true });
    expect(screen.queryAllByRole("radio")).toEqual([]);
  });

  test("can open the store's subscription page", async () => {
    jest.spyOn(Linking, "openURL").mockResolvedValue();
    await openPaywall({ isPremium: true });
    await pressControl("Manage or cancel", "link");
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://apps.apple.com/account/subscriptions",
        android: "https://play.google.com/store/account/subscriptions",
      }),
    );
  });

  test("is told not to pay twice after 7 days offline", async () => {
    setMode("billing", "offline");
    await openPaywall({ isPremium: true });
    jest.setSystemTime(new Date("2027-01-27T12:00"));
    await advanceTime(60_000);
    expect(screen.getByText(/no need to pay twice/)).toBeOnTheScreen();
  });
});

test("the Terms link opens the terms", async () => {
  await openPaywall();
  await pressControl("Terms", "link");
  expect(
    screen.getByRole("heading", { name: "Subscriptions" }),
  ).toBeOnTheScreen();
});
