import { Layer } from '../builder/styles.js';
import { SIDES } from '../math/points.js';
import { RADIANS_PER_DEGREE, createRange } from '../math/scalars.js';
import { TIMBER, WHITE } from './palette.js';
import { addBox, addLathe } from './primitives.js';

export const SEAT_HEIGHT = 0.46;
export const SEAT_SPACING = 0.8;

/** The distance from a seat's front edge to the pelvis, which leaves the shins clear of the edge. */
export const PELVIS_INSET = 0.26;

const BENCH_HALF_DEPTH = 0.28;
const BENCH_BASE_HEIGHT = 0.38;
const BACKREST_HEIGHT = 0.76;

/** Returns the centres of the seats that fit in `length`, as fractions of it. */
function getSeatFractions(length) {
  const seatCount = Math.floor(length / SEAT_SPACING);
  return createRange(seatCount).map((index) => (index + 0.5) / seatCount);
}

/** Returns the bearings of as many seats as fit on an arc. */
export function getSeatBearings({ radius, startBearing, endBearing }) {
  const sweep = endBearing - startBearing;
  return getSeatFractions(sweep * RADIANS_PER_DEGREE * radius).map(
    (fraction) => startBearing + sweep * fraction,
  );
}

/** Adds a bench on an arc around the builder's origin, with its obstacle and seats. */
export function addCurvedBench(
  builder,
  {
    radius,
    startBearing,
    endBearing,
    baseColor = WHITE,
    seatStyle = { color: TIMBER },
    hasBackrest = false,
  },
) {
  const length = (endBearing - startBearing) * RADIANS_PER_DEGREE * radius;
  const sweep = { startBearing, endBearing, segmentCount: Math.ceil(length) };
  const innerRadius = radius - BENCH_HALF_DEPTH;
  const outerRadius = radius + BENCH_HALF_DEPTH;
  const baseProfile = [
    [outerRadius - 0.1, 0],
    [outerRadius - 0.02, BENCH_BASE_HEIGHT],
    [innerRadius + 0.02, BENCH_BASE_HEIGHT],
    [innerRadius + 0.1, 0],
  ];
  const seatProfile = [
    [outerRadius, BENCH_BASE_HEIGHT],
    [outerRadius, SEAT_HEIGHT],
    [innerRadius, SEAT_HEIGHT],
    [innerRadius, BENCH_BASE_HEIGHT],
  ];
  addLathe(builder, { profile: baseProfile, color: baseColor, ...sweep });
  addLathe(builder, { profile: seatProfile, layer: Layer.PROP, ...seatStyle, ...sweep });
  if (hasBackrest) {
    const backrestProfile = [
      [outerRadius, SEAT_HEIGHT],
      [outerRadius + 0.08, BACKREST_HEIGHT],
      [outerRadius + 0.01, BACKREST_HEIGHT],
      [outerRadius - 0.08, SEAT_HEIGHT],
    ];
    addLathe(builder, { profile: backrestProfile, layer: Layer.PROP, ...seatStyle, ...sweep });
  }
  builder.layout.addObstacle({
    shape: { type: 'arc', innerRadius, outerRadius, startBearing, endBearing },
    height: SEAT_HEIGHT,
  });
  for (const bearing of getSeatBearings({ radius, startBearing, endBearing })) {
    builder.createPolarChild(radius, bearing).layout.addSeat();
  }
}

/** Adds, for each of `radii`, a curved bench on both sides of an aisle along the builder's +Z axis. */
export function addBenchRows(builder, { radii, aisleWidth, benchLength, ...benchOptions }) {
  for (const radius of radii) {
    const aisleDegrees = aisleWidth / 2 / radius / RADIANS_PER_DEGREE;
    const benchDegrees = benchLength / radius / RADIANS_PER_DEGREE;
    for (const startBearing of [180 - aisleDegrees - benchDegrees, 180 + aisleDegrees]) {
      addCurvedBench(builder, {
        radius,
        startBearing,
        endBearing: startBearing + benchDegrees,
        ...benchOptions,
      });
    }
  }
}

/** Adds a round chair that faces +Z, with its obstacle and seat. */
export function addTubChair(builder, { position, yaw, color = WHITE }) {
  const chair = builder.createChild({ position, yaw, layer: Layer.PROP });
  const baseProfile = [
    [0.2, 0],
    [0.3, SEAT_HEIGHT],
    [0, SEAT_HEIGHT],
  ];
  const backProfile = [
    [0.3, SEAT_HEIGHT],
    [0.39, BACKREST_HEIGHT],
    [0.33, BACKREST_HEIGHT],
    [0.26, SEAT_HEIGHT],
  ];
  addLathe(chair, { profile: baseProfile, segmentCount: 12, color });
  addLathe(chair, {
    profile: backProfile,
    segmentCount: 6,
    startBearing: -90,
    endBearing: 90,
    color,
  });
  chair.layout.addObstacle({ shape: { type: 'circle', radius: 0.3 }, height: SEAT_HEIGHT });
  chair.layout.addSeat();
}

/** Adds a straight bench along X whose seats face +Z, with its obstacle and seats. */
export function addBench(
  builder,
  { position, yaw, length, baseColor = WHITE, seatStyle = { color: TIMBER } },
) {
  const bench = builder.createChild({ position, yaw });
  const depth = 2 * BENCH_HALF_DEPTH;
  for (const side of SIDES) {
    const size = [0.3, BENCH_BASE_HEIGHT, depth - 0.08];
    addBox(bench, { position: [side * (length / 2 - 0.4), 0, 0], size, color: baseColor });
  }
  addBox(bench, {
    position: [0, BENCH_BASE_HEIGHT, 0],
    size: [length, SEAT_HEIGHT - BENCH_BASE_HEIGHT, depth],
    layer: Layer.PROP,
    ...seatStyle,
  });
  bench.layout.addObstacle({ shape: { type: 'box', width: length, depth }, height: SEAT_HEIGHT });
  for (const fraction of getSeatFractions(length)) {
    bench.layout.addSeat({ position: [(fraction - 0.5) * length, 0, 0] });
  }
}
