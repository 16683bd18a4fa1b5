import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds the result of `createPlayback`. */
export const PlaybackContext = createContext(null);

export function usePlayback() {
  return useContext(PlaybackContext);
}

/** @param {(state: import('./playback.js').PlaybackState) => unknown} [selector] */
export function usePlaybackState(selector = (playbackState) => playbackState) {
  const { state } = usePlayback();
  return useSyncExternalStore(state.subscribe, () => selector(state.getValue()));
}
