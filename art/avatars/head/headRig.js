import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { getLength } from '../meshing/distanceFunctions.js';
import { computeGaussian, computeSmoothstep } from '../meshing/interpolation.js';
import { HEAD_CENTER_Y, HEAD_LAYER } from './skull.js';

/** The neck, the scarf's drape and the ends of long hair follow the chest. */
function getHeadBoneWeight({ y, z }, paletteIndex, bodyPreset) {
  if (paletteIndex === PALETTE_INDEX.hair) {
    return bodyPreset === 'longWaves' ? computeSmoothstep(-0.28, -0.08, y) : 1;
  }
  const chinOffset = Math.max(0, z - 0.03) * 0.7 * computeSmoothstep(-0.22, -0.17, y);
  return computeSmoothstep(-0.19, -0.12, y + chinOffset);
}

function getBlushWeight({ x, y, z }) {
  if (z <= 0) return 0;
  const cheekWeight =
    computeGaussian(Math.abs(x), 0.076, 0.032) * computeGaussian(y, -0.052, 0.026);
  const noseWeight = computeGaussian(x, 0, 0.02) * computeGaussian(y, -0.042, 0.018);
  return 0.6 * cheekWeight + 0.45 * noseWeight;
}

/** Returns the offset that contracts hair or a scarf to fit under the hard hat. */
function getHardHatOffset({ x, y, z }) {
  const offset = [x, y - 0.025, z + 0.005];
  const relativeRadius = Math.max(
    1,
    getLength(offset[0] / 0.143, offset[1] / 0.15, offset[2] / 0.15),
  );
  const scale = computeSmoothstep(0, 0.062, y - z * 0.14) * (1 / relativeRadius - 1);
  return offset.map((component) => component * scale);
}

/** Returns the bone weights, blush, morph offsets and simplifier detail of a head vertex. */
export function getHeadVertexRig(vertex, bodyPreset) {
  const {
    position,
    layer,
    paletteIndex,
    primaryMorph = [0, 0, 0],
    secondaryMorph = [0, 0, 0],
  } = vertex;
  const point = { x: position[0], y: position[1] - HEAD_CENTER_Y, z: position[2] };
  const headWeight = getHeadBoneWeight(point, paletteIndex, bodyPreset);
  const blushWeight = layer === HEAD_LAYER.skin ? getBlushWeight(point) : 0;
  return {
    boneWeights: { head: headWeight, chest: 1 - headWeight },
    primaryMorph,
    secondaryMorph: layer === HEAD_LAYER.hair ? getHardHatOffset(point) : secondaryMorph,
    blushWeight,
    detail: blushWeight,
  };
}
