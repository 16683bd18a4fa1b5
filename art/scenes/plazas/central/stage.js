import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch } from '../../kit/architecture.js';
import { addSolidBox } from '../../kit/blocks.js';
import { TIMBER, WHITE } from '../../kit/palette.js';
import { addScreen } from '../../kit/screen.js';
import { addCurvedBench } from '../../kit/seating.js';
import { addLectern, addRoundedPlatform } from '../../kit/stageFurniture.js';

const FLOOR_HEIGHT = 0.42;

/** The rows of benches are arcs around a point this far behind the stage's centre. */
const ROW_CENTER_Z = -6;
const ROW_RADII = [11.6, 13.1, 14.6, 16.1];
const ROW_SWEEPS = [
  { startBearing: 148, endBearing: 176.5 },
  { startBearing: 183.5, endBearing: 212 },
];

/** Adds the stage at the builder's origin, facing +Z, and the benches of its audience. */
export function addStage(builder) {
  addRoundedPlatform(builder, {
    width: 13.6,
    depth: 7.4,
    cornerRadius: 3,
    height: 0.2,
    color: WHITE,
  });
  addRoundedPlatform(builder, {
    width: 12.6,
    depth: 6.4,
    cornerRadius: 2.5,
    y: 0.2,
    height: FLOOR_HEIGHT - 0.2,
    color: WHITE,
    topColor: TIMBER,
  });
  addArch(builder.createChild({ position: [0, FLOOR_HEIGHT, -1.3] }), {
    width: 10.4,
    height: 6.9,
    cornerRadius: 1.2,
    cornerSegmentCount: 4,
    thickness: 0.35,
    depth: 2,
    color: WHITE,
    innerStyle: { color: TIMBER },
  });
  addSolidBox(builder, {
    position: [0, FLOOR_HEIGHT, -1.85],
    size: [10.4, 0.86, 0.3],
    color: WHITE,
    layer: Layer.PROP,
  });
  addScreen(builder, { position: [0, 4.1, -1.6], width: 9.6 });
  addLectern(builder, { position: [-4.2, FLOOR_HEIGHT, 1.6], yaw: 15 });
  builder.layout.setStage({ position: [0, FLOOR_HEIGHT, 1.6] });

  const audience = builder.createChild({ position: [0, 0, ROW_CENTER_Z], layer: Layer.PROP });
  ROW_RADII.forEach((radius, rowIndex) => {
    const seatStyle = rowIndex === 0 ? ACCENT_STYLE : { color: TIMBER };
    for (const sweep of ROW_SWEEPS) addCurvedBench(audience, { radius, seatStyle, ...sweep });
  });
}
