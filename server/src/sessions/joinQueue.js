/** Bounds the queries that one batch adds to the database pool's queue. */
const MAX_BATCH_SIZE = 25;

/** Removes the first entries of `queue`, up to the second entry of any user. */
function takeBatch(queue) {
  const userIds = new Set();
  for (const { join } of queue.slice(0, MAX_BATCH_SIZE)) {
    if (userIds.has(join.user.id)) break;
    userIds.add(join.user.id);
  }
  return queue.splice(0, userIds.size);
}

/**
 * Returns `enqueueJoin(context, sessionId, join)`, which resolves to the result of that join. A node
 * runs one batch at a time for each session, and the joins that arrive meanwhile form the next batch.
 *
 * @param {(context: object, sessionId: string, joins: { user: object }[]) => Promise<PromiseSettledResult[]>} runBatch
 *   Receives the joins of different users, and returns their results in the same order.
 */
export function createJoinQueue(runBatch) {
  const queuesByKey = new Map();

  async function settleBatch(context, sessionId, entries) {
    try {
      const results = await runBatch(
        context,
        sessionId,
        entries.map(({ join }) => join),
      );
      for (const [index, { status, value, reason }] of results.entries()) {
        if (status === 'fulfilled') entries[index].resolve(value);
        else entries[index].reject(reason);
      }
    } catch (error) {
      for (const { reject } of entries) reject(error);
    }
  }

  async function runQueue(context, sessionId, key, queue) {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await settleBatch(context, sessionId, takeBatch(queue));
    queuesByKey.delete(key);
  }

  return function enqueueJoin(context, sessionId, join) {
    const key = `${context.node.id}:${sessionId}`;
    const entry = { join, ...Promise.withResolvers() };
    if (queuesByKey.has(key)) queuesByKey.get(key).push(entry);
    else runQueue(context, sessionId, key, [entry]);
    return entry.promise;
  };
}
