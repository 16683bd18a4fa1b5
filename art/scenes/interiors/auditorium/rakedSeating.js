import { Vector3 } from 'three';
import { addTheaterSeat } from '../../../furniture/chairs.js';
import { BRASS } from '../../../furniture/finishes.js';
import { ACCENT_STYLE, EMISSIVE_STYLE } from '../../builder/styles.js';
import { createGrid } from '../../kit/geometry.js';
import { addGroundRectangle } from '../../kit/ground.js';
import { WARM_LIGHT } from '../../kit/palette.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { RADIANS_PER_DEGREE, createRange, createSteps } from '../../math/scalars.js';
import {
  FIRST_ROW_RADIUS,
  ROOM,
  ROW_CENTER_Z,
  ROW_RISE,
  ROW_SEAT_COUNTS,
  ROW_SPACING,
} from './dimensions.js';

const CARPET_COLORS = ['#4b4a8e', '#454486'];
const SEAT_COLORS = ['#d8475c', '#ec6a5e'];
const SEAT_WIDTH = 0.76;
const AISLE_HALF_WIDTH = 1.25;
const NOSING_DEPTH = 0.06;

/** The distance from a tier's front edge to its seats, which leaves a passage in front of them. */
const SEAT_SETBACK = 1.12;

/** `[minX, maxX, style]` of the strips of the aisle's runner. */
const RUNNER_STRIPS = [
  [-1, -0.92, { color: BRASS }],
  [-0.92, 0.92, { ...ACCENT_STYLE, color: '#d0d0d0' }],
  [0.92, 1, { color: BRASS }],
];

const getArcPoint = (x, y, radius) => [x, y, Math.sqrt(radius ** 2 - x ** 2)];

function addFloorBand(
  builder,
  { minX = -ROOM.width / 2, maxX = ROOM.width / 2, radius, depth, ...style },
) {
  const geometry = createGrid(Math.ceil((maxX - minX) / 0.45), 1, ({ columnFraction, row }) =>
    getArcPoint(minX + (maxX - minX) * columnFraction, 0, radius + row * depth),
  );
  builder.addGeometry(geometry, { getNormal: () => new Vector3(0, 1, 0), ...style });
}

function addRiser(tier, radius) {
  const geometry = createGrid(48, 1, ({ columnFraction, row }) =>
    getArcPoint((0.5 - columnFraction) * ROOM.width, (row - 1) * ROW_RISE, radius),
  );
  tier.addGeometry(geometry, {
    color: ({ position }) => mixColors('#d8985c', '#3a2c58', -position.y / ROW_RISE),
    ...EMISSIVE_STYLE,
  });
}

/** Adds a carpeted tier at the builder's height, from the arc of `radius` outwards by `depth`. */
function addTier(tier, radius, depth) {
  addRiser(tier, radius);
  addFloorBand(tier, { radius, depth: NOSING_DEPTH, color: WARM_LIGHT, ...EMISSIVE_STYLE });
  // The carpet continues below the next riser, which closes the gaps between their polygons.
  const edges = createSteps(
    radius + NOSING_DEPTH,
    radius + depth + 0.02,
    Math.round(depth / 0.5) + 1,
  );
  edges.slice(0, -1).forEach((edge, index) => {
    const band = { radius: edge, depth: edges[index + 1] - edge };
    const carpet = { color: CARPET_COLORS[index % 2] };
    for (const [minX, maxX, style] of [
      [-ROOM.width / 2, -1, carpet],
      ...RUNNER_STRIPS,
      [1, ROOM.width / 2, carpet],
    ]) {
      addFloorBand(tier, { minX, maxX, ...band, ...style });
    }
  });
  tier.layout.addSurface({
    shape: {
      type: 'arc',
      innerRadius: radius,
      outerRadius: radius + depth + 1,
      startBearing: 120,
      endBearing: 240,
    },
  });
}

function addSeatRow(tier, radius, seatCountPerSide) {
  for (const side of SIDES) {
    for (const index of createRange(seatCountPerSide)) {
      const angle = (AISLE_HALF_WIDTH + (index + 0.5) * SEAT_WIDTH) / radius;
      const seat = tier.createPolarChild(radius, 180 + (side * angle) / RADIANS_PER_DEGREE);
      addTheaterSeat(seat, { color: mixColors(...SEAT_COLORS, tier.random.getNumber()) });
    }
  }
}

export function addRakedSeating(builder) {
  addGroundRectangle(builder, { z: -7, width: ROOM.width, depth: 8, color: CARPET_COLORS[0] });
  const backWallRadius = Math.hypot(ROOM.width / 2, ROOM.depth / 2 - ROW_CENTER_Z);
  ROW_SEAT_COUNTS.forEach((seatCount, rowIndex) => {
    const tier = builder.createChild({ position: [0, rowIndex * ROW_RISE, ROW_CENTER_Z] });
    const radius = FIRST_ROW_RADIUS + rowIndex * ROW_SPACING;
    const isLastRow = rowIndex === ROW_SEAT_COUNTS.length - 1;
    if (rowIndex > 0) addTier(tier, radius, isLastRow ? backWallRadius - radius : ROW_SPACING);
    addSeatRow(tier, radius + SEAT_SETBACK, seatCount);
  });
  for (const x of [-5, 0, 5]) {
    for (const z of [-6, -1.5, 3]) {
      builder.addPointLight({
        position: [x, 7.5, z],
        direction: [0, -1, 0],
        coneAngle: 50,
        color: '#ffe6c8',
        intensity: 15,
        range: 15,
      });
    }
  }
}
