import { createHmac, hash, randomBytes } from 'node:crypto';

export function createRandomToken(byteCount = 32) {
  return randomBytes(byteCount).toString('base64url');
}

/** Hashes a random token for storage. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Returns a keyed hash of `values`, for signatures and for storing guessable values. */
export function signValues(config, ...values) {
  return createHmac('sha256', config.signingSecret)
    .update(JSON.stringify(values))
    .digest('base64url');
}
