import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addBush } from '../../kit/foliage.js';
import { BLUE, FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addBox, addLathe } from '../../kit/primitives.js';
import { PELVIS_INSET, SEAT_HEIGHT, getSeatBearings } from '../../kit/seating.js';
import { addCypress } from '../../kit/trees.js';
import { SIDES, getPolarPoint } from '../../math/points.js';
import { createRange } from '../../math/scalars.js';
import { TERRACE_HEIGHT, TIER_COUNT } from './dimensions.js';
import { SANDSTONE } from './palette.js';

const INNER_RADIUS = 7.5;
const TIER_DEPTH = 1.25;
const OUTER_RADIUS = INNER_RADIUS + TIER_COUNT * TIER_DEPTH;
const EMBANKMENT_RADIUS = 20;
const SEAT_DEPTH = 0.5;
const AISLE_BEARING = 9;
const END_BEARING = 78;
const STEPS_PER_TIER = 3;
const GRASS_COLOR = '#7db84a';

const BLOCK_SWEEPS = [
  { startBearing: -END_BEARING, endBearing: -AISLE_BEARING },
  { startBearing: AISLE_BEARING, endBearing: END_BEARING },
];

/** The parts of the lower tiers that face the screen, which stands left of the path. */
const SEATED_TIER_COUNT = 6;
const SEAT_SWEEPS = [
  { startBearing: -36, endBearing: -15 },
  { startBearing: 15, endBearing: 72 },
];

const CUSHION_STYLES = [ACCENT_STYLE, ACCENT_STYLE, { color: BLUE }, { color: '#ffb838' }];

function addTierBlock(builder, { radius, topY, sweep, treadColor }) {
  const addRing = (profile, color) =>
    addLathe(builder, { profile, segmentCount: 16, color, ...sweep });
  addRing(
    [
      [radius + 0.04, topY - 0.1],
      [radius + 0.04, topY - SEAT_HEIGHT],
    ],
    SANDSTONE,
  );
  addRing(
    [
      [radius + SEAT_DEPTH, topY],
      [radius, topY],
      [radius, topY - 0.1],
    ],
    '#d08a52',
  );
  addRing(
    [
      [radius + TIER_DEPTH + 0.04, topY],
      [radius + SEAT_DEPTH, topY],
    ],
    treadColor,
  );

  const wallProfile = [
    [radius + TIER_DEPTH, 0],
    [radius + TIER_DEPTH, topY],
    [radius, topY],
    [radius, 0],
  ];
  for (const startBearing of [sweep.startBearing - 1.5, sweep.endBearing]) {
    addLathe(builder, {
      profile: wallProfile,
      segmentCount: 1,
      startBearing,
      endBearing: startBearing + 1.5,
      color: SANDSTONE,
    });
  }
}

/** Adds the seats of the tier whose front edge is at `radius`, each marked by a cushion. */
function addTierSeats(floor, radius) {
  const seatRadius = radius + PELVIS_INSET;
  for (const bearing of SEAT_SWEEPS.flatMap((sweep) =>
    getSeatBearings({ radius: seatRadius, ...sweep }),
  )) {
    const seat = floor.createPolarChild(seatRadius, bearing, { layer: Layer.DECAL });
    addBox(seat, {
      position: [0, SEAT_HEIGHT, 0],
      size: [0.56, 0.03, 0.42],
      ...floor.random.pickItem(CUSHION_STYLES),
    });
    seat.layout.addSeat();
  }
}

function addAisleSteps(builder, radius, baseY) {
  const sweep = { startBearing: 1.5 - AISLE_BEARING, endBearing: AISLE_BEARING - 1.5 };
  for (const stepIndex of createRange(STEPS_PER_TIER)) {
    const innerRadius = radius + (stepIndex * TIER_DEPTH) / STEPS_PER_TIER;
    const y = baseY + ((stepIndex + 1) * SEAT_HEIGHT) / STEPS_PER_TIER;
    const profile = [
      [innerRadius + TIER_DEPTH / STEPS_PER_TIER, y],
      [innerRadius, y],
      [innerRadius, y - SEAT_HEIGHT / STEPS_PER_TIER],
    ];
    addLathe(builder, {
      profile,
      segmentCount: 3,
      color: ({ normal }) => (normal.y > 0.5 ? SANDSTONE : '#e2d0b2'),
      ...sweep,
    });
    const shape = {
      type: 'arc',
      innerRadius,
      outerRadius: EMBANKMENT_RADIUS,
      startBearing: -AISLE_BEARING,
      endBearing: AISLE_BEARING,
    };
    builder.layout.addSurface({ shape, y });
  }
}

