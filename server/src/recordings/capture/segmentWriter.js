import { Mutex, Semaphore } from 'async-mutex';
import { OBJECT_SERVER_EVENTS } from '#protocol/placedObjects.js';
import { RECORDING_FORMAT_VERSION } from '#protocol/recordingFormat.js';
import { STREAM_SERVER_EVENTS } from '#protocol/streams.js';
import { findLogoItem } from '../../locationImages/storage.js';
import { insertContents } from '../contents/queries.js';
import { eraseFromManifest, eraseFromSegment } from '../erasure/filters.js';
import { findErasedPersonIndexes, insertPeople } from '../erasure/queries.js';
import { lockRecording, updateProgress } from '../queries.js';
import { getStorageKeys, readJsonFile, replaceJsonFile, writeJsonFile } from '../storedFiles.js';

/** A write holds a pool connection, so stalled storage must not be able to take all of them. */
export const MAX_CONCURRENT_WRITE_COUNT = 4;
const semaphoresByDatabase = new WeakMap();

function runWriteTransaction({ database }, callback) {
  if (!semaphoresByDatabase.has(database)) {
    semaphoresByDatabase.set(database, new Semaphore(MAX_CONCURRENT_WRITE_COUNT));
  }
  return semaphoresByDatabase.get(database).runExclusive(() => database.runTransaction(callback));
}

function listContentIds({ snapshot, records }, locations) {
  const { layout } = locations[snapshot.locationIndex];
  const uses = [...layout.objects, ...snapshot.placedObjects, ...snapshot.streams];
  for (const [, eventName, payload] of records) {
    if (eventName === OBJECT_SERVER_EVENTS.changed) uses.push(...payload.updated);
    if (eventName === STREAM_SERVER_EVENTS.state) uses.push(payload);
  }
  return uses.map(({ contentId }) => contentId).filter(Boolean);
}

/** An uploader's erasure must reach the recording's copy of their logo. */
async function addLogoUploaders(database, registry) {
  for (const { location } of registry.locations) {
    if (!location.logoFileName) continue;
    const item = await findLogoItem(database, location.logoFileName);
    if (item) registry.addPerson(item.ownerId);
  }
}

/**
 * Writes a recording's segments in order. A segment stays queued until its write has committed.
 *
 * @param {{ registry: object, getLocationOrgId: () => string | null }} options
 */
export function createSegmentWriter(context, recording, { registry, getLocationOrgId }) {
  const keys = getStorageKeys(recording);
  const mutex = new Mutex();
  const pendingSegments = [];
  let segmentCount = 0;
  let sizeBytes = 0;
  let savedChangeCount = 0;

  /** Copies the lists, because the registry can grow while the write is awaited. */
  function createManifest() {
    return {
      version: RECORDING_FORMAT_VERSION,
      startedAt: recording.startedAt,
      people: [...registry.people],
      locations: [...registry.locations],
      tracks: [],
    };
  }

  async function writeManifest(manifest, erasedPeople) {
    // The registry has no name for a location's absent owner, so it cannot repeat their erasure.
    if (erasedPeople.length > 0 && segmentCount > 0) {
      const { locations: storedLocations } = await readJsonFile(context, keys.manifest);
      manifest.locations.splice(0, storedLocations.length, ...storedLocations);
    }
    await replaceJsonFile(context, keys.manifest, erasedPeople.reduce(eraseFromManifest, manifest));
  }

  /** Returns the segment's stored size in bytes. */
  async function writeSegment(transaction, segment, hasManifestChanged) {
    const current = await lockRecording(transaction, recording.id);
    // The recording was deleted, or another node considered this one dead and finished it.
    if (current?.state !== 'recording') {
      throw new Error(`state must be "recording" to write a segment, received ${current?.state}`);
    }
    if (hasManifestChanged) await addLogoUploaders(transaction, registry);
    const manifest = createManifest();
    if (hasManifestChanged) await insertPeople(transaction, recording.id, manifest.people);
    await insertContents(transaction, recording.id, listContentIds(segment, manifest.locations));
    const erasedIndexes = await findErasedPersonIndexes(transaction, recording.id);
    const erasedPeople = erasedIndexes.map((personIndex) => registry.people[personIndex]);

    if (hasManifestChanged) await writeManifest(manifest, erasedPeople);
    const segmentSizeBytes = await writeJsonFile(
      context,
      keys.getSegmentKey(segmentCount),
      erasedPeople.reduce(eraseFromSegment, segment),
    );
    await updateProgress(transaction, recording.id, {
      segmentCount: segmentCount + 1,
      durationMs: segment.endMs,
      sizeBytes: sizeBytes + segmentSizeBytes,
      locationOrgId: getLocationOrgId(),
    });
    return segmentSizeBytes;
  }

  async function writePendingSegments() {
    while (pendingSegments.length > 0) {
      const changeCount = registry.getChangeCount();
      sizeBytes += await runWriteTransaction(context, (transaction) =>
        writeSegment(transaction, pendingSegments[0], changeCount !== savedChangeCount),
      );
      savedChangeCount = changeCount;
      segmentCount += 1;
      pendingSegments.shift();
    }
  }

  return {
    enqueueSegment: (segment) => pendingSegments.push(segment),
    flushSegments: () => mutex.runExclusive(writePendingSegments),
    getPendingCount: () => pendingSegments.length,
  };
}
