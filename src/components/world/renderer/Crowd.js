import { useFrame } from '@react-three/fiber';
import { useLayoutEffect, useMemo } from 'react';
import { useCrowdRenderer } from '../../avatars/useCrowdRenderer.js';
import { createCrowdController } from '../simulation/crowdController.js';
import { useWorld } from '../worldContext.js';

/** Draws the participants and the AI characters. */
export function Crowd({ avatarAssets, lighting, maxVisibleCount }) {
  const world = useWorld();
  const crowd = useCrowdRenderer(avatarAssets);
  const controller = useMemo(() => createCrowdController(world, crowd), [world, crowd]);

  useLayoutEffect(() => {
    crowd.setLighting(lighting);
    crowd.setMaxVisibleCount(maxVisibleCount);
  }, [crowd, lighting, maxVisibleCount]);
  useFrame(controller.update);

  return <primitive object={crowd.root} />;
}
