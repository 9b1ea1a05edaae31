// An envelope is a record as the server sees it: `{ id, updatedAt, revision, deleted, payload }`.
// Hermes provides TextEncoder, and Expo's runtime installs TextDecoder.
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { bytesToUtf8, concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import { getRandomValues } from "expo-crypto";
import { parseRecord, RECORD_TYPES } from "../domain/schemas";

const FORMAT_VERSION = 1;
const NONCE_BYTE_COUNT = 24;
const CIPHERTEXT_OFFSET = 1 + NONCE_BYTE_COUNT;

const createCipher = (key, nonce, { id, updatedAt, revision, deleted }) => {
  const associatedData = JSON.stringify([
    FORMAT_VERSION,
    id,
    updatedAt,
    revision,
    deleted,
  ]);
  return xchacha20poly1305(key, nonce, utf8ToBytes(associatedData));
};

/** Returns the envelope of a row whose `body` is JSON text, or null for a tombstone. */
export const encryptRow = (key, { id, type, updatedAt, revision, body }) => {
  const header = { id, updatedAt, revision, deleted: body === null };
  const nonce = getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const ciphertext = createCipher(key, nonce, header).encrypt(
    utf8ToBytes(JSON.stringify({ type, record: JSON.parse(body) })),
  );
  const payload = concatBytes(Uint8Array.of(FORMAT_VERSION), nonce, ciphertext);
  return { ...header, payload: base64.encode(payload) };
};

/** Returns the version that `mergeVersions` takes. Throws if decryption or validation fails. */
export const decryptEnvelope = (key, envelope) => {
  const { id, updatedAt, revision, deleted } = envelope;
  const payload = base64.decode(envelope.payload);
  if (payload[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported payload format version ${payload[0]}`);
  }
  const nonce = payload.slice(1, CIPHERTEXT_OFFSET);
  const plaintext = createCipher(key, nonce, envelope).decrypt(
    payload.slice(CIPHERTEXT_OFFSET),
  );
  const content = JSON.parse(bytesToUtf8(plaintext));
  const { type } = content;
  if (!RECORD_TYPES.includes(type)) {
    throw new Error(`Unknown record type ${type}`);
  }
  const record = deleted ? null : parseRecord(type, content.record);
  if (record && record.id !== id) {
    throw new Error(`record.id ${record.id} does not match id ${id}`);
  }
  return { type, id, record, updatedAt, revision, isDirty: false };
};
