import { ApiError, createUnauthorizedError, toApiError } from '../platform/errors.js';

/** Converts the 4xx errors of the body parser and the OpenAPI validator. */
function convertMiddlewareError(error) {
  if (error.status === 401) return createUnauthorizedError();
  if (error.status === 404 || error.status === 405) {
    return new ApiError('not_found', 'No operation has this method and path.');
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError('invalid_request', 'The request body must be a JSON object.');
  }
  const problem = error.errors?.[0];
  return new ApiError(
    'invalid_request',
    problem ? `${problem.path}: ${problem.message}` : error.message,
  );
}

export function createErrorHandler(logger) {
  return (error, _request, response, _next) => {
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const isMiddlewareError =
      !(error instanceof ApiError) && error.status >= 400 && error.status < 500;
    const apiError = isMiddlewareError ? convertMiddlewareError(error) : toApiError(error, logger);
    if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds));
    response.status(apiError.status).type('json').send(JSON.stringify(apiError));
  };
}
