/** The `code` of a request that got no answer from the server. */
export const UNREACHABLE = 'unreachable';

const UNREACHABLE_MESSAGE = "We can't reach Rotunda. Check your connection and try again.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';
const TEMPORARY_ERROR_CODES = [UNREACHABLE, 'unavailable', 'internal_error', 'rate_limited'];

/** A failed REST call or socket request. `message` is written for the user. */
export class ApiError extends Error {
  constructor({ code, message, details, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createUnreachableError() {
  return new ApiError({ code: UNREACHABLE, message: UNREACHABLE_MESSAGE });
}

/** Converts the server's `{ error, message }`. Any other body, such as a proxy's, is `unavailable`. */
export function parseErrorBody(body, retryAfterHeader) {
  if (typeof body?.error !== 'string') {
    return new ApiError({ code: 'unavailable', message: UNEXPECTED_MESSAGE });
  }
  return new ApiError({
    code: body.error,
    message: body.message,
    details: body.details,
    retryAfterSeconds: retryAfterHeader ? Number(retryAfterHeader) : body.retryAfterSeconds,
  });
}

/** Returns whether the same request may succeed later. */
export function isTemporaryError(error) {
  return TEMPORARY_ERROR_CODES.includes(error.code);
}

/** Returns text for the user. The message of any error but an ApiError is meant for programmers. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
