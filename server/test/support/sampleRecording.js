import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { insertPeople } from '../../src/recordings/erasure/queries.js';
import { insertRecording, markReady, updateProgress } from '../../src/recordings/queries.js';
import { getStorageKeys, readJsonFile } from '../../src/recordings/storedFiles.js';
import { getRecording } from './testRecordings.js';

/** Released files: never regenerate them. A new format version gets a directory of its own. */
const FIXTURE_DIRECTORY = path.resolve(import.meta.dirname, '../recordings/fixtures/version1');
const FILE_PATHS = ['manifest.json.gz', 'chunks/0.json.gz', 'chunks/1.json.gz', 'tracks/1.m4a'];

/**
 * Gives `host` a ready 40-second recording of Central Plaza. Ana K and Tom B each walk and send one
 * message, and Tom B's track has a 400 Hz tone from 2 s to 5 s.
 */
export async function installSampleRecording({ context }, host, { title = 'Design review' } = {}) {
  const readyRecording = await context.database.runTransaction(async (transaction) => {
    const recording = await insertRecording(transaction, {
      sessionId: randomUUID(),
      hostId: host.id,
      nodeId: context.node.id,
      title,
      partNumber: 1,
      sceneId: 'central',
      startedAt: context.clock.now(),
    });
    const keys = getStorageKeys(recording);
    let sizeBytes = 0;
    for (const filePath of FILE_PATHS) {
      const bytes = await readFile(path.join(FIXTURE_DIRECTORY, filePath));
      await context.storage.put(`${keys.prefix}/${filePath}`, bytes);
      sizeBytes += bytes.length;
    }
    const { durationMs, people } = await readJsonFile(context, keys.manifest);
    await insertPeople(transaction, recording.id, people);
    await updateProgress(transaction, recording.id, { segmentCount: 1, durationMs, sizeBytes });
    return markReady(transaction, recording.id, sizeBytes);
  });
  return getRecording(host, readyRecording);
}
