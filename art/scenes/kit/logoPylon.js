import { ACCENT_STYLE, Layer } from '../builder/styles.js';
import { addSolidBox } from './blocks.js';
import { NAVY, WHITE } from './palette.js';
import { addBox } from './primitives.js';
import { addText } from './text.js';

const WIDTH = 1.6;
const DEPTH = 0.3;
const BASE_HEIGHT = 1.5;
const PANEL_HEIGHT = 1.6;

/** Adds a welcome sign facing +Z, with its obstacle and the layout's logo sign. */
export function addLogoPylon(builder, { position, yaw }) {
  const pylon = builder.createChild({ position, yaw, layer: Layer.PROP });
  addSolidBox(pylon, { size: [WIDTH, BASE_HEIGHT, DEPTH], ...ACCENT_STYLE });
  addSolidBox(pylon, {
    position: [0, BASE_HEIGHT, 0],
    size: [WIDTH, PANEL_HEIGHT, DEPTH],
    color: WHITE,
  });
  addBox(pylon, {
    position: [0, BASE_HEIGHT + PANEL_HEIGHT, 0],
    size: [WIDTH, 0.08, DEPTH],
    ...ACCENT_STYLE,
  });
  const frontZ = DEPTH / 2 + 0.04;
  addText(pylon, {
    text: 'Welcome',
    fontSize: 0.27,
    position: [0, 1.08, frontZ],
    color: '#ffffff',
  });
  pylon.layout.addSign({
    role: 'logo',
    position: [0, BASE_HEIGHT + PANEL_HEIGHT / 2, frontZ],
    width: 1.3,
    height: 1.3,
    textColor: NAVY,
  });
}
