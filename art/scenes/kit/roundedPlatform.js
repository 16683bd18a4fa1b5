import { Vector3 } from 'three';
import { Layer } from '../builder/styles.js';
import { SIDES } from '../math/points.js';
import {
  createGrid,
  getRoundedRectanglePoints,
  subdivideOutline,
  weldVertices,
} from './geometry.js';

const MAX_EDGE_LENGTH = 2;

/** Adds a walkable slab with rounded corners, whose base at `y` is centred on the builder's origin. */
export function addRoundedPlatform(
  builder,
  { width, depth, cornerRadius, y = 0, height, color, topColor = color },
) {
  const outline = subdivideOutline(
    getRoundedRectanglePoints(width, depth, cornerRadius, 5),
    MAX_EDGE_LENGTH,
  );
  const topY = y + height;
  function getPoint(column, pointY, scale) {
    const [x, z] = outline[column % outline.length];
    return [x * scale, pointY, -z * scale];
  }

  const wall = createGrid(outline.length, 1, ({ column, row }) =>
    getPoint(column, y + row * height, 1),
  );
  const ringCount = Math.ceil(Math.min(width, depth) / 2 / MAX_EDGE_LENGTH);
  const top = createGrid(outline.length, ringCount, ({ column, rowFraction }) =>
    getPoint(column, topY, 1 - rowFraction),
  );
  builder.addGeometry(weldVertices(wall), { color });
  builder.addGeometry(weldVertices(top), {
    color: topColor,
    layer: Layer.PROP,
    getNormal: () => new Vector3(0, 1, 0),
  });

  const innerWidth = width - 2 * cornerRadius;
  const innerDepth = depth - 2 * cornerRadius;
  const corners = SIDES.flatMap((signX) =>
    SIDES.map((signZ) => ({
      type: 'circle',
      x: (signX * innerWidth) / 2,
      z: (signZ * innerDepth) / 2,
      radius: cornerRadius,
    })),
  );
  const shapes = [
    { type: 'box', width, depth: innerDepth },
    { type: 'box', width: innerWidth, depth },
    ...corners,
  ];
  for (const shape of shapes) builder.layout.addSurface({ shape, y: topY });
}
