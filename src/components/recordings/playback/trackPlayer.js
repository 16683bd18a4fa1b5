import { SECOND_MS } from '@rotunda/protocol/limits.js';

/** A larger difference from the timeline is corrected by seeking. */
const MAX_DRIFT_MS = 300;

/**
 * Reading a player's state blocks on Android's main thread, and a seek interrupts the audio, so
 * drift is checked only this often.
 */
export const DRIFT_CHECK_INTERVAL_MS = 3 * SECOND_MS;

/** A player that stays unloaded for this long has failed, and is replaced. */
export const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** Without this, one paused track would deactivate the audio session of a video on iOS. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/**
 * Keeps one voice track at the timeline's position.
 *
 * @param {typeof import('expo-audio').createAudioPlayer} createAudioPlayer
 */
export function createTrackPlayer(createAudioPlayer, track) {
  const player = createAudioPlayer({ uri: track.url }, PLAYER_OPTIONS);
  const applied = { volume: null, rate: 0, seekCount: null };
  let checkedAtMs = Date.now();

  function applyRate(rate) {
    if (rate === applied.rate) return;
    applied.rate = rate;
    if (rate === 0) {
      player.pause();
    } else {
      player.setPlaybackRate(rate, 'high');
      player.play();
    }
  }

  function correctDrift(positionMs) {
    const expectedMs = Math.min(Math.max(positionMs, track.startMs), track.endMs) - track.startMs;
    if (Math.abs(player.currentTime * SECOND_MS - expectedMs) <= MAX_DRIFT_MS) return;
    // A seek that fails leaves the drift for the next check.
    player.seekTo(expectedMs / SECOND_MS, 0, 0).catch(() => {});
  }

  function updatePlayer({ positionMs, rate, seekCount, volume }) {
    if (volume !== applied.volume) player.volume = volume;
    applied.volume = volume;
    const trackRate = positionMs >= track.startMs && positionMs < track.endMs ? rate : 0;
    // Android reports a buffering player as not loaded, and it must still pause.
    if (trackRate === 0) applyRate(0);

    const hasChanged = seekCount !== applied.seekCount || trackRate !== applied.rate;
    const isCheckDue = hasChanged || Date.now() - checkedAtMs >= DRIFT_CHECK_INTERVAL_MS;
    if (!isCheckDue || !player.isLoaded) return;
    checkedAtMs = Date.now();
    applied.seekCount = seekCount;
    correctDrift(positionMs);
    applyRate(trackRate);
  }

  function releasePlayer() {
    player.pause();
    player.remove();
    player.release();
  }

  return {
    updatePlayer,
    releasePlayer,
    hasFailed: () => Date.now() - checkedAtMs > LOAD_TIMEOUT_MS,
  };
}
