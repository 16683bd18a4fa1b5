import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFT_QUALITY } from './bake/quality.js';
import { compileScene } from './compileScene.js';
import { addGroundRectangle } from './kit/ground.js';
import { addTree } from './kit/trees.js';

const QUALITY = { ...DRAFT_QUALITY, lightmapSize: 32, coarseShadowMapSize: 16, ambientMapSize: 16 };
const BOUNDS = { x: -10, y: -1, z: -10, w: 20, h: 10, d: 20 };

function addContent(builder) {
  addGroundRectangle(builder, { width: 20, depth: 20, color: '#ffffff' });
  addTree(builder, { height: 7, leafCount: 20 });
}

async function compileGlb(seed) {
  const { glb } = await compileScene({ seed, bounds: BOUNDS, addContent }, QUALITY);
  return Buffer.from(glb);
}

test('equal seeds give identical bytes', async () => {
  assert.ok((await compileGlb(1)).equals(await compileGlb(1)));
});

test('different seeds give different bytes', async () => {
  assert.ok(!(await compileGlb(1)).equals(await compileGlb(2)));
});
