import { Layer, Shading } from '../builder/styles.js';
import { mixColors } from '../math/colors.js';
import { getPolarPoint } from '../math/points.js';
import { createRange, createSteps } from '../math/scalars.js';
import { addSolidBox } from './blocks.js';
import { addBush } from './foliage.js';
import { TIMBER, WHITE } from './palette.js';
import { addLathe } from './primitives.js';

const PLANTER_HEIGHT = 0.47;
const HEDGE_HEIGHT = 1.25;
const HEDGE_DEPTH = 0.7;

/** Adds a round planter with a timber rim and 5 bushes, and its obstacle. */
export function addRoundPlanter(builder, { position, radius, flowerColor, color = WHITE }) {
  const planter = builder.createChild({ position });
  const wallProfile = [
    [radius - 0.16, 0],
    [radius, 0.4],
  ];
  const rimProfile = [
    [radius + 0.03, 0.4],
    [radius + 0.03, PLANTER_HEIGHT],
    [radius - 0.4, PLANTER_HEIGHT],
  ];
  const soilProfile = [
    [radius - 0.4, 0.45],
    [0, 0.6],
  ];
  addLathe(planter, { profile: wallProfile, segmentCount: 16, color });
  addLathe(planter, { profile: rimProfile, segmentCount: 16, color: TIMBER, layer: Layer.PROP });
  addLathe(planter, {
    profile: soilProfile,
    segmentCount: 16,
    color: '#4c7a38',
    layer: Layer.PROP,
  });
  for (const index of createRange(5)) {
    const bushPosition = getPolarPoint(radius * 0.42, index * 72, 0.45);
    addBush(planter, { position: bushPosition, radius: radius * 0.33, leafCount: 14, flowerColor });
  }
  planter.layout.addObstacle({ shape: { type: 'circle', radius }, height: PLANTER_HEIGHT });
}

/** Adds a rectangular planter with a row of bushes along Z, and its obstacle. */
export function addLongPlanter(
  builder,
  { position, yaw, width, length, flowerColor, leafCount = 24, color = WHITE },
) {
  const { random } = builder;
  const planter = builder.createChild({ position, yaw, layer: Layer.PROP });
  addSolidBox(planter, { size: [width, 0.45, length], cellSize: 2, color });
  const bushOffsets = createSteps(
    0.4 - length / 2,
    length / 2 - 0.4,
    Math.ceil(length / (width * 0.65)),
  );
  bushOffsets.forEach((z, index) =>
    addBush(planter, {
      position: [random.getNumber(-0.08, 0.08), 0.42, z],
      radius: width * random.getNumber(0.42, 0.52),
      leafCount,
      flowerColor: index % 2 === 1 ? flowerColor : undefined,
    }),
  );
}

function createHedgeStyle(random) {
  return {
    color: ({ position }) =>
      mixColors('#2f6040', '#7fae4c', position.y * 0.5 + random.getNumber(0, 0.25)),
    layer: Layer.PROP,
    shading: Shading.FOLIAGE_CORE,
  };
}

/** Adds a clipped hedge along X, and its obstacle. */
export function addHedge(builder, { position, length }) {
  addSolidBox(builder, {
    position,
    size: [length, HEDGE_HEIGHT, HEDGE_DEPTH],
    cellSize: 3,
    ...createHedgeStyle(builder.random),
  });
}

/** Adds a clipped hedge on an arc whose inner face is at `radius`, and its obstacle. */
export function addCurvedHedge(builder, { radius, startBearing = 0, endBearing = 360 }) {
  const outerRadius = radius + HEDGE_DEPTH;
  addLathe(builder, {
    profile: [
      [outerRadius, 0],
      [outerRadius, 1],
      [radius + 0.4, HEDGE_HEIGHT],
      [radius, 1],
      [radius, 0],
    ],
    segmentCount: Math.ceil((endBearing - startBearing) / 6),
    startBearing,
    endBearing,
    ...createHedgeStyle(builder.random),
  });
  const shape = { type: 'arc', innerRadius: radius, outerRadius, startBearing, endBearing };
  builder.layout.addObstacle({ shape, height: HEDGE_HEIGHT });
}
