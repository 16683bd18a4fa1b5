const CANVAS_SIZE = 1024;

/** The outer radius of the mark in the coordinates of `drawMark`. */
const MARK_RADIUS = 100;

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
  <linearGradient id="rings" gradientUnits="userSpaceOnUse" x1="0" y1="-50" x2="0" y2="100">
    <stop offset="0" stop-color="#FFFFFF"/>
    <stop offset="1" stop-color="#E2DAFF"/>
  </linearGradient>
  <linearGradient id="figure" gradientUnits="userSpaceOnUse" x1="-14" y1="-24" x2="14" y2="80">
    <stop offset="0" stop-color="#FFEBC4"/>
    <stop offset="1" stop-color="#FF94A8"/>
  </linearGradient>
  <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
    <feDropShadow dx="0" dy="14" stdDeviation="16" flood-color="#14005C" flood-opacity="0.45"/>
  </filter>`;

function drawMark(radius, isMonochrome) {
  return `<g transform="scale(${radius / MARK_RADIUS})">
    <g fill="${isMonochrome ? '#FFFFFF' : 'url(#figure)'}">
      <circle r="21"/>
      <path d="M-29 88V60a29 29 0 0 1 58 0V88Z"/>
    </g>
    <g fill="none" stroke="${isMonochrome ? '#FFFFFF' : 'url(#rings)'}" stroke-width="16">
      <circle r="92"/>
      <path d="M-54 74V0a54 54 0 0 1 108 0V74"/>
    </g>
  </g>`;
}

/**
 * Returns the SVG of the mark: a ring and a concentric portal arch around a figure.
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
