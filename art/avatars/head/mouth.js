import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { computeGaussian } from '../meshing/interpolation.js';
import { getArcHeight } from './decal.js';

/** Returns the span between the lips. `openness` is 0 (closed) or 1 (open). */
function getOpeningSpan(face, across, openness) {
  const lineY = face.mouthCenterY + 0.0125 * across ** 2;
  return {
    x: across * face.mouthHalfWidth * (1 - 0.06 * openness),
    lowerY: lineY - (0.0032 + openness * 0.02) * getArcHeight(across) ** (1 + openness * 0.4),
    upperY: lineY + openness * 0.002 * getArcHeight(across),
  };
}

/** Returns the opening with a thicker line, which stays visible at a distance. */
function getWideOpeningSpan(face, across, openness) {
  const span = getOpeningSpan(face, across, openness);
  return { ...span, lowerY: span.lowerY - 0.003 };
}

function getLipsSpan(face, across, openness) {
  const { x, lowerY, upperY } = getOpeningSpan(face, across, openness);
  const fullness = 1 - across ** 2;
  const centerNotch = 1 - 0.35 * computeGaussian(across, 0, 0.2);
  return {
    x: x * 1.03,
    lowerY: lowerY - 0.0068 * face.lipScale * fullness ** 0.8,
    upperY: upperY + 0.004 * face.lipScale * fullness * centerNotch,
  };
}

function getTeethSpan(face, across, openness) {
  const { x, upperY } = getOpeningSpan(face, across * 0.84, openness);
  const height = openness * 0.0105 * getArcHeight(across) ** 0.8;
  return { x, lowerY: upperY - 0.0008 - height, upperY: upperY - 0.0008 };
}

function getTongueSpan(face, across, openness) {
  const { x, lowerY } = getOpeningSpan(face, across * 0.5, openness);
  const height = openness * 0.007 * getArcHeight(across);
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
    getSpan: (across, openness) => getFaceSpan(face, across, openness),
  }));
}
