import { SECOND_MS } from '@rotunda/protocol/limits.js';

/** A longer pause, such as time in the background, advances the world by only this much. */
const MAX_FRAME_SECONDS = 0.25;

/** Halves the rate of a 120 Hz display, and leaves 60 and 90 Hz unchanged. */
const MIN_FRAME_INTERVAL_MS = 10;

/** Every third frame of a 60 Hz display, which keeps breathing and talking fluid. */
const IDLE_FRAME_INTERVAL_MS = 45;

/** Returns `updateWorld(timeMs)`, which updates `world` by the time since its previous call. */
export function createWorldUpdater(world) {
  let previousTimeMs = null;
  return function updateWorld(timeMs) {
    const deltaSeconds = (timeMs - (previousTimeMs ?? timeMs)) / SECOND_MS;
    previousTimeMs = timeMs;
    world.update(Math.min(deltaSeconds, MAX_FRAME_SECONDS));
  };
}

/**
 * Updates and draws `world` on each animation frame, or at a lower rate while it is idle. Returns
 * the function that stops it.
 *
 * @param {object} callbacks
 * @param {(timeMs: number) => void} callbacks.drawFrame
 * @param {(frameTimeMs: number) => void} callbacks.onFrameTime Receives the time from each drawn
 *   frame to the next animation frame, which the idle rate does not affect.
 */
export function startFrameLoop(world, { drawFrame, onFrameTime }) {
  const updateWorld = createWorldUpdater(world);
  let drawTimeMs = -Infinity;
  let isFrameDrawn = false;
  let requestId = requestAnimationFrame(runFrame);

  function runFrame(timeMs) {
    requestId = requestAnimationFrame(runFrame);
    const elapsedMs = timeMs - drawTimeMs;
    if (isFrameDrawn) onFrameTime(elapsedMs);
    isFrameDrawn = elapsedMs >= (world.isIdle() ? IDLE_FRAME_INTERVAL_MS : MIN_FRAME_INTERVAL_MS);
    if (!isFrameDrawn) return;

    drawTimeMs = timeMs;
    updateWorld(timeMs);
    drawFrame(timeMs);
  }

  return () => cancelAnimationFrame(requestId);
}
