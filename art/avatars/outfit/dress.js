/** A dress with a pleated skirt, elbow-length sleeves and a scoop neckline. */
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { blendUnion, getLength } from '../meshing/distanceFunctions.js';
import { computeSmoothstep, createProfile } from '../meshing/interpolation.js';
import { OUTFIT_LAYER } from './body.js';
import { clipCloth, getBeltDistance, getShellDistance } from './garmentShapes.js';

export const DRESS_TORSO = {
  getHalfWidth: createProfile([
    [0.4, 0.212],
    [0.8, 0.172],
    [0.9, 0.155],
    [1.01, 0.128],
    [1.17, 0.145],
    [1.4, 0.145],
  ]),
  getHalfDepth: createProfile([
    [0.4, 0.125],
    [0.8, 0.118],
    [0.9, 0.11],
    [1.01, 0.092],
    [1.17, 0.108],
    [1.27, 0.092],
    [1.35, 0.06],
    [1.4, 0.05],
  ]),
};

export const DRESS_HEM_Y = 0.49;

const PLEAT_COUNT = 12;
const SLEEVE = { shoulderRadius: 0.049, wristRadius: 0.035, length: 0.235 };
const BELT = { centerY: 1.005, halfHeight: 0.015, thickness: 0.009 };

function getPleatOffset({ x, y, z }) {
  return 0.007 * computeSmoothstep(0.98, 0.5, y) * Math.cos(Math.atan2(x, z) * PLEAT_COUNT);
}

function getNecklineDistance({ x, y, z }) {
  return getLength(x * 0.92, (y - 1.385) * 0.8, z - 0.025) - 0.108;
}

/** lod2 is one closed shell, on which the neckline and the belt are colour regions. */
function getClosedShellPaletteIndex(sample) {
  if (getNecklineDistance(sample) < 0) return PALETTE_INDEX.skin;
  const isBelt = Math.abs(sample.y - BELT.centerY) < BELT.halfHeight && sample.x < 0.17;
  return isBelt ? PALETTE_INDEX.accent : PALETTE_INDEX.outerGarment;
}

function getUpperChestDistance(sample) {
  const { x, y, z, torsoDistance } = sample;
  const chestDistance = Math.max(torsoDistance + 0.001, getNecklineDistance(sample) - 0.02);
  const neckDistance = Math.max(getLength(x, z + 0.004) - 0.043, Math.abs(y - 1.35) - 0.04);
  return blendUnion(chestDistance, neckDistance, 0.025);
}

function getNecklaceDistance({ x, y, z, torsoDistance }) {
  const chainDistance =
    getLength(torsoDistance, getLength(x * 1.15, y - 1.385, z - 0.01) - 0.1) - 0.0036;
  const pendantDistance = getLength(x, y - 1.3, z - 0.081) - 0.009;
  return Math.min(chainDistance, pendantDistance);
}

export function addDress(sample, lod, addLayer) {
  const thickness = 0.004 + (lod < 2 ? getPleatOffset(sample) : 0);
  const shellDistance = getShellDistance(sample, {
    thickness,
    hemY: DRESS_HEM_Y,
    hemBevel: 0.01,
    sleeve: SLEEVE,
  });
  if (lod === 2) {
    addLayer(OUTFIT_LAYER.shell, shellDistance, getClosedShellPaletteIndex(sample));
    return;
  }

  const isBuckle = sample.x < 0.016 && sample.z > 0;
  addLayer(
    OUTFIT_LAYER.shell,
    clipCloth(shellDistance, -getNecklineDistance(sample)),
    PALETTE_INDEX.outerGarment,
  );
  addLayer(OUTFIT_LAYER.innerGarment, getUpperChestDistance(sample), PALETTE_INDEX.skin);
  addLayer(
    OUTFIT_LAYER.belt,
    getBeltDistance(sample, BELT),
    isBuckle ? PALETTE_INDEX.gold : PALETTE_INDEX.accent,
  );
  if (lod === 1) return;

  addLayer(OUTFIT_LAYER.neckwear, getNecklaceDistance(sample), PALETTE_INDEX.gold);
}
