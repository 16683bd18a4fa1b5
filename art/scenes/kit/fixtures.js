import { RingGeometry } from 'three';
import { DECAL_STYLE, EMISSIVE_STYLE, Layer, Shading } from '../builder/styles.js';
import { mixColors } from '../math/colors.js';
import { SIDES } from '../math/points.js';
import { createGrid } from './geometry.js';
import { addGlowSprite } from './glow.js';
import { DARK_METAL, WARM_LIGHT, WHITE } from './palette.js';
import { addRod } from './primitives.js';

const LAMP_POST_HEIGHT = 3.4;
const LANTERN_HEIGHT = 0.9;
const BANNER_HEIGHT = 3.2;
const POLE_SHAPE = { type: 'circle', radius: 0.06 };

/** Adds a lamp post with a halo, and its obstacle. */
export function addLampPost(builder, { position }) {
  const lamp = builder.createChild({ position });
  const lanternBase = [0, LAMP_POST_HEIGHT - LANTERN_HEIGHT, 0];
  const lanternCenter = [0, LAMP_POST_HEIGHT - LANTERN_HEIGHT / 2, 0];
  addRod(lamp, {
    end: lanternBase,
    radius: 0.06,
    endRadius: 0.05,
    sideCount: 5,
    color: DARK_METAL,
  });
  addRod(lamp, {
    start: lanternBase,
    end: [0, LAMP_POST_HEIGHT, 0],
    radius: 0.075,
    sideCount: 5,
    color: mixColors(WARM_LIGHT, '#ffffff', 0.6),
    ...EMISSIVE_STYLE,
  });
  const halo = lamp.createChild({ position: lanternCenter, scale: [1, 1.7, 1] });
  addGlowSprite(halo, { radius: 0.7, color: WARM_LIGHT, alpha: 0.6, segmentCount: 8 });
  lamp.layout.addObstacle({ shape: POLE_SHAPE, height: LAMP_POST_HEIGHT });
}

/** Adds a pole with a banner in the accent colour on its +X side, and its obstacle. */
export function addBanner(builder, { position, yaw, height = 6.5 }) {
  const banner = builder.createChild({ position, yaw });
  const bottomY = height - BANNER_HEIGHT - 0.1;
  addRod(banner, {
    end: [0, height, 0],
    radius: 0.055,
    endRadius: 0.035,
    sideCount: 5,
    segmentCount: 2,
    color: WHITE,
  });
  const cloth = createGrid(2, 6, ({ columnFraction, rowFraction }) => [
    0.06 + columnFraction * 0.95,
    bottomY + rowFraction * BANNER_HEIGHT,
    Math.sin(rowFraction * 5 + columnFraction * 2) * 0.06 * columnFraction,
  ]);
  banner.addGeometry(cloth, {
    color: (vertex) =>
      mixColors('#a8a8a8', '#ffffff', (vertex.position.y - bottomY) / 3 + vertex.position.z * 4),
    layer: Layer.ACCENT,
    shading: Shading.PRELIT,
  });
  for (const side of SIDES) {
    const emblem = new RingGeometry(0.2, 0.28, 14).translate(0.53, height - 0.8, side * 0.07);
    banner.addGeometry(emblem, { color: '#ffffff', ...DECAL_STYLE });
  }
  banner.layout.addObstacle({ shape: POLE_SHAPE, height });
}
