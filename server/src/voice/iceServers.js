import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../platform/clock.js';
import { StartupError } from '../platform/startup.js';

export const TURN_CREDENTIAL_LIFETIME_MS = HOUR_MS;

export function assertTurnSettings({ turnUrls }) {
  const invalidUrl = turnUrls.find((url) => !/^turns?:[^/]/.test(url));
  if (invalidUrl) {
    throw new StartupError(`TURN_URLS must hold turn:HOST or turns:HOST, received ${invalidUrl}.`);
  }
}

/** Returns the operator's TURN server with a credential for coturn's `use-auth-secret` mode. */
export function createIceServers({ clock, config }, userId) {
  if (config.turnUrls.length === 0) return [];
  const expiresAt = getTimeAfter(clock, TURN_CREDENTIAL_LIFETIME_MS);
  const username = `${Math.floor(expiresAt.getTime() / SECOND_MS)}:${userId}`;
  const credential = createHmac('sha1', config.turnSecret).update(username).digest('base64');
  return [{ urls: config.turnUrls, username, credential }];
}
