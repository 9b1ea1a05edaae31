import { getCalendars, getLocales } from "expo-localization";

const readLocale = () => {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] =
    getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode: currencyCode ?? "USD",
    decimalSeparator: decimalSeparator ?? ".",
    // expo-localization numbers Sunday 1; domain/dates.js numbers it 0.
    firstWeekday: (firstWeekday ?? 2) - 1,
    uses24hourClock,
  };
};

let locale = null;

/** Returns the phone's regional settings, read once per launch. */
export const getLocale = () => (locale ??= readLocale());
