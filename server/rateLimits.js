import { rateLimit } from "express-rate-limit";
import { HttpError } from "./errors.js";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// The library sets Retry-After before it calls the handler.
const createRateLimit = (message, options) =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, "rate_limited", message)),
    ...options,
  });

export const createInstallRateLimit = ({ INSTALL_REQUESTS_PER_MINUTE }) =>
  createRateLimit(
    `The limit is ${INSTALL_REQUESTS_PER_MINUTE} requests a minute for one token`,
    {
      windowMs: MINUTE_MS,
      limit: INSTALL_REQUESTS_PER_MINUTE,
      keyGenerator: (request) => request.tokenHash.toString("base64"),
    },
  );

export const createNewInstallRateLimit = ({
  NEW_INSTALLS_PER_ADDRESS_PER_HOUR,
}) =>
  createRateLimit(
    `The limit is ${NEW_INSTALLS_PER_ADDRESS_PER_HOUR} new tokens an hour from one address`,
    {
      windowMs: HOUR_MS,
      limit: NEW_INSTALLS_PER_ADDRESS_PER_HOUR,
    },
  );
