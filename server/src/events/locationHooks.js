import { canHoldAtLocation } from '../locations/service.js';
import { closeSession } from '../sessions/service.js';
import { findUser } from '../users/queries.js';
import { addEventNotifications } from './notifications.js';
import { findLocationEvents, hasVisibleEventAtLocation, updateEventSession } from './queries.js';
import { cancelEvent } from './service.js';

async function findAffectedEvents({ clock, database }, { user, location, isDeleted }) {
  const events = await findLocationEvents(database, {
    locationId: location.id,
    viewerId: user.id,
    now: clock.now(),
  });
  const affectedEvents = [];
  for (const event of events) {
    const host = await findUser(database, event.hostId);
    if (isDeleted || !canHoldAtLocation(host, location, event)) affectedEvents.push(event);
  }
  return affectedEvents;
}

/** An event that has ended, or whose session only moved to the location, loses just its session. */
async function removeEventFromLocation(context, event, location) {
  if (event.locationId === location.id && event.endsAt > context.clock.now()) {
    await cancelEvent(context, event.id);
    await addEventNotifications(context, event, 'eventCancellation', { userIds: [event.hostId] });
  } else {
    await closeSession(context, event.sessionId);
    // The host did not end the event, so the next join reopens the session at the event's location.
    await updateEventSession(context.database, event.id, event.sessionId);
  }
}

export function registerEventLocationHooks(context) {
  const { clock, database, hooks } = context;

  hooks.add('beforeLocationRestriction', async (restriction) => {
    const events = await findAffectedEvents(context, restriction);
    return events.map(({ isVisible, title }) => (isVisible ? title : "someone else's event"));
  });

  hooks.add('locationRestricted', async (restriction) => {
    for (const event of await findAffectedEvents(context, restriction)) {
      await removeEventFromLocation(context, event, restriction.location);
    }
  });

  hooks.add('locationImageAccess', ({ user, location }) =>
    hasVisibleEventAtLocation(database, {
      userId: user.id,
      locationId: location.id,
      now: clock.now(),
    }),
  );
}
