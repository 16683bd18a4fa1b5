import { broadcastEvent, withLiveSession } from './liveSession.js';

const BATCH_INTERVAL_MS = 500;
const NO_CHANGES = { added: [], updated: [], removedIds: [] };

/**
 * Sends the changes to a session's list as `{ added, updated, removedIds }`. An entry of `updated`
 * holds an `id` and the changed fields, so it reveals no text to someone who lacks the item.
 *
 * @param {string} eventName
 * @param {(database: object, itemIds: string[]) => Promise<object[]>} findCounts
 */
export function createListNotifier(context, eventName, findCounts) {
  const pendingIdsBySessionId = new Map();

  function broadcastChanges(liveSession, changes, options) {
    broadcastEvent(liveSession, eventName, { ...NO_CHANGES, ...changes }, options);
  }

  /** The voter gets the counts and `ownFields` at once. The others get the counts in the next batch. */
  async function announceVote({ liveSession, socket }, itemId, ownFields) {
    const pendingIds = pendingIdsBySessionId.get(liveSession.id) ?? new Set();
    pendingIdsBySessionId.set(liveSession.id, pendingIds.add(itemId));
    const [counts] = await findCounts(context.database, [itemId]);
    socket.emit(eventName, { ...NO_CHANGES, updated: [{ ...counts, ...ownFields }] });
  }

  async function broadcastPendingCounts() {
    for (const [sessionId, itemIds] of [...pendingIdsBySessionId]) {
      pendingIdsBySessionId.delete(sessionId);
      await withLiveSession(context, sessionId, async (liveSession) =>
        broadcastChanges(liveSession, {
          updated: await findCounts(context.database, [...itemIds]),
        }),
      );
    }
  }

  context.sweeps.add(eventName, BATCH_INTERVAL_MS, broadcastPendingCounts);
  return { broadcastChanges, announceVote };
}
