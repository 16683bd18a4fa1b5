import { DataUtils } from 'three';
import {
  FRAMES_PER_CLIP,
  TEXELS_PER_BONE,
} from '../../../src/components/avatars/avatarAssetFormat.js';
import { CLIPS } from './clips.js';
import { BONES, computeSkinMatrices } from './skeleton.js';

/** Returns the top three rows of each bone's matrix, one RGBA texel a row. */
function encodePose(pose) {
  return computeSkinMatrices(pose).flatMap((matrix) =>
    matrix.transpose().elements.slice(0, TEXELS_PER_BONE * 4),
  );
}

/**
 * Samples every clip into the half-float texels of the bone texture, one row a frame. A clip ends
 * with a repeat of its first frame, so linear filtering interpolates across the loop boundary.
 */
export function bakeAnimation() {
  const rows = [];
  const clips = {};
  for (const [clipName, { durationSeconds, mouthOpenness = 0, createPose }] of Object.entries(
    CLIPS,
  )) {
    clips[clipName] = { firstRow: rows.length, durationSeconds, mouthOpenness };
    for (let frameIndex = 0; frameIndex <= FRAMES_PER_CLIP; frameIndex++) {
      rows.push(encodePose(createPose((frameIndex / FRAMES_PER_CLIP) * 2 * Math.PI)));
    }
  }
  return {
    texels: Uint16Array.from(rows.flat(), (value) => DataUtils.toHalfFloat(value)),
    width: BONES.length * TEXELS_PER_BONE,
    height: rows.length,
    clips,
  };
}
