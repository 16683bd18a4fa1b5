import { EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { createPolygon } from '../../kit/geometry.js';
import { addTube } from '../../kit/primitives.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { AMBER, CYAN, PINK } from './palette.js';

const TRUNK_LEAN = 0.9;
const FROND_COUNT = 13;
const FROND_LENGTH = 3;

function addFrond(frond, tipColor) {
  const slope = frond.random.getNumber(0.1, 1.1);
  const getPoint = (fraction) => [
    fraction * FROND_LENGTH * Math.cos(slope * 0.7),
    fraction * FROND_LENGTH * slope - fraction ** 2 * 2.2,
    0,
  ];
  for (const fraction of createSteps(0.06, 0.9, 9)) {
    const end = getPoint(fraction + 0.11);
    const leafletLength = 0.75 * Math.sin(fraction * 2.6 + 0.4);
    const color = mixColors('#10184a', tipColor, fraction * 0.8);
    for (const side of SIDES) {
      const tip = [end[0] + 0.15, end[1] - leafletLength * 0.55, side * leafletLength];
      frond.addGeometry(createPolygon([getPoint(fraction), end, tip]), {
        color,
        ...EMISSIVE_STYLE,
      });
    }
  }
}

/** Adds a palm with a coloured light at its base, and its trunk as an obstacle. */
export function addPalmTree(builder, { position, height }) {
  const { random } = builder;
  const palm = builder.createChild({ position, yaw: random.getNumber(0, 360) });
  addTube(palm, {
    getPoint: (fraction) => [fraction ** 2 * TRUNK_LEAN, fraction * height, 0],
    segmentCount: 5,
    radius: 0.15,
    color: '#8a7098',
  });
  for (const index of createRange(FROND_COUNT)) {
    const frond = palm.createChild({
      position: [TRUNK_LEAN, height, 0],
      yaw: index * 83,
      layer: Layer.PROP,
    });
    addFrond(frond, index % 2 === 1 ? '#7a2c9c' : '#1c5c8c');
  }
  palm.addPointLight({
    position: [0, 0.8, 1],
    color: random.pickItem([PINK, CYAN, AMBER]),
    intensity: 4,
    range: 6,
  });
  palm.layout.addObstacle({ shape: { type: 'circle', radius: 0.2 }, height });
}
