import { bytesToHex } from "@noble/ciphers/utils.js";
import * as v from "valibot";
import { deriveKeys } from "../../client/sync/keys";
import {
  encodeSyncCode,
  generateSyncCode,
  syncCodeSchema,
} from "../../client/sync/syncCode";

// The vectors were computed with Python's hashlib and hmac, from the secret bytes 0 to 15.
const CODE = "000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6";
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const getErrorMessage = (text) =>
  v.safeParse(syncCodeSchema, text).issues[0].message;

test("a secret encodes to the pinned code", () => {
  expect(encodeSyncCode(Uint8Array.from(Array(16).keys()))).toBe(CODE);
});

test("a code derives the pinned install token", () => {
  expect(deriveKeys(CODE).token).toBe(
    "a6eb40b6f8f76b17571e3512a1756aa228f75b15f2fac37f4c48bda02f2f9544",
  );
});

test("a code derives the pinned encryption key", () => {
  expect(bytesToHex(deriveKeys(CODE).encryptionKey)).toBe(
    "8981d56ee1db3445c9984a97c6d120b0e13e1a0894ed13f1ada5220558bf9fb6",
  );
});

test("each generated code is new", () => {
  expect(new Set(Array.from({ length: 50 }, generateSyncCode)).size).toBe(50);
});

test.each([
  ["lower case", "000g-40r4-0m30-e209-185g-r38e-1yz4-bjs6"],
  ["spaces and a line break", " 000G 40R4 0M30 E209\n185G R38E 1YZ4 BJS6 "],
  ["no separators", "000G40R40M30E209185GR38E1YZ4BJS6"],
  ["typographic dashes", "000G–40R4—0M30‑E209-185G-R38E-1YZ4-BJS6"],
  ["O for 0, and I or L for 1", "OOoG-4OR4-0M30-E209-I85G-R38E-lYZ4-BJS6"],
])("entry accepts %s", (_description, text) => {
  expect(v.parse(syncCodeSchema, text)).toBe(CODE);
});

test("every single-character typo is rejected", () => {
  const characters = CODE.replaceAll("-", "");
  const typos = [...characters]
    .flatMap((_character, index) =>
      [...ALPHABET].map(
        (replacement) =>
          characters.slice(0, index) +
          replacement +
          characters.slice(index + 1),
      ),
    )
    .filter((text) => text !== characters);
  expect(
    typos.filter((text) => v.safeParse(syncCodeSchema, text).success),
  ).toEqual([]);
});

test.each([
  [" - ", "Type or paste your sync code."],
  ["000G-40R4", "A sync code has 32 letters and numbers. This has 8."],
  [CODE.replace("G", "U"), expect.stringContaining("typo")],
  [CODE.replace("G", "é"), expect.stringContaining("typo")],
])("the error for %j names its cause", (text, expectedMessage) => {
  expect(getErrorMessage(text)).toEqual(expectedMessage);
});
