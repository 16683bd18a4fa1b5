import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { EMISSIVE_STYLE } from '../builder/styles.js';
import { mixColors, sampleGradient } from '../math/colors.js';
import { SIDES } from '../math/points.js';
import { addArch, getArchPoints } from './architecture.js';
import { createGrid } from './geometry.js';
import { addGlowStrip } from './glow.js';
import { NAVY, VIOLET, WHITE } from './palette.js';
import { addRod, addRoundedRectangle } from './primitives.js';
import { addText } from './text.js';

const OPENING = { width: 3.6, height: 5.6, cornerSegmentCount: 6 };
const FILL_RING_COUNT = 4;
const TRIGGER_RADIUS = 1.6;

const DESTINATIONS = {
  central: { label: 'Central Plaza', text: 'CENTRAL', edgeColor: VIOLET, centerColor: '#e0c4ff' },
  enterprise: {
    label: 'Enterprise Plaza',
    text: 'ENTERPRISE',
    edgeColor: '#1f3cff',
    centerColor: '#8fdcff',
  },
  education: {
    label: 'Education Plaza',
    text: 'EDUCATION',
    edgeColor: '#009a80',
    centerColor: '#c6ffb8',
  },
  creative: {
    label: 'Creative Plaza',
    text: 'CREATIVE',
    edgeColor: '#c412c8',
    centerColor: '#ffb08c',
  },
  directory: {
    label: 'More worlds',
    text: 'MORE WORLDS',
    edgeColor: '#f06a10',
    centerColor: '#ffeaa0',
  },
};

function addPortalFill(builder, { edgeColor, centerColor }) {
  const outline = getArchPoints(OPENING);
  const stops = [
    [0, edgeColor],
    [0.75, centerColor],
    [1, '#ffffff'],
  ];
  const fill = createGrid(outline.length - 1, FILL_RING_COUNT, ({ column, rowFraction }) => [
    outline[column][0] * (1 - rowFraction),
    outline[column][1] * (1 - rowFraction),
    -0.2 - rowFraction * 0.25,
  ]);
  builder.addGeometry(fill, {
    color: ({ index }) =>
      sampleGradient(stops, Math.floor(index / outline.length) / FILL_RING_COUNT),
    ...EMISSIVE_STYLE,
  });
  addGlowStrip(builder, {
    points: outline.map(([x, y]) => [x, y, 0.6]),
    halfWidth: 0.6,
    color: mixColors(edgeColor, centerColor, 0.55),
    alpha: 0.75,
  });
  for (const scale of [0.78, 0.56]) {
    addGlowStrip(builder, {
      points: outline.map(([x, y]) => [x * scale, y * scale, 0]),
      halfWidth: 0.1,
      color: '#ffffff',
      alpha: 0.85,
      motion: { fade: 0.6, phase: scale * 8 },
    });
  }
}

function addPortalSign(builder, text) {
  const width = Math.max(4.5, text.length * 0.48);
  const style = { color: NAVY, ...EMISSIVE_STYLE };
  addRoundedRectangle(builder, {
    position: [0, 6.85, 0.3],
    width,
    height: 0.96,
    cornerRadius: 0.48,
    ...style,
  });
  for (const side of SIDES) {
    addRod(builder, {
      start: [side * 0.6, 5.9, 0.25],
      end: [side * 0.6, 6.5, 0.25],
      radius: 0.04,
      ...style,
    });
  }
  addText(builder, {
    text,
    fontSize: 0.56,
    position: [0, 6.65, 0.34],
    letterSpacing: 0.08,
    color: '#ffffff',
  });
}

/**
 * Adds a portal 4.6 wide and 7.3 high at the builder's origin, entered from +Z, with its obstacles
 * and the layout's portal. `destination` is a plaza's scene id or `directory`.
 */
export function addPortal(builder, { destination, frameColor = WHITE }) {
  const { label, text, edgeColor, centerColor } = DESTINATIONS[destination];
  addArch(builder, {
    ...OPENING,
    thickness: 0.5,
    depth: 1.1,
    color: frameColor,
    innerStyle: { color: mixColors(edgeColor, centerColor, 0.3), ...EMISSIVE_STYLE },
  });
  addPortalFill(builder, { edgeColor, centerColor });
  addPortalSign(builder, text);
  builder.addPointLight({
    position: [0, 1.6, 1.3],
    color: mixColors(edgeColor, centerColor, 0.2),
    intensity: 6,
  });
  builder.layout.addObstacle({
    shape: { type: 'box', z: -0.45, width: OPENING.width, depth: 0.2 },
    height: OPENING.height,
  });
  builder.layout.addPortal({
    id: destination,
    label,
    position: [0, 0, 0.4],
    radius: TRIGGER_RADIUS,
    targetLocationId: PLAZA_LOCATION_IDS[destination] ?? null,
  });
}

/** Adds portals at `radius` that face the builder's origin. `bearings` is keyed by destination. */
export function addPortalArc(builder, { radius, bearings, frameColor }) {
  for (const [destination, bearing] of Object.entries(bearings)) {
    addPortal(builder.createPolarChild(radius, bearing, { scale: 0.92 }), {
      destination,
      frameColor,
    });
  }
}
