import { addLectern } from '../../../furniture/tables.js';
import { Layer } from '../../builder/styles.js';
import { addArch, addArchWall } from '../../kit/architecture.js';
import { TIMBER, WHITE } from '../../kit/palette.js';
import { addScreen } from '../../kit/screen.js';
import { addBenchRows } from '../../kit/seating.js';
import { addRoundedPlatform } from '../../kit/roundedPlatform.js';

const FLOOR_HEIGHT = 0.42;
const OPENING = { width: 10.4, height: 6.9, cornerRadius: 1.2, cornerSegmentCount: 4 };

/** The rows of benches are arcs around a point this far behind the stage's centre. */
const ROW_CENTER_Z = -6;
const ROW_RADII = [11.6, 13.1, 14.6, 16.1];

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
    ...OPENING,
    thickness: 0.35,
    depth: 2,
    color: WHITE,
    innerStyle: { color: TIMBER },
  });
  addArchWall(builder.createChild({ position: [0, FLOOR_HEIGHT, -2.1] }), {
    ...OPENING,
    color: WHITE,
  });
  addScreen(builder, { position: [0, 4.1, -1.6], width: 9.6 });
  addLectern(builder, { position: [-4.2, FLOOR_HEIGHT, 1.6], yaw: 15 });
  builder.layout.setStage({ position: [0, FLOOR_HEIGHT, 1.6] });

  const audience = builder.createChild({ position: [0, 0, ROW_CENTER_Z], layer: Layer.PROP });
  addBenchRows(audience, { radii: ROW_RADII, aisleWidth: 1.7, benchLength: 6.6 });
}
