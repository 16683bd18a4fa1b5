import { connectParticipants } from './connectParticipants.js';
import { removeLiveParticipant } from './leaveSession.js';
import { withLoadedSession } from './lifecycle.js';
import { sendSnapshot } from './snapshot.js';

/** Bounds the queries that one batch adds to the database pool's queue. */
const MAX_BATCH_SIZE = 25;

/** Returns false when the socket was not admitted. */
async function acknowledgeJoin(context, { socket, acknowledge }) {
  if (!socket.data.participant) return false;
  await sendSnapshot(context, socket.data.participant, acknowledge);
  return true;
}

/** Returns the settled result of `acknowledgeJoin` for each join. */
async function runBatch(context, liveSession, joins) {
  const newSockets = joins.map(({ socket }) => socket).filter(({ data }) => !data.participant);
  if (newSockets.length > 0) await connectParticipants(context, liveSession, newSockets);
  const results = await Promise.allSettled(joins.map((join) => acknowledgeJoin(context, join)));

  for (const { disconnected, data } of newSockets) {
    if (disconnected && data.participant)
      await removeLiveParticipant(context, data.participant, 'disconnected');
  }
  return results;
}

function canAddJoin({ joins }, socket) {
  const hasSameUser = joins.some((join) => join.socket.data.user.id === socket.data.user.id);
  return joins.length < MAX_BATCH_SIZE && !hasSameUser;
}

/** The joins that wait for a session's mutex run as a batch, with one transaction and one broadcast. */
export function createJoinQueue(context) {
  const waitingBatchesBySessionId = new Map();

  function startBatch(sessionId) {
    const batch = { joins: [], resultsPromise: null };
    function closeBatch() {
      if (waitingBatchesBySessionId.get(sessionId) === batch)
        waitingBatchesBySessionId.delete(sessionId);
    }

    waitingBatchesBySessionId.set(sessionId, batch);
    batch.resultsPromise = withLoadedSession(context, sessionId, (liveSession) => {
      closeBatch();
      return runBatch(context, liveSession, batch.joins);
    }).finally(closeBatch);
    return batch;
  }

  /** Calls `acknowledge` with the snapshot and returns true, or returns false if the user may not join. */
  async function runJoin(sessionId, socket, acknowledge) {
    const waitingBatch = waitingBatchesBySessionId.get(sessionId);
    const batch =
      waitingBatch && canAddJoin(waitingBatch, socket) ? waitingBatch : startBatch(sessionId);
    const joinIndex = batch.joins.length;
    batch.joins.push({ socket, acknowledge });

    const result = (await batch.resultsPromise)[joinIndex];
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  }

  return { runJoin };
}
