import { findBlockLists } from '../blocks/queries.js';
import { createFileUrl } from '../files/fileUrls.js';
import { ApiError } from '../platform/errors.js';
import { assertRecordingReady, getVisibleRecording } from './access.js';
import { findVisibleRecording } from './queries.js';
import { getStorageKeys, readJsonFile } from './storedFiles.js';

export const RECORDING_FILE_KIND = 'recordings';

/** A track by person index, or a logo by location index. */
const FILE_NAME_PATTERN = /^(?<index>\d{1,9})\.(?<extension>m4a|png)$/;

async function getPlayableRecording(context, user, recordingId) {
  const recording = await getVisibleRecording(context, user, recordingId);
  assertRecordingReady(recording);
  return recording;
}

/**
 * Returns the stored manifest with current URLs for its scenes, logos and tracks.
 *
 * @param {import('../content/formatContent.js').Viewer} viewer
 */
export async function getManifest(context, viewer, recordingId) {
  const recording = await getPlayableRecording(context, viewer.user, recordingId);
  const manifest = await readJsonFile(context, getStorageKeys(recording).manifest);
  const [{ blockedUserIds }] = await findBlockLists(context.database, [viewer.user.id]);

  function createUrl(fileName) {
    const file = { kind: RECORDING_FILE_KIND, resourceId: recording.id, fileName };
    return createFileUrl(context, viewer.tokenHash, file);
  }

  function addLocationUrls({ location, layout }, locationIndex) {
    const { sceneUrl, sceneSizeBytes, coverUrl } = context.scenes.get(location.sceneId);
    const logoUrl = location.logoFileName ? createUrl(`${locationIndex}.png`) : null;
    return { location: { ...location, sceneUrl, sceneSizeBytes, coverUrl, logoUrl }, layout };
  }

  return {
    ...manifest,
    blockedPersonIndexes: manifest.people
      .filter(({ userId }) => blockedUserIds.includes(userId))
      .map(({ personIndex }) => personIndex),
    locations: manifest.locations.map(addLocationUrls),
    tracks: manifest.tracks.map((track) => ({
      ...track,
      url: createUrl(`${track.personIndex}.m4a`),
    })),
  };
}

export async function getChunkKey(context, user, recordingId, chunkIndex) {
  const recording = await getPlayableRecording(context, user, recordingId);
  const chunkKey = getStorageKeys(recording).getChunkKey(chunkIndex);
  if (await context.storage.exists(chunkKey)) return chunkKey;
  throw new ApiError('not_found', "We couldn't find that part of the recording.");
}

export async function findRecordingFileKey({ database, storage }, user, { resourceId, fileName }) {
  const match = fileName.match(FILE_NAME_PATTERN);
  const recording = await findVisibleRecording(database, user, resourceId);
  if (!match || recording?.state !== 'ready') return null;
  const { index, extension } = match.groups;
  const keys = getStorageKeys(recording);
  const storageKey = extension === 'm4a' ? keys.getTrackKey(index) : keys.getLogoKey(index);
  return (await storage.exists(storageKey)) ? storageKey : null;
}
