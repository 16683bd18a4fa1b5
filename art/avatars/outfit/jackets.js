/** The suit, the blazer and the lab coat: an open jacket over an inner garment. */
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { ARM } from '../animation/skeleton.js';
import {
  blendUnion,
  getLength,
  getRoundedRectangleDistance,
} from '../meshing/distanceFunctions.js';
import { computeGaussian, computeSmoothstep, createProfile } from '../meshing/interpolation.js';
import { OUTFIT_LAYER } from './body.js';
import {
  clipCloth,
  getButtonsDistance,
  getCollarDistance,
  getCuffDistance,
  getPatchDistance,
  getShellDistance,
} from './garmentShapes.js';

const SUIT = {
  thickness: 0.01,
  hemY: 0.765,
  hemBevel: 0.008,
  sleeve: { shoulderRadius: 0.055, wristRadius: 0.04, length: ARM.length - 0.022 },
  getOpeningHalfWidth: (y) => Math.max((y - 1.035) * 0.2, (0.93 - y) * 0.3),
  collar: { radius: 0.073, centerY: 1.338 },
  pocket: { centerY: 0.875, halfWidth: 0.036, halfHeight: 0.012, cornerRadius: 0.006 },
  buttons: {
    heights: [1.012, 0.955],
    radius: 0.008,
    thickness: 0.016,
    paletteIndex: PALETTE_INDEX.sole,
  },
  hasTie: true,
};
const BLAZER = {
  ...SUIT,
  getOpeningHalfWidth: (y) => 0.036 + Math.max(0, y - 1.05) * 0.1 + Math.max(0, 0.9 - y) * 0.18,
  collar: { radius: 0.062, centerY: 1.348 },
  buttons: null,
  hasTie: false,
};
const LAB_COAT = {
  ...BLAZER,
  hemY: 0.53,
  getOpeningHalfWidth: (y) => Math.max((y - 1.035) * 0.2, (0.93 - y) * 0.07),
  pocket: { ...SUIT.pocket, centerY: 0.82, halfHeight: 0.045 },
  buttons: { ...SUIT.buttons, heights: [1.01, 0.94], paletteIndex: PALETTE_INDEX.silver },
};
const SHIRT_CUFF = { center: ARM.length - 0.02, halfLength: 0.016, radius: 0.033 };
const POCKET_SQUARE = { halfWidth: 0.021, halfHeight: 0.007, cornerRadius: 0.003 };
const NAME_BADGE = { halfWidth: 0.025, halfHeight: 0.015, cornerRadius: 0.005 };

/** The lapel's notch is at y = 1.276. */
const getLapelWidth = createProfile(
  [
    [1.02, 0],
    [1.25, 0.05],
    [1.272, 0.054],
    [1.276, 0.026],
    [1.298, 0.044],
    [1.4, 0.03],
  ],
  1,
);

/** The tie's knot starts at y = 1.285. */
const getTieHalfWidth = createProfile(
  [
    [0.98, 0.026],
    [1.1, 0.024],
    [1.275, 0.01],
    [1.285, 0.011],
    [1.315, 0.019],
    [1.4, 0.019],
  ],
  2,
);

function getOpeningDistance({ x, y }, jacket) {
  return x - Math.min(jacket.getOpeningHalfWidth(y), 0.062);
}

/** Returns the distance to the union of the front opening and the neck hole. */
function getCutoutDistance(sample, jacket) {
  return Math.min(
    Math.max(getOpeningDistance(sample, jacket), sample.frontHalfDistance),
    sample.neckAxisDistance - 0.056 + Math.max(0, 1.3 - sample.y),
  );
}

/** lod2 is one closed shell, on which the inner garment and the tie are colour regions. */
function getClosedShellPaletteIndex(sample, jacket) {
  const { x, y, z } = sample;
  if (y <= 0.76 || getCutoutDistance(sample, jacket) >= 0) return PALETTE_INDEX.outerGarment;
  if (y < 0.94) return PALETTE_INDEX.trousers;
  const isTie = jacket.hasTie && z > 0 && y < 1.325 && x < getTieHalfWidth(y);
  return isTie ? PALETTE_INDEX.accent : PALETTE_INDEX.innerGarment;
}

function getBackSeamDepth({ x, y, z }, { hemY }) {
  if (z >= 0) return 0;
  const ventDepth = 0.005 * computeSmoothstep(hemY + 0.15, hemY + 0.1, y);
  return (0.0022 + ventDepth) * computeGaussian(x, 0, 0.006);
}