function addTierPlants(builder, { radius, topY, tierIndex }) {
  const isOdd = tierIndex % 2 === 1;
  for (const side of SIDES) {
    const aisleBush = builder.createChild({
      position: getPolarPoint(radius + 0.8, side * 11, topY),
    });
    addBush(aisleBush, {
      radius: 0.46,
      palette: FOLIAGE_PALETTES.lime,
      leafCount: 30,
      flowerColor: isOdd ? '#ffffff' : '#ff9ac0',
    });
    aisleBush.layout.addObstacle({ shape: { type: 'circle', radius: 0.2 }, height: SEAT_HEIGHT });

    const endBush = builder.createPolarChild(radius + 0.6, side * (END_BEARING + 5));
    const bushRadius = 0.55 + tierIndex * 0.1;
    addBush(endBush, {
      radius: bushRadius,
      leafCount: 44,
      flowerColor: isOdd ? '#ffffff' : undefined,
    });
    endBush.layout.addObstacle({
      shape: { type: 'circle', radius: bushRadius * 0.8 },
      height: bushRadius,
    });
  }
}

function addTier(builder, tierIndex) {
  const radius = INNER_RADIUS + tierIndex * TIER_DEPTH;
  const baseY = tierIndex * SEAT_HEIGHT;
  const topY = baseY + SEAT_HEIGHT;
  const treadColor = tierIndex === TIER_COUNT - 1 ? SANDSTONE : GRASS_COLOR;
  for (const sweep of BLOCK_SWEEPS) {
    addTierBlock(builder, { radius, topY, sweep, treadColor });
    const bearings = { startBearing: sweep.startBearing - 1.5, endBearing: sweep.endBearing + 1.5 };
    builder.layout.addSurface({
      shape: { type: 'arc', innerRadius: radius, outerRadius: OUTER_RADIUS + 0.1, ...bearings },
      y: topY,
    });
  }
  addAisleSteps(builder, radius, baseY);
  addTierPlants(builder, { radius, topY, tierIndex });
  if (tierIndex < SEATED_TIER_COUNT) {
    addTierSeats(builder.createChild({ position: [0, baseY, 0] }), radius);
  }
}

function addEmbankment(builder) {
  const sweep = { startBearing: -END_BEARING, endBearing: END_BEARING };
  addLathe(builder, {
    profile: [
      [24, 0],
      [EMBANKMENT_RADIUS, TERRACE_HEIGHT - 0.04],
      [OUTER_RADIUS + 0.04, TERRACE_HEIGHT - 0.04],
      [OUTER_RADIUS + 0.04, 0],
    ],
    segmentCount: 30,
    color: ({ normal }) => (normal.y > 0.3 ? GRASS_COLOR : SANDSTONE),
    ...sweep,
  });
  const shape = { type: 'arc', innerRadius: OUTER_RADIUS, ...sweep };
  builder.layout.addSurface({
    shape: { ...shape, outerRadius: EMBANKMENT_RADIUS },
    y: TERRACE_HEIGHT,
  });
  builder.layout.addObstacle({ shape: { ...shape, outerRadius: 23.6 }, height: TERRACE_HEIGHT });
  for (const bearing of [-72, -60, -48, -36, 36, 48, 60, 72]) {
    const position = getPolarPoint(17.8, bearing, TERRACE_HEIGHT - 0.1);
    addCypress(builder, { position, height: builder.random.getNumber(5.5, 6.5), leafCount: 50 });
  }
}

/** Adds tiers that rise towards -Z around the builder's origin, where the presenter stands. */
export function addAmphitheater(builder) {
  for (const tierIndex of createRange(TIER_COUNT)) addTier(builder, tierIndex);
  addEmbankment(builder);
  builder.layout.setStage({ yaw: 170 });
}
