import {
  STREAM_TYPES,
  canControlPlayback,
  canStopStream,
  canTurnPages,
  getStreamPosition,
  getStreamUrlError,
  parseStreamUrl,
} from '#protocol/streams.js';
import { findContentItem } from '../content/queries.js';
import { ApiError } from '../platform/errors.js';
import { assertNoInputError, assertPaidTier } from '../platform/validation.js';
import { assertCanLoadContent, getPresentableContent } from './contentAccess.js';
import { findLiveStream, getPresentingSnapshot, publishPresentingChanges } from './liveState.js';
import { deleteStreams, insertStream, updateStreamPage, updateStreamPlayback } from './queries.js';

function hasScreen({ layout }, screenObjectId) {
  return layout.screens.some(({ id }) => id === screenObjectId);
}

function getStreamOfType(liveSession, screenObjectId, type) {
  const stream = findLiveStream(liveSession, screenObjectId);
  if (stream?.type !== type) throw new ApiError('not_found', `That screen shows no ${type}.`);
  return stream;
}

function assertCanStop({ state }, stream) {
  if (stream && !canStopStream(state, stream)) {
    throw new ApiError('forbidden', 'Someone else is using that screen.');
  }
}

function assertCanControlPlayback({ state }) {
  if (!canControlPlayback(state)) throw new ApiError('forbidden', 'Only a host can play a video.');
}

async function getSource(context, user, { url, contentId, confirmed }) {
  if ((url === undefined) === (contentId === undefined)) {
    throw new ApiError('invalid_request', 'payload: expected exactly one of url and contentId');
  }
  if (url !== undefined) {
    assertNoInputError(getStreamUrlError(url));
    return { type: 'video', url: parseStreamUrl(url).href, grantsAccess: false };
  }
  const { item, grantsAccess } = await getPresentableContent(context, user, {
    contentId,
    confirmed,
  });
  if (!STREAM_TYPES.includes(item.type)) {
    throw new ApiError('invalid_request', 'A screen can show a video, slides or an image.');
  }
  return { type: item.type, contentId, grantsAccess };
}

/** A session has one video at a time, because everyone hears it. A new video replaces the other. */
async function startStream(context, participant, { screenObjectId, ...request }) {
  const { liveSession, socket } = participant;
  const { user } = socket.data;
  assertCanLoadContent(participant);
  if (!hasScreen(liveSession, screenObjectId)) {
    throw new ApiError('not_found', "We couldn't find that screen.");
  }
  assertCanStop(participant, findLiveStream(liveSession, screenObjectId));
  const source = await getSource(context, user, request);
  const isVideo = source.type === 'video';
  if (isVideo) {
    assertCanControlPlayback(participant);
    assertPaidTier(user, 'Streaming');
  }

  const replacedStreamIds = getPresentingSnapshot(liveSession)
    .streams.filter(
      (stream) => stream.screenObjectId === screenObjectId || (isVideo && stream.type === 'video'),
    )
    .map(({ id }) => id);
  await context.database.runTransaction(async (transaction) => {
    await deleteStreams(transaction, replacedStreamIds);
    await insertStream(transaction, {
      ...source,
      sessionId: liveSession.id,
      screenObjectId,
      presenterId: user.id,
      now: context.clock.now(),
    });
  });
  await publishPresentingChanges(context, liveSession);
  return findLiveStream(liveSession, screenObjectId);
}

async function stopStream(context, participant, screenObjectId) {
  const stream = findLiveStream(participant.liveSession, screenObjectId);
  if (!stream) return;
  assertCanStop(participant, stream);
  await deleteStreams(context.database, [stream.id]);
  await publishPresentingChanges(context, participant.liveSession);
}

export function setStream(context, participant, { active, ...request }) {
  return active
    ? startStream(context, participant, request)
    : stopStream(context, participant, request.screenObjectId);
}

/** An omitted `isPlaying` or `positionSec` keeps the clock's current value. */
function storePlayback({ clock, database }, stream, { isPlaying, positionSec }) {
  const now = clock.now();
  const nextPositionSec = positionSec ?? getStreamPosition(stream, now.getTime());
  return updateStreamPlayback(database, stream.id, {
    isPlaying: isPlaying ?? stream.isPlaying,
    positionSec: Math.min(nextPositionSec, stream.durationSec ?? Infinity),
    now,
  });
}

export async function setPlayback(context, participant, { screenObjectId, ...changes }) {
  const { liveSession } = participant;
  assertCanControlPlayback(participant);
  await storePlayback(context, getStreamOfType(liveSession, screenObjectId, 'video'), changes);
  await publishPresentingChanges(context, liveSession);
  return findLiveStream(liveSession, screenObjectId);
}

export async function setPage(context, { liveSession, state }, { screenObjectId, pageIndex }) {
  const stream = getStreamOfType(liveSession, screenObjectId, 'slides');
  const isPresenterConnected = liveSession.participants.has(stream.presenterId);
  if (!canTurnPages(state, liveSession.session, stream, isPresenterConnected)) {
    throw new ApiError('forbidden', 'Only the presenter can change the slide.');
  }
  const item = await findContentItem(context.database, stream.contentId);
  if (!item || pageIndex >= item.pageCount) {
    throw new ApiError('invalid_request', `There is no slide ${pageIndex + 1}.`);
  }
  await updateStreamPage(context.database, stream.id, pageIndex);
  await publishPresentingChanges(context, liveSession);
}

/** Keeps a film's position in a persistent session that everyone has left. */
export async function pauseVideo(context, liveSession) {
  const stream = getPresentingSnapshot(liveSession).streams.find(({ isPlaying }) => isPlaying);
  if (stream) await storePlayback(context, stream, { isPlaying: false });
}

/** A session that was empty can load a newer version of its location, with fewer screens. */
export async function stopStreamsWithoutScreen(context, liveSession) {
  const streamIds = getPresentingSnapshot(liveSession)
    .streams.filter(({ screenObjectId }) => !hasScreen(liveSession, screenObjectId))
    .map(({ id }) => id);
  if (streamIds.length === 0) return;
  await deleteStreams(context.database, streamIds);
  await publishPresentingChanges(context, liveSession);
}
