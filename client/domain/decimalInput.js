const CURRENCY_SIGN =
  /[A-Z]{0,3}\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Ft|Fr\.?|R[Msp]?\.?|lei|[円元원]/u
    .source;
const SURROUNDING_CURRENCY_SIGN = new RegExp(
  `^(?:${CURRENCY_SIGN})|(?:${CURRENCY_SIGN})$`,
  "gu",
);

/** Maps the digits and decimal separator of the Arabic and Persian keypads to ASCII. */
const normalizeDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(
      /[\u0660-\u0669\u06f0-\u06f9]/g,
      (digit) => digit.charCodeAt(0) % 16,
    )
    .replace("\u066b", ".");

export const removeCurrencySign = (text) =>
  text.trim().replace(SURROUNDING_CURRENCY_SIGN, "");

/**
 * Parses a typed number with a point or a comma as its decimal separator, and optional grouping.
 * In "1,200" the separator is read as grouping unless it occurs in `decimalSeparators`.
 * Returns `{ value, decimalCount }`, or null if `text` is not a number.
 */
export const parseDecimal = (text, decimalSeparators) => {
  const [, sign, digits] = normalizeDigits(text)
    .trim()
    .match(/^([-−]?)\s*(.*)$/s);
  const grouped = digits.match(
    /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/,
  );
  const plain = digits.match(/^(?=.*\d)(\d*)(?:([.,])(\d*))?$/);
  const match =
    plain && (!grouped || decimalSeparators.includes(plain[2]))
      ? plain
      : grouped;
  if (!match) {
    return null;
  }
  const [, integerDigits, , decimalDigits = ""] = match;
  const magnitude = Number(
    `0${integerDigits.replace(/\D/g, "")}.${decimalDigits}0`,
  );
  return {
    value: sign ? -magnitude : magnitude,
    decimalCount: decimalDigits.length,
  };
};
