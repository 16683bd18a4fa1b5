import { useFrame } from '@react-three/fiber';
import { useEffect, useRef } from 'react';
import { MathUtils } from 'three';
import { useCrowdRenderer } from '../avatars/useCrowdRenderer.js';

const AVATAR_INDEX = 0;
const WAVE_SECONDS = 2;
const CAMERA_DAMPING = 7;

/** The camera looks down by this slope, so that the shadow is visible. */
const CAMERA_SLOPE = 0.09;
const FRAMINGS = {
  fullBody: { targetY: 0.87, distance: 5.2 },
  upperBody: { targetY: 1.38, distance: 2.6 },
};

export const PREVIEW_CAMERA = { fov: 22, near: 1, far: 10 };

/**
 * Draws `avatar` turned to `yawRef.current`. It waves when it appears and when its outfit changes.
 *
 * @param {{ framing: keyof typeof FRAMINGS }} props
 */
export function AvatarPreviewScene({ avatarAssets, avatar, framing, yawRef, isMotionReduced }) {
  const crowd = useCrowdRenderer(avatarAssets);
  const viewRef = useRef({ ...FRAMINGS[framing] });
  const remainingWaveSecondsRef = useRef(0);

  useEffect(() => {
    crowd.setOwnAvatarIndex(AVATAR_INDEX);
    crowd.setAppearance(AVATAR_INDEX, avatar);
  }, [crowd, avatar]);

  useEffect(() => {
    remainingWaveSecondsRef.current = isMotionReduced ? 0 : WAVE_SECONDS;
  }, [avatar.outfitId, isMotionReduced]);

  function moveCamera(camera, deltaSeconds) {
    const view = viewRef.current;
    const fraction = isMotionReduced ? 1 : 1 - Math.exp(-CAMERA_DAMPING * deltaSeconds);
    view.targetY = MathUtils.lerp(view.targetY, FRAMINGS[framing].targetY, fraction);
    view.distance = MathUtils.lerp(view.distance, FRAMINGS[framing].distance, fraction);
    camera.position.set(0, view.targetY + view.distance * CAMERA_SLOPE, view.distance);
    camera.lookAt(0, view.targetY, 0);
  }

  useFrame(({ camera, clock }, deltaSeconds) => {
    moveCamera(camera, deltaSeconds);
    crowd.setClip(AVATAR_INDEX, remainingWaveSecondsRef.current > 0 ? 'wave' : 'idle');
    remainingWaveSecondsRef.current -= deltaSeconds;
    crowd.poses.set([0, 0, 0, yawRef.current]);
    crowd.update(camera, isMotionReduced ? 0 : clock.elapsedTime);
  });

  return <primitive object={crowd.root} />;
}
