import { Layer } from '../builder/styles.js';
import { createRange } from '../math/scalars.js';
import { TIMBER, WHITE } from './palette.js';
import { addLathe, addRod } from './primitives.js';
import { addTubChair } from './seating.js';

const TABLE_RADIUS = 0.55;
const TABLE_HEIGHT = 0.74;
const PARASOL_HEIGHT = 3.5;
const PARASOL_PANEL_COUNT = 8;
const PARASOL_PROFILE = [
  [2, 2.7],
  [2, 2.85],
  [0, PARASOL_HEIGHT],
];

function addParasol(builder, style) {
  const panelDegrees = 360 / PARASOL_PANEL_COUNT;
  addRod(builder, {
    start: [0, TABLE_HEIGHT, 0],
    end: [0, PARASOL_HEIGHT, 0],
    radius: 0.035,
    color: WHITE,
  });
  for (const index of createRange(PARASOL_PANEL_COUNT)) {
    const panel = {
      segmentCount: 1,
      startBearing: index * panelDegrees,
      endBearing: (index + 1) * panelDegrees,
      ...(index % 2 === 0 ? style : { color: WHITE }),
    };
    addLathe(builder, { profile: PARASOL_PROFILE.slice(0, 2), ...panel });
    addLathe(builder, { profile: PARASOL_PROFILE.slice(1), ...panel });
  }
}

/** Adds a round table with three chairs and, given a `parasolStyle`, a striped parasol. */
export function addCafeTable(builder, { position, chairColor, parasolStyle }) {
  const table = builder.createChild({
    position,
    yaw: builder.random.getNumber(0, 120),
    layer: Layer.PROP,
  });
  const topProfile = [
    [TABLE_RADIUS, TABLE_HEIGHT - 0.05],
    [TABLE_RADIUS, TABLE_HEIGHT],
    [0, TABLE_HEIGHT],
  ];
  addRod(table, {
    end: [0, TABLE_HEIGHT - 0.05, 0],
    radius: 0.2,
    endRadius: 0.05,
    sideCount: 6,
    color: WHITE,
  });
  addLathe(table, { profile: topProfile, segmentCount: 12, color: TIMBER });
  table.layout.addObstacle({
    shape: { type: 'circle', radius: TABLE_RADIUS },
    height: TABLE_HEIGHT,
  });
  for (const bearing of [0, 120, 240]) {
    addTubChair(table.createPolarChild(1.15, bearing), { color: chairColor });
  }
  if (parasolStyle) addParasol(table, parasolStyle);
}
