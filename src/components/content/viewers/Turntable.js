import { useFrame, useThree } from '@react-three/fiber';
import { useLayoutEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MathUtils } from 'three';
import { colors } from '../../../global/theme.js';
import { AnimatedModel } from '../AnimatedModel.js';

const FIELD_OF_VIEW_DEGREES = 30;
const CAMERA_PITCH = 0.3;
const FRAME_MARGIN = 1.1;
const RADIANS_PER_SECOND = 0.5;
const AMBIENT_INTENSITY = 1.5;
const KEY_LIGHT = { intensity: 2, position: [-2, 4, 3] };
const BASE_OPACITY = 0.14;
const BASE_SEGMENT_COUNT = 64;

/** Frames a sphere of radius 1 at the origin. The depth range is tight for Android's 16 depth bits. */
function positionCamera(camera, aspectRatio) {
  const verticalTangent = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
  const distance = FRAME_MARGIN / Math.sin(Math.atan(verticalTangent * Math.min(1, aspectRatio)));
  Object.assign(camera, { fov: FIELD_OF_VIEW_DEGREES, near: distance / 4, far: distance * 2 });
  camera.position.set(0, Math.sin(CAMERA_PITCH), Math.cos(CAMERA_PITCH)).multiplyScalar(distance);
  camera.lookAt(0, 0, 0);
  camera.updateProjectionMatrix();
}

/** @param {{ rotation: import('react').RefObject<{ yaw: number, isAutomatic: boolean }> }} props */
export function Turntable({ model, dimensions: { width, height, depth }, rotation }) {
  const camera = useThree((state) => state.camera);
  const aspectRatio = useThree(({ size }) => size.width / size.height);
  const isMotionReduced = useReducedMotion();
  const group = useRef(null);
  const radius = Math.hypot(width, height, depth) / 2;

  useLayoutEffect(() => positionCamera(camera, aspectRatio), [camera, aspectRatio]);
  useFrame((_state, deltaSeconds) => {
    if (rotation.current.isAutomatic && !isMotionReduced) {
      rotation.current.yaw += RADIANS_PER_SECOND * deltaSeconds;
    }
    group.current.rotation.y = rotation.current.yaw;
  });

  return (
    <>
      <color attach="background" args={[colors.actionTint]} />
      <ambientLight intensity={AMBIENT_INTENSITY} />
      <directionalLight {...KEY_LIGHT} />
      <group ref={group} scale={1 / radius} position-y={-height / 2 / radius}>
        <AnimatedModel model={model} />
        <mesh rotation-x={-Math.PI / 2} renderOrder={-1}>
          <circleGeometry args={[Math.hypot(width, depth) / 2, BASE_SEGMENT_COUNT]} />
          <meshBasicMaterial
            transparent
            color={colors.action}
            opacity={BASE_OPACITY}
            depthWrite={false}
          />
        </mesh>
      </group>
    </>
  );
}
