/** Objects on a wall that lies in the XY plane of a builder and faces +Z. */

import { Vector3 } from 'three';
import { BRASS, OAK } from '../../furniture/finishes.js';
import { BULB_STYLE } from '../../furniture/lamps.js';
import { Layer, Shading } from '../builder/styles.js';
import { addArch } from '../kit/architecture.js';
import { addLeaf } from '../kit/foliage.js';
import { addFrame } from '../kit/frame.js';
import { createGrid } from '../kit/geometry.js';
import { addGlowSprite } from '../kit/glow.js';
import { FOLIAGE_PALETTES, WARM_LIGHT, WHITE } from '../kit/palette.js';
import { addRod } from '../kit/primitives.js';
import { mixColors, multiplyColor } from '../math/colors.js';
import { sampleValueNoise } from '../math/noise.js';
import { SIDES } from '../math/points.js';
import { addFlutedPanel, addWallPanel } from './walls.js';

const DOOR_HEIGHT = 2.7;
const LEAVES_PER_SQUARE_METER = 42;

/** Adds a vertical tube of light with a halo on the wall. */
export function addSconce(builder, { position, height = 0.6, intensity = 0.9 }) {
  const sconce = builder.createChild({ position });
  addRod(sconce, {
    start: [0, -height / 2, 0.14],
    end: [0, height / 2, 0.14],
    radius: 0.04,
    sideCount: 5,
    ...BULB_STYLE,
  });
  addRod(sconce, {
    start: [0, -0.06, 0.14],
    end: [0, 0.06, 0.14],
    radius: 0.06,
    sideCount: 5,
    color: BRASS,
    shading: Shading.PRELIT,
  });
  const halo = sconce.createChild({ position: [0, 0, 0.1], scale: [0.7, 0.5 + height, 1] });
  addGlowSprite(halo, { radius: 1, color: WARM_LIGHT, alpha: 0.75, planeCount: 1 });
  sconce.addPointLight({
    position: [0, 0, 0.45],
    color: WARM_LIGHT,
    intensity,
    range: 4,
    castsShadows: false,
  });
}

/** Adds closed double doors in a rounded frame. */
export function addDoors(builder, { position, width = 2.2, color = OAK, frameColor = WHITE }) {
  const doors = builder.createChild({ position });
  addArch(doors, {
    width,
    height: DOOR_HEIGHT,
    cornerRadius: 0.3,
    cornerSegmentCount: 3,
    thickness: 0.18,
    depth: 0.44,
    color: frameColor,
  });
  for (const side of SIDES) {
    addFlutedPanel(doors, {
      x: side * (width / 4 + 0.01),
      z: 0.12,
      width: width / 2,
      height: DOOR_HEIGHT,
      rowCount: 3,
      color,
    });
    addRod(doors, {
      start: [side * 0.1, 0.75, 0.21],
      end: [side * 0.1, 1.6, 0.21],
      radius: 0.022,
      color: BRASS,
      shading: Shading.PRELIT,
    });
  }
}

/** Adds a pleated curtain whose bottom centre is `position`. Unnamed options are its `Style`. */
export function addCurtain(
  builder,
  { position, width, height, pleatWidth = 0.22, color, ...style },
) {
  const pleatCount = Math.round(width / pleatWidth);
  const amplitude = pleatWidth * 0.28;
  const geometry = createGrid(pleatCount * 4, 3, ({ column, columnFraction, rowFraction }) => [
    (columnFraction - 0.5) * width + Math.sin(column * 0.7) * amplitude * 0.5 * (1 - rowFraction),
    rowFraction * height,
    Math.sin((column * Math.PI) / 2) * amplitude,
  ]);
  builder.createChild({ position }).addGeometry(geometry, {
    color: (vertex) => multiplyColor(color, 0.74 + (0.26 * vertex.position.z) / amplitude),
    ...style,
  });
}

/** Adds a framed panel of foliage whose centre is `position`. */
export function addPlantWall(builder, { position, width, height }) {
  const { random } = builder;
  const panel = builder.createChild({ position });
  addFrame(panel, { width, height, barWidth: 0.1, depth: 0.24, color: OAK });
  addWallPanel(panel, { y: -height / 2, z: 0.07, width, height, cellSize: 2, color: '#2a6040' });
  const foliage = panel.createChild({ layer: Layer.PROP });
  for (let index = 0; index < width * height * LEAVES_PER_SQUARE_METER; index++) {
    const x = random.getNumber(-0.5, 0.5) * (width - 0.1);
    const y = random.getNumber(-0.5, 0.5) * (height - 0.1);
    const patchWeight = sampleValueNoise(x * 1.1 + y * 0.6 + position[0], y * 1.3);
    addLeaf(foliage, {
      center: new Vector3(x, y, random.getNumber(0.16, 0.27)),
      normal: new Vector3(0, 0.3, 1),
      halfLength: random.getNumber(0.12, 0.21),
      color: mixColors(
        ...FOLIAGE_PALETTES.green,
        patchWeight ** 2 * 1.3 + random.getNumber(-0.1, 0.2),
      ),
    });
  }
}
