import { createHash } from "node:crypto";
import { HttpError } from "./errors.js";

/** Sets `request.tokenHash`. The token itself goes no further. */
export const authenticateRequest = (request, response, next) => {
  const token = request
    .get("authorization")
    ?.match(/^Bearer ([\da-f]{64})$/i)?.[1];
  if (!token) {
    response.set("WWW-Authenticate", "Bearer");
    throw new HttpError(
      401,
      "invalid_token",
      'Authorization must be "Bearer" and 64 hexadecimal digits',
    );
  }
  request.tokenHash = createHash("sha256").update(token.toLowerCase()).digest();
  next();
};
