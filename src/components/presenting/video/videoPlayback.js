import { useSyncExternalStore } from 'react';
import { createObservableValue } from '../../../data/observableValue.js';
import { useWorld } from '../../world/worldContext.js';

/**
 * What a world's StreamVideoPlayer shares with the views of its video. It holds a native object, so
 * it stays outside the world's store.
 *
 * @typedef {object} VideoPlayback
 * @property {'ready' | 'buffering' | keyof typeof import('../statusMessages.js').STATUS_MESSAGES} status
 * @property {import('expo-video').VideoPlayer | null} player
 * @property {string} [playerKey] Changes with `player`, so that a retry also gets a new view.
 * @property {boolean} [isLive] Known once the video has loaded, like `durationSec`.
 * @property {number} [durationSec]
 * @property {() => void} [retry]
 */

/** @type {VideoPlayback} */
export const NO_PLAYBACK = { status: 'loading', player: null };

const playbacksByWorld = new WeakMap();

export function getPlaybackObservable(world) {
  if (!playbacksByWorld.has(world)) playbacksByWorld.set(world, createObservableValue(NO_PLAYBACK));
  return playbacksByWorld.get(world);
}

/** @returns {VideoPlayback} */
export function useVideoPlayback() {
  const { subscribe, getValue } = getPlaybackObservable(useWorld());
  return useSyncExternalStore(subscribe, getValue);
}

export function hasVideoPicture(status) {
  return status === 'ready' || status === 'buffering';
}
