import { EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { addSolidBox } from '../../kit/blocks.js';
import { addGroundRectangle } from '../../kit/ground.js';
import { addOutfitRegion } from '../../kit/outfitRegion.js';
import { NAVY } from '../../kit/palette.js';
import { addBox, addRoundedRectangle } from '../../kit/primitives.js';
import { addBench } from '../../kit/seating.js';
import { addText } from '../../kit/text.js';
import { SIDES } from '../../math/points.js';
import { METAL_COLOR } from './palette.js';
import { addTrussTower } from './rigging.js';

const SIDE_LENGTH = 8;
const FLIGHT_CASES = [
  { position: [-2.6, 0, -2.8], yaw: 5, size: [1.6, 1, 0.9] },
  { position: [-2.5, 1, -2.8], yaw: -10, size: [1.1, 0.7, 0.7] },
  { position: [-0.7, 0, -2.9], yaw: -6, size: [1.2, 1.5, 0.8] },
  { position: [1.6, 0, -2.7], yaw: 12, size: [1.8, 0.8, 0.9] },
  { position: [-2.9, 0, -0.4], yaw: 84, size: [1.4, 0.9, 0.8] },
];

function addFlightCase(builder, { position, yaw, size }) {
  const [width, height, depth] = size;
  const flightCase = builder.createChild({ position, yaw });
  addSolidBox(flightCase, { size, cellSize: 2, color: '#5a54a8' });
  for (const y of [0.02, height * 0.68, height - 0.08]) {
    const band = { position: [0, y, 0], size: [width + 0.04, 0.05, depth + 0.04], cellSize: 2 };
    addBox(flightCase, { ...band, color: METAL_COLOR, layer: Layer.DECAL });
  }
}

/** Adds the crew area around the builder's origin, and the region that puts on safety vests. */
export function addBackstage(builder) {
  const frontZ = SIDE_LENGTH / 2;
  addGroundRectangle(builder, {
    width: SIDE_LENGTH,
    depth: SIDE_LENGTH,
    color: '#8a84ac',
    alpha: 0.8,
  });
  addOutfitRegion(builder, {
    id: 'backstage',
    name: 'Backstage',
    outfitOverrideId: 'safetyVest',
    sideLength: SIDE_LENGTH,
  });
  for (const side of SIDES) {
    addTrussTower(builder, { x: side * 2.9, z: frontZ, height: 4.4 });
    builder.addPointLight({
      position: [side * 1.8, 3, side * 1.6],
      color: '#ffe0b0',
      intensity: 18,
      range: 9,
    });
  }
  addRoundedRectangle(builder, {
    position: [0, 3.9, frontZ + 0.4],
    width: 5.8,
    height: 1,
    cornerRadius: 0.16,
    color: '#ffc828',
    ...EMISSIVE_STYLE,
  });
  addText(builder, {
    text: 'BACKSTAGE',
    fontSize: 0.66,
    position: [0, 3.67, frontZ + 0.44],
    letterSpacing: 0.14,
    color: NAVY,
  });
  for (const flightCase of FLIGHT_CASES) addFlightCase(builder, flightCase);
  addBench(builder, { position: [3.1, 0, 0], yaw: -90, length: 2.5, baseColor: METAL_COLOR });
}
