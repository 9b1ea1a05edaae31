export class HttpError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.status = status;
    this.code = code;
  }
}

const convertToHttpError = (error) => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === "entity.too.large") {
    return new HttpError(
      413,
      "request_too_large",
      `The body exceeds ${error.limit} bytes`,
    );
  }
  // The body parser's own messages quote the body, so they are not passed on.
  if (error.status >= 400 && error.status < 500) {
    return new HttpError(
      400,
      "invalid_input",
      "The body is not valid UTF-8 JSON",
    );
  }
  return new HttpError(
    500,
    "internal_error",
    "The server could not complete the request",
    { cause: error },
  );
};

// Express recognizes an error handler by its four parameters.
export const createErrorHandler =
  (logger) => (error, _request, response, _next) => {
    const { status, code, message, cause } = convertToHttpError(error);
    if (cause) {
      // Other properties of a PostgreSQL error can quote a row.
      logger.error({ errorCode: cause.code, stack: cause.stack }, message);
    }
    response.status(status).json({ error: { code, message } });
  };
