import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { hasHostRights, isSessionHost } from '#protocol/permissions.js';
import { acquireLease } from '../cluster/service.js';
import { findValidInvite } from '../invites/queries.js';
import { getVisibleLocation } from '../locations/service.js';
import {
  expireOtherReservations,
  findAdmissionState,
  upsertReservations,
} from '../participants/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { hashToken } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { createSessionNotFoundError, getVisibleSession } from './access.js';
import { SESSION_DEFAULTS } from './defaults.js';
import { formatSession } from './formatSession.js';
import { createJoinQueue } from './joinQueue.js';
import { verifyPassword } from './passwords.js';
import {
  findHostlessSession,
  findSession,
  insertSession,
  lockLocation,
  lockSession,
  upsertMember,
} from './queries.js';

function createBannedError() {
  return new ApiError('forbidden', 'The host removed you from this session.');
}

export function assertNotBanned(membership) {
  if (membership.isBanned) throw createBannedError();
}

export function assertNodeAvailable({ node }) {
  if (node.isDraining) {
    throw new ApiError('unavailable', 'Rotunda is restarting. Try again in a moment.');
  }
}

/** One unit of `maxParticipants` always belongs to the host. */
function hasCapacity(user, session, participantIds) {
  if (participantIds.has(user.id) || isSessionHost(user, session)) return true;
  const isHostAbsent = session.hostId !== null && !participantIds.has(session.hostId);
  return participantIds.size + (isHostAbsent ? 1 : 0) < session.maxParticipants;
}

/** Reserves capacity in the order of `users`, and returns the `ApiError` of each refused user by id. */
async function reserveCapacity({ clock }, transaction, users, sessionId) {
  const session = await lockSession(transaction, sessionId);
  if (!session || session.state === 'closed') throw createSessionNotFoundError();

  const userIds = users.map(({ id }) => id);
  const state = await findAdmissionState(transaction, { sessionId, userIds, now: clock.now() });
  const participantIds = new Set(state.participantIds);
  const refusals = new Map();
  for (const user of users) {
    if (state.bannedIds.includes(user.id)) refusals.set(user.id, createBannedError());
    else if (hasCapacity(user, session, participantIds)) participantIds.add(user.id);
    else refusals.set(user.id, new ApiError('session_full', 'Session full'));
  }

  await upsertReservations(transaction, {
    sessionId,
    userIds: userIds.filter((userId) => !refusals.has(userId)),
    expiresAt: getTimeAfter(clock, RESERVATION_TIMEOUT_MS),
  });
  return refusals;
}

async function completeJoin(context, userIds, sessionId) {
  const { clock, database } = context;
  await expireOtherReservations(database, { sessionId, userIds, now: clock.now() });
  const lease = await acquireLease(context, sessionId);
  const session = await findSession(database, sessionId);
  return { session: formatSession(context, session), realtimeUrl: lease.nodeUrl };
}

async function reserveBatch(context, sessionId, joins) {
  const users = joins.map(({ user }) => user);
  const refusalsByUserId = await context.database.runTransaction(async (transaction) => {
    const refusals = await reserveCapacity(context, transaction, users, sessionId);
    for (const { user, hasInvite } of joins) {
      if (hasInvite && !refusals.has(user.id)) {
        await upsertMember(transaction, { sessionId, userId: user.id, isInvited: true });
      }
    }
    return refusals;
  });

  const admittedIds = users.map(({ id }) => id).filter((id) => !refusalsByUserId.has(id));
  const value = await completeJoin(context, admittedIds, sessionId);
  return users.map(({ id }) =>
    refusalsByUserId.has(id)
      ? { status: 'rejected', reason: refusalsByUserId.get(id) }
      : { status: 'fulfilled', value },
  );
}

const enqueueReservation = createJoinQueue(reserveBatch);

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

  return enqueueReservation(context, session.id, { user, hasInvite });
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
    const refusals = await reserveCapacity(context, transaction, [user], instanceId);
    if (refusals.has(user.id)) throw refusals.get(user.id);
    return instanceId;
  });
  return completeJoin(context, [user.id], sessionId);
}
