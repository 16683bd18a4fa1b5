import { RateLimiterMemory } from 'rate-limiter-flexible';
import { getSecondsUntil, getTimeAfter } from '../platform/clock.js';
import { signValues } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { findEarliestExpiry, insertAction } from './queries.js';

/**
 * Counts one action in a sliding window that all nodes share, or throws `rate_limited`.
 *
 * @param {{ key: string, limit: number, windowMs: number, message: string }} rateLimit
 */
export async function consumeRateLimit(
  { clock, config, database },
  { key, limit, windowMs, message },
) {
  const keyHash = signValues(config, 'rateLimit', key);
  const now = clock.now();
  const expiresAt = getTimeAfter(clock, windowMs);
  if (await insertAction(database, { keyHash, limit, now, expiresAt })) return;

  const retryAfterSeconds = getSecondsUntil(
    clock,
    await findEarliestExpiry(database, keyHash, now),
  );
  throw new ApiError('rate_limited', message, { retryAfterSeconds });
}

/**
 * Returns a function that counts one action of a key in a fixed window in this node's memory, or
 * throws `rate_limited`. It causes no query.
 *
 * @param {{ limit: number, windowMs: number, message: string }} rateLimit
 */
export function createMemoryLimiter({ limit, windowMs, message }) {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowMs / 1000 });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      throw new ApiError('rate_limited', message, {
        retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
      });
    });
}

/**
 * Creates middleware with a limit in memory, for high limits that protect the node itself.
 *
 * @param {{ limit: number, windowMs: number, getKey: (request: object) => string }} options
 */
export function createRequestLimiter({ limit, windowMs, getKey }) {
  const message = 'Too many requests. Try again in a few minutes.';
  const consumeRequest = createMemoryLimiter({ limit, windowMs, message });
  return async (request, _response, next) => {
    await consumeRequest(getKey(request));
    next();
  };
}
