import { lockSession } from '../sessions/queries.js';
import { refreshSessionState } from './queries.js';

/** The resources whose lists show a participant count or depend on a session's state. */
const LISTING_RESOURCES = ['sessions', 'locations', 'events'];

export function notifyListingsChanged({ changes }) {
  changes.notifyEveryone(LISTING_RESOURCES);
}

/**
 * Runs `callback(transaction, sessionRow)` under the session's row lock, then updates the session's
 * state from its connections.
 */
export async function changeConnections(context, sessionId, callback) {
  const result = await context.database.runTransaction(async (transaction) => {
    const value = await callback(transaction, await lockSession(transaction, sessionId));
    await refreshSessionState(transaction, sessionId, context.clock.now());
    return value;
  });
  // A participant sees no list, and gets this notification for their own departure.
  context.changes.notifyNonParticipants(LISTING_RESOURCES);
  return result;
}
