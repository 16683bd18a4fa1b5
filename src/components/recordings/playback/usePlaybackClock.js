import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsScreenFocused } from '../../../global/useIsScreenFocused.js';

const TICK_INTERVAL_MS = 50;

/** A longer pause of the JavaScript thread advances the recording by only this much. */
const MAX_TICK_MS = SECOND_MS;

/**
 * Advances `playback` in real time, and pauses it when the screen or the app is hidden. It uses a
 * timer, because the world's frames stop under a full-screen video.
 */
export function usePlaybackClock(playback) {
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    let previousTimeMs = performance.now();
    const timer = setInterval(() => {
      const timeMs = performance.now();
      playback.advanceTime(Math.min(timeMs - previousTimeMs, MAX_TICK_MS));
      previousTimeMs = timeMs;
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playback]);

  useEffect(() => {
    if (!isFocused) playback.pause();
  }, [playback, isFocused]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') playback.pause();
    });
    return () => subscription.remove();
  }, [playback]);
}
