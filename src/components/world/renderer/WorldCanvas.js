import { useRef } from 'react';
import { SafeCanvas } from '../../graphics/SafeCanvas.js';
import { reportFrameTime } from '../../graphics/useGraphicsQuality.js';
import { useWorld } from '../worldContext.js';
import { useIsWorldVisible } from '../worldVisibility.js';
import { useFrameLoop } from './useFrameLoop.js';

/** The GL canvas and its frame loop. It draws nothing while the world is not visible. */
export function WorldCanvas({ isFrozen, isLoaded, onError, children }) {
  const world = useWorld();
  const isVisible = useIsWorldVisible();
  const canvasState = useRef(null);

  useFrameLoop(world, isVisible && !isFrozen, {
    drawFrame(timeMs) {
      if (isLoaded) canvasState.current?.advance(timeMs);
    },
    onFrameTime(frameTimeMs) {
      if (isLoaded) reportFrameTime(frameTimeMs);
    },
  });

  return (
    <SafeCanvas
      flat
      camera={world.cameraRig.camera}
      frameloop={isVisible ? 'demand' : 'never'}
      pointerEvents="none"
      onCreated={(state) => {
        canvasState.current = state;
      }}
      onError={onError}
    >
      {children}
    </SafeCanvas>
  );
}
