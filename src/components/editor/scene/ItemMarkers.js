import { isRegionItem } from '@rotunda/protocol/locationDrafts.js';
import { FULL_TURN } from '@rotunda/protocol/shapes.js';
import { useMemo } from 'react';
import { Shape, Vector2 } from 'three';
import { colors } from '../../../global/theme.js';
import { DECAL_MATERIAL_PROPERTIES, RENDER_ORDER } from '../../scene/renderSettings.js';
import { SPAWN_SIZE, getItemSize } from '../draft/itemGeometry.js';

const FLOOR_OFFSET = 0.04;
const OUTLINE_WIDTH = 0.07;
const SELECTION_MARGIN = 0.4;
const FILL_OPACITIES = { idle: 0.14, selected: 0.3 };
const IDLE_OUTLINE_OPACITY = 0.6;

function createPolygon(points) {
  return new Shape(points.map(([x, y]) => new Vector2(x, y)));
}

function createRectangle(width, depth) {
  const [x, y] = [width / 2, depth / 2];
  return createPolygon([
    [-x, -y],
    [x, -y],
    [x, y],
    [-x, y],
  ]);
}

function createOutline(width, depth) {
  const outline = createRectangle(width, depth);
  outline.holes.push(createRectangle(width - 2 * OUTLINE_WIDTH, depth - 2 * OUTLINE_WIDTH));
  return outline;
}

/** A disc with an arrow cut out. A shape's -Y is the item's front. */
function createSpawnShape() {
  const disc = new Shape().absarc(0, 0, SPAWN_SIZE.width / 2, 0, FULL_TURN);
  disc.holes.push(
    createPolygon([
      [0, -0.42],
      [0.3, 0.3],
      [0, 0.12],
      [-0.3, 0.3],
    ]),
  );
  return disc;
}

const SPAWN_SHAPE = createSpawnShape();

/** `isOnTop` shows the shape through whatever stands in front of it. */
function FloorShape({ pose: { x, y, z, yaw }, shape, color, opacity = 1, isOnTop = false }) {
  return (
    <mesh
      position={[x, y + FLOOR_OFFSET, z]}
      rotation={[-Math.PI / 2, 0, yaw]}
      renderOrder={isOnTop ? RENDER_ORDER.glow : RENDER_ORDER.floorMark}
    >
      <shapeGeometry args={[shape]} />
      <meshBasicMaterial
        color={color}
        opacity={opacity}
        transparent
        depthWrite={false}
        depthTest={!isOnTop}
        {...DECAL_MATERIAL_PROPERTIES}
      />
    </mesh>
  );
}

function FloorRectangle({ pose, width, depth, color, isSelected }) {
  const fill = useMemo(() => createRectangle(width, depth), [width, depth]);
  const outline = useMemo(() => createOutline(width, depth), [width, depth]);
  const shapeProps = { pose, color };
  return (
    <>
      <FloorShape
        {...shapeProps}
        shape={fill}
        opacity={isSelected ? FILL_OPACITIES.selected : FILL_OPACITIES.idle}
      />
      <FloorShape {...shapeProps} shape={outline} opacity={isSelected ? 1 : IDLE_OUTLINE_OPACITY} />
      {isSelected && (
        <FloorShape {...shapeProps} shape={outline} opacity={FILL_OPACITIES.selected} isOnTop />
      )}
    </>
  );
}

function SelectionFootprint({ item, resources }) {
  const { width, depth } = getItemSize(item, resources);
  return (
    <FloorRectangle
      isSelected
      pose={{ ...item, y: item.y - (item.elevation ?? 0) }}
      width={width + SELECTION_MARGIN}
      depth={depth + SELECTION_MARGIN}
      color={colors.action}
    />
  );
}

/** A scene layer with what only the editor shows: regions, the spawn point and the selection. */
export function ItemMarkers({ items, selectedItem, resources }) {
  return (
    <>
      {items.filter(isRegionItem).map((item) => (
        <FloorRectangle
          key={item.id}
          pose={item}
          width={item.width}
          depth={item.depth}
          color={item.kind === 'tableRegion' ? colors.success : colors.action}
          isSelected={item === selectedItem}
        />
      ))}
      <FloorShape
        pose={items.find(({ kind }) => kind === 'spawn')}
        shape={SPAWN_SHAPE}
        color={colors.brand}
      />
      {selectedItem && !isRegionItem(selectedItem) && (
        <SelectionFootprint item={selectedItem} resources={resources} />
      )}
    </>
  );
}
