import { lockRecording } from '../queries.js';
import { getStorageKeys, readJsonFile, rewriteJsonFile } from '../storedFiles.js';
import { omitMessagesFromChunk } from './filters.js';
import { markMessageRemoved } from './queries.js';

const REMOVAL_QUEUE = 'removeRecordedMessages';
const QUEUE_OPTIONS = { retryLimit: 10, retryDelay: 10, retryBackoff: true };

/** A recording that is not ready has no chunks yet, and its processing omits the messages. */
function removeMarkedMessages(context, recordingId) {
  return context.database.runTransaction(async (transaction) => {
    const recording = await lockRecording(transaction, recordingId);
    if (recording?.state !== 'ready') return;
    const keys = getStorageKeys(recording);
    const { chunkStartsMs } = await readJsonFile(context, keys.manifest);
    for (const chunkIndex of chunkStartsMs.keys()) {
      await rewriteJsonFile(context, keys.getChunkKey(chunkIndex), (chunk) =>
        omitMessagesFromChunk(chunk, recording.removedMessageIds),
      );
    }
  });
}

export function registerMessageRemoval(context) {
  const { database, hooks, jobs } = context;
  jobs.define(
    REMOVAL_QUEUE,
    ({ recordingId }) => removeMarkedMessages(context, recordingId),
    QUEUE_OPTIONS,
  );
  hooks.add('chatMessageRemoving', async ({ messageId }) => {
    for (const { id } of await markMessageRemoved(database, messageId)) {
      await jobs.enqueue(REMOVAL_QUEUE, { recordingId: id });
    }
  });
}
