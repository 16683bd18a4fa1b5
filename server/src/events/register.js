import { SECOND_MS } from '#protocol/limits.js';
import { registerEventInvitations } from '../eventInvitations/register.js';
import { registerEventOwnership } from '../eventOwnership/register.js';
import { registerRsvps } from '../rsvps/register.js';
import { admitToEventSession, assertEventSessionChangesAllowed } from './eventSession.js';
import { getEventFacts } from './facts.js';
import { registerEventLocationHooks } from './locationHooks.js';
import { notifyEventsChanged } from './notifications.js';
import { findSessionEvent, markEventEndedEarly } from './queries.js';
import { registerEventRoutes } from './routes.js';
import { announceLiveEvents, releaseEndedSessions } from './sweeps.js';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;

function registerSessionHooks(context) {
  const { clock, database, hooks } = context;
  const addEventSessionHook = (name, handler) =>
    hooks.add(name, (payload) => payload.session.kind === 'event' && handler(payload));

  addEventSessionHook('privateSessionAccess', async ({ user, session }) => {
    const event = await findSessionEvent(database, session.id, user.id);
    return event.isVisible;
  });
  addEventSessionHook('beforeSessionJoin', (payload) => admitToEventSession(context, payload));
  addEventSessionHook('beforeSessionUpdate', (payload) =>
    assertEventSessionChangesAllowed(context, payload),
  );
  hooks.add('sessionClosed', async ({ sessionId }) => {
    if (await markEventEndedEarly(database, sessionId, clock.now())) notifyEventsChanged(context);
  });
}

export function registerEvents(context) {
  registerEventRoutes(context);
  registerRsvps(context);
  registerEventInvitations(context);
  registerEventOwnership(context);
  registerEventLocationHooks(context);
  registerSessionHooks(context);
  context.hooks.add('characterFacts', (payload) => getEventFacts(context, payload));
  context.sweeps.add('liveEvents', SWEEP_INTERVAL_MS, () => announceLiveEvents(context));
  context.sweeps.add('endedEvents', SWEEP_INTERVAL_MS, () => releaseEndedSessions(context));
}
