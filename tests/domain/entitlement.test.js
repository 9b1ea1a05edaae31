import {
  isEntitlementActive,
  parseEntitlement,
} from "../../client/domain/entitlement";

const createEntitlement = (fields) => ({
  premium: true,
  kind: "lifetime",
  expiresAt: null,
  lastChecked: "2027-01-20T12:00:00.000Z",
  ...fields,
});

test.each([
  ["at the time of the check", "2027-01-20T12:00:00.000Z", true],
  ["1 ms before 7 days pass", "2027-01-27T11:59:59.999Z", true],
  ["after exactly 7 days", "2027-01-27T12:00:00.000Z", false],
  ["with the clock 1 hour behind", "2027-01-20T11:00:00.000Z", true],
  ["with the clock over 1 day behind", "2027-01-19T11:59:59.999Z", false],
])(
  "a cached lifetime entitlement %s (%s) is active: %s",
  (_, now, expected) => {
    expect(isEntitlementActive(createEntitlement(), Date.parse(now))).toBe(
      expected,
    );
  },
);

test.each([
  ["2027-01-21T11:59:59.999Z", true],
  ["2027-01-21T12:00:00.000Z", false],
])(
  "a subscription that expires at noon is active at %s: %s",
  (now, expected) => {
    const entitlement = createEntitlement({
      kind: "subscription",
      expiresAt: "2027-01-21T12:00:00.000Z",
    });
    expect(isEntitlementActive(entitlement, Date.parse(now))).toBe(expected);
  },
);

test("an entitlement without premium is inactive", () => {
  const entitlement = createEntitlement({ premium: false });
  expect(
    isEntitlementActive(entitlement, Date.parse("2027-01-20T12:00:00Z")),
  ).toBe(false);
});

test("parseEntitlement reads a missing expiresAt as null", () => {
  expect(
    parseEntitlement(createEntitlement({ expiresAt: undefined })).expiresAt,
  ).toBeNull();
});

test("parseEntitlement rejects an unreadable expiresAt", () => {
  expect(() =>
    parseEntitlement(createEntitlement({ expiresAt: "soon" })),
  ).toThrow("Invalid timestamp");
});
