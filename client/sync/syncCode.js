// A sync code is a 128-bit secret and a 32-bit checksum: 32 Crockford base32 characters.
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import { getRandomValues } from "expo-crypto";
import * as v from "valibot";

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const CHARACTER_COUNT = 32;

// Keyboards with smart punctuation turn "-" into U+2010 to U+2015.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const ALPHABET_PATTERN = /^[0-9A-TV-Z]*$/i;

/** Returns the canonical code of `secret`, in groups of four. */
export const encodeSyncCode = (secret) =>
  base32crockford
    .encode(concatBytes(secret, sha256(secret).slice(0, CHECKSUM_BYTE_COUNT)))
    .match(/.{4}/g)
    .join("-");

/** Returns the secret of `code` without verifying the checksum. */
export const decodeSyncCode = (code) =>
  base32crockford
    .decode(code.replace(SEPARATOR_PATTERN, ""))
    .slice(0, SECRET_BYTE_COUNT);

export const generateSyncCode = () =>
  encodeSyncCode(getRandomValues(new Uint8Array(SECRET_BYTE_COUNT)));

const hasValidChecksum = (characters) => {
  if (
    characters.length !== CHARACTER_COUNT ||
    !ALPHABET_PATTERN.test(characters)
  ) {
    return false;
  }
  const expectedCode = encodeSyncCode(decodeSyncCode(characters));
  return (
    base32crockford.encode(base32crockford.decode(characters)) ===
    expectedCode.replace(SEPARATOR_PATTERN, "")
  );
};

/** Parses typed text into the canonical code. */
export const syncCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(SEPARATOR_PATTERN, "")),
  v.nonEmpty("Type or paste your sync code."),
  v.length(
    CHARACTER_COUNT,
    ({ received }) =>
      `A sync code has ${CHARACTER_COUNT} letters and numbers. This has ${received}.`,
  ),
  v.check(
    hasValidChecksum,
    "There's a typo somewhere. Check it against your other phone.",
  ),
  v.transform((characters) => encodeSyncCode(decodeSyncCode(characters))),
);
