import { Vector3 } from 'three';
import { Shading } from '../scenes/builder/styles.js';
import { createGrid, createPolygon } from '../scenes/kit/geometry.js';
import { WHITE } from '../scenes/kit/palette.js';
import { addLathe, addRod } from '../scenes/kit/primitives.js';
import { mixColors } from '../scenes/math/colors.js';
import { SIDES } from '../scenes/math/points.js';
import { createRange, createSteps } from '../scenes/math/scalars.js';
import { WALNUT } from './finishes.js';
import { addSlab } from './roundedShapes.js';

const LEAF_COLORS = ['#17553a', '#79b84e'];
const SOIL_COLOR = '#4a3628';
const POT_HEIGHT = 0.48;
const GOLDEN_ANGLE_DEGREES = 137.5;
const LEAF_STYLE = { shading: Shading.FOLIAGE_CORE, getNormal: () => new Vector3(0, 1, 0.3) };

/** Adds a folded leaf of 12 triangles along +Z, whose tip is `droop` times its length lower. */
function addLeafBlade(builder, { length, width, droop }) {
  const brightness = builder.random.getNumber(0, 0.45);
  const geometry = createGrid(2, 4, ({ column, rowFraction }) => {
    const fraction = (1 - Math.cos(rowFraction * Math.PI)) / 2;
    const x = ((column - 1) * width * Math.sin(rowFraction * Math.PI) ** 1.3) / 2;
    return [x, Math.abs(x) * 0.4 - droop * length * fraction ** 2, length * fraction];
  });
  builder.addGeometry(geometry, {
    color: ({ position }) =>
      mixColors(
        ...LEAF_COLORS,
        brightness + (position.z / length) * 0.3 + (position.x / width) * 0.35,
      ),
    ...LEAF_STYLE,
  });
}

/** Adds an arching frond that rises from the origin and bends towards +Z. */
function addFrond(builder, { height, reach }) {
  const brightness = builder.random.getNumber(0, 0.4);
  const getPoint = (fraction) => [0, height * Math.sin(fraction * 1.85), reach * fraction ** 1.9];
  addRod(builder, {
    end: getPoint(0.36),
    radius: 0.01,
    sideCount: 3,
    color: LEAF_COLORS[1],
    ...LEAF_STYLE,
  });
  for (const fraction of createSteps(0.32, 0.96, 10)) {
    const [, y, z] = getPoint(fraction + 0.1);
    const length = 0.3 * Math.sin(fraction * 2.7);
    for (const side of SIDES) {
      const points = [
        getPoint(fraction),
        [side * length, y - length * 0.35, z + 0.04],
        getPoint(fraction + 0.075),
      ];
      builder.addGeometry(createPolygon(points), {
        color: ({ position }) => mixColors(...LEAF_COLORS, brightness + Math.abs(position.x) * 2),
        ...LEAF_STYLE,
      });
    }
  }
}

/** Adds a pot with its obstacle, and returns a builder at the centre of its soil. */
function addPot(builder, { position, scale, potColor = WHITE }) {
  const pot = builder.createChild({ position, scale });
  const soilY = POT_HEIGHT - 0.05;
  addLathe(pot, {
    profile: [
      [0.17, 0],
      [0.25, 0.14],
      [0.28, 0.32],
      [0.26, POT_HEIGHT],
      [0.23, POT_HEIGHT],
    ],
    segmentCount: 14,
    color: potColor,
  });
  addLathe(pot, {
    profile: [
      [0.23, POT_HEIGHT],
      [0, soilY],
    ],
    segmentCount: 14,
    color: SOIL_COLOR,
  });
  pot.layout.addObstacle({ shape: { type: 'circle', radius: 0.42 }, height: 1.9 });
  return pot.createChild({ position: [0, soilY, 0] });
}

/** Adds a fiddle-leaf fig, about 2 high at a `scale` of 1. */
export function addPottedFig(builder, options = {}) {
  const plant = addPot(builder, options);
  const leafCount = 32;
  addRod(plant, { end: [0, 1.25, 0], radius: 0.025, endRadius: 0.012, color: WALNUT });
  createSteps(0, 1, leafCount).forEach((fraction, index) => {
    const leaf = plant.createChild({
      position: [0, 0.3 + fraction * 0.95, 0],
      yaw: index * GOLDEN_ANGLE_DEGREES,
      pitch: -plant.random.getNumber(15, 40) - 38 * fraction ** 3,
    });
    addLeafBlade(leaf, {
      length: 0.42 + 0.16 * Math.sin(fraction * Math.PI),
      width: 0.27,
      droop: 0.35,
    });
  });
}

/** Adds a palm, about 1.9 high at a `scale` of 1. */
export function addPottedPalm(builder, options = {}) {
  const plant = addPot(builder, options);
  createSteps(0, 1, 15).forEach((fraction, index) => {
    const frond = plant.createChild({ yaw: index * GOLDEN_ANGLE_DEGREES });
    addFrond(frond, { height: 0.65 + fraction * 0.85, reach: 0.78 - fraction * 0.36 });
  });
}

/** Adds a rosette of leaves that lean at most `spread` degrees from the vertical. */
export function addRosette(
  builder,
  { position, length, width, leafCount = 7, spread = 50, droop = 0.4 },
) {
  const { random } = builder;
  for (const index of createRange(leafCount)) {
    const leaf = builder.createChild({
      position,
      yaw: index * GOLDEN_ANGLE_DEGREES + random.getNumber(0, 40),
      pitch: -90 + (spread * (index + 1)) / leafCount,
    });
    addLeafBlade(leaf, { length: length * random.getNumber(0.7, 1), width, droop });
  }
}

/** Adds a trough of tall leaves along X, and its obstacle. */
export function addPlanterBox(builder, { position, yaw, width, color = WHITE }) {
  const planter = builder.createChild({ position, yaw });
  const height = 0.55;
  const depth = 0.46;
  addSlab(planter, {
    size: [width, height, depth],
    cornerRadius: 0.14,
    cornerSegmentCount: 2,
    ringCount: 1,
    rowCount: 2,
    color,
  });
  addSlab(planter, {
    position: [0, height, 0],
    size: [width - 0.12, 0.025, depth - 0.12],
    cornerRadius: 0.1,
    cornerSegmentCount: 1,
    ringCount: 1,
    color: SOIL_COLOR,
  });
  createSteps(0.24 - width / 2, width / 2 - 0.24, Math.round(width / 0.34)).forEach((x, index) => {
    const leaves =
      index % 2 === 0
        ? { length: 0.6, width: 0.18 }
        : { length: 0.95, width: 0.11, spread: 20, droop: 0.06, leafCount: 5 };
    addRosette(planter, { position: [x, height, 0], ...leaves });
  });
  planter.layout.addObstacle({ shape: { type: 'box', width, depth }, height: 1.1 });
}
