import { Vector3 } from 'three';
import { EMISSIVE_STYLE, GLOW_STYLE, Layer } from '../../builder/styles.js';
import { createGrid } from '../../kit/geometry.js';
import { addGlowSprite } from '../../kit/glow.js';
import { addBox, addRod } from '../../kit/primitives.js';
import { applyAlpha, mixColors } from '../../math/colors.js';
import { SIDES, createVector } from '../../math/points.js';
import { RADIANS_PER_DEGREE, createRange, createSteps } from '../../math/scalars.js';
import { CYAN, PINK, PURPLE } from './palette.js';

const TRUSS_HALF_WIDTH = 0.28;
const TRUSS_CORNERS = [
  [1, 1],
  [1, -1],
  [-1, 0],
];
const ARCH_RADIUS = 11.7;
const ARCH_CENTER_Y = 2.5;
const BEAM_COLUMN_ALPHAS = [0, 0.6, 1, 0.6, 0];

function getTrussColor({ worldPosition, normal }) {
  const lightColor = mixColors('#ff7ad0', '#7ab8ff', worldPosition.x / 24 + 0.5);
  return mixColors('#34287c', lightColor, 0.3 - normal.y * 0.35 + normal.z * 0.15);
}

/** Adds three chords and their diagonals along `getPoint(fraction)`, a curve in an XY plane. */
function addTruss(builder, getPoint, segmentCount) {
  const sections = createSteps(0, 1, segmentCount + 1).map((fraction) => {
    const center = createVector(getPoint(fraction));
    const tangent = createVector(getPoint(fraction + 0.001))
      .sub(center)
      .normalize();
    return TRUSS_CORNERS.map(([normalOffset, z]) =>
      new Vector3(-tangent.y * normalOffset, tangent.x * normalOffset, z)
        .multiplyScalar(TRUSS_HALF_WIDTH)
        .add(center)
        .toArray(),
    );
  });
  const style = { sideCount: 3, color: getTrussColor, layer: Layer.PROP, ...EMISSIVE_STYLE };
  for (const index of createRange(segmentCount)) {
    const [section, nextSection] = sections.slice(index, index + 2);
    const parity = index % 2;
    for (const corner of createRange(3)) {
      addRod(builder, { start: section[corner], end: nextSection[corner], radius: 0.05, ...style });
      addRod(builder, {
        start: section[(corner + parity) % 3],
        end: nextSection[(corner + 1 - parity) % 3],
        radius: 0.035,
        ...style,
      });
    }
  }
}

/** Adds a vertical truss and its obstacle. */
export function addTrussTower(builder, { x, z, height }) {
  addTruss(builder, (fraction) => [x, fraction * height, z], Math.round(height));
  builder.layout.addObstacle({ shape: { type: 'circle', x, z, radius: 0.4 }, height });
}

/** Adds a flat beam along the rotated +Y axis, which sweeps slowly about its source. */
function addLightBeam(builder, { position, pitch = 0, roll, length, spread, color, alpha }) {
  const beam = builder.createChild({ position, pitch, roll });
  const columnCount = BEAM_COLUMN_ALPHAS.length;
  const geometry = createGrid(columnCount - 1, 3, ({ columnFraction, rowFraction }) => [
    (columnFraction * 2 - 1) * (0.12 + rowFraction * length * spread),
    rowFraction * length,
    0,
  ]);
  beam.addGeometry(geometry, {
    ...GLOW_STYLE,
    color: (vertex) => {
      const falloff = Math.max(0, 1 - vertex.position.y / length) ** 1.6;
      const whiteWeight = vertex.index < columnCount ? 0.5 : 0;
      return applyAlpha(
        mixColors(color, '#ffffff', whiteWeight),
        BEAM_COLUMN_ALPHAS[vertex.index % columnCount] * alpha * falloff,
      );
    },
    motion: { sway: 0.16, phase: position[0] * 0.25 },
  });
  addGlowSprite(beam, {
    position: [0, 0, 0.25],
    radius: 0.75,
    color: mixColors(color, '#ffffff', 0.5),
    alpha: 1,
    planeCount: 1,
    segmentCount: 8,
  });
}

function getArchPoint(radius, degrees, z) {
  const angle = degrees * RADIANS_PER_DEGREE;
  return [radius * Math.cos(angle), ARCH_CENTER_Y + radius * Math.sin(angle), z];
}

function addArchBeams(builder) {
  createSteps(30, 150, 7).forEach((degrees, index) =>
    addLightBeam(builder, {
      position: getArchPoint(11.1, degrees, 4.3),
      pitch: -10,
      roll: degrees + 90 - (index - 3) * 9,
      length: 12,
      spread: 0.1,
      color: index % 2 === 1 ? CYAN : PINK,
      alpha: 0.3,
    }),
  );
  createSteps(40, 140, 6).forEach((degrees, index) =>
    addLightBeam(builder, {
      position: getArchPoint(12, degrees, 3),
      roll: (degrees - 90) * 0.7,
      length: 26,
      spread: 0.055,
      color: index % 2 === 1 ? PURPLE : CYAN,
      alpha: 0.42,
    }),
  );
}

function addSpeakerTower(builder, side) {
  const x = side * 14.5;
  addTrussTower(builder, { x, z: 4, height: 10 });
  for (const index of createRange(6)) {
    const position = [x, 8.8 - index * 0.62, 4.9 - index ** 2 * 0.018];
    addBox(builder.createChild({ position, pitch: index * 4 }), {
      size: [1.4, 0.55, 0.8],
      cellSize: 3,
      color: '#3a3668',
    });
  }
  builder.addPointLight({
    position: [side * 13, 5, 7],
    color: side > 0 ? CYAN : PINK,
    intensity: 14,
    range: 10,
  });
  addLightBeam(builder, {
    position: [x, 10.2, 4],
    roll: -side * 16,
    length: 24,
    spread: 0.06,
    color: PINK,
    alpha: 0.45,
  });
}

/** Adds the trusses, speakers and light beams of the stage at the builder's origin. */
export function addRigging(builder) {
  addTruss(builder, (fraction) => getArchPoint(ARCH_RADIUS, fraction * 180, 3.6), 36);
  addArchBeams(builder);
  for (const side of SIDES) {
    addTrussTower(builder, { x: side * ARCH_RADIUS, z: 3.6, height: ARCH_CENTER_Y });
    addSpeakerTower(builder, side);
  }
}
