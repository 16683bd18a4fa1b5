/** The knit sweater and the hoodie. */
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { ARM } from '../animation/skeleton.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  getLength,
} from '../meshing/distanceFunctions.js';
import { OUTFIT_LAYER } from './body.js';
import {
  clipCloth,
  getBeltDistance,
  getCollarDistance,
  getCuffDistance,
  getPatchDistance,
  getShellDistance,
  subtractNeckHole,
} from './garmentShapes.js';

const KNIT = { thickness: 0.008, hemY: 0.85 };
const HOODIE = { thickness: 0.016, hemY: 0.82 };
const RIBBED_CUFF = { center: ARM.length - 0.035, halfLength: 0.03, radius: 0.031 };

const getHoodVolumeDistance = createEllipsoid([0, 1.28, -0.1], [0.12, 0.1, 0.052]);
const getHoodCavityDistance = createEllipsoid([0, 1.36, -0.105], [0.06, 0.045, 0.028]);

function addPullover({ thickness, hemY }, sample, lod, addLayer) {
  // lod2 has no hem band or cuffs, so its shell is longer.
  const shellDistance = getShellDistance(sample, {
    thickness,
    hemY: lod < 2 ? hemY + 0.02 : hemY - 0.02,
    hemBevel: 0.03,
    sleeve: {
      shoulderRadius: 0.046 + thickness,
      wristRadius: 0.031 + thickness,
      length: ARM.length - (lod < 2 ? 0.04 : 0.01),
      bevel: 0.022,
    },
  });
  addLayer(
    OUTFIT_LAYER.shell,
    subtractNeckHole(shellDistance, sample, 0.056),
    PALETTE_INDEX.outerGarment,
  );
  if (lod === 2) return;

  const hemBand = { centerY: hemY + 0.015, halfHeight: 0.035, thickness: 0.005 };
  addLayer(OUTFIT_LAYER.belt, getBeltDistance(sample, hemBand), PALETTE_INDEX.trim);
  addLayer(OUTFIT_LAYER.cuffs, getCuffDistance(sample, RIBBED_CUFF), PALETTE_INDEX.trim);
}

export function addKnit(sample, lod, addLayer) {
  const { x, y, z, neckAxisDistance, torsoDistance } = sample;
  addPullover(KNIT, sample, lod, addLayer);
  if (lod === 2) {
    const torusDistance = getLength(neckAxisDistance - 0.062, y - 1.35 + 0.3 * z) - 0.02;
    addLayer(OUTFIT_LAYER.collar, torusDistance, PALETTE_INDEX.innerGarment);
    return;
  }

  const collarDistance = getCollarDistance(sample, { thickness: 0.007 });
  const shirtDistance = clipCloth(torsoDistance - 0.011, getLength(x, y - 1.39, z) - 0.112);
  addLayer(OUTFIT_LAYER.collar, collarDistance, PALETTE_INDEX.innerGarment);
  addLayer(OUTFIT_LAYER.innerGarment, shirtDistance, PALETTE_INDEX.innerGarment);
}

/** The hood is a tilted torus around the neck and a hollowed ellipsoid on the back. */
function getHoodDistance({ x, y, z }) {
  const ringDistance = getLength(
    getLength(x * 0.95, z + 0.008) - 0.086,
    (y - 1.346 + 0.42 * z) * 0.9,
  );
  const backDistance = blendIntersection(
    getHoodVolumeDistance(x, y, z),
    -getHoodCavityDistance(x, y, z),
    0.02,
  );
  return blendUnion(ringDistance - 0.029 + 0.08 * z, backDistance, 0.02);
}

function getDrawstringsDistance({ x, y, torsoDistance, frontHalfDistance }) {
  const axisDistance = getLength(
    x - 0.028 - (1.3 - y) * 0.04,
    torsoDistance - 0.019,
    Math.max(0, 1.165 - y, y - 1.3),
  );
  return Math.max(axisDistance - 0.0048, frontHalfDistance);
}

export function addHoodie(sample, lod, addLayer) {
  addPullover(HOODIE, sample, lod, addLayer);
  addLayer(OUTFIT_LAYER.hood, getHoodDistance(sample), PALETTE_INDEX.trim);
  if (lod === 2) return;

  const { x, y } = sample;
  const pocketOutline = blendIntersection(
    Math.abs(y - 0.955) - 0.055,
    x - 0.105 + Math.max(0, y - 0.94) * 0.55,
    0.01,
  );
  addLayer(OUTFIT_LAYER.neckwear, getDrawstringsDistance(sample), PALETTE_INDEX.innerGarment);
  addLayer(
    OUTFIT_LAYER.pockets,
    getPatchDistance(sample, pocketOutline, 0.022),
    PALETTE_INDEX.outerGarment,
  );
}
