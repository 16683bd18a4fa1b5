import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import {
  deleteExpiredReservations,
  findOwnAndOrphanedConnections,
  markDisconnected,
} from '../participants/queries.js';
import { changeConnections } from '../participants/service.js';
import { getTimeAfter } from '../platform/clock.js';
import { releaseEmptySessions } from './lifecycle.js';

export async function expireReservations(context) {
  await deleteExpiredReservations(context.database, context.clock.now());
  await releaseEmptySessions(context);
}

function hasSocket(context, { sessionId, userId }) {
  return context.liveSessions.get(sessionId)?.participants.has(userId) ?? false;
}

async function convertToReservation(context, connection) {
  if (hasSocket(context, connection)) return;
  const expiresAt = getTimeAfter(context.clock, RESERVATION_TIMEOUT_MS);
  await changeConnections(context, connection.sessionId, (transaction) =>
    markDisconnected(transaction, { ...connection, expiresAt }),
  );
}

/**
 * Converts connection rows without a socket to reservations. They remain when a node dies, or when
 * a participant leaves while the database is unavailable.
 */
export async function releaseStaleConnections(context) {
  const connections = await findOwnAndOrphanedConnections(context.database, context.node.id);
  for (const connection of connections.filter((candidate) => !hasSocket(context, candidate))) {
    // A join writes its row before it adds the participant, so wait for one that is in progress.
    const mutex = context.liveSessions.get(connection.sessionId)?.mutex;
    if (mutex) await mutex.runExclusive(() => convertToReservation(context, connection));
    else await convertToReservation(context, connection);
  }
}
