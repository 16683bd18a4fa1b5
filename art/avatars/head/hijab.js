import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import {
  blendIntersection,
  blendUnion,
  createEllipsoid,
  createRoundCone,
} from '../meshing/distanceFunctions.js';
import { computeSmoothstep } from '../meshing/interpolation.js';
import { HEAD_LAYER } from './skull.js';

const SCARF_THICKNESS = 0.018;
const UNDERSCARF_THICKNESS = 0.007;
const FOLD_DEPTH = 0.0036;

const getBackVolumeDistance = createEllipsoid([0, 0.03, -0.07], [0.11, 0.11, 0.115]);
const getNeckWrapDistance = createRoundCone([0, -0.1, 0], [0, -0.2, 0], 0.105, 0.092);
const getDrapeDistance = createEllipsoid([0, -0.275, -0.004], [0.185, 0.108, 0.146]);

function getFoldOffset({ x, y, z }) {
  const foldPosition = y + z * 0.55 - x * 0.3 * computeSmoothstep(-0.1, -0.2, y) - x * x * 2.2;
  const amplitude = FOLD_DEPTH * computeSmoothstep(-0.08, -0.17, y - Math.max(0, -z) * 0.6);
  return amplitude * Math.sin(foldPosition * 135);
}

function getFaceOpeningDistance({ x, y, z }) {
  const halfWidth = 0.108 - 0.14 * Math.max(0, -y - 0.05);
  const getOutlineDistance = createEllipsoid([0, -0.022, 0], [halfWidth, 0.125, 1]);
  return Math.max(getOutlineDistance(x, y, 0), 0.02 - z);
}

function getScarfDistance(sample, lod) {
  const { x, y, z, skullDistance } = sample;
  const upperDistance = blendUnion(
    skullDistance - SCARF_THICKNESS,
    getBackVolumeDistance(x, y, z),
    0.03,
  );
  const lowerDistance = blendUnion(getNeckWrapDistance(x, y, z), getDrapeDistance(x, y, z), 0.035);
  const hemDistance = (-0.318 + x * x * 3.6 - y) * 0.7;
  let distance = blendUnion(upperDistance, lowerDistance, 0.03);
  if (lod < 2) distance -= getFoldOffset(sample);
  distance = blendIntersection(distance, hemDistance, 0.012);
  return blendIntersection(distance, -getFaceOpeningDistance(sample), 0.012);
}

/** A scarf around the head, neck and shoulders, with an underscarf across the forehead. */
export function createHijab(lod) {
  return (sample, addLayer) => {
    const { x, y, skullDistance } = sample;
    const underscarfDistance = blendIntersection(
      skullDistance - UNDERSCARF_THICKNESS,
      0.083 - x * x * 2.2 - y,
      0.004,
    );
    addLayer(HEAD_LAYER.hair, getScarfDistance(sample, lod), PALETTE_INDEX.scarf);
    addLayer(HEAD_LAYER.underscarf, underscarfDistance, PALETTE_INDEX.underscarf);
  };
}
