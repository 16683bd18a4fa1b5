import path from 'node:path';
import { copyToStorage, withTemporaryDirectory } from '../../files/localFiles.js';
import { getImageKey } from '../../locationImages/storage.js';
import { omitMessageRecords } from '../removedMessages/filters.js';
import { getStorageKeys, readJsonFile, replaceJsonFile, writeJsonFile } from '../storedFiles.js';
import { createChunkBuilder } from './chunkBuilder.js';
import { getPacketDurationMs } from './opusPackets.js';
import { encodeTrack, openTrackWriter } from './trackWriter.js';

function groupPacketsByPerson({ voicePackets }) {
  const packets = voicePackets
    .map(([personIndex, arrivalMs, rtpTimestamp, base64]) => ({
      personIndex,
      arrivalMs,
      rtpTimestamp,
      payload: Buffer.from(base64, 'base64'),
    }))
    .filter(({ payload }) => getPacketDurationMs(payload) > 0);
  return Map.groupBy(packets, ({ personIndex }) => personIndex);
}

/** A location's own files are deleted with it, so the recording keeps a copy of each logo. */
async function copyLogos({ storage }, keys, locations) {
  for (const [locationIndex, { location }] of locations.entries()) {
    const sourceKey = location.logoFileName && getImageKey(location.id, location.logoFileName);
    if (sourceKey && (await storage.exists(sourceKey))) {
      await storage.put(keys.getLogoKey(locationIndex), await storage.getBytes(sourceKey));
    }
  }
}

/**
 * Writes a recording's chunks, tracks and final manifest, and returns the size in bytes of the first
 * two. It holds one segment and one chunk in memory.
 */
export function convertSegments(context, recording, { signal }) {
  const keys = getStorageKeys(recording);
  const trackWriters = new Map();
  const chunkStartsMs = [];
  const tracks = [];
  let sizeBytes = 0;

  const chunkBuilder = createChunkBuilder(async (chunk) => {
    sizeBytes += await writeJsonFile(context, keys.getChunkKey(chunkStartsMs.length), chunk);
    chunkStartsMs.push(chunk.startMs);
  });

  async function addVoicePackets(segment, directory) {
    for (const [personIndex, packets] of groupPacketsByPerson(segment)) {
      if (!trackWriters.has(personIndex)) {
        const filePath = path.join(directory, `${personIndex}.ogg`);
        trackWriters.set(personIndex, await openTrackWriter(filePath));
      }
      await trackWriters.get(personIndex).addPackets(packets);
    }
  }

  async function storeTrack(personIndex, { filePath, finalizeFile }) {
    const outputPath = `${filePath}.m4a`;
    tracks.push({ personIndex, ...(await finalizeFile()) });
    await encodeTrack(filePath, outputPath, { signal });
    sizeBytes += await copyToStorage(context, outputPath, keys.getTrackKey(personIndex));
  }

  async function writeFiles(directory) {
    const partialManifest = await readJsonFile(context, keys.manifest);
    for (let segmentIndex = 0; segmentIndex < recording.segmentCount; segmentIndex += 1) {
      signal.throwIfAborted();
      const segment = await readJsonFile(context, keys.getSegmentKey(segmentIndex));
      await chunkBuilder.addSegment(omitMessageRecords(segment, recording.removedMessageIds));
      await addVoicePackets(segment, directory);
    }
    await chunkBuilder.closeChunk();
    for (const [personIndex, writer] of trackWriters) await storeTrack(personIndex, writer);

    const { durationMs } = recording;
    const manifest = { ...partialManifest, durationMs, chunkStartsMs, tracks };
    await copyLogos(context, keys, manifest.locations);
    await replaceJsonFile(context, keys.manifest, manifest);
    return sizeBytes;
  }

  return withTemporaryDirectory(async (directory) => {
    try {
      return await writeFiles(directory);
    } finally {
      await Promise.allSettled(trackWriters.values().map(({ closeFile }) => closeFile()));
    }
  });
}
