import { useFrame } from '@react-three/fiber';
import { useRef } from 'react';
import { colors } from '../../../global/theme.js';
import { DECAL_MATERIAL_PROPERTIES, RENDER_ORDER } from '../../scene/renderSettings.js';
import { useWorld } from '../worldContext.js';

const INNER_RADIUS = 0.28;
const OUTER_RADIUS = 0.4;
const SEGMENT_COUNT = 32;
const FLOOR_OFFSET = 0.03;

/** A ring on the floor at the end of the path that the viewer is walking. */
export function DestinationMarker() {
  const { movement } = useWorld();
  const meshRef = useRef(null);

  useFrame(() => {
    const destination = movement.getDestination();
    meshRef.current.visible = destination !== null;
    if (destination) {
      meshRef.current.position.set(destination.x, destination.y + FLOOR_OFFSET, destination.z);
    }
  });

  return (
    <mesh
      ref={meshRef}
      visible={false}
      rotation-x={-Math.PI / 2}
      renderOrder={RENDER_ORDER.floorMark}
    >
      <ringGeometry args={[INNER_RADIUS, OUTER_RADIUS, SEGMENT_COUNT]} />
      <meshBasicMaterial
        color={colors.action}
        transparent
        depthWrite={false}
        {...DECAL_MATERIAL_PROPERTIES}
      />
    </mesh>
  );
}
