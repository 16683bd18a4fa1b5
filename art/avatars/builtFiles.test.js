import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { BODY_PRESETS } from '@rotunda/protocol/avatarOptions.js';
import {
  ANIMATION_ASSET_NAME,
  LODS,
  PART_NAMES,
} from '../../src/components/avatars/avatarAssetFormat.js';
import { PALETTE_INDEX } from '../../src/components/avatars/avatarPalettes.js';
import { findValidationIssues } from '../validation/builtModel.js';
import { getAvatarFilePath, readAvatarAssets } from './avatarFiles.js';

const ASSET_NAMES = [...PART_NAMES, ANIMATION_ASSET_NAME];
const MAX_TOTAL_BYTES = 4_500_000;
const MAX_HEAD_TRIANGLE_COUNTS = [11_000, 1700, 420];
const MAX_OUTFIT_TRIANGLE_COUNTS = [9000, 2300, 600];

const { parts } = await readAvatarAssets();

describe('the Khronos validator reports no error or warning', () => {
  for (const assetName of ASSET_NAMES) {
    test(assetName, async () => {
      const bytes = new Uint8Array(await readFile(getAvatarFilePath(assetName)));

      assert.deepEqual(await findValidationIssues(bytes), []);
    });
  }
});

test('the files total at most 4.5 MB', async () => {
  const files = await Promise.all(ASSET_NAMES.map((name) => readFile(getAvatarFilePath(name))));

  const totalBytes = files.reduce((sum, bytes) => sum + bytes.length, 0);

  assert.ok(totalBytes <= MAX_TOTAL_BYTES, `totalBytes is ${totalBytes}`);
});

describe('each level of detail is within its triangle budget', () => {
  for (const partName of PART_NAMES) {
    test(partName, () => {
      const maxCounts = BODY_PRESETS.includes(partName)
        ? MAX_HEAD_TRIANGLE_COUNTS
        : MAX_OUTFIT_TRIANGLE_COUNTS;
      for (const lod of LODS) {
        const triangleCount = parts[partName][lod].index.count / 3;
        assert.ok(triangleCount <= maxCounts[lod], `lod${lod} has ${triangleCount} triangles`);
      }
    });
  }
});

test('the quantised bone weights of every vertex sum to 255', () => {
  for (const { attributes } of Object.values(parts).flat()) {
    const values = attributes.weightsAndOcclusion.array;
    for (let offset = 0; offset < values.length; offset += 4) {
      assert.equal(values[offset] + values[offset + 1] + values[offset + 2], 255);
    }
  }
});

test('every head draws its eyes after its skin, as a 16-bit depth buffer requires', () => {
  for (const { index, attributes } of BODY_PRESETS.flatMap((bodyPreset) => parts[bodyPreset])) {
    const paletteIndices = Array.from(index.array, (vertexIndex) =>
      attributes.bonesAndColor.getW(vertexIndex),
    );

    assert.ok(
      paletteIndices.indexOf(PALETTE_INDEX.white) > paletteIndices.lastIndexOf(PALETTE_INDEX.skin),
    );
  }
});
