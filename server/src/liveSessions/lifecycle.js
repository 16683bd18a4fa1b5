import { findLeases } from '../cluster/queries.js';
import { acquireLease } from '../cluster/service.js';
import { findLocation } from '../locations/queries.js';
import { getLayout } from '../locations/service.js';
import { adoptPublishedVersion, findParticipants } from '../participants/queries.js';
import { ApiError } from '../platform/errors.js';
import { findSession } from '../sessions/queries.js';
import { assertNodeAvailable } from '../sessions/reservations.js';
import { removeLiveParticipant } from './leaveSession.js';
import { createLiveSession, withLiveSession } from './liveSession.js';

/** Replaces the session row, the location and the layout together. */
export async function applySessionRow(context, liveSession, session) {
  const location = await findLocation(
    context.database,
    session.locationId,
    session.locationVersion,
  );
  Object.assign(liveSession, { session, location, layout: getLayout(context, location) });
}

async function loadLiveSession(context, liveSession) {
  assertNodeAvailable(context);
  const lease = await acquireLease(context, liveSession.id);
  if (lease.nodeId !== context.node.id) {
    throw new ApiError('unavailable', 'This session has moved to another server. Join again.');
  }
  liveSession.epoch = lease.epoch;
  await adoptPublishedVersion(context.database, liveSession.id);
  await applySessionRow(context, liveSession, await findSession(context.database, liveSession.id));
  await context.hooks.run('liveSessionLoaded', { liveSession });
}

/** Like `withLiveSession`, and first loads the session on this node if it is not live. */
export async function withLoadedSession(context, sessionId, callback) {
  const { liveSessions } = context;
  if (!liveSessions.has(sessionId)) liveSessions.set(sessionId, createLiveSession(sessionId));
  const liveSession = liveSessions.get(sessionId);

  return liveSession.mutex.runExclusive(async () => {
    const wasReleased = liveSessions.get(sessionId) !== liveSession;
    if (wasReleased) return withLoadedSession(context, sessionId, callback);
    try {
      if (liveSession.session === null) await loadLiveSession(context, liveSession);
    } catch (error) {
      liveSessions.delete(sessionId);
      throw error;
    }
    return callback(liveSession);
  });
}

/**
 * Removes a session from this node's memory. The caller holds its mutex. Unless the session is
 * closed, its participants are disconnected with a reservation, so the app resumes on the next owner.
 *
 * @param {'empty' | 'closed' | 'leaseLost' | 'shutdown'} reason
 */
export async function releaseLiveSession(context, liveSession, reason) {
  for (const participant of [...liveSession.participants.values()]) {
    await removeLiveParticipant(
      context,
      participant,
      reason === 'closed' ? 'ended' : 'disconnected',
    );
    if (reason !== 'closed') participant.socket.disconnect(true);
  }
  await context.hooks.notify('liveSessionReleased', { liveSession, reason });
  context.liveSessions.delete(liveSession.id);
}

/** Runs `callback(liveSession)` for each live session of this node, under its mutex. */
export function withEachLiveSession(context, callback) {
  const sessionIds = [...context.liveSessions.keys()];
  return Promise.all(sessionIds.map((sessionId) => withLiveSession(context, sessionId, callback)));
}

export function releaseAllLiveSessions(context) {
  return withEachLiveSession(context, (liveSession) =>
    releaseLiveSession(context, liveSession, 'shutdown'),
  );
}

/** Releases the sessions that nobody is connected to or can resume. */
export function releaseEmptySessions(context) {
  return withEachLiveSession(context, async (liveSession) => {
    if (liveSession.participants.size > 0) return;
    const rows = await findParticipants(context.database, liveSession.id, context.clock.now());
    if (rows.length === 0) await releaseLiveSession(context, liveSession, 'empty');
  });
}

/** A node gives a session up only when it sees a higher epoch, never because it cannot renew. */
export async function releaseLostSessions(context) {
  for (const lease of await findLeases(context.database, [...context.liveSessions.keys()])) {
    await withLiveSession(context, lease.sessionId, async (liveSession) => {
      if (lease.epoch > liveSession.epoch) {
        await releaseLiveSession(context, liveSession, 'leaseLost');
      }
    });
  }
}
