/** The animation state of one avatar, and the instance record that the vertex shader reads. */
import { MathUtils } from 'three';
import { FRAMES_PER_CLIP, WALK_CLIP_SPEED } from './avatarAssetFormat.js';
import { hasScarf } from './avatarPalettes.js';
import { RECORD_LENGTH } from './instanceBatch.js';

export const POSE_LENGTH = 4;
export const CROSS_FADE_SECONDS = 0.2;

const RECORD_OFFSET = {
  x: 0,
  y: 1,
  z: 2,
  yaw: 3,
  frameRow: 4,
  previousFrameRow: 5,
  previousClipWeight: 6,
  mouthOpenness: 7,
  blinkWeight: 8,
  appearance: 9,
  shape: 12,
};

const BODY_SHAPES = {
  sidePart: { curve: 0, girth: 0, width: 1.03, height: 1.02 },
  bob: { curve: 1, girth: -0.25, width: 0.94, height: 0.96 },
  curls: { curve: 0.1, girth: -0.15, width: 1, height: 1.02 },
  hijab: { curve: 0.7, girth: 0.2, width: 0.96, height: 0.96 },
  longWaves: { curve: 1.1, girth: 0.4, width: 0.96, height: 0.98 },
  beard: { curve: 0, girth: 1, width: 1.05, height: 1 },
};

/** Keeps avatars with neighbouring indices from moving and blinking in unison. */
const TIME_OFFSET_SECONDS_PER_INDEX = 1.37;
const BLINK_INTERVAL_SECONDS = 4.3;
const BLINK_SECONDS = 0.12;
const SPEECH_RADIANS_PER_SECOND = 17;
const MIN_WALK_RATE = 0.5;
const MAX_WALK_RATE = 1.3;

export function createAvatarInstance(avatarIndex, idleClip) {
  return {
    avatarIndex,
    appearance: null,
    clip: idleClip,
    previousClip: idleClip,
    previousClipWeight: 0,
    isSpeaking: false,
    isDrawn: false,
    timeOffsetSeconds: avatarIndex * TIME_OFFSET_SECONDS_PER_INDEX,
    record: new Float32Array(RECORD_LENGTH),
  };
}

export function applyAppearance(instance, appearance) {
  const { curve, girth, width, height } = BODY_SHAPES[appearance.bodyPreset];
  const hasHardHat = appearance.outfitId === 'safetyVest';
  const hasBareLimbs = !hasScarf(appearance.bodyPreset);
  instance.appearance = appearance;
  instance.record.set(
    [instance.avatarIndex, Number(hasHardHat), Number(hasBareLimbs)],
    RECORD_OFFSET.appearance,
  );
  instance.record.set([curve, girth, width, height], RECORD_OFFSET.shape);
}

/** Cross-fades to `clip`. An avatar that is not on screen switches at once. */
export function startClip(instance, clip) {
  if (clip === instance.clip) return;
  // A return to the previous clip reverses the fade from its current weight.
  const fadeWeight = clip === instance.previousClip ? 1 - instance.previousClipWeight : 1;
  instance.previousClipWeight = instance.isDrawn ? fadeWeight : 0;
  instance.previousClip = instance.clip;
  instance.clip = clip;
}

/** Scales the walk's playback rate by the ground speed since the previous `writeRecord`. */
export function matchWalkRate(instance, poses, deltaSeconds) {
  const { record } = instance;
  const poseOffset = instance.avatarIndex * POSE_LENGTH;
  const distance = Math.hypot(
    poses[poseOffset] - record[RECORD_OFFSET.x],
    poses[poseOffset + 2] - record[RECORD_OFFSET.z],
  );
  const clipSeconds = MathUtils.clamp(
    distance / WALK_CLIP_SPEED,
    MIN_WALK_RATE * deltaSeconds,
    MAX_WALK_RATE * deltaSeconds,
  );
  instance.timeOffsetSeconds += clipSeconds - deltaSeconds;
}

function getFrameRow(clip, timeSeconds) {
  const loopCount = timeSeconds / clip.durationSeconds;
  return clip.firstRow + (loopCount - Math.floor(loopCount)) * FRAMES_PER_CLIP;
}

export function advanceCrossFade(instance, deltaSeconds) {
  instance.previousClipWeight = Math.max(
    0,
    instance.previousClipWeight - deltaSeconds / CROSS_FADE_SECONDS,
  );
}

/** Writes the pose, animation frame and facial expression at `timeSeconds` to the record. */
export function writeRecord(instance, poses, timeSeconds) {
  const { record, clip, previousClip, previousClipWeight } = instance;
  const poseOffset = instance.avatarIndex * POSE_LENGTH;
  const localSeconds = timeSeconds + instance.timeOffsetSeconds;
  const isBlinking = localSeconds % BLINK_INTERVAL_SECONDS > BLINK_INTERVAL_SECONDS - BLINK_SECONDS;

  record[RECORD_OFFSET.x] = poses[poseOffset];
  record[RECORD_OFFSET.y] = poses[poseOffset + 1];
  record[RECORD_OFFSET.z] = poses[poseOffset + 2];
  record[RECORD_OFFSET.yaw] = poses[poseOffset + 3];
  record[RECORD_OFFSET.frameRow] = getFrameRow(clip, localSeconds);
  record[RECORD_OFFSET.previousClipWeight] = previousClipWeight;
  record[RECORD_OFFSET.mouthOpenness] = clip.mouthOpenness;
  if (previousClipWeight > 0) {
    record[RECORD_OFFSET.previousFrameRow] = getFrameRow(previousClip, localSeconds);
    record[RECORD_OFFSET.mouthOpenness] = MathUtils.lerp(
      clip.mouthOpenness,
      previousClip.mouthOpenness,
      previousClipWeight,
    );
  }
  if (instance.isSpeaking) {
    record[RECORD_OFFSET.mouthOpenness] =
      0.55 + 0.45 * Math.sin(localSeconds * SPEECH_RADIANS_PER_SECOND);
  }
  record[RECORD_OFFSET.blinkWeight] = isBlinking ? 1 : 0;
}
