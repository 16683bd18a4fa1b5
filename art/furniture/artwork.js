/** A pattern covers its rectangle with triangles that never overlap, so it cannot z-fight. */

import { DECAL_STYLE } from '../scenes/builder/styles.js';
import { addFrame } from '../scenes/kit/frame.js';
import { createGrid, createPolygon } from '../scenes/kit/geometry.js';
import { multiplyColor } from '../scenes/math/colors.js';
import { createRange, createSteps } from '../scenes/math/scalars.js';
import { DECOR_COLORS, OAK } from './finishes.js';

const FRAME_WIDTH = 0.05;
const FRAME_DEPTH = 0.09;

/** Unlit artwork is dimmed by this factor, to match the lit surfaces around it. */
const ARTWORK_BRIGHTNESS = 0.85;

/** Adds square tiles, each with a quarter disc, centred on the origin and facing +Z. */
export function addTilePattern(builder, { width, height, rowCount = 3, colors = DECOR_COLORS }) {
  const { random } = builder;
  const columnCount = Math.round((width / height) * rowCount);
  const scale = [width / columnCount, height / rowCount, 1];
  const arcPoints = createSteps(0, Math.PI / 2, 8).map((angle) => [
    Math.cos(angle) - 0.5,
    Math.sin(angle) - 0.5,
    0,
  ]);
  for (const row of createRange(rowCount)) {
    for (const column of createRange(columnCount)) {
      const position = [
        (column + 0.5) * scale[0] - width / 2,
        (row + 0.5) * scale[1] - height / 2,
        0,
      ];
      const tile = builder
        .createChild({ position, scale })
        .createChild({ roll: random.pickItem([0, 90, 180, 270]) });
      const discColor = random.pickItem(colors);
      const cornerColor = random.pickItem(colors.filter((color) => color !== discColor));
      tile.addGeometry(createPolygon([[-0.5, -0.5, 0], ...arcPoints]), {
        color: multiplyColor(discColor, ARTWORK_BRIGHTNESS),
        ...DECAL_STYLE,
      });
      tile.addGeometry(createPolygon([[0.5, 0.5, 0], ...arcPoints.toReversed()]), {
        color: multiplyColor(cornerColor, ARTWORK_BRIGHTNESS),
        ...DECAL_STYLE,
      });
    }
  }
}

/** Adds one wavy band for each of `colors`, from the bottom up, centred on the origin and facing +Z. */
export function addWavePattern(builder, { width, height, colors }) {
  const phases = createRange(colors.length + 1).map(() => builder.random.getNumber(0, 2 * Math.PI));
  const aspectRatio = width / height;
  const columnCount = Math.ceil(6 + aspectRatio * 8);

  function getEdgeY(edgeIndex, fraction) {
    const isBorder = edgeIndex === 0 || edgeIndex === colors.length;
    const offset = isBorder
      ? 0
      : 0.45 * Math.sin(fraction * (2 + aspectRatio * 2.6) + phases[edgeIndex]);
    return ((edgeIndex + offset) / colors.length - 0.5) * height;
  }

  colors.forEach((color, bandIndex) => {
    const band = createGrid(columnCount, 1, ({ columnFraction, row }) => [
      (columnFraction - 0.5) * width,
      getEdgeY(bandIndex + row, columnFraction),
      0,
    ]);
    builder.addGeometry(band, {
      color: ({ index }) =>
        multiplyColor(color, ARTWORK_BRIGHTNESS * (index > columnCount ? 1.05 : 0.8)),
      ...DECAL_STYLE,
    });
  });
}

/** Adds a framed pattern whose centre is at `position` on a wall that faces +Z. */
export function addPainting(builder, { position, addPattern, frameColor = OAK, ...pattern }) {
  const painting = builder.createChild({ position });
  addFrame(painting, {
    width: pattern.width,
    height: pattern.height,
    barWidth: FRAME_WIDTH,
    depth: FRAME_DEPTH,
    color: frameColor,
  });
  addPattern(painting.createChild({ position: [0, 0, FRAME_DEPTH - 0.02] }), pattern);
}
