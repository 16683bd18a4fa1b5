import { MAX_AUDIBLE_DISTANCE } from '@rotunda/protocol/voice.js';
import { playSeconds, startTestPlayback } from '../../../testing/recordingFixtures.js';
import { buildPose } from '../../../testing/worldFixtures.js';
import { DRIFT_CHECK_INTERVAL_MS, LOAD_TIMEOUT_MS } from './trackPlayer.js';
import { MAX_PLAYER_COUNT, PRELOAD_MS, RELEASE_DELAY_MS } from './trackSelection.js';
import { createVoiceMixer } from './voiceMixer.js';

const INTERVAL = { personIndex: 0, startMs: 10_000, endMs: 20_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Implements the part of expo-audio's AudioPlayer that playback uses. */
function createMockPlayer(uri, isLoaded) {
  const player = {
    uri,
    isLoaded,
    currentTime: 0,
    playing: false,
    isReleased: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    seekTo: async (seconds) => (player.currentTime = seconds),
    setPlaybackRate: (rate) => (player.playbackRate = rate),
    remove: () => {},
    release: () => (player.isReleased = true),
  };
  return player;
}

async function startMixer({ positionMs = 12_000, isLoaded = true, ...playbackOptions } = {}) {
  const fixture = await startTestPlayback({
    chunkOverrides: [{ speakingIntervals: [INTERVAL] }],
    ...playbackOptions,
  });
  const players = [];
  const mixer = createVoiceMixer(fixture.playback, ({ uri }) => {
    players.push(createMockPlayer(uri, isLoaded));
    return players.at(-1);
  });
  await fixture.playback.seekTo(positionMs);
  mixer.updatePlayers();
  return { ...fixture, mixer, players };
}

test("a speaking track plays from the timeline's position", async () => {
  const { players } = await startMixer();

  expect(players).toMatchObject([{ uri: 'track-0', playing: true, currentTime: 12, volume: 1 }]);
});

test("a track's position is relative to its startMs", async () => {
  const { playback, manifest, mixer, players } = await startMixer({ positionMs: 0 });
  playback.setManifest({ ...manifest, tracks: [{ ...manifest.tracks[0], startMs: 10_000 }] });

  await playback.seekTo(12_000);
  mixer.updatePlayers();

  expect(players[0].currentTime).toBe(2);
});

test("a blocked person's track has no player", async () => {
  const { playback, manifest, mixer, players } = await startMixer({ positionMs: 0 });
  playback.setManifest({ ...manifest, blockedPersonIndexes: [0] });

  await playback.seekTo(12_000);
  mixer.updatePlayers();

  expect(players).toEqual([]);
});

test('a track has no player long before its speaking interval', async () => {
  const { players } = await startMixer({ positionMs: INTERVAL.startMs - PRELOAD_MS - 1 });

  expect(players).toEqual([]);
});

test('a track is loaded before a speaking interval in the next chunk', async () => {
  const speakingIntervals = [{ personIndex: 0, startMs: 30_000, endMs: 35_000 }];
  const { playback, mixer, players } = await startMixer({
    positionMs: 25_000,
    chunkOverrides: [{}, { speakingIntervals }],
  });

  await playSeconds(playback, 3);
  mixer.updatePlayers();

  expect(players).toHaveLength(1);
});

test('a player is released after its speaking interval', async () => {
  const { playback, mixer, players } = await startMixer();

  await playback.seekTo(INTERVAL.endMs + RELEASE_DELAY_MS + 1);
  mixer.updatePlayers();

  expect(players[0].isReleased).toBe(true);
});

test("the volume follows the camera's distance", async () => {
  const { world, mixer, players } = await startMixer();

  world.movement.setPose(buildPose({ x: 10.5 }));
  mixer.updatePlayers();

  expect(players[0].volume).toBe(0.25);
});

test('a speaker beyond the audible distance has no player', async () => {
  const { players } = await startMixer({ poses: [{ x: MAX_AUDIBLE_DISTANCE + 1 }] });

  expect(players).toEqual([]);
});

test('only the loudest MAX_PLAYER_COUNT speakers have players', async () => {
  const poses = [{ x: 10 }, ...Array(MAX_PLAYER_COUNT).fill({ x: 1 })];
  const speakingIntervals = poses.map((_pose, personIndex) => ({ ...INTERVAL, personIndex }));

  const { players } = await startMixer({ poses, chunkOverrides: [{ speakingIntervals }] });

  expect(players.map(({ volume }) => volume)).toEqual(Array(MAX_PLAYER_COUNT).fill(1));
});

test('pausing the playback pauses a player that is buffering', async () => {
  const { playback, mixer, players } = await startMixer();
  players[0].isLoaded = false;

  playback.pause();
  mixer.updatePlayers();

  expect(players[0].playing).toBe(false);
});

test('the speed sets the playback rate', async () => {
  const { playback, mixer, players } = await startMixer();

  playback.setSpeed(1.5);
  mixer.updatePlayers();

  expect(players[0].playbackRate).toBe(1.5);
});

test('a player that has drifted is moved to the timeline', async () => {
  const { mixer, players } = await startMixer();
  players[0].currentTime = 11;

  jest.advanceTimersByTime(DRIFT_CHECK_INTERVAL_MS);
  mixer.updatePlayers();

  expect(players[0].currentTime).toBe(12);
});

test('a player that does not load is replaced', async () => {
  const { mixer, players } = await startMixer({ isLoaded: false });

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS + 1);
  mixer.updatePlayers();

  expect(players.map(({ isReleased }) => isReleased)).toEqual([true, false]);
});
