/** The shirt with a lanyard, and the safety vest and hard hat over a shirt. */
import { HARD_HAT_MIN_Y } from '../../../src/components/avatars/avatarAssetFormat.js';
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { ARM } from '../animation/skeleton.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  getLength,
  getRoundedRectangleDistance,
} from '../meshing/distanceFunctions.js';
import { computeSmoothstep } from '../meshing/interpolation.js';
import { OUTFIT_LAYER } from './body.js';
import {
  clipCloth,
  getBeltDistance,
  getButtonsDistance,
  getCollarDistance,
  getCuffDistance,
  getPatchDistance,
  getShellDistance,
  subtractNeckHole,
} from './garmentShapes.js';

const ROLLED_SLEEVE_SHIRT = {
  sleeveLength: 0.3,
  cuffRadius: 0.047,
  paletteIndex: PALETTE_INDEX.outerGarment,
};
const LONG_SLEEVE_SHIRT = {
  sleeveLength: ARM.length - 0.012,
  cuffRadius: 0.039,
  paletteIndex: PALETTE_INDEX.innerGarment,
};
const BELT = { centerY: 0.918, halfHeight: 0.016, thickness: 0.002 };
const BUTTONS = { heights: [1.27, 1.21, 0.99], radius: 0.005, thickness: 0.007 };
const BADGE = { halfWidth: 0.029, halfHeight: 0.039, cornerRadius: 0.006 };

const getHatDomeDistance = createEllipsoid([0, 0, -0.005], [0.16, 0.142, 0.172]);
const getHatOutlineDistance = createEllipsoid([0, 0, 0.02], [0.172, 0.2, 0.212]);

function addCollaredShirt({ sleeveLength, cuffRadius, paletteIndex }, sample, lod, addLayer) {
  const shellDistance = getShellDistance(sample, {
    thickness: 0.004,
    hemY: 0.925,
    hemBevel: 0.02,
    sleeve: { shoulderRadius: 0.051, wristRadius: 0.036, length: sleeveLength },
  });
  addLayer(OUTFIT_LAYER.shell, subtractNeckHole(shellDistance, sample, 0.054), paletteIndex);
  if (lod === 2) return;

  const collarDistance = getCollarDistance(sample, { thickness: 0.003 });
  const cuff = { center: sleeveLength - 0.016, halfLength: 0.02, radius: cuffRadius, bevel: 0.01 };
  addLayer(OUTFIT_LAYER.collar, collarDistance, PALETTE_INDEX.innerGarment);
  addLayer(OUTFIT_LAYER.cuffs, getCuffDistance(sample, cuff), PALETTE_INDEX.innerGarment);
}

export function addShirt(sample, lod, addLayer) {
  const { x, y, z } = sample;
  const isBuckle = lod < 2 && x < 0.018 && z > 0;
  addCollaredShirt(ROLLED_SLEEVE_SHIRT, sample, lod, addLayer);
  addLayer(
    OUTFIT_LAYER.belt,
    getBeltDistance(sample, BELT),
    isBuckle ? PALETTE_INDEX.silver : PALETTE_INDEX.shoe,
  );
  if (lod === 2) return;

  const lanyardOutline = Math.max(Math.abs(x - (y - 1.11) * 0.27) - 0.0065, 1.11 - y, y - 1.31);
  const badgeOutline = getRoundedRectangleDistance(x, y - 1.075, BADGE);
  addLayer(
    OUTFIT_LAYER.neckwear,
    getPatchDistance(sample, lanyardOutline, 0.008),
    PALETTE_INDEX.accent,
  );
  addLayer(
    OUTFIT_LAYER.badge,
    getPatchDistance(sample, badgeOutline, 0.012),
    y > 1.092 ? PALETTE_INDEX.accent : PALETTE_INDEX.white,
  );
  if (lod === 1) return;

  addLayer(OUTFIT_LAYER.buttons, getButtonsDistance(sample, BUTTONS), PALETTE_INDEX.white);
}

function getVestDistance({ x, y, z, neckAxisDistance, torsoDistance }) {
  const armholeDistance = 0.085 - getLength((x - 0.195) * 1.05, (y - 1.25) * 0.55);
  const necklineDistance =
    z > 0 ? Math.min((y - 1.15) * 0.42, 0.07) - x : Math.min(0.085 - neckAxisDistance, y - 1.3);
  return clipCloth(
    torsoDistance - 0.016,
    Math.max(0.85 - y, armholeDistance, necklineDistance, x - 0.19),
  );
}

function getHardHatDistance({ x, y, z }, lod) {
  // A plane is a lower bound of the distance below the head.
  if (y <= HARD_HAT_MIN_Y) return 1.58 - y;
  const hatY = y - 1.617 - z * 0.14;
  const ridgeHeight = lod < 2 ? 0.008 * computeSmoothstep(0.028, 0.018, x) : 0;
  const brimHalfThickness = lod < 2 ? 0.006 : 0.01;
  return blendUnion(
    clipCloth(getHatDomeDistance(x, hatY, z) - ridgeHeight, -hatY),
    blendIntersection(getHatOutlineDistance(x, 0, z), Math.abs(hatY) - brimHalfThickness, 0.008),
    0.012,
  );
}

export function addSafetyVest(sample, lod, addLayer) {
  const { x, y } = sample;
  const isHorizontalStripe = Math.abs(y - 0.94) < 0.017 || Math.abs(y - 1.04) < 0.017;
  const isVerticalStripe = lod < 2 && y > 1.04 && Math.abs(x - 0.085) < 0.014;
  const isStripe = isHorizontalStripe || isVerticalStripe;
  addCollaredShirt(LONG_SLEEVE_SHIRT, sample, lod, addLayer);
  addLayer(
    OUTFIT_LAYER.vest,
    getVestDistance(sample),
    isStripe ? PALETTE_INDEX.silver : PALETTE_INDEX.outerGarment,
  );
  addLayer(OUTFIT_LAYER.hardHat, getHardHatDistance(sample, lod), PALETTE_INDEX.accent);
}
