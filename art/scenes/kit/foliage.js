import { IcosahedronGeometry, Vector3 } from 'three';
import { Layer, Shading } from '../builder/styles.js';
import { mixColors } from '../math/colors.js';
import { createRange } from '../math/scalars.js';
import { createPolygon, weldVertices } from './geometry.js';
import { FOLIAGE_PALETTES } from './palette.js';

const LEAF_OUTLINE = [
  [1, 0],
  [0.1, 0.6],
  [-1, 0],
  [0.1, -0.6],
];

/** Creates the 20-triangle sphere that fills the inside of a bush or of a tree's crown. */
export function createFoliageCore(radius) {
  return weldVertices(new IcosahedronGeometry(radius, 0));
}

/**
 * Adds a 4-vertex leaf that is tilted at random from `faceDirection` and lit as if it faced
 * `normal`. `center`, `normal` and `faceDirection` are Vector3 instances.
 */
export function addLeaf(builder, { center, normal, faceDirection = normal, halfLength, color }) {
  const { random } = builder;
  const tiltedDirection = faceDirection
    .clone()
    .addScaledVector(random.getDirection(), 0.85)
    .normalize();
  const tangent = tiltedDirection.clone().cross(random.getDirection()).normalize();
  const bitangent = tiltedDirection.clone().cross(tangent);
  const points = LEAF_OUTLINE.map(([x, y]) =>
    center
      .clone()
      .addScaledVector(tangent, x * halfLength)
      .addScaledVector(bitangent, y * halfLength)
      .toArray(),
  );
  builder.addGeometry(createPolygon(points), {
    color,
    shading: Shading.LEAF,
    getNormal: () => normal,
  });
}

/** Adds a bush without an obstacle. With `flowerColor`, every second leaf is a flower. */
export function addBush(
  builder,
  { position, radius, palette = FOLIAGE_PALETTES.green, leafCount = 24, flowerColor },
) {
  const { random } = builder;
  const bush = builder.createChild({ position, yaw: random.getNumber(0, 360), layer: Layer.PROP });
  bush.addGeometry(
    createFoliageCore(radius * 0.9)
      .scale(1, 0.75, 1)
      .translate(0, radius * 0.3, 0),
    {
      color: (vertex) => mixColors(...palette, (vertex.position.y / radius) * 0.6),
      shading: Shading.FOLIAGE_CORE,
    },
  );
  for (const leafIndex of createRange(leafCount)) {
    const normal = random.getDirection();
    normal.y = Math.abs(normal.y);
    const isFlower = flowerColor && leafIndex % 2 === 1;
    addLeaf(bush, {
      center: new Vector3(normal.x * 0.9, normal.y * 0.72 + 0.3, normal.z * 0.9).multiplyScalar(
        radius,
      ),
      normal,
      halfLength: radius * (isFlower ? 0.2 : 0.27) * Math.min(1, Math.sqrt(34 / leafCount)),
      color: isFlower
        ? flowerColor
        : mixColors(...palette, normal.y * 0.6 + random.getNumber(0, 0.4)),
    });
  }
}
