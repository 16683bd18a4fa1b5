import { POSITION_TICK_MS } from '@rotunda/protocol/limits.js';
import { useEffect, useEffectEvent } from 'react';
import { createWorldUpdater, startFrameLoop } from './frameLoop.js';

/** Runs `startFrameLoop` while `isRunning`. */
export function useFrameLoop(world, isRunning, callbacks) {
  const drawFrame = useEffectEvent(callbacks.drawFrame);
  const onFrameTime = useEffectEvent(callbacks.onFrameTime);
  useEffect(
    () => (isRunning ? startFrameLoop(world, { drawFrame, onFrameTime }) : undefined),
    [world, isRunning],
  );
}

/** Updates a world that nothing draws once a position tick, for walking and spatial voice. */
export function useSimulationTimer(world, isRunning) {
  useEffect(() => {
    if (!isRunning) return undefined;
    const updateWorld = createWorldUpdater(world);
    const timer = setInterval(() => updateWorld(performance.now()), POSITION_TICK_MS);
    return () => clearInterval(timer);
  }, [world, isRunning]);
}
