import { EMPTY_SESSION_TIMEOUT_MS, HOUR_MS } from '#protocol/limits.js';
import { canChangeLocation } from '#protocol/permissions.js';
import { loadPage } from '../http/paging.js';
import { clearSavedPositions, deleteSessionParticipants } from '../participants/queries.js';
import { notifyListingsChanged } from '../participants/service.js';
import { getTimeAfter } from '../platform/clock.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { createSessionNotFoundError, getVisibleSession } from './access.js';
import { SESSION_DEFAULTS } from './defaults.js';
import { formatSession } from './formatSession.js';
import {
  findAbandonedSessions,
  findLiveSessions,
  findSession,
  findUserSessions,
  insertSession,
  lockSession,
  markSessionClosed,
  updateSessionSettings,
} from './queries.js';
import { resolveSettingsChanges } from './settings.js';

const SORT_FIELDS = ['createdAt', 'id'];
const CREATION_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've started too many sessions. Try again later.",
};

export function listLiveSessions(context, { user, tokenHash }, query) {
  const searchPattern = createSearchPattern(query.search);
  const findRows = (page) =>
    findLiveSessions(context.database, user, { ...page, searchPattern, now: context.clock.now() });
  return loadPage(query, SORT_FIELDS, findRows, (session) =>
    formatSession(context, session, tokenHash),
  );
}

export function listUserSessions(context, { user, tokenHash }, query) {
  const findRows = (page) => findUserSessions(context.database, user, page);
  return loadPage(query, SORT_FIELDS, findRows, (session) =>
    formatSession(context, session, tokenHash),
  );
}

export async function createSession(context, user, body) {
  assertPaidTier(user, 'Hosting a session');
  await consumeRateLimit(context, { ...CREATION_RATE_LIMIT, key: `createSession:${user.id}` });
  const settings = await resolveSettingsChanges(context, user, SESSION_DEFAULTS, body);
  const session = { ...SESSION_DEFAULTS, ...settings, kind: 'hosted', hostId: user.id };
  const sessionId = await insertSession(context.database, session, context.clock.now());
  return formatSession(context, await findSession(context.database, sessionId));
}

function assertCanUpdate({ role, holdsCapacity }, session, body) {
  if (role === 'host') return;
  const isLocationOnly = 'locationId' in body && Object.keys(body).length === 1;
  if (!isLocationOnly || !holdsCapacity || !canChangeLocation(role, session)) {
    throw new ApiError('forbidden', 'Only the host can change that.');
  }
}

export async function updateSession(context, user, sessionId, body) {
  const { session, membership } = await getVisibleSession(context, user, sessionId);
  assertCanUpdate(membership, session, body);
  const changes = await resolveSettingsChanges(context, user, session, body);
  await context.hooks.run('beforeSessionUpdate', { user, session, changes });
  await saveSessionChanges(context, session.id, changes);
  return formatSession(context, await findSession(context.database, session.id));
}

/** Stores validated column changes and sends them to the participants. */
export async function saveSessionChanges(context, sessionId, changes) {
  await context.database.runTransaction(async (transaction) => {
    const session = await lockSession(transaction, sessionId);
    if (!session) throw createSessionNotFoundError();
    await updateSessionSettings(transaction, { ...session, ...changes }, context.clock.now());
    if (changes.locationId !== undefined && changes.locationId !== session.locationId) {
      await clearSavedPositions(transaction, sessionId);
      await context.hooks.run('sessionLocationChanging', { transaction, sessionId });
    }
  });
  await context.hooks.notifyAllNodes('sessionChanged', { sessionId });
  notifyListingsChanged(context);
}

async function notifySessionClosed(context, sessionId) {
  await context.hooks.notifyAllNodes('sessionChanged', { sessionId });
  await context.hooks.notify('sessionClosed', { sessionId });
  notifyListingsChanged(context);
}

export async function closeSession(context, sessionId) {
  await context.database.runTransaction(async (transaction) => {
    await markSessionClosed(transaction, sessionId);
    await deleteSessionParticipants(transaction, sessionId);
  });
  await notifySessionClosed(context, sessionId);
}

export async function endSession(context, user, sessionId) {
  const { session, membership } = await getVisibleSession(context, user, sessionId);
  if (membership.role !== 'host') {
    throw new ApiError('forbidden', 'Only the host can end this session.');
  }
  await closeSession(context, session.id);
}

/** Checks the session again under its lock, because a join can follow the sweep's query. */
async function markClosedIfAbandoned(transaction, sessionId, emptyCutoff) {
  await lockSession(transaction, sessionId);
  const [session] = await findAbandonedSessions(transaction, emptyCutoff, sessionId);
  if (session) await markSessionClosed(transaction, sessionId);
  return Boolean(session);
}

export async function closeAbandonedSessions(context) {
  const emptyCutoff = getTimeAfter(context.clock, -EMPTY_SESSION_TIMEOUT_MS);
  for (const { id } of await findAbandonedSessions(context.database, emptyCutoff)) {
    const isClosed = await context.database.runTransaction((transaction) =>
      markClosedIfAbandoned(transaction, id, emptyCutoff),
    );
    if (isClosed) await notifySessionClosed(context, id);
  }
}
