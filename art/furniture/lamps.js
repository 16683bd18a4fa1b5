import { EMISSIVE_STYLE, Layer } from '../scenes/builder/styles.js';
import { addGlowSprite } from '../scenes/kit/glow.js';
import { WARM_LIGHT } from '../scenes/kit/palette.js';
import { addLathe, addRod, addSphere, addTube } from '../scenes/kit/primitives.js';
import { mixColors } from '../scenes/math/colors.js';
import { getPolarPoint } from '../scenes/math/points.js';
import { BRASS, GRAPHITE, MARBLE, WALNUT } from './finishes.js';
import { addCylinder } from './roundedShapes.js';

export const BULB_STYLE = Object.freeze({ color: '#fff4dc', ...EMISSIVE_STYLE });

const SHADE_EDGE_COLOR = '#ffb968';

/** Adds a thin vertical cable of `length` above `start`. */
export function addCord(builder, start, length) {
  const [x, y, z] = start;
  addRod(builder, {
    start,
    end: [x, y + length, z],
    radius: 0.011,
    sideCount: 3,
    color: '#57505c',
    layer: Layer.PROP,
    ...EMISSIVE_STYLE,
  });
}

/** Adds a lit sphere with a halo. With a `cordLength` it is a pendant. */
export function addGlobeLight(builder, { position, radius, cordLength = 0, intensity = 0 }) {
  const globe = builder.createChild({ position });
  addSphere(globe, {
    radius,
    detail: 1,
    color: ({ normal }) => mixColors(BULB_STYLE.color, SHADE_EDGE_COLOR, 0.3 + normal.y * 0.5),
    ...EMISSIVE_STYLE,
  });
  addGlowSprite(globe, { radius: radius * 3.6, color: WARM_LIGHT, alpha: 0.6, segmentCount: 8 });
  if (cordLength > 0) addCord(globe, [0, 0, 0], cordLength);
  if (intensity > 0) {
    globe.addPointLight({ color: WARM_LIGHT, intensity, range: 5, castsShadows: false });
  }
}

/** Adds a tripod lamp with a fabric shade, and its obstacle. */
export function addFloorLamp(builder, { position, intensity = 2.2 } = {}) {
  const lamp = builder.createChild({ position });
  for (const bearing of [0, 120, 240]) {
    addRod(lamp, {
      start: getPolarPoint(0.3, bearing),
      end: [0, 1.36, 0],
      radius: 0.014,
      endRadius: 0.022,
      color: WALNUT,
    });
  }
  const shade = lamp.createChild({ position: [0, 1.52, 0] });
  addLathe(shade, {
    profile: [
      [0.3, -0.2],
      [0.275, -0.04],
      [0.23, 0.2],
    ],
    segmentCount: 16,
    color: (vertex) =>
      mixColors(BULB_STYLE.color, SHADE_EDGE_COLOR, Math.abs(vertex.position.y) * 4),
    ...EMISSIVE_STYLE,
  });
  addGlowSprite(shade, { radius: 0.9, color: WARM_LIGHT, alpha: 0.5 });
  shade.addPointLight({ color: WARM_LIGHT, intensity, range: 5, castsShadows: false });
  lamp.layout.addObstacle({ shape: { type: 'circle', radius: 0.25 }, height: 1.7 });
}

/** Adds a lamp whose arm arches towards +Z, and the obstacle of its base. */
export function addArcLamp(builder, { position, yaw, intensity = 2 } = {}) {
  const lamp = builder.createChild({ position, yaw });
  const getPoint = (fraction) => [0, 2.35 * Math.sin(fraction * 2), 1.35 * fraction ** 2.4];
  addCylinder(lamp, { radius: 0.24, height: 0.1, segmentCount: 16, color: MARBLE });
  addTube(lamp, { getPoint, radius: 0.018, segmentCount: 16, color: BRASS });
  const head = lamp.createChild({ position: getPoint(1) });
  addLathe(head, {
    profile: [
      [0.25, -0.2],
      [0.22, -0.1],
      [0.13, -0.02],
      [0, 0.01],
    ],
    segmentCount: 14,
    color: BRASS,
  });
  addGlobeLight(head, { position: [0, -0.2, 0], radius: 0.11, intensity });
  lamp.layout.addObstacle({ shape: { type: 'circle', radius: 0.24 }, height: 1.7 });
}

/** Adds a horizontal ring of light that hangs from three cords. `style` is that of its outer face. */
export function addRingPendant(
  builder,
  { position, radius, cordLength, thickness = 0.1, segmentCount = 28, style = { color: GRAPHITE } },
) {
  const ring = builder.createChild({ position });
  const innerRadius = radius - thickness;
  addLathe(ring, {
    profile: [
      [radius, thickness * 0.4],
      [radius, thickness * 1.3],
    ],
    segmentCount,
    ...style,
  });
  addLathe(ring, {
    profile: [
      [innerRadius, thickness * 1.3],
      [innerRadius, 0],
      [radius, 0],
      [radius, thickness * 0.4],
    ],
    segmentCount,
    ...BULB_STYLE,
  });
  for (const bearing of [60, 180, 300]) {
    addCord(
      ring,
      getPolarPoint(radius - thickness / 2, bearing, thickness),
      cordLength - thickness,
    );
  }
}
