import { code as findCurrency } from "currency-codes";
import * as v from "valibot";
import alcoholUnits from "../content/alcoholUnits.json";
import { DAYS_PER_WEEK } from "./dates";
import { parseDecimal, removeCurrencySign } from "./decimalInput";

const MAX_PRICE = 100_000_000;
const MAX_DRINKS_PER_WEEK = 500;
const MAX_UNITS_PER_DRINK = 50;

/** 15 UK units. At or above this daily intake, stopping suddenly can be dangerous. */
const WITHDRAWAL_RISK_GRAMS_PER_DAY = 120;

const getRegionalUnit = (regionCode) =>
  alcoholUnits.find(({ regionCodes }) => regionCodes.includes(regionCode)) ??
  alcoholUnits.at(-1);

const getCurrencyDecimalCount = (currency) =>
  findCurrency(currency)?.digits ?? 2;

// Rounding absorbs the error of dividing a weekly intake by 7.
export const hasWithdrawalRisk = ({ unitsPerDay, gramsPerUnit }) =>
  Number((unitsPerDay * gramsPerUnit).toFixed(6)) >=
  WITHDRAWAL_RISK_GRAMS_PER_DAY;

const createAmountSchema = ({
  name,
  example,
  maxValue,
  maxDecimalCount,
  decimalSeparators,
}) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const amount = parseDecimal(dataset.value, decimalSeparators);
      if (amount) {
        return amount;
      }
      addIssue({ message: `Enter ${name} as a number, like ${example}.` });
      return NEVER;
    }),
    v.check(({ value }) => value >= 0, "This can't be negative."),
    v.check(({ value }) => value !== 0, "This has to be more than zero."),
    v.check(
      ({ value }) => value <= maxValue,
      `That looks too high. The most is ${maxValue.toLocaleString("en")}.`,
    ),
    v.check(
      ({ decimalCount }) => decimalCount <= maxDecimalCount,
      maxDecimalCount === 0
        ? "This currency has no decimals."
        : `Use no more than ${maxDecimalCount} decimals.`,
    ),
    v.transform(({ value }) => value),
  );

/** Parses the form's text into the Profile's spend fields. */
export const createUsualSpendFormSchema = ({ currency, decimalSeparator }) => {
  const priceDecimalCount = getCurrencyDecimalCount(currency);
  return v.pipe(
    v.object({
      costPerDrink: v.pipe(
        v.string(),
        v.transform(removeCurrencySign),
        createAmountSchema({
          name: "the price",
          example: priceDecimalCount === 0 ? "600" : `4${decimalSeparator}50`,
          maxValue: MAX_PRICE,
          maxDecimalCount: priceDecimalCount,
          // With three decimals, either separator in "1,250" is a decimal one.
          decimalSeparators: priceDecimalCount === 3 ? ".," : decimalSeparator,
        }),
      ),
      drinksPerWeek: createAmountSchema({
        name: "your drinks",
        example: "14",
        maxValue: MAX_DRINKS_PER_WEEK,
        maxDecimalCount: 2,
        decimalSeparators: ".,",
      }),
      unitsPerDrink: createAmountSchema({
        name: "the units",
        example: "2",
        maxValue: MAX_UNITS_PER_DRINK,
        maxDecimalCount: 2,
        decimalSeparators: ".,",
      }),
      gramsPerUnit: v.number(),
    }),
    v.transform(({ drinksPerWeek, ...fields }) => ({
      ...fields,
      currency,
      unitsPerDay: (drinksPerWeek * fields.unitsPerDrink) / DAYS_PER_WEEK,
    })),
  );
};

export const getUsualSpendFormValues = (
  profile,
  { regionCode, decimalSeparator },
) => {
  const { costPerDrink, unitsPerDay, unitsPerDrink, gramsPerUnit, currency } =
    profile;
  const regionalUnit = getRegionalUnit(regionCode);
  const formatQuantity = (value) =>
    String(Number(value.toFixed(2))).replace(".", decimalSeparator);
  return {
    costPerDrink:
      costPerDrink
        ?.toFixed(getCurrencyDecimalCount(currency))
        .replace(".", decimalSeparator) ?? "",
    drinksPerWeek:
      unitsPerDay && unitsPerDrink
        ? formatQuantity((unitsPerDay * DAYS_PER_WEEK) / unitsPerDrink)
        : "",
    unitsPerDrink: formatQuantity(
      unitsPerDrink ?? regionalUnit.typicalUnitsPerDrink,
    ),
    gramsPerUnit: gramsPerUnit ?? regionalUnit.gramsPerUnit,
  };
};
