import {
  BODY_PRESETS,
  DEFAULT_AVATAR,
  OUTFIT_IDS,
  OVERRIDE_OUTFIT_IDS,
} from '@rotunda/protocol/avatarOptions.js';
import { PerspectiveCamera } from 'three';
import { readAvatarAssets } from '../../testing/readAvatarAssets.js';
import { FRAMES_PER_CLIP, WALK_CLIP_SPEED } from './avatarAssetFormat.js';
import { CROSS_FADE_SECONDS } from './avatarInstance.js';
import { createCrowdRenderer } from './crowdRenderer.js';

const ALL_OUTFIT_IDS = [...OUTFIT_IDS, ...OVERRIDE_OUTFIT_IDS];

// At the origin, looking along -Z.
const camera = new PerspectiveCamera(60, 1, 0.5, 200);
let avatarAssets;
let crowd;

beforeAll(async () => {
  avatarAssets = await readAvatarAssets();
});

beforeEach(() => {
  crowd = createCrowdRenderer(avatarAssets);
});

function addAvatar(avatarIndex, { x = 0, z = -5, ...appearance } = {}) {
  crowd.setAppearance(avatarIndex, { ...DEFAULT_AVATAR, ...appearance });
  crowd.poses.set([x, 0, z, 0], avatarIndex * 4);
}

/** Adds 100 avatars in view that use every part, the nearest being the own avatar. */
function addFullCrowd() {
  for (let index = 0; index < 100; index++) {
    addAvatar(index, {
      z: -3 - index / 2,
      bodyPreset: BODY_PRESETS[index % BODY_PRESETS.length],
      outfitId: ALL_OUTFIT_IDS[index % ALL_OUTFIT_IDS.length],
    });
  }
  crowd.setOwnAvatarIndex(0);
}

const listVisibleMeshes = () => crowd.root.children.filter((mesh) => mesh.visible);

function getInstanceCounts() {
  return Object.fromEntries(
    listVisibleMeshes().map(({ name, geometry }) => [name, geometry.instanceCount]),
  );
}

/** Returns the shader inputs of the nearest drawn avatar. */
function getFirstInstance() {
  const { instancePose, instanceAnimation } =
    crowd.root.getObjectByName('shadows').geometry.attributes;
  return {
    z: instancePose.getZ(0),
    frameRow: instanceAnimation.getX(0),
    previousClipWeight: instanceAnimation.getZ(0),
    mouthOpenness: instanceAnimation.getW(0),
  };
}

describe('budgets', () => {
  test('draws 100 avatars in at most 35 draw calls', () => {
    addFullCrowd();
    crowd.update(camera, 0);

    expect(getInstanceCounts().shadows).toBe(100);
    expect(listVisibleMeshes().length).toBeLessThanOrEqual(35);
  });

  test('draws 100 avatars with at most 150,000 triangles', () => {
    addFullCrowd();
    crowd.update(camera, 0);

    const triangleCount = listVisibleMeshes().reduce(
      (sum, { geometry }) => sum + (geometry.index.count / 3) * geometry.instanceCount,
      0,
    );
    expect(triangleCount).toBeLessThanOrEqual(150_000);
  });
});

describe('levels of detail', () => {
  test('draws the own avatar at lod0', () => {
    addAvatar(7);
    crowd.setOwnAvatarIndex(7);
    crowd.update(camera, 0);

    expect(getInstanceCounts()).toEqual({ 'sidePart-lod0': 1, 'suit-lod0': 1, shadows: 1 });
  });

  test('draws only the nearest nine others at lod1', () => {
    addAvatar(0, { z: -6, outfitId: 'knit' });
    for (let index = 1; index <= 9; index++) addAvatar(index);
    crowd.update(camera, 0);

    expect(getInstanceCounts()).toMatchObject({ 'suit-lod1': 9, 'knit-lod2': 1 });
  });

  test('draws an avatar beyond 14 m at lod2', () => {
    addAvatar(0, { z: -15 });
    crowd.update(camera, 0);

    expect(getInstanceCounts()).toMatchObject({ 'suit-lod2': 1 });
  });
});

