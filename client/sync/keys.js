import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { decodeSyncCode } from "./syncCode";

// Changing a label makes every existing sync code unusable.
const INSTALL_TOKEN_LABEL = "morrow/sync/v1/install-token";
const ENCRYPTION_KEY_LABEL = "morrow/sync/v1/encryption-key";
const KEY_BYTE_COUNT = 32;

const deriveKey = (secret, label) =>
  hkdf(sha256, secret, undefined, utf8ToBytes(label), KEY_BYTE_COUNT);

/** The server receives `token`. `encryptionKey` never leaves the device. */
export const deriveKeys = (code) => {
  const secret = decodeSyncCode(code);
  return {
    token: bytesToHex(deriveKey(secret, INSTALL_TOKEN_LABEL)),
    encryptionKey: deriveKey(secret, ENCRYPTION_KEY_LABEL),
  };
};
