import { useFrame } from '@react-three/fiber';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Draws and animates a `useContentModel` model inside a Canvas, and frees it on unmount.
 *
 * @param {{ model: import('./contentModel.js').ContentModel, getTimeSeconds?: () => number }} props
 *   Without `getTimeSeconds`, the animation follows the canvas's clock.
 */
export function AnimatedModel({ model, getTimeSeconds }) {
  const isMotionReduced = useReducedMotion();
  useEffect(() => () => model.dispose(), [model]);
  useFrame(({ clock }) =>
    model.setTime(isMotionReduced ? 0 : (getTimeSeconds?.() ?? clock.elapsedTime)),
  );
  return <primitive object={model.root} />;
}
