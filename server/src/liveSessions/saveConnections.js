import { MAX_PARTICIPANTS } from '#protocol/limits.js';
import {
  findParticipantAccess,
  findParticipants,
  insertConnectedMembers,
  markConnected,
} from '../participants/queries.js';
import { changeConnections } from '../participants/service.js';
import { createSessionNotFoundError, getRole, isWithinSessionScope } from '../sessions/access.js';
import { findSession } from '../sessions/queries.js';

const PARTICIPANT_INDEXES = Array.from({ length: MAX_PARTICIPANTS }, (_, index) => index);

/** A resuming participant keeps their index. Returns undefined when every index is in use. */
function chooseParticipantIndex(rows, ownRow) {
  const usedIndexes = new Set(
    rows.filter((row) => row !== ownRow).map((row) => row.participantIndex),
  );
  return [ownRow.participantIndex ?? 0, ...PARTICIPANT_INDEXES].find(
    (index) => !usedIndexes.has(index),
  );
}

/** Checks access under the row lock, because a kick or role change can follow the REST join. */
async function admitUsers(transaction, sessionId, users, now) {
  const session = await findSession(transaction, sessionId);
  const rows = await findParticipants(transaction, sessionId, now);
  const accessRows = await findParticipantAccess(transaction, sessionId);

  const connections = [];
  for (const user of users) {
    const row = rows.find(({ userId }) => userId === user.id);
    const access = accessRows.find(({ userId }) => userId === user.id);
    if (!row || !access || access.isBanned || !isWithinSessionScope(user, session)) continue;
    const participantIndex = chooseParticipantIndex(rows, row);
    if (participantIndex === undefined) continue;

    row.participantIndex = participantIndex;
    connections.push({
      ...row,
      role: getRole(user, session, access.role),
      joinedAt: row.joinedAt ?? now,
      isResumed: row.joinedAt !== null,
    });
  }
  return connections;
}

/**
 * Converts the reservations of `users` to connections in one transaction. The result omits each user
 * who may not join.
 *
 * @returns {Promise<{ userId: string, participantIndex: number, role: string, joinedAt: Date, isResumed: boolean, position: object | null, seatId: string | null }[]>}
 */
export function saveConnections(context, sessionId, users) {
  return changeConnections(context, sessionId, async (transaction, session) => {
    if (!session || session.state === 'closed') throw createSessionNotFoundError();
    const now = context.clock.now();
    const connections = await admitUsers(transaction, sessionId, users, now);
    await markConnected(transaction, { sessionId, nodeId: context.node.id, connections, now });
    if (session.kind !== 'hostless') {
      await insertConnectedMembers(transaction, sessionId, connections);
    }
    return connections;
  });
}
