import { isDeepStrictEqual } from 'node:util';
import { OBJECT_SERVER_EVENTS, getContentCost } from '#protocol/placedObjects.js';
import { STREAM_SERVER_EVENTS } from '#protocol/streams.js';
import { broadcastEvent } from '../liveSessions/liveSession.js';
import { findPlacedObjects, findStreams } from './queries.js';

/** For each live session, the rows as its participants last received them. */
const statesByLiveSession = new WeakMap();

/** @returns {import('#protocol/placedObjects.js').PlacedObject} */
function formatPlacedObject(row) {
  const { id, contentId, placedById, x, y, z, yaw, scale } = row;
  return { id, contentId, placedById, x, y, z, yaw, scale, cost: getContentCost(row) };
}

function isTrustedUrl({ streamTrustedHosts }, url) {
  const { host, hostname } = new URL(url);
  return streamTrustedHosts.some((entry) => [host, hostname].includes(entry.toLowerCase()));
}

/** @returns {import('#protocol/streams.js').Stream} */
function formatStream(config, { grantsAccess, positionAt, ...row }) {
  return {
    ...row,
    active: true,
    isTrusted: row.url === null || isTrustedUrl(config, row.url),
    positionAtMs: positionAt.getTime(),
  };
}

/**
 * Returns the snapshot keys `placedObjects` and `streams`, which are the same for everyone. They
 * hold no title or file URL, because a participant may be unable to read an item.
 */
export function getPresentingSnapshot(liveSession) {
  return statesByLiveSession.get(liveSession);
}

export async function loadPresentingState({ config, database }, liveSession) {
  const objectRows = await findPlacedObjects(database, liveSession.id);
  const streamRows = await findStreams(database, liveSession.id);
  statesByLiveSession.set(liveSession, {
    placedObjects: objectRows.map(formatPlacedObject),
    streams: streamRows.map((row) => formatStream(config, row)),
  });
}

function diffRecords(previousRecords, records) {
  return {
    updated: records.filter(
      (record) => !previousRecords.some((previous) => isDeepStrictEqual(previous, record)),
    ),
    removed: previousRecords.filter((previous) => !records.some(({ id }) => id === previous.id)),
  };
}

/** Reloads the rows and broadcasts what changed. The caller holds the session's mutex. */
export async function publishPresentingChanges(context, liveSession) {
  const previousState = getPresentingSnapshot(liveSession);
  await loadPresentingState(context, liveSession);
  const state = getPresentingSnapshot(liveSession);

  const objectChanges = diffRecords(previousState.placedObjects, state.placedObjects);
  if (objectChanges.updated.length + objectChanges.removed.length > 0) {
    broadcastEvent(liveSession, OBJECT_SERVER_EVENTS.changed, {
      updated: objectChanges.updated,
      removedIds: objectChanges.removed.map(({ id }) => id),
    });
  }

  const streamChanges = diffRecords(previousState.streams, state.streams);
  const endedStreams = streamChanges.removed
    .filter(({ screenObjectId }) => !findLiveStream(liveSession, screenObjectId))
    .map(({ sessionId, screenObjectId }) => ({ sessionId, screenObjectId, active: false }));
  for (const stream of [...endedStreams, ...streamChanges.updated]) {
    broadcastEvent(liveSession, STREAM_SERVER_EVENTS.state, stream);
  }
}

export function findLiveStream(liveSession, screenObjectId) {
  const { streams } = getPresentingSnapshot(liveSession);
  return streams.find((stream) => stream.screenObjectId === screenObjectId) ?? null;
}
