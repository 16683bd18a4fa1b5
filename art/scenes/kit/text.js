import { readFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { Box2, Path, Shape, ShapeGeometry, ShapeUtils } from 'three';
import { bendPlane } from '../../../src/components/scene/signGeometry.js';
import { DECAL_STYLE } from '../builder/styles.js';
import { ORIGIN } from '../math/points.js';

const CURVE_SEGMENT_COUNT = 2;
const FONT_URL = import.meta
  .resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
const FONT = opentype.parse(new Uint8Array(readFileSync(new URL(FONT_URL))).buffer);

function getContours(commands) {
  const paths = [];
  for (const { type, x, y, x1, y1 } of commands) {
    if (type === 'M') paths.push(new Path().moveTo(x, -y));
    if (type === 'L') paths.at(-1).lineTo(x, -y);
    if (type === 'Q') paths.at(-1).quadraticCurveTo(x1, -y1, x, -y);
  }
  return paths
    .map((path) => path.getPoints(CURVE_SEGMENT_COUNT))
    .filter((contour) => contour.length > 2);
}

/** In a TrueType glyph, clockwise contours are outlines and the others are holes. */
function createGlyphShapes(commands) {
  const contours = getContours(commands);
  const outlines = contours.filter((contour) => ShapeUtils.isClockWise(contour));
  const holes = contours.filter((contour) => !outlines.includes(contour));
  return outlines.map((outline) => {
    const shape = new Shape(outline);
    const bounds = new Box2().setFromPoints(outline);
    shape.holes = holes
      .filter((hole) => hole.every((point) => bounds.containsPoint(point)))
      .map((hole) => new Path(hole));
    return shape;
  });
}

/**
 * Adds flat text that faces +Z, at about 25 triangles a character. `position` is the centre of its
 * baseline. `letterSpacing` is in em.
 */
export function addText(
  builder,
  { text, fontSize, position = ORIGIN, letterSpacing = 0, curveRadius, ...style },
) {
  const shapes = [];
  let cursorX = 0;
  for (const character of text) {
    const glyph = FONT.charToGlyph(character);
    shapes.push(...createGlyphShapes(glyph.getPath(cursorX, 0, fontSize).commands));
    cursorX += (glyph.advanceWidth / FONT.unitsPerEm + letterSpacing) * fontSize;
  }
  const width = cursorX - letterSpacing * fontSize;
  const geometry = new ShapeGeometry(shapes).translate(-width / 2, 0, 0);
  if (curveRadius) bendPlane(geometry, curveRadius);
  builder.addGeometry(geometry.translate(...position), { ...DECAL_STYLE, ...style });
}