function getLapelsDistance(sample, jacket) {
  const { y, z, neckAxisDistance, torsoDistance } = sample;
  const { radius, centerY } = jacket.collar;
  const collarDistance = getLength(neckAxisDistance - radius, y - centerY + 0.25 * z) - 0.015;
  const outlineDistance =
    z > 0
      ? Math.max(getOpeningDistance(sample, jacket) - getLapelWidth(y), 1.03 - y)
      : Math.max(neckAxisDistance - 0.098, 1.3 - y);
  return clipCloth(
    blendUnion(torsoDistance - 0.018, collarDistance, 0.02),
    Math.max(-getCutoutDistance(sample, jacket), outlineDistance),
  );
}

function addJacket(jacket, sample, lod, addLayer) {
  const { x, y, torsoDistance } = sample;
  const shellDistance = getShellDistance(sample, jacket);
  if (lod === 2) {
    addLayer(OUTFIT_LAYER.shell, shellDistance, getClosedShellPaletteIndex(sample, jacket));
    return;
  }

  const seamDepth = lod === 0 ? getBackSeamDepth(sample, jacket) : 0;
  const clipDistance = Math.min(
    -getCutoutDistance(sample, jacket),
    torsoDistance + 0.03 + Math.max(0, 0.93 - y),
  );
  addLayer(
    OUTFIT_LAYER.shell,
    clipCloth(shellDistance + seamDepth, clipDistance),
    PALETTE_INDEX.outerGarment,
  );
  addLayer(
    OUTFIT_LAYER.innerGarment,
    clipCloth(torsoDistance + 0.001, 0.93 - y),
    PALETTE_INDEX.innerGarment,
  );
  addLayer(OUTFIT_LAYER.lapels, getLapelsDistance(sample, jacket), PALETTE_INDEX.trim);
  if (lod === 1) return;

  const { pocket, buttons } = jacket;
  const pocketOutline = getRoundedRectangleDistance(x - 0.112, y - pocket.centerY, pocket);
  addLayer(
    OUTFIT_LAYER.pockets,
    getPatchDistance(sample, pocketOutline, 0.015),
    PALETTE_INDEX.outerGarment,
  );
  if (buttons) {
    addLayer(OUTFIT_LAYER.buttons, getButtonsDistance(sample, buttons), buttons.paletteIndex);
  }
}

function getTieDistance(sample) {
  const { x, y } = sample;
  const outlineDistance = Math.max(x - getTieHalfWidth(y), y - 1.328, 1.03 - y);
  return getPatchDistance(
    sample,
    outlineDistance,
    0.007 + 0.006 * computeSmoothstep(1.27, 1.29, y),
  );
}

function getCrewNeckDistance({ y, z, neckAxisDistance }) {
  return getLength(neckAxisDistance - 0.054, y - 1.345 + 0.2 * z) - 0.0075;
}

export function addSuit(sample, lod, addLayer) {
  addJacket(SUIT, sample, lod, addLayer);
  if (lod === 2) return;

  const { signedX, y, z } = sample;
  const collar = {
    thickness: 0.003,
    outerRadius: 0.078 + 0.034 * computeSmoothstep(0.03, 0.06, z),
  };
  const squareOutline = getRoundedRectangleDistance(
    signedX - 0.102,
    y - 1.178 - (signedX - 0.1) * 0.12,
    POCKET_SQUARE,
  );
  addLayer(OUTFIT_LAYER.collar, getCollarDistance(sample, collar), PALETTE_INDEX.innerGarment);
  addLayer(OUTFIT_LAYER.neckwear, getTieDistance(sample), PALETTE_INDEX.accent);
  addLayer(OUTFIT_LAYER.cuffs, getCuffDistance(sample, SHIRT_CUFF), PALETTE_INDEX.innerGarment);
  addLayer(
    OUTFIT_LAYER.badge,
    getPatchDistance(sample, squareOutline, 0.014),
    PALETTE_INDEX.innerGarment,
  );
}

export function addBlazer(sample, lod, addLayer) {
  addJacket(BLAZER, sample, lod, addLayer);
  if (lod === 2) return;

  addLayer(OUTFIT_LAYER.collar, getCrewNeckDistance(sample), PALETTE_INDEX.innerGarment);
}

export function addLabCoat(sample, lod, addLayer) {
  addJacket(LAB_COAT, sample, lod, addLayer);
  if (lod === 2) return;

  const badgeOutline = getRoundedRectangleDistance(
    sample.signedX - 0.098,
    sample.y - 1.14,
    NAME_BADGE,
  );
  addLayer(OUTFIT_LAYER.collar, getCrewNeckDistance(sample), PALETTE_INDEX.innerGarment);
  addLayer(OUTFIT_LAYER.badge, getPatchDistance(sample, badgeOutline, 0.017), PALETTE_INDEX.accent);
}
