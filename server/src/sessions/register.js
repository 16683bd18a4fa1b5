import { DAY_MS, HOUR_MS, SECOND_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../platform/clock.js';
import { deleteClosedHostlessSessions } from './queries.js';
import { registerSessionRoutes } from './routes.js';
import { closeAbandonedSessions } from './service.js';

export function registerSessions(context) {
  const { clock, database, sweeps } = context;
  registerSessionRoutes(context);
  sweeps.add('abandonedSessions', 5 * SECOND_MS, () => closeAbandonedSessions(context));
  sweeps.add('closedHostlessSessions', HOUR_MS, () =>
    deleteClosedHostlessSessions(database, getTimeAfter(clock, -DAY_MS)),
  );
}
