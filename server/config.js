import * as v from "valibot";

const createIntegerSchema = (
  defaultValue,
  minValue,
  maxValue = Number.MAX_SAFE_INTEGER,
) => {
  const message = `must be an integer from ${minValue} to ${maxValue}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.trim(),
      v.digits(message),
      v.transform(Number),
      v.minValue(minValue, message),
      v.maxValue(maxValue, message),
    ),
    String(defaultValue),
  );
};

const DATABASE_URL_MESSAGE =
  "must be set to a PostgreSQL address, such as postgres://user:password@localhost:5432/morrow";

const LOG_LEVELS = ["silent", "error", "warn", "info"];

const environmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
    ),
    DATABASE_POOL_SIZE: createIntegerSchema(10, 1),
    PORT: createIntegerSchema(4000, 0, 65535),
    HOST: v.optional(v.string()),
    SYNC_EPOCH: createIntegerSchema(1, 1),
    INSTALL_QUOTA_BYTES: createIntegerSchema(200 * 1024 * 1024, 1),
    INSTALL_REQUESTS_PER_MINUTE: createIntegerSchema(600, 1),
    NEW_INSTALLS_PER_ADDRESS_PER_HOUR: createIntegerSchema(20, 1),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 0),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`),
      "info",
    ),
  },
  // The message for a missing key. DATABASE_URL is the only required one.
  DATABASE_URL_MESSAGE,
);

/** Returns the settings in `environment`, or throws an error that names the first invalid one. */
export const parseConfig = (environment) => {
  const { success, output, issues } = v.safeParse(
    environmentSchema,
    environment,
  );
  if (!success) {
    throw new Error(`${v.getDotPath(issues[0])} ${issues[0].message}`);
  }
  return output;
};
