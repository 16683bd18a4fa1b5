import { findLogoItem } from '../../locationImages/storage.js';
import { updateNotificationTitles } from '../../notifications/queries.js';
import { eraseNames } from '../../users/eraseNames.js';
import { findUser } from '../../users/queries.js';
import { notifyRecordingLists } from '../notifications.js';
import {
  deleteRecordingRow,
  findHostedRecordings,
  lockRecording,
  updateDetails,
} from '../queries.js';
import { getStorageKeys, readJsonFile, replaceJsonFile, rewriteJsonFile } from '../storedFiles.js';
import { eraseFromChunk, eraseFromManifest, eraseFromSegment } from './filters.js';
import { findPerson, findRecordingIdsByPerson, markPersonErased } from './queries.js';

async function eraseFromChunks(context, keys, chunkCount, person) {
  // A node that was killed after processing can have left the segments.
  await context.storage.deleteAll(keys.segmentPrefix);
  await context.storage.delete(keys.getTrackKey(person.personIndex));
  for (let index = 0; index < chunkCount; index += 1) {
    await rewriteJsonFile(context, keys.getChunkKey(index), (chunk) =>
      eraseFromChunk(chunk, person),
    );
  }
}

async function eraseFromSegments(context, keys, segmentCount, person) {
  // A failed job can have left part of its output, and a failed write one uncommitted segment.
  await context.storage.deleteAll(keys.chunkPrefix);
  await context.storage.deleteAll(keys.trackPrefix);
  await context.storage.delete(keys.getSegmentKey(segmentCount));
  for (let index = 0; index < segmentCount; index += 1) {
    await rewriteJsonFile(context, keys.getSegmentKey(index), (segment) =>
      eraseFromSegment(segment, person),
    );
  }
}

/**
 * Deletes the copy of each logo whose image is the user's or is deleted, and clears it in
 * `manifest`. An earlier step of the erasure deletes the user's images.
 */
async function eraseLogos({ storage }, transaction, keys, manifest, userId) {
  for (const [locationIndex, { location }] of manifest.locations.entries()) {
    if (!location.logoFileName) continue;
    const item = await findLogoItem(transaction, location.logoFileName);
    if (item && item.ownerId !== userId) continue;
    await storage.delete(keys.getLogoKey(locationIndex));
    location.logoFileName = null;
  }
}

/** Returns the person with every name that they had in the recording. */
async function eraseFromFiles(context, transaction, recording, { personIndex, user }) {
  const keys = getStorageKeys(recording);
  if (recording.segmentCount === 0) {
    await context.storage.deleteAll(keys.prefix);
    return { personIndex, profiles: [user] };
  }

  const manifest = await readJsonFile(context, keys.manifest);
  const recordedPerson = manifest.people.find((entry) => entry.personIndex === personIndex);
  const person = { personIndex, profiles: [user, ...(recordedPerson?.profiles ?? [])] };
  if (recording.state === 'ready') {
    await eraseFromChunks(context, keys, manifest.chunkStartsMs.length, person);
  } else {
    await eraseFromSegments(context, keys, recording.segmentCount, person);
  }
  await eraseLogos(context, transaction, keys, manifest, user.id);
  await replaceJsonFile(context, keys.manifest, eraseFromManifest(manifest, person));
  return person;
}

/**
 * Erases a user's id, name, movement, chat, voice and logos from a recording in any state. The row
 * that links them to it goes last, so a failed call can be repeated.
 */
export async function removeParticipant(context, recordingId, userId) {
  const changedRecording = await context.database.runTransaction(async (transaction) => {
    const recording = await lockRecording(transaction, recordingId);
    const row = await findPerson(transaction, recordingId, userId);
    if (!row) return null;

    const { personIndex } = row;
    const user = await findUser(transaction, userId);
    const person = await eraseFromFiles(context, transaction, recording, { personIndex, user });
    const title = eraseNames(recording.title, person);
    if (title !== recording.title) {
      await updateDetails(transaction, recordingId, { title });
      await updateNotificationTitles(transaction, recordingId, title);
    }
    await markPersonErased(transaction, recordingId, personIndex);
    return recording;
  });
  if (changedRecording) notifyRecordingLists(context, changedRecording);
}

/** Deletes a recording without a permission check. The row goes last, so a failure can be retried. */
export async function eraseRecording(context, recording) {
  await context.database.runTransaction(async (transaction) => {
    await lockRecording(transaction, recording.id);
    await context.storage.deleteAll(getStorageKeys(recording).prefix);
    await deleteRecordingRow(transaction, recording.id);
  });
  notifyRecordingLists(context, recording);
}

export async function eraseUserFromRecordings(context, userId) {
  for (const recording of await findHostedRecordings(context.database, userId)) {
    await eraseRecording(context, recording);
  }
  for (const recordingId of await findRecordingIdsByPerson(context.database, userId)) {
    await removeParticipant(context, recordingId, userId);
  }
}
