import { createFileUrl } from '../files/fileUrls.js';
import { ApiError } from '../platform/errors.js';
import { assertRecordingReady, getVisibleRecording } from './access.js';
import { findVisibleRecording } from './queries.js';
import { getStorageKeys, readJsonFile } from './storedFiles.js';

export const RECORDING_FILE_KIND = 'recordings';

const TRACK_FILE_PATTERN = /^(\d+)\.m4a$/;

async function getPlayableRecording(context, user, recordingId) {
  const recording = await getVisibleRecording(context, user, recordingId);
  assertRecordingReady(recording);
  return recording;
}

function addSceneUrls({ scenes }, { location, layout }) {
  const { sceneUrl, sceneSizeBytes, coverUrl } = scenes.get(location.sceneId);
  return { location: { ...location, sceneUrl, sceneSizeBytes, coverUrl }, layout };
}

/**
 * Returns the stored manifest with current URLs for its scenes and tracks.
 *
 * @param {import('../content/formatContent.js').Viewer} viewer
 */
export async function getManifest(context, viewer, recordingId) {
  const recording = await getPlayableRecording(context, viewer.user, recordingId);
  const manifest = await readJsonFile(context, getStorageKeys(recording).manifest);
  const createTrackUrl = ({ personIndex }) =>
    createFileUrl(context, viewer.tokenHash, {
      kind: RECORDING_FILE_KIND,
      resourceId: recording.id,
      fileName: `${personIndex}.m4a`,
    });
  return {
    ...manifest,
    locations: manifest.locations.map((entry) => addSceneUrls(context, entry)),
    tracks: manifest.tracks.map((track) => ({ ...track, url: createTrackUrl(track) })),
  };
}

export async function getChunkKey(context, user, recordingId, chunkIndex) {
  const recording = await getPlayableRecording(context, user, recordingId);
  const chunkKey = getStorageKeys(recording).getChunkKey(chunkIndex);
  if (await context.storage.exists(chunkKey)) return chunkKey;
  throw new ApiError('not_found', "We couldn't find that part of the recording.");
}

export async function findTrackKey({ database, storage }, user, { resourceId, fileName }) {
  const personIndex = fileName.match(TRACK_FILE_PATTERN)?.[1];
  const recording = await findVisibleRecording(database, user, resourceId);
  if (personIndex === undefined || recording?.state !== 'ready') return null;
  const trackKey = getStorageKeys(recording).getTrackKey(personIndex);
  return (await storage.exists(trackKey)) ? trackKey : null;
}
