import { isOrganisationMember } from '#protocol/permissions.js';
import { canHoldAtLocation } from '../locations/service.js';
import { sendNotice } from '../organisations/notifications.js';
import { ApiError } from '../platform/errors.js';
import { closeSession } from '../sessions/service.js';
import { findLocationSessions } from './queries.js';

/**
 * The deletion of a location, or a change of its scope. `location` has the new scope.
 *
 * @typedef {{ user: object, location: object, isDeleted: boolean }} Restriction
 */

export function notifyLocationLists({ changes }) {
  changes.notifyEveryone(['locations', 'locationDrafts', 'sessions', 'events']);
}

/** A hostless session always ends, because its version was published for another audience. */
async function findAffectedSessions({ database }, { location, isDeleted }) {
  const sessions = await findLocationSessions(database, location.id);
  return sessions.filter(
    (session) => isDeleted || !session.host || !canHoldAtLocation(session.host, location, session),
  );
}

/** Omits the titles that `user` may not know. */
function describeSession(user, { title, host, visibility, orgId }) {
  if (!host) return 'a visit that is happening now';
  const isListed =
    visibility === 'org' ? isOrganisationMember(user, orgId) : visibility !== 'private';
  return isListed || host.id === user.id ? title : "someone else's session";
}

/** Throws `in_use` with the sessions and events that would end, until the user has confirmed. */
export async function assertRestrictionConfirmed(context, restriction, isConfirmed) {
  const hookResults = await context.hooks.run('beforeLocationRestriction', restriction);
  const sessionNames = (await findAffectedSessions(context, restriction))
    .filter(({ host, state }) => host || state === 'open')
    .map((session) => describeSession(restriction.user, session));
  const usedIn = [...new Set([...sessionNames, ...hookResults.flatMap((names) => names ?? [])])];
  if (usedIn.length === 0 || isConfirmed) return;
  const nameList = new Intl.ListFormat('en-GB').format(usedIn);
  throw new ApiError('in_use', `This world is in use for ${nameList}.`, { details: { usedIn } });
}

/** Closes the sessions that the location no longer allows, and tells their hosts why. */
export async function applyRestriction(context, restriction) {
  const { user, location } = restriction;
  await context.hooks.run('locationRestricted', restriction);
  for (const { id, title, host } of await findAffectedSessions(context, restriction)) {
    await closeSession(context, id);
    if (!host || host.id === user.id) continue;
    sendNotice(context, host.email, {
      heading: `Your session “${title}” has ended`,
      paragraphs: [
        `It was held in ${location.name}, which is no longer available for it.`,
        'You can start a new session in another place from Explore.',
      ],
    });
  }
}
