import { createPlayerSynchronizer } from './playerSynchronizer.js';

/** By default the stream starts at the server time 0, so its position equals `timeSec`. */
function setUpPlayer({ rate = 1, stream: streamOverrides, ...playerOverrides }) {
  const player = {
    duration: 60,
    playing: false,
    play: () => Object.assign(player, { playing: true }),
    pause: () => Object.assign(player, { playing: false }),
    ...playerOverrides,
  };
  const stream = {
    isPlaying: true,
    positionSec: 0,
    positionAtMs: 0,
    durationSec: null,
    ...streamOverrides,
  };
  const synchronizePlayer = createPlayerSynchronizer(player);

  function synchronizeAt(timeSec) {
    synchronizePlayer(stream, { rate, getServerTimeMs: () => timeSec * 1000 });
  }

  return { player, synchronizeAt };
}

test.each([18.9, 21.1])('seeks from %d s, which is over 1 s from the clock', (currentTime) => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime });

  synchronizeAt(20);

  expect(player).toMatchObject({ currentTime: 20, playing: true });
});

test.each([
  [19.3, 1.05],
  [20.1, 1],
  [20.7, 0.95],
])('plays from %d s at a rate of %d without seeking', (currentTime, playbackRate) => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime });

  synchronizeAt(20);

  expect(player).toMatchObject({ currentTime, playbackRate });
});

test('seeks ahead of the clock by the latency of the previous seek', () => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 0 });
  synchronizeAt(20);

  synchronizeAt(23);

  expect(player.currentTime).toBe(26);
});

test("pauses at a paused stream's position", () => {
  const stream = { isPlaying: false, positionSec: 5 };
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 5.6, playing: true, stream });

  synchronizeAt(20);

  expect(player).toMatchObject({ currentTime: 5, playing: false });
});

test('does not restart a video that has ended', () => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 60 });

  synchronizeAt(90);

  expect(player).toMatchObject({ currentTime: 60, playing: false });
});

test('does not seek in a live stream', () => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 3, isLive: true });

  synchronizeAt(20);

  expect(player).toMatchObject({ currentTime: 3, playing: true });
});

test("plays at the rate of the world's clock", () => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 20, rate: 2 });

  synchronizeAt(20);

  expect(player.playbackRate).toBe(2);
});

test("pauses when the rate of the world's clock is 0", () => {
  const { player, synchronizeAt } = setUpPlayer({ currentTime: 20, playing: true, rate: 0 });

  synchronizeAt(20);

  expect(player.playing).toBe(false);
});