describe('visibility', () => {
  test.each([
    ['behind the camera', { z: 5 }],
    ['beside the frustum', { x: 10 }],
  ])('culls an avatar %s', (_description, position) => {
    addAvatar(0, position);
    crowd.update(camera, 0);

    expect(getInstanceCounts()).toEqual({});
  });

  test('draws an avatar that is partly inside the frustum', () => {
    addAvatar(0, { x: 3.3 });
    crowd.update(camera, 0);

    expect(getInstanceCounts().shadows).toBe(1);
  });

  test('setMaxVisibleCount keeps the nearest avatars', () => {
    addAvatar(0, { z: -9 });
    addAvatar(127, { z: -4 });
    crowd.setMaxVisibleCount(1);
    crowd.update(camera, 0);

    expect(getInstanceCounts().shadows).toBe(1);
    expect(getFirstInstance().z).toBe(-4);
  });
});

describe('setAppearance', () => {
  test('replaces the outfit with an override', () => {
    addAvatar(0);
    crowd.update(camera, 0);
    addAvatar(0, { outfitId: 'labCoat', outfitColor: 'color3' });
    crowd.update(camera, 1);

    expect(getInstanceCounts()).toEqual({ 'sidePart-lod1': 1, 'labCoat-lod1': 1, shadows: 1 });
  });

  test('removes the avatar when given null', () => {
    addAvatar(0);
    crowd.update(camera, 0);
    crowd.setAppearance(0, null);
    crowd.update(camera, 1);

    expect(getInstanceCounts()).toEqual({});
  });

  test('throws for an index beyond the capacity', () => {
    expect(() => crowd.setAppearance(128, DEFAULT_AVATAR)).toThrow(
      'avatarIndex must be between 0 and 127, received 128',
    );
  });
});

describe('animation', () => {
  beforeEach(() => addAvatar(0));

  test('cross-fades from the previous clip', () => {
    crowd.update(camera, 0);
    crowd.setClip(0, 'wave');
    crowd.update(camera, CROSS_FADE_SECONDS / 4);

    expect(getFirstInstance().previousClipWeight).toBeCloseTo(0.75);
  });

  test('reverses an unfinished cross-fade from its current weight', () => {
    crowd.update(camera, 0);
    crowd.setClip(0, 'wave');
    crowd.update(camera, CROSS_FADE_SECONDS / 4);
    crowd.setClip(0, 'idle');
    crowd.update(camera, CROSS_FADE_SECONDS / 4);

    expect(getFirstInstance().previousClipWeight).toBeCloseTo(0.25);
  });

  test('shows the first clip of a new avatar without a cross-fade', () => {
    crowd.setClip(0, 'sit');
    crowd.update(camera, 0);

    expect(getFirstInstance()).toMatchObject({
      frameRow: avatarAssets.animation.clips.sit.firstRow,
      previousClipWeight: 0,
    });
  });

  test.each([2, 3.2])('advances the walk by the distance covered at %d m/s', (speed) => {
    const { firstRow, durationSeconds } = avatarAssets.animation.clips.walk;
    const stepLength = (WALK_CLIP_SPEED * durationSeconds) / 2;
    crowd.setClip(0, 'walk');
    crowd.update(camera, 0);

    crowd.poses[0] += stepLength;
    crowd.update(camera, stepLength / speed);

    expect(getFirstInstance().frameRow).toBeCloseTo(firstRow + FRAMES_PER_CLIP / 2);
  });

  test('opens the mouth of a speaking avatar', () => {
    crowd.setSpeaking(0, true);
    crowd.update(camera, 0);

    expect(getFirstInstance().mouthOpenness).toBeGreaterThan(0);
  });

  test('throws for an unknown clip', () => {
    expect(() => crowd.setClip(0, 'jump')).toThrow(/^clipName must be one of .*, received jump$/);
  });
});
