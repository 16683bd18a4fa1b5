const CANVAS_SIZE = 1024;
const COLUMN_COUNT = 12;

/** Dimensions of the mark, as fractions of its outer radius. */
const OUTER_RING = { radius: 0.915, width: 0.17 };
const INNER_RING = { radius: 0.305, width: 0.17 };
const COLONNADE = { radius: 0.61, columnRadius: 0.088 };

const DEFINITIONS = `
  <linearGradient id="background" x1="0.1" y1="0" x2="0.9" y2="1">
    <stop offset="0" stop-color="#7A4DFF"/>
    <stop offset="0.5" stop-color="#4900FF"/>
    <stop offset="1" stop-color="#2C00B0"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0" stop-color="#D9B8FF" stop-opacity="0.55"/>
    <stop offset="1" stop-color="#8A5CFF" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="rings" gradientUnits="userSpaceOnUse" x1="0" y1="-200" x2="0" y2="380">
    <stop offset="0" stop-color="#FFFFFF"/>
    <stop offset="1" stop-color="#E2DAFF"/>
  </linearGradient>
  <linearGradient id="columns" gradientUnits="userSpaceOnUse" x1="-120" y1="-220" x2="120" y2="220">
    <stop offset="0" stop-color="#FFEBC4"/>
    <stop offset="1" stop-color="#FFA9A0"/>
  </linearGradient>
  <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
    <feDropShadow dx="0" dy="14" stdDeviation="16" flood-color="#14005C" flood-opacity="0.45"/>
  </filter>`;

function drawRing({ radius, width }, markRadius, paint) {
  return `<circle r="${radius * markRadius}" fill="none" stroke="${paint}" stroke-width="${width * markRadius}"/>`;
}

function drawColumns(markRadius, paint) {
  return Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => {
    const angle = (2 * Math.PI * columnIndex) / COLUMN_COUNT;
    const x = (COLONNADE.radius * markRadius * Math.sin(angle)).toFixed(2);
    const y = (COLONNADE.radius * markRadius * Math.cos(angle)).toFixed(2);
    return `<circle cx="${x}" cy="${y}" r="${COLONNADE.columnRadius * markRadius}" fill="${paint}"/>`;
  }).join('');
}

function drawMark(markRadius, isMonochrome) {
  const ringPaint = isMonochrome ? '#FFFFFF' : 'url(#rings)';
  return [
    drawRing(OUTER_RING, markRadius, ringPaint),
    drawRing(INNER_RING, markRadius, ringPaint),
    drawColumns(markRadius, isMonochrome ? '#FFFFFF' : 'url(#columns)'),
  ].join('');
}

/**
 * Returns the SVG of the mark: the floor plan of a rotunda, with twelve columns between two rings.
 *
 * @param {{ markScale: number, hasBackground?: boolean, isMonochrome?: boolean }} options
 *   `markScale` is the diameter of the mark as a fraction of the image width.
 */
export function createBrandMarkSvg({ markScale, hasBackground = false, isMonochrome = false }) {
  const halfSize = CANVAS_SIZE / 2;
  const mark = drawMark(markScale * halfSize, isMonochrome);
  const content = hasBackground
    ? `<rect x="${-halfSize}" y="${-halfSize}" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#background)"/>
       <circle r="${halfSize}" fill="url(#glow)"/>
       <g filter="url(#shadow)">${mark}</g>`
    : mark;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-halfSize} ${-halfSize} ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <defs>${DEFINITIONS}</defs>${content}</svg>`;
}
