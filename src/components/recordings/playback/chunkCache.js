/**
 * Holds the current chunk and the next one, so memory does not depend on a recording's length.
 *
 * @param {(chunkIndex: number) => Promise<import('@rotunda/protocol/recordingFormat.js').Chunk>} fetchChunk
 */
export function createChunkCache(fetchChunk) {
  const entries = new Map();

  /** Makes at most one attempt, and leaves a failure for `loadChunk` to retry. */
  function prefetchChunk(chunkIndex) {
    if (entries.has(chunkIndex)) return;
    const entry = { promise: fetchChunk(chunkIndex), chunk: null, hasFailed: false };
    entries.set(chunkIndex, entry);
    entry.promise.then(
      (chunk) => (entry.chunk = chunk),
      () => (entry.hasFailed = true),
    );
  }

  function evictOtherChunks(chunkIndex) {
    for (const index of entries.keys()) {
      if (index !== chunkIndex && index !== chunkIndex + 1) entries.delete(index);
    }
  }

  function loadChunk(chunkIndex) {
    evictOtherChunks(chunkIndex);
    if (entries.get(chunkIndex)?.hasFailed) entries.delete(chunkIndex);
    prefetchChunk(chunkIndex);
    return entries.get(chunkIndex).promise;
  }

  return {
    loadChunk,
    prefetchChunk,
    evictOtherChunks,
    findLoadedChunk: (chunkIndex) => entries.get(chunkIndex)?.chunk ?? null,
    clearChunks: () => entries.clear(),
  };
}
