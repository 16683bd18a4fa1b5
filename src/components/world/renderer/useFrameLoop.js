import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { useEffect } from 'react';

/** A longer pause, such as time in the background, advances the world by only this much. */
const MAX_FRAME_SECONDS = 0.25;

/** Calls `world.update` on each animation frame while `isRunning`. */
export function useFrameLoop(world, isRunning) {
  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTimeMs = null;
    let requestId = requestAnimationFrame(runFrame);

    function runFrame(timeMs) {
      requestId = requestAnimationFrame(runFrame);
      const deltaSeconds = (timeMs - (previousTimeMs ?? timeMs)) / SECOND_MS;
      previousTimeMs = timeMs;
      world.update(Math.min(deltaSeconds, MAX_FRAME_SECONDS));
    }

    return () => cancelAnimationFrame(requestId);
  }, [world, isRunning]);
}
