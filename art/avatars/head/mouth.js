import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { computeGaussian } from '../meshing/interpolation.js';
import { getArcHeight } from './decal.js';

/** Returns the span between the lips. `openness` is 0 (closed) or 1 (open). */
function getOpeningSpan(face, unitX, openness) {
  const lineY = face.mouthCenterY + 0.0125 * unitX ** 2;
  return {
    x: unitX * face.mouthHalfWidth * (1 - 0.06 * openness),
    lowerY: lineY - (0.0032 + openness * 0.02) * getArcHeight(unitX) ** (1 + openness * 0.4),
    upperY: lineY + openness * 0.002 * getArcHeight(unitX),
  };
}

/** Returns the opening with a thicker line, which stays visible at a distance. */
function getWideOpeningSpan(face, unitX, openness) {
  const span = getOpeningSpan(face, unitX, openness);
  return { ...span, lowerY: span.lowerY - 0.003 };
}

function getLipsSpan(face, unitX, openness) {
  const { x, lowerY, upperY } = getOpeningSpan(face, unitX, openness);
  const fullness = 1 - unitX ** 2;
  const centerNotch = 1 - 0.35 * computeGaussian(unitX, 0, 0.2);
  return {
    x: x * 1.03,
    lowerY: lowerY - 0.0068 * face.lipScale * fullness ** 0.8,
    upperY: upperY + 0.004 * face.lipScale * fullness * centerNotch,
  };
}

function getTeethSpan(face, unitX, openness) {
  const { x, upperY } = getOpeningSpan(face, unitX * 0.84, openness);
  const height = openness * 0.0105 * getArcHeight(unitX) ** 0.8;
  return { x, lowerY: upperY - 0.0008 - height, upperY: upperY - 0.0008 };
}

function getTongueSpan(face, unitX, openness) {
  const { x, lowerY } = getOpeningSpan(face, unitX * 0.5, openness);
  const height = openness * 0.007 * getArcHeight(unitX);
  return { x, lowerY: lowerY + 0.001, upperY: lowerY + 0.001 + height };
}

const LIPS = { paletteIndex: PALETTE_INDEX.lip, stackIndex: 1, getFaceSpan: getLipsSpan };
const OPENING = { paletteIndex: PALETTE_INDEX.mouth, stackIndex: 2, getFaceSpan: getOpeningSpan };
const TONGUE = { paletteIndex: PALETTE_INDEX.tongue, stackIndex: 3, getFaceSpan: getTongueSpan };
const TEETH = { paletteIndex: PALETTE_INDEX.white, stackIndex: 4, getFaceSpan: getTeethSpan };
const MOUTH_PARTS_BY_LOD = [
  [LIPS, OPENING, TONGUE, TEETH],
  [LIPS, OPENING, TEETH],
  [
    { ...OPENING, getFaceSpan: getWideOpeningSpan },
    { ...TEETH, stackIndex: 3 },
  ],
];

/** Returns the decals of the mouth. The primary morph opens it. */
export function createMouthDecals(face, lod) {
  return MOUTH_PARTS_BY_LOD[lod].map(({ getFaceSpan, ...decal }) => ({
    ...decal,
    morphName: 'primaryMorph',
    getSpan: (unitX, openness) => getFaceSpan(face, unitX, openness),
  }));
}
