import path from 'node:path';
import cors from 'cors';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { createAuthentication, refuseInactiveAccount } from '../auth/middleware.js';
import { ApiError } from '../platform/errors.js';
import { createErrorHandler } from './errorHandler.js';

const OPENAPI_PATH = path.resolve(import.meta.dirname, '../../openapi.yaml');
const MAX_JSON_BODY_SIZE = '512kb';

const validatorCache = new Map();

/** The servers of one process share a validator, because compiling its schemas is slow. */
function getValidator(validateResponses) {
  if (!validatorCache.has(validateResponses)) {
    const validator = OpenApiValidator.middleware({
      apiSpec: OPENAPI_PATH,
      fileUploader: false,
      validateApiSpec: false,
      validateResponses,
      validateSecurity: { handlers: { bearerAuth: (request) => Boolean(request.user) } },
    });
    validatorCache.set(validateResponses, validator);
  }
  return validatorCache.get(validateResponses);
}

/** Logs the route template. A URL or header can hold a token, a code or a signature. */
function createRequestLogger(logger) {
  const describeRequest = (request, response) => ({
    method: request.method,
    route: request.openapi?.openApiRoute ?? null,
    status: response.statusCode,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
  });
}

/** @param {import('../createServer.js').Context} context */
export function configureApp(app, context) {
  const { config, logger, router } = context;
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(
    cors({
      origin: config.corsOrigins.includes('*') ? '*' : config.corsOrigins,
      exposedHeaders: ['Retry-After'],
      maxAge: 600,
    }),
  );
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createAuthentication(context));
  app.use(getValidator(config.validateResponses));
  app.use(refuseInactiveAccount);
  app.use(router);
  app.use(() => {
    throw new ApiError('not_found', 'No operation has this method and path.');
  });
  app.use(createErrorHandler(logger));
}
