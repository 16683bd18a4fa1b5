import { STARTED_AT, playSeconds, startTestPlayback } from '../../../testing/recordingFixtures.js';
import { buildPose, buildPositionFrame } from '../../../testing/worldFixtures.js';

const MOVE_RECORD = [5000, 'positions', buildPositionFrame([{}], [{ x: 4 }])];
const MESSAGE_RECORD = [5000, 'chat:message', { personIndex: 0, profileIndex: 0, text: 'Hello' }];
const REACTION_RECORD = [5000, 'reaction', { participantIndex: 0, reactionId: 'wave' }];

function startWithRecords(...records) {
  return startTestPlayback({ chunkOverrides: [{ records }] });
}

test('starting fetches only the first chunk', async () => {
  const { fetchChunk } = await startTestPlayback();

  expect(fetchChunk.mock.calls).toEqual([[0]]);
});

test('a seek fetches only the chunk at its target', async () => {
  const { playback, fetchChunk } = await startTestPlayback();

  await playback.seekTo(70_000);

  expect(fetchChunk.mock.calls).toEqual([[0], [2]]);
});

test('a record is applied at its offset', async () => {
  const { playback, world } = await startWithRecords(MESSAGE_RECORD);

  await playSeconds(playback, 4);
  expect(world.store.getState().messages).toEqual([]);
  await playSeconds(playback, 1);

  expect(world.store.getState().messages).toMatchObject([
    { senderName: 'Person 0', text: 'Hello' },
  ]);
});

test('a seek forward applies the skipped positions', async () => {
  const { playback, world } = await startWithRecords(MOVE_RECORD);

  await playback.seekTo(6000);

  expect(world.poses.getPose(0).x).toBeCloseTo(4);
});

test('a seek backward undoes later records', async () => {
  const { playback, world } = await startWithRecords(MOVE_RECORD, MESSAGE_RECORD);
  await playback.seekTo(6000);

  await playback.skipBy(-10_000);

  expect(world.poses.getPose(0).x).toBe(0);
  expect(world.store.getState().messages).toEqual([]);
});

test('a seek adds skipped messages to the history without replaying them or reactions', async () => {
  const { playback, world } = await startWithRecords(MESSAGE_RECORD, REACTION_RECORD);
  const handleEvent = jest.fn();
  world.subscribeToEvent('chat:message', handleEvent);
  world.subscribeToEvent('reaction', handleEvent);

  await playback.seekTo(6000);

  expect(world.store.getState().messages).toHaveLength(1);
  expect(handleEvent).not.toHaveBeenCalled();
});

test('a seek keeps the camera where it is', async () => {
  const { playback, world } = await startTestPlayback();
  world.movement.setPose(buildPose({ x: 9 }));

  await playback.seekTo(70_000);

  expect(world.movement.pose.x).toBe(9);
});

test('a late response to an earlier seek is ignored', async () => {
  const { playback, world, fetchChunk } = await startTestPlayback({
    chunkOverrides: [{}, { locationIndex: 1 }],
  });
  const secondChunk = await fetchChunk(1);
  let sendResponse;
  fetchChunk.mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
  const earlierSeek = playback.seekTo(40_000);
  await playback.seekTo(1000);

  sendResponse(secondChunk);
  await earlierSeek;

  expect(world.store.getState().location.id).toBe('first');
});

test('playback crosses a chunk boundary without buffering', async () => {
  const { playback } = await startTestPlayback();

  await playSeconds(playback, 65);

  expect(playback.state.getValue()).toMatchObject({ positionSec: 65, seekCount: 1 });
});

test('a played chunk is released', async () => {
  const { playback, fetchChunk } = await startTestPlayback();
  await playSeconds(playback, 35);

  await playback.seekTo(0);

  expect(fetchChunk.mock.calls).toEqual([[0], [1], [0]]);
});

test('playback follows a location change', async () => {
  const { playback, world } = await startTestPlayback({
    chunkOverrides: [{}, { locationIndex: 1 }],
  });

  await playSeconds(playback, 31);

  expect(world.store.getState().location.id).toBe('second');
});

test("speed scales the position and the world's server time", async () => {
  const { playback, world } = await startTestPlayback();

  playback.setSpeed(2);
  await playSeconds(playback, 3);

  expect(world.clock.getServerTimeMs()).toBe(Date.parse(STARTED_AT) + 6000);
});

test.each([
  ['paused', (playback) => playback.pause()],
  ['the scene is loading', (playback) => playback.setSceneLoaded(false)],
])('the position does not advance while %s', async (_description, stopTime) => {
  const { playback } = await startTestPlayback();

  stopTime(playback);
  await playSeconds(playback, 3);

  expect(playback.getPositionMs()).toBe(0);
});

test('playback stops at the end', async () => {
  const { playback } = await startWithRecords();

  await playSeconds(playback, 40);

  expect(playback.state.getValue()).toMatchObject({
    positionSec: 30,
    hasEnded: true,
    isPlaying: false,
  });
});

test('play restarts a recording that has ended', async () => {
  const { playback } = await startWithRecords();
  await playSeconds(playback, 40);

  playback.play();

  expect(playback.state.getValue()).toMatchObject({ positionSec: 0, isPlaying: true });
});

test('a failed prefetch is requested again at the chunk boundary', async () => {
  const { playback, fetchChunk } = await startTestPlayback();
  fetchChunk.mockRejectedValueOnce(new Error('request failed'));

  await playSeconds(playback, 35);

  expect(playback.state.getValue()).toMatchObject({ positionSec: 35, error: null });
});

test('a chunk that fails to load keeps the position for a retry', async () => {
  const { playback, fetchChunk } = await startTestPlayback();
  const error = new Error('request failed');
  fetchChunk.mockRejectedValueOnce(error);

  await playback.seekTo(70_000);
  expect(playback.state.getValue().error).toBe(error);
  await playback.loadPosition();

  expect(playback.state.getValue()).toMatchObject({ positionSec: 70, error: null });
});

test('a manifest with an erased person reloads the current chunk', async () => {
  const { playback, manifest, fetchChunk } = await startTestPlayback();

  playback.setManifest({ ...manifest, people: [] });

  expect(fetchChunk.mock.calls).toEqual([[0], [0]]);
});
