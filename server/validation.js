import * as v from "valibot";
import { HttpError } from "./errors.js";

export const MAX_BODY_BYTES = 1024 * 1024;
const MAX_RECORD_COUNT = 500;
const MAX_PAYLOAD_BYTES = 128 * 1024;

// Clients authenticate ids as text, and PostgreSQL returns a uuid in lower case.
const uuidSchema = v.pipe(
  v.string(),
  v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
);

const timestampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const isBase64 = (text) =>
  text.length % 4 === 0 && /^[A-Za-z\d+/]*={0,2}$/.test(text);

const bodySchema = v.object({
  records: v.array(
    v.object({
      id: uuidSchema,
      updatedAt: timestampSchema,
      revision: uuidSchema,
      deleted: v.boolean(),
      payload: v.pipe(v.string(), v.check(isBase64)),
    }),
  ),
});

const querySchema = v.object({
  since: v.pipe(v.string(), v.digits(), v.transform(Number), timestampSchema),
});

const EXPECTED_VALUES = {
  body: "a JSON object, sent as application/json",
  records: "an array",
  id: "a lower-case UUID",
  revision: "a lower-case UUID",
  updatedAt: "a non-negative integer of milliseconds",
  deleted: "a boolean",
  payload: "padded base64",
  since: "0 or an earlier cursor",
};

const parseInput = (schema, input) => {
  const { success, output, issues } = v.safeParse(schema, input, {
    abortEarly: true,
  });
  if (!success) {
    const path = v.getDotPath(issues[0]) ?? "body";
    throw new HttpError(
      400,
      "invalid_input",
      `${path} must be ${EXPECTED_VALUES[path.split(".").at(-1)] ?? "an object"}`,
    );
  }
  return output;
};

export const parseRecords = (body) => {
  const { records } = parseInput(bodySchema, body);
  if (records.length > MAX_RECORD_COUNT) {
    throw new HttpError(
      413,
      "request_too_large",
      `records has ${records.length} items; the limit is ${MAX_RECORD_COUNT}`,
    );
  }
  const oversizedIndex = records.findIndex(
    ({ payload }) => Buffer.byteLength(payload, "base64") > MAX_PAYLOAD_BYTES,
  );
  if (oversizedIndex >= 0) {
    throw new HttpError(
      413,
      "request_too_large",
      `records.${oversizedIndex}.payload exceeds ${MAX_PAYLOAD_BYTES} bytes`,
    );
  }
  return records;
};

export const parseCursor = (query) => parseInput(querySchema, query).since;
