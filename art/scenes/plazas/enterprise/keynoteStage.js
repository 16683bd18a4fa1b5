import { addLectern } from '../../../furniture/tables.js';
import { ACCENT_STYLE, DECAL_STYLE, EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { addArch, addArchWall } from '../../kit/architecture.js';
import { addPlatform } from '../../kit/blocks.js';
import { NAVY, TIMBER, WHITE } from '../../kit/palette.js';
import { addBox, addRectangle, addRoundedRectangle } from '../../kit/primitives.js';
import { addScreen } from '../../kit/screen.js';
import { addBenchRows, addTubChair } from '../../kit/seating.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';

const STEP_COUNT = 3;
const STEP_HEIGHT = 0.25;
const FLOOR_HEIGHT = STEP_COUNT * STEP_HEIGHT;
const BACK_WALL = { width: 15.6, height: 8.3, cornerRadius: 1.6, cornerSegmentCount: 4 };

function addSteps(builder) {
  const getStepColor = ({ normal }) => (normal.y > 0.5 ? WHITE : '#a4b0cc');
  for (const index of createRange(STEP_COUNT)) {
    addPlatform(builder, {
      position: [0, index * STEP_HEIGHT, 1.2 - index * 0.3],
      size: [21 - index * 1.2, STEP_HEIGHT, 10 - index * 0.6],
      cellSize: 2,
      color: index === STEP_COUNT - 1 ? '#4a58a0' : getStepColor,
      layer: Layer.PROP,
    });
  }
  addRectangle(builder, {
    position: [0, 0.62, 5.02],
    width: 18.6,
    height: 0.06,
    color: '#8fe0ff',
    ...DECAL_STYLE,
  });
}

function addArches(builder) {
  const outerArch = builder.createChild({ position: [0, 0, 2.8] });
  addArch(outerArch, {
    width: 18.4,
    height: 9.9,
    cornerRadius: 2.6,
    cornerSegmentCount: 10,
    thickness: 1.5,
    depth: 1.6,
    color: WHITE,
  });
  outerArch.layout.addSign({
    role: 'title',
    position: [0, 10.65, 0.9],
    width: 13.4,
    height: 1.2,
    textColor: NAVY,
  });
  for (const index of createRange(3)) {
    addArch(builder.createChild({ position: [0, 0, 0.9 - index * 1.4] }), {
      width: 17.6 - index * 1.1,
      height: 9.6 - index * 0.3,
      cornerRadius: 2.4,
      cornerSegmentCount: 5,
      thickness: 0.5,
      depth: 0.5,
      color: WHITE,
      innerStyle: { ...(index === 1 ? { color: '#8fd4ff' } : ACCENT_STYLE), ...EMISSIVE_STYLE },
    });
  }
}

function addBackWall(builder) {
  const wall = builder.createChild({ position: [0, FLOOR_HEIGHT, -3.2] });
  const rear = wall.createChild({ position: [0, 0, -0.2], yaw: 180 });
  addArch(wall, { ...BACK_WALL, thickness: 0.3, depth: 0.6, color: WHITE });
  addArchWall(wall.createChild({ position: [0, 0, 0.2] }), { ...BACK_WALL, color: '#16215c' });
  addArchWall(rear, { ...BACK_WALL, color: WHITE, layer: Layer.PROP });
  createSteps(-6.6, 6.6, 12).forEach((x, index) => {
    const height = 1.6 + index * 0.42 + Math.sin(index * 1.3) * 0.6;
    addRoundedRectangle(rear, {
      position: [x, 0.6 + height / 2, 0.05],
      width: 0.8,
      height,
      cornerRadius: 0.3,
      ...ACCENT_STYLE,
      ...EMISSIVE_STYLE,
    });
  });
  for (const side of SIDES) {
    for (const x of createSteps(6.55, 7.67, 5)) {
      addBox(builder, {
        position: [side * x, FLOOR_HEIGHT, -2.8],
        size: [0.1, 7.2, 0.2],
        cellSize: 4,
        color: TIMBER,
        layer: Layer.PROP,
      });
    }
  }
}

/** Adds the stage at the builder's origin, facing +Z, and the benches of its audience. */
export function addKeynoteStage(builder) {
  addBenchRows(builder.createChild({ position: [0, 0, -6], layer: Layer.PROP }), {
    radii: createSteps(15, 21, 5),
    aisleWidth: 2.6,
    benchLength: 5.7,
    seatStyle: ACCENT_STYLE,
    hasBackrest: true,
  });
  addSteps(builder);
  addArches(builder);
  addBackWall(builder);
  addScreen(builder, { position: [0, 5.1, -2.4], width: 12, lightColor: '#3f8cff' });
  addLectern(builder, { position: [-6, FLOOR_HEIGHT, 3.2], yaw: 10 });
  for (const x of [4.4, 5.6, 6.8]) {
    addTubChair(builder, { position: [x, FLOOR_HEIGHT, 1.6], yaw: -12 });
  }
  builder.layout.setStage({ position: [0, FLOOR_HEIGHT, 3.2] });
}
