import { BODY_PRESETS, DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { Group, PlaneGeometry, Vector3 } from 'three';
import {
  advanceCrossFade,
  applyAppearance,
  createAvatarInstance,
  matchWalkRate,
  POSE_LENGTH,
  startClip,
  writeRecord,
} from './avatarInstance.js';
import { createCrowdMaterials } from './crowdMaterials.js';
import { createFrustumTest, getSquaredDistance, sortIndices } from './crowdVisibility.js';
import { appendRecord, commitBatch, createBatch } from './instanceBatch.js';

/** Indices 0 to 99 are participants, and the rest AI characters. */
const CROWD_CAPACITY = 128;

/** The own avatar is lod0, the nearest others in view are lod1, and the rest are lod2. */
const LOD1_MAX_COUNT = 9;
const LOD1_MAX_SQUARED_DISTANCE = 14 ** 2;
const LOD_CAPACITIES = [1, LOD1_MAX_COUNT, CROWD_CAPACITY];

/** Heads follow outfits, so that hair and scarves win a depth tie with the shoulders. */
const RENDER_ORDER = { outfit: 0, head: 1, shadow: 2 };

/** Returns, by part name, one batch for each level of detail. */
function createPartBatches(parts, materials) {
  const entries = Object.entries(parts).map(([partName, lodMeshes]) => {
    const partKind = BODY_PRESETS.includes(partName) ? 'head' : 'outfit';
    const batches = lodMeshes.map((meshData, lod) =>
      createBatch({
        name: `${partName}-lod${lod}`,
        meshData,
        material: materials[partKind],
        capacity: LOD_CAPACITIES[lod],
        renderOrder: RENDER_ORDER[partKind],
      }),
    );
    return [partName, batches];
  });
  return Object.fromEntries(entries);
}

/**
 * Draws up to `CROWD_CAPACITY` animated avatars with one instanced mesh for each part and level of
 * detail. Add `root` to the scene. On each frame, write the world x, y, z and yaw of each avatar
 * index to `poses`, then call `update`. The transforms of `root` and its parents are ignored.
 *
 * @param {import('./loadAvatarAssets.js').AvatarAssets} avatarAssets
 */
export function createCrowdRenderer({ parts, animation }) {
  const { clips } = animation;
  const materials = createCrowdMaterials(animation, CROWD_CAPACITY);
  const partBatches = createPartBatches(parts, materials);
  const shadowBatch = createBatch({
    name: 'shadows',
    meshData: new PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
    material: materials.shadow,
    capacity: CROWD_CAPACITY,
    renderOrder: RENDER_ORDER.shadow,
  });
  const batches = [...Object.values(partBatches).flat(), shadowBatch];
  const root = new Group().add(...batches.map((batch) => batch.mesh));

  const poses = new Float32Array(CROWD_CAPACITY * POSE_LENGTH);
  const sortedIndices = [...new Array(CROWD_CAPACITY).keys()];
  const instances = sortedIndices.map((avatarIndex) =>
    createAvatarInstance(avatarIndex, clips.idle),
  );
  const sortKeys = new Float32Array(CROWD_CAPACITY);
  const frustumTest = createFrustumTest(poses);
  const cameraPosition = new Vector3();
  let ownAvatarIndex = null;
  let maxVisibleCount = CROWD_CAPACITY;
  let previousTimeSeconds = 0;

  function getInstance(avatarIndex) {
    if (!instances[avatarIndex]) {
      throw new RangeError(
        `avatarIndex must be between 0 and ${CROWD_CAPACITY - 1}, received ${avatarIndex}`,
      );
    }
    return instances[avatarIndex];
  }

  /** A null `avatar` removes the avatar, and resets its clip and speaking state. */
  function setAppearance(avatarIndex, avatar) {
    const instance = getInstance(avatarIndex);
    if (!avatar) {
      instances[avatarIndex] = createAvatarInstance(avatarIndex, clips.idle);
      return;
    }
    const appearance = { ...DEFAULT_AVATAR, ...avatar };
    materials.setPalette(avatarIndex, appearance);
    applyAppearance(instance, appearance);
  }

  function setClip(avatarIndex, clipName) {
    if (!clips[clipName]) {
      throw new RangeError(
        `clipName must be one of ${Object.keys(clips).join(', ')}, received ${clipName}`,
      );
    }
    startClip(getInstance(avatarIndex), clips[clipName]);
  }

  function setSpeaking(avatarIndex, isSpeaking) {
    getInstance(avatarIndex).isSpeaking = isSpeaking;
  }

  /** `avatarIndex` is null for a viewer without an avatar. */
  function setOwnAvatarIndex(avatarIndex) {
    ownAvatarIndex = avatarIndex;
  }

  /** Draws only the own avatar and the nearest others in view, `count` in all. */
  function setMaxVisibleCount(count) {
    maxVisibleCount = count;
  }

  /** Orders the own avatar first, the others by squared distance, and unused indices last. */
  function getSortKey(avatarIndex) {
    if (!instances[avatarIndex].appearance) return Infinity;
    return avatarIndex === ownAvatarIndex
      ? -1
      : getSquaredDistance(poses, avatarIndex, cameraPosition);
  }

  function selectLod(avatarIndex, lod1Count) {
    if (avatarIndex === ownAvatarIndex) return 0;
    return lod1Count < LOD1_MAX_COUNT && sortKeys[avatarIndex] < LOD1_MAX_SQUARED_DISTANCE ? 1 : 2;
  }

  function appendInstance(instance, lod, timeSeconds, deltaSeconds) {
    const { appearance, record } = instance;
    // Sliding feet are not visible at the distance of lod2.
    if (lod < 2 && instance.clip === clips.walk && instance.isDrawn) {
      matchWalkRate(instance, poses, deltaSeconds);
    }
    if (instance.previousClipWeight > 0) advanceCrossFade(instance, deltaSeconds);
    writeRecord(instance, poses, timeSeconds);
    appendRecord(partBatches[appearance.outfitId][lod], record);
    appendRecord(partBatches[appearance.bodyPreset][lod], record);
    appendRecord(shadowBatch, record);
  }

  /** Refills the batches for `camera`, without allocating. `timeSeconds` may also decrease. */
  function update(camera, timeSeconds) {
    const deltaSeconds = Math.abs(timeSeconds - previousTimeSeconds);
    previousTimeSeconds = timeSeconds;
    // getWorldPosition also updates the camera's matrices.
    camera.getWorldPosition(cameraPosition);
    frustumTest.setCamera(camera);
    materials.updateKeyLight(camera);

    for (let avatarIndex = 0; avatarIndex < CROWD_CAPACITY; avatarIndex++) {
      sortKeys[avatarIndex] = getSortKey(avatarIndex);
    }
    sortIndices(sortedIndices, sortKeys);

    let drawnCount = 0;
    let lod1Count = 0;
    for (let rank = 0; rank < CROWD_CAPACITY; rank++) {
      const avatarIndex = sortedIndices[rank];
      const instance = instances[avatarIndex];
      const isDrawn =
        instance.appearance !== null &&
        drawnCount < maxVisibleCount &&
        frustumTest.isInView(avatarIndex);
      if (isDrawn) {
        const lod = selectLod(avatarIndex, lod1Count);
        appendInstance(instance, lod, timeSeconds, deltaSeconds);
        drawnCount++;
        if (lod === 1) lod1Count++;
      }
      instance.isDrawn = isDrawn;
    }
    batches.forEach(commitBatch);
  }

  /** Frees the GPU resources. `avatarAssets` stays usable. */
  function dispose() {
    for (const batch of batches) batch.mesh.geometry.dispose();
    materials.dispose();
  }

  return {
    root,
    poses,
    setAppearance,
    setClip,
    setSpeaking,
    setLighting: materials.setLighting,
    setOwnAvatarIndex,
    setMaxVisibleCount,
    update,
    dispose,
  };
}
