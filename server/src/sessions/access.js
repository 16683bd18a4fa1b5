import { hasHostRights, isOrganisationMember, isSessionHost } from '#protocol/permissions.js';
import { canSeeLocation } from '../locations/service.js';
import { ApiError } from '../platform/errors.js';
import { findMembership, findSession } from './queries.js';

export function createSessionNotFoundError() {
  return new ApiError('not_found', "This session has ended, or you don't have access to it.");
}

export function getRole(user, session, storedRole) {
  return isSessionHost(user, session) ? 'host' : storedRole;
}

/** The rules that no invite or reservation overrides. They also apply to connected participants. */
export function isWithinSessionScope(user, session) {
  if (session.kind === 'hostless') {
    return session.location.publishedVersion !== null && canSeeLocation(user, session.location);
  }
  return session.visibility !== 'org' || isOrganisationMember(user, session.orgId);
}

async function canSeeSession(context, user, session, membership) {
  if (!isWithinSessionScope(user, session)) return false;
  if (session.visibility !== 'private') return true;
  if (membership.role === 'host' || membership.isInvited || membership.holdsCapacity) return true;
  const grants = await context.hooks.run('privateSessionAccess', { user, session });
  return grants.includes(true);
}

/**
 * Loads a session that is not closed and that `user` may see, or throws `not_found`.
 *
 * @param {{ hasInvite?: boolean, storedMembership?: object }} [options] `storedMembership` is the
 *   result of `findMembership`, if the caller has it.
 * @returns {Promise<{ session: object, membership: { role: string, isInvited: boolean, isBanned: boolean, holdsCapacity: boolean } }>}
 */
export async function getVisibleSession(
  context,
  user,
  sessionId,
  { hasInvite = false, storedMembership } = {},
) {
  const { clock, database } = context;
  const session = await findSession(database, sessionId);
  if (!session || session.state === 'closed') throw createSessionNotFoundError();

  const stored =
    storedMembership ??
    (await findMembership(database, { sessionId, userId: user.id, now: clock.now() }));
  const membership = {
    ...stored,
    role: getRole(user, session, stored.role),
    isInvited: stored.isInvited || hasInvite,
  };
  if (!(await canSeeSession(context, user, session, membership))) {
    throw createSessionNotFoundError();
  }
  return { session, membership };
}

export function assertHostRights(role) {
  if (!hasHostRights(role)) throw new ApiError('forbidden', 'Only the host can do that.');
}

/** Like `getVisibleSession`, and throws `forbidden` unless `user` is the host or a co-host. */
export async function getManagedSession(context, user, sessionId) {
  const access = await getVisibleSession(context, user, sessionId);
  assertHostRights(access.membership.role);
  return access;
}
