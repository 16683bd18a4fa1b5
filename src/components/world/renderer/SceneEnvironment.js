import { useFrame } from '@react-three/fiber';
import { useEffect, useLayoutEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useWorld } from '../worldContext.js';

/** three.js divides diffuse light by π, and a layout's light values assume no such factor. */
const LIGHT_INTENSITY = Math.PI;
/** The bake compresses the sun's value by tone mapping. Unscaled, it would clip a lit model. */
const SUN_SCALE = 0.6;

/** Draws the baked scene with its fog, and lights the models that features add. */
export function SceneEnvironment({ sceneModel, lighting, accentColor, hasReflections }) {
  const { clock, cameraRig } = useWorld();
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => sceneModel.setAccentColor(accentColor), [sceneModel, accentColor]);
  useLayoutEffect(
    () => sceneModel.setReflectionsVisible(hasReflections),
    [sceneModel, hasReflections],
  );
  useLayoutEffect(() => {
    cameraRig.setOccupancyGrid(sceneModel.occupancyGrid);
    return () => cameraRig.setOccupancyGrid(null);
  }, [cameraRig, sceneModel]);
  // Disposal must follow the removal from the scene, or the next frame would upload it again.
  useEffect(() => () => sceneModel.dispose(), [sceneModel]);
  useFrame(() => sceneModel.update(isMotionReduced ? 0 : clock.timeSeconds));

  return (
    <>
      <primitive object={sceneModel.root} />
      <primitive object={sceneModel.fog} attach="fog" />
      <ambientLight color={lighting.ambientColor} intensity={LIGHT_INTENSITY} />
      <directionalLight
        color={lighting.sunColor}
        intensity={SUN_SCALE * LIGHT_INTENSITY}
        position={lighting.sunDirection}
      />
    </>
  );
}
