import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePartGlb } from './encodeGlb.js';
import { buildHeadMesh } from './partMeshes.js';

test('two builds of a part encode to identical bytes', async () => {
  const firstBytes = await encodePartGlb([await buildHeadMesh('curls', 2)]);
  const secondBytes = await encodePartGlb([await buildHeadMesh('curls', 2)]);

  assert.deepEqual(firstBytes, secondBytes);
});
