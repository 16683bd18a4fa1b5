import { MINUTE_MS } from '#protocol/limits.js';
import { deleteExpiredRateLimits } from './queries.js';

export function registerRateLimits({ clock, database, sweeps }) {
  sweeps.add('rateLimits', 10 * MINUTE_MS, () => deleteExpiredRateLimits(database, clock.now()));
}
