/** Eye and brow decals. `unitX` is -1 at the inner corner and 1 at the outer corner. */
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { computeSmoothstep } from '../meshing/interpolation.js';
import { getArcHeight } from './decal.js';

const EYE_CENTER_X = 0.054;
const EYE_CENTER_Y = -0.006;
const EYE_HALF_WIDTH = 0.0255;
const IRIS_OFFSET_X = -0.0015;

function getEyeX(sideSign, unitX) {
  return sideSign * (EYE_CENTER_X + unitX * EYE_HALF_WIDTH);
}

/** Returns the span between the eyelids, which has no height when `blinkWeight` is 1. */
function getEyelidSpan({ face, sideSign }, unitX, blinkWeight) {
  const x = getEyeX(sideSign, unitX);
  const axisY = EYE_CENTER_Y + unitX * face.eyeTilt;
  if (blinkWeight === 1) {
    const closedY = axisY - 0.006 * (1 - unitX ** 2);
    return { x, lowerY: closedY, upperY: closedY };
  }
  return {
    x,
    lowerY: axisY - 0.0112 * face.eyeScale * getArcHeight(unitX) ** 1.2,
    upperY: axisY + 0.0212 * face.eyeScale * getArcHeight(unitX) ** 1.15 * (1 - 0.1 * unitX),
  };
}

function createSclera(eye) {
  return {
    paletteIndex: PALETTE_INDEX.white,
    stackIndex: 1,
    upperEdgeOcclusion: 0.55,
    morphName: 'secondaryMorph',
    getSpan: (unitX, blinkWeight) => getEyelidSpan(eye, unitX, blinkWeight),
  };
}

/** Returns an ellipse clipped by both eyelids. `center` is relative to the iris axis. */
function createEyeDisc(eye, { center: [centerX, centerY], radii: [radiusX, radiusY], ...decal }) {
  function getSpan(unitX, blinkWeight) {
    const eyeUnitX = (IRIS_OFFSET_X + centerX + unitX * radiusX) / EYE_HALF_WIDTH;
    const eyelidSpan = getEyelidSpan(eye, eyeUnitX, blinkWeight);
    if (blinkWeight === 1) return eyelidSpan;
    const halfHeight = radiusY * getArcHeight(unitX);
    return {
      x: eyelidSpan.x,
      lowerY: Math.max(eyelidSpan.lowerY, EYE_CENTER_Y + centerY - halfHeight),
      upperY: Math.min(eyelidSpan.upperY, EYE_CENTER_Y + centerY + halfHeight),
    };
  }
  return { ...decal, morphName: 'secondaryMorph', getSpan };
}

function listEyeDiscs(sideSign, lod) {
  const { black, iris: irisColor, white } = PALETTE_INDEX;
  const outline = {
    paletteIndex: black,
    stackIndex: 2,
    center: [0, 0.0045],
    radii: [0.0176, 0.0192],
  };
  if (lod === 2) return [{ ...outline, radii: [0.0195, 0.026] }];

  const iris = {
    paletteIndex: irisColor,
    stackIndex: 3,
    center: [0, 0.0035],
    radii: [0.0158, 0.017],
  };
  const pupil = {
    paletteIndex: black,
    stackIndex: 4,
    center: [0, 0.0055],
    radii: [0.0104, 0.0116],
  };
  // `sideSign` cancels the mirroring, so both eyes reflect the light on the same side.
  const highlight = {
    paletteIndex: white,
    stackIndex: 5,
    center: [-sideSign * 0.0058, 0.0108],
    radii: [0.0042, 0.0042],
    columnCount: 10,
  };
  if (lod === 1) {
    return [outline, iris, { ...pupil, columnCount: 5 }, { ...highlight, columnCount: 3 }];
  }

  const secondHighlight = {
    ...highlight,
    center: [sideSign * 0.0065, -0.003],
    radii: [0.0018, 0.0018],
    columnCount: 6,
  };
  return [outline, iris, pupil, highlight, secondHighlight];
}

function createLashLine(eye) {
  const { hasLashes } = eye.face;

  function getSpan(unitX, blinkWeight) {
    const taper = hasLashes && unitX >= 0 ? 1 : getArcHeight(unitX) ** 0.5;
    const thickness = (hasLashes ? 0.0042 + 0.0026 * unitX : 0.003 + 0.0006 * unitX) * taper;
    const extension = hasLashes ? 0.16 * computeSmoothstep(0.6, 1, unitX) : 0;
    const x = getEyeX(eye.sideSign, unitX * 1.03 + extension);
    const eyelidY = getEyelidSpan(eye, unitX, blinkWeight).upperY;
    if (blinkWeight === 1) return { x, lowerY: eyelidY - 0.001, upperY: eyelidY + thickness * 0.7 };
    const tipRise = extension * 0.02 * computeSmoothstep(0.9, 1, unitX);
    return { x, lowerY: eyelidY - 0.0012 + tipRise, upperY: eyelidY + thickness };
  }
  return { paletteIndex: PALETTE_INDEX.black, stackIndex: 6, morphName: 'secondaryMorph', getSpan };
}

function createBrow({ face, sideSign }, lod) {
  function getSpan(unitX) {
    const centerY = 0.041 + 0.006 * (1 - (unitX + 0.05) ** 2) - 0.0028 * unitX;
    const taper = lod === 2 ? 1 : getArcHeight(unitX) ** 0.55;
    const halfThickness = 0.0048 * face.browScale * taper * (1 - 0.3 * unitX);
    return {
      x: sideSign * (0.057 + unitX * 0.029),
      lowerY: centerY - halfThickness,
      upperY: centerY + halfThickness,
    };
  }
  const brow = { paletteIndex: PALETTE_INDEX.brow, stackIndex: 2, rowCount: 1, getSpan };
  return lod === 2 ? { ...brow, columnCount: 2 } : brow;
}

/** Returns the decals of both eyes and brows. The secondary morph closes the eyes. */
export function createEyeDecals(face, lod) {
  return [1, -1].flatMap((sideSign) => {
    const eye = { face, sideSign };
    return [
      createSclera(eye),
      ...listEyeDiscs(sideSign, lod).map((disc) => createEyeDisc(eye, disc)),
      ...(lod < 2 ? [createLashLine(eye)] : []),
      createBrow(eye, lod),
    ];
  });
}
