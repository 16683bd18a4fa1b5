import { colors } from '../../../global/theme.js';
import { DECAL_MATERIAL_PROPERTIES, RENDER_ORDER } from '../../scene/renderSettings.js';
import { useWorld, useWorldSelector } from '../../world/worldContext.js';
import { getContentSize } from '../scene/contentSize.js';
import { selectSelectedObject } from '../selectors.js';
import { usePresentedItem } from '../usePresentedItem.js';

const RING_WIDTH = 0.1;
const SEGMENT_COUNT = 48;
const FLOOR_OFFSET = 0.04;

/** A scene layer with a ring on the floor around the object that the viewer is editing. */
export function SelectionMarker() {
  const { getWalkableArea } = useWorld();
  const object = useWorldSelector(selectSelectedObject);
  const { item } = usePresentedItem(object?.contentId ?? null);
  if (!object) return null;

  const { width, depth } = getContentSize(item);
  const radius = Math.hypot(width, depth) / 2;
  const floorHeight = getWalkableArea().findFloorHeight(object.x, object.z) ?? object.y;
  return (
    <mesh
      position={[object.x, floorHeight + FLOOR_OFFSET, object.z]}
      rotation-x={-Math.PI / 2}
      scale={object.scale}
      renderOrder={RENDER_ORDER.floorMark}
    >
      <ringGeometry args={[radius, radius + RING_WIDTH, SEGMENT_COUNT]} />
      <meshBasicMaterial
        color={colors.brand}
        transparent
        depthWrite={false}
        {...DECAL_MATERIAL_PROPERTIES}
      />
    </mesh>
  );
}
