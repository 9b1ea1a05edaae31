import { decryptEnvelope, encryptRow } from "../../client/sync/envelope";
import { deriveKeys } from "../../client/sync/keys";
import { TEST_KEYS } from "../support/syncDevices";

const { encryptionKey } = deriveKeys("000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6");
const OTHER_UUID = "33333333-3333-4333-8333-333333333333";
const HEADER = {
  id: "11111111-1111-4111-8111-111111111111",
  updatedAt: 1_800_000_000_000,
  revision: "22222222-2222-4222-8222-222222222222",
};
const RECORD = {
  id: HEADER.id,
  date: "2027-01-15",
  resetStreak: true,
  note: "Café",
};

const createEnvelope = (record = RECORD, type = "DrinkDay") =>
  encryptRow(encryptionKey, {
    ...HEADER,
    type,
    body: record && JSON.stringify(record),
  });

const decryptWithTestKey = (envelope) =>
  decryptEnvelope(encryptionKey, envelope);

const invertPayloadByte = (envelope, index) => {
  const bytes = Buffer.from(envelope.payload, "base64");
  bytes[index] ^= 0xff;
  return { ...envelope, payload: bytes.toString("base64") };
};

test("a version 1 payload that OpenSSL encrypted decrypts", () => {
  const payload =
    "AQABAgMEBQYHCAkKCwwNDg8QERITFBUWF5wxu3mZhcwz0FPIgTMBWsxZ74eq3rorz4fzWQ7A1FvBXpxAOHfjBmADu7w5Wec4Bt0gofYaVFV2n5YeHBAMvXs6YP75lO7PUWcshfqcf0LtDc8hgUZu142mVmXNsEEnYvr/SW/o4JoG8ExaQGbvHQh/QKlS2FRRtiOB/PIy0sJxFb0mil00P2QTpKJjFTxAsA==";
  expect(decryptWithTestKey({ ...HEADER, deleted: false, payload })).toEqual({
    ...HEADER,
    type: "DrinkDay",
    record: RECORD,
    isDirty: false,
  });
});

test("text in any script survives a round trip", () => {
  const record = { ...RECORD, note: 'бабушка 🌅 "日本" \\ \u0000 end' };
  expect(decryptWithTestKey(createEnvelope(record)).record).toEqual(record);
});

test("a tombstone keeps its type inside the ciphertext", () => {
  expect(decryptWithTestKey(createEnvelope(null))).toMatchObject({
    type: "DrinkDay",
    record: null,
  });
});

test("an envelope holds only the protocol's fields", () => {
  expect(createEnvelope()).toEqual({
    ...HEADER,
    deleted: false,
    payload: expect.stringMatching(/^[A-Za-z0-9+/]+=*$/),
  });
});

test("each encryption uses a fresh nonce", () => {
  expect(createEnvelope().payload).not.toBe(createEnvelope().payload);
});

test.each([
  ["id", OTHER_UUID],
  ["updatedAt", HEADER.updatedAt + 1],
  ["revision", OTHER_UUID],
  ["deleted", true],
])("a changed %s fails decryption", (field, value) => {
  expect(() =>
    decryptWithTestKey({ ...createEnvelope(), [field]: value }),
  ).toThrow("invalid tag");
});

test.each([
  ["format version", 0, "Unsupported payload format version 254"],
  ["nonce", 1, "invalid tag"],
  ["ciphertext", 30, "invalid tag"],
])("a changed %s fails decryption", (_part, index, expectedMessage) => {
  expect(() =>
    decryptWithTestKey(invertPayloadByte(createEnvelope(), index)),
  ).toThrow(expectedMessage);
});

test("another code's key fails decryption", () => {
  expect(() =>
    decryptEnvelope(TEST_KEYS.encryptionKey, createEnvelope()),
  ).toThrow("invalid tag");
});

test.each([
  ["an unknown type", RECORD, "Habit", "Unknown record type Habit"],
  [
    "an invalid field",
    { ...RECORD, date: "soon" },
    "DrinkDay",
    "Choose a date",
  ],
  ["another id", { ...RECORD, id: OTHER_UUID }, "DrinkDay", "does not match"],
])(
  "a record with %s fails validation",
  (_description, record, type, message) => {
    expect(() => decryptWithTestKey(createEnvelope(record, type))).toThrow(
      message,
    );
  },
);
