import { HTTP_STATUS_BY_ERROR_CODE } from '#protocol/errorCodes.js';

/** A refusal that the caller receives as `{ error, message }`. The app shows `message`. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof HTTP_STATUS_BY_ERROR_CODE} code
   * @param {string} message
   * @param {{ retryAfterSeconds?: number, details?: object }} [options]
   */
  constructor(code, message, { retryAfterSeconds, details } = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
    this.details = details;
  }

  toJSON() {
    const { code, message, retryAfterSeconds, details } = this;
    return { error: code, message, retryAfterSeconds, details };
  }
}

export function createUnauthorizedError() {
  return new ApiError('unauthorized', 'Please sign in again.');
}

/** SQLSTATE class 22: a value that PostgreSQL cannot store, such as a NUL character. */
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;
const DATABASE_UNAVAILABLE_PATTERN = /^(ECONNREFUSED|ECONNRESET|57P0[123])$/;

/** Converts any error from a route or socket handler, and logs the unexpected ones. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    logger.warn({ err: error }, 'PostgreSQL rejected a value');
    return new ApiError(
      'invalid_request',
      "That contains a character or value that can't be used.",
    );
  }
  logger.error({ err: error }, 'Request failed');
  return DATABASE_UNAVAILABLE_PATTERN.test(error.code)
    ? new ApiError('unavailable', 'Rotunda is briefly unavailable. Try again in a moment.')
    : new ApiError('internal_error', 'Something went wrong on our side. Try again.');
}
