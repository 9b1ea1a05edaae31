// The limits that the server enforces on a PUT.

export const MAX_BATCH_RECORD_COUNT = 500;

/** The base64 length of a 128 KB payload, rounded down to a whole group. */
const MAX_PAYLOAD_LENGTH = Math.floor((128 * 1024) / 3) * 4;

export const isOversized = ({ payload }) => payload.length > MAX_PAYLOAD_LENGTH;
