import * as v from "valibot";
import {
  createUsualSpendFormSchema,
  getUsualSpendFormValues,
  hasWithdrawalRisk,
} from "../../client/domain/usualSpend";
import { createProfile } from "../support/factories";

const parseForm = (values, { currency = "GBP", decimalSeparator = "." } = {}) =>
  v.safeParse(createUsualSpendFormSchema({ currency, decimalSeparator }), {
    costPerDrink: "5",
    drinksPerWeek: "14",
    unitsPerDrink: "2",
    gramsPerUnit: 8,
    ...values,
  });

test.each([
  ["4.50", 4.5],
  ["4,50", 4.5],
  [" £4.50 ", 4.5],
  ["4,50\u00a0€", 4.5],
  ["R$ 4,5", 4.5],
  ["45 kr", 45],
  ["CHF 7", 7],
  [".5", 0.5],
  ["4.", 4],
  ["1,200", 1200],
  ["1 200,50", 1200.5],
  ["1.200,50", 1200.5],
  ["４．５０", 4.5],
  ["٤٫٥٠", 4.5],
])("the price %j is read as %d", (costPerDrink, expectedPrice) => {
  expect(parseForm({ costPerDrink }).output.costPerDrink).toBe(expectedPrice);
});

test.each([
  ["", "Enter the price as a number, like 4.50."],
  ["abc", "Enter the price as a number, like 4.50."],
  ["50p", "Enter the price as a number, like 4.50."],
  ["4-5", "Enter the price as a number, like 4.50."],
  ["1e3", "Enter the price as a number, like 4.50."],
  ["4.5.0", "Enter the price as a number, like 4.50."],
  ["0", "This has to be more than zero."],
  ["-4", "This can't be negative."],
  ["4.505", "Use no more than 2 decimals."],
  ["999999999999", "That looks too high. The most is 100,000,000."],
])("the price %j is refused with %j", (costPerDrink, expectedMessage) => {
  expect(parseForm({ costPerDrink }).issues[0].message).toBe(expectedMessage);
});

test("a point groups thousands where the decimal separator is a comma", () => {
  expect(
    parseForm(
      { costPerDrink: "25.000" },
      { currency: "IDR", decimalSeparator: "," },
    ).output.costPerDrink,
  ).toBe(25000);
});

test("a currency without decimals refuses them", () => {
  expect(
    parseForm({ costPerDrink: "4.5" }, { currency: "JPY" }).issues[0].message,
  ).toBe("This currency has no decimals.");
});

test.each(["1.250", "1,250"])(
  "a currency with three decimals reads %j as 1.25",
  (costPerDrink) => {
    expect(
      parseForm({ costPerDrink }, { currency: "KWD" }).output.costPerDrink,
    ).toBe(1.25);
  },
);

test("14 drinks a week of 2 units are 4 units a day", () => {
  expect(parseForm().output.unitsPerDay).toBe(4);
});

test("the form shows a saved profile with the locale's decimal separator", () => {
  const profile = createProfile({
    costPerDrink: 4.5,
    unitsPerDay: 15 / 7,
    unitsPerDrink: 1.5,
  });
  expect(
    getUsualSpendFormValues(profile, {
      regionCode: "DE",
      decimalSeparator: ",",
    }),
  ).toEqual({
    costPerDrink: "4,50",
    drinksPerWeek: "10",
    unitsPerDrink: "1,5",
    gramsPerUnit: 8,
  });
});

test.each([
  [15, 8, true],
  [14.9, 8, false],
  [60 / 7, 14, true],
])(
  "%d units a day of %d g have withdrawal risk: %s",
  (unitsPerDay, gramsPerUnit, expectedResult) => {
    expect(hasWithdrawalRisk({ unitsPerDay, gramsPerUnit })).toBe(
      expectedResult,
    );
  },
);
