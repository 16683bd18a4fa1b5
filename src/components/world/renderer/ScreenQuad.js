import { DECAL_MATERIAL_PROPERTIES } from '../../scene/renderSettings.js';

const IDLE_RENDER_ORDER = 1;
const ACTIVE_RENDER_ORDER = 2;

/**
 * Fills a layout's `screen` with a MeshBasicMaterial that has `materialProps`. The idle picture
 * writes no depth and is drawn first, so any other ScreenQuad on the same screen covers it.
 */
export function ScreenQuad({ screen, isIdle = false, ...materialProps }) {
  return (
    <mesh
      name="screen"
      position={[screen.x, screen.y, screen.z]}
      rotation-y={screen.yaw}
      renderOrder={isIdle ? IDLE_RENDER_ORDER : ACTIVE_RENDER_ORDER}
    >
      <planeGeometry args={[screen.width, screen.height]} />
      <meshBasicMaterial
        fog={false}
        depthWrite={!isIdle}
        {...DECAL_MATERIAL_PROPERTIES}
        {...materialProps}
      />
    </mesh>
  );
}
