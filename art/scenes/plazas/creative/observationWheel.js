import { EMISSIVE_STYLE } from '../../builder/styles.js';
import { getCirclePoints } from '../../kit/geometry.js';
import { addGlowSprite, addNeonTube } from '../../kit/glow.js';
import { addRod, addRoundedRectangle } from '../../kit/primitives.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { AMBER, CYAN, PINK, PURPLE } from './palette.js';

const RADIUS = 15;
const HUB_HEIGHT = 19;
const CABIN_COUNT = 16;

/** Adds a neon wheel that faces +Z, for outside the walkable area. */
export function addObservationWheel(builder) {
  const wheel = builder.createChild({ position: [0, HUB_HEIGHT, 0] });
  const motion = { fade: 0.7, phase: ({ position }) => 2 * Math.atan2(position.y, position.x) };
  addNeonTube(wheel, {
    points: getCirclePoints(RADIUS, 32),
    color: PINK,
    radius: 0.14,
    halfWidth: 1.6,
    alpha: 0.8,
    motion,
  });
  addNeonTube(wheel, {
    points: getCirclePoints(RADIUS * 0.55, 16),
    color: CYAN,
    radius: 0.1,
    halfWidth: 1.1,
    motion,
  });
  addGlowSprite(wheel, {
    position: [0, 0, 0.6],
    radius: 3.5,
    color: '#ffe0f4',
    alpha: 1,
    planeCount: 1,
  });
  for (const [x, y] of getCirclePoints(RADIUS, CABIN_COUNT).slice(1)) {
    const getSpokeColor = ({ position }) => mixColors(CYAN, PURPLE, position.length() / RADIUS);
    addRod(wheel, {
      end: [x, y, 0],
      radius: 0.09,
      sideCount: 3,
      color: getSpokeColor,
      ...EMISSIVE_STYLE,
    });
    addRoundedRectangle(wheel.createChild({ position: [x, y - 0.8, 0.8] }), {
      width: 1.7,
      height: 1.3,
      cornerRadius: 0.5,
      color: ({ position }) => mixColors(AMBER, '#fff0c0', position.y + 0.5),
      ...EMISSIVE_STYLE,
    });
  }
  for (const side of SIDES) {
    addRod(builder, {
      start: [side * 8, 0, -1],
      end: [0, HUB_HEIGHT, -1],
      radius: 0.4,
      color: '#4a3a9a',
      ...EMISSIVE_STYLE,
    });
  }
}
