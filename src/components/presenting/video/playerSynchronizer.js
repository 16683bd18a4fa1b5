import { getStreamPosition } from '@rotunda/protocol/streams.js';

/** A larger difference from the shared clock is corrected by seeking. */
const MAX_DRIFT_SEC = 1;
/** Between this and `MAX_DRIFT_SEC`, a playing video changes speed instead of seeking. */
const DRIFT_TOLERANCE_SEC = 0.25;
const RATE_CORRECTION = 0.05;
const MAX_SEEK_LEAD_SEC = 10;

/**
 * Returns `synchronizePlayer(stream, clock)`, which moves a player that is ready to play towards the
 * stream's position at the time of a world's `clock`.
 *
 * @param {import('expo-video').VideoPlayer} player
 */
export function createPlayerSynchronizer(player) {
  /**
   * The previous call's seek. On a slow connection a seek can take longer than `MAX_DRIFT_SEC`, and
   * would repeat forever unless the next one aimed ahead of the clock by that latency.
   */
  let previousSeek = null;

  function seek(stream, positionSec, driftSec, lastSeek) {
    const latencySec = lastSeek?.stream === stream ? lastSeek.leadSec - driftSec : 0;
    const leadSec = latencySec > 0 && latencySec <= MAX_SEEK_LEAD_SEC ? latencySec : 0;
    previousSeek = { stream, leadSec };
    player.currentTime = positionSec + leadSec;
  }

  function play(rate) {
    player.playbackRate = rate;
    player.play();
  }

  return function synchronizePlayer(stream, clock) {
    const lastSeek = previousSeek;
    previousSeek = null;
    // A live stream has no shared position: every player follows its live edge.
    if (player.isLive) {
      play(1);
      return;
    }

    const { currentTime } = player;
    const durationSec = Math.min(player.duration || Infinity, stream.durationSec ?? Infinity);
    const positionSec = Math.min(getStreamPosition(stream, clock.getServerTimeMs()), durationSec);
    const driftSec = currentTime - positionSec;
    const isWithinTolerance = Math.abs(driftSec) <= DRIFT_TOLERANCE_SEC;

    if (!stream.isPlaying || clock.rate === 0 || positionSec === durationSec) {
      player.pause();
      if (!isWithinTolerance) player.currentTime = positionSec;
    } else if (Math.abs(driftSec) > MAX_DRIFT_SEC) {
      seek(stream, positionSec, driftSec, lastSeek);
      play(clock.rate);
    } else if (currentTime < durationSec - DRIFT_TOLERANCE_SEC) {
      // At the end of the video, `play` would start it again.
      play(clock.rate * (isWithinTolerance ? 1 : 1 - Math.sign(driftSec) * RATE_CORRECTION));
    }
  };
}
