import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { hasHostRights, isSessionHost } from '#protocol/permissions.js';
import { acquireLease } from '../cluster/service.js';
import { findValidInvite } from '../invites/queries.js';
import { getVisibleLocation } from '../locations/service.js';
import {
  countOtherNonHosts,
  expireOtherReservations,
  upsertReservation,
} from '../participants/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { hashToken } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { createSessionNotFoundError, getVisibleSession } from './access.js';
import { SESSION_DEFAULTS } from './defaults.js';
import { formatSession } from './formatSession.js';
import { verifyPassword } from './passwords.js';
import {
  findHostlessSession,
  findMembership,
  findSession,
  insertSession,
  lockLocation,
  lockSession,
  upsertMember,
} from './queries.js';

export function assertNotBanned(membership) {
  if (membership.isBanned)
    throw new ApiError('forbidden', 'The host removed you from this session.');
}

export function assertNodeAvailable({ node }) {
  if (node.isDraining)
    throw new ApiError('unavailable', 'Rotunda is restarting. Try again in a moment.');
}

/** One unit of `maxParticipants` always belongs to the host. */
async function hasCapacity(transaction, user, session, now) {
  if (isSessionHost(user, session)) return true;
  const nonHostLimit = session.maxParticipants - (session.hostId === null ? 0 : 1);
  return (await countOtherNonHosts(transaction, { session, userId: user.id, now })) < nonHostLimit;
}

async function reserveCapacity({ clock }, transaction, user, sessionId) {
  const session = await lockSession(transaction, sessionId);
  if (!session || session.state === 'closed') throw createSessionNotFoundError();

  const now = clock.now();
  const membership = await findMembership(transaction, { sessionId, userId: user.id, now });
  assertNotBanned(membership);
  if (!membership.holdsCapacity && !(await hasCapacity(transaction, user, session, now))) {
    throw new ApiError('session_full', 'Session full');
  }
  const expiresAt = getTimeAfter(clock, RESERVATION_TIMEOUT_MS);
  await upsertReservation(transaction, { sessionId, userId: user.id, expiresAt });
}

async function completeJoin(context, user, sessionId) {
  const { clock, database } = context;
  await expireOtherReservations(database, { sessionId, userId: user.id, now: clock.now() });
  const lease = await acquireLease(context, sessionId);
  const session = await findSession(database, sessionId);
  return { session: formatSession(context, session), realtimeUrl: lease.nodeUrl };
}

async function isInviteValid({ clock, database }, sessionId, inviteToken) {
  if (!inviteToken) return false;
  const invite = await findValidInvite(database, hashToken(inviteToken), clock.now());
  return invite?.sessionId === sessionId.toLowerCase();
}

/** Checks access and reserves capacity. The `session:join` event then claims the reservation. */
export async function joinSession(context, user, sessionId, { password, inviteToken } = {}) {
  assertNodeAvailable(context);
  const hasInvite = await isInviteValid(context, sessionId, inviteToken);
  const { session, membership } = await getVisibleSession(context, user, sessionId, { hasInvite });
  assertNotBanned(membership);

  if (!membership.holdsCapacity) {
    await context.hooks.run('beforeSessionJoin', { user, session, membership });
    if (session.visibility === 'password' && !hasHostRights(membership.role)) {
      await verifyPassword(context, user, session, password);
    }
  }

  await context.database.runTransaction(async (transaction) => {
    await reserveCapacity(context, transaction, user, session.id);
    if (hasInvite) await upsertMember(transaction, { sessionId, userId: user.id, isInvited: true });
  });
  return completeJoin(context, user, session.id);
}

/** Joins a hostless session of the location, and opens another instance when all are full. */
export async function joinLocation(context, user, locationId) {
  assertNodeAvailable(context);
  const location = await getVisibleLocation(context, user, locationId);
  const newSession = {
    ...SESSION_DEFAULTS,
    kind: 'hostless',
    title: location.name,
    locationId,
    locationVersion: location.version,
    visibility: 'public',
  };

  const sessionId = await context.database.runTransaction(async (transaction) => {
    await lockLocation(transaction, locationId);
    const now = context.clock.now();
    const instance = await findHostlessSession(transaction, { locationId, userId: user.id, now });
    const instanceId = instance?.id ?? (await insertSession(transaction, newSession, now));
    await reserveCapacity(context, transaction, user, instanceId);
    return instanceId;
  });
  return completeJoin(context, user, sessionId);
}
