import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { getBounds } from '@gltf-transform/core';
import { INTERACTION_DISTANCE } from '@rotunda/protocol/walkableArea.js';
import sharp from 'sharp';
import { compileProp } from '../props/compileProp.js';
import { PROP_DEFINITIONS } from '../props/propDefinitions.js';
import { THUMBNAIL_SIZE } from '../props/renderThumbnail.js';
import { assertEvery } from './assertEvery.js';
import { findValidationIssues, measureModel } from './builtModel.js';
import { findReachablePoints, hasPointNear } from './reachablePoints.js';
import { createSurfaceQueries } from './surfaceQueries.js';

const PROPS_URL = new URL('../../server/assets/props/', import.meta.url);
const MAX_TRIANGLE_COUNT = 2500;
const LENGTH_TOLERANCE = 0.02;

const readPropFile = (fileName) => readFile(new URL(fileName, PROPS_URL));

async function loadProp(entry) {
  const bytes = new Uint8Array(await readPropFile(`${entry.id}.glb`));
  return { entry, bytes, model: await measureModel(bytes) };
}

function findPointsAroundProp({ surfaces, obstacles }) {
  const floor = { shape: { type: 'circle', x: 0, z: 0, radius: 5 }, y: 0 };
  const bounds = { x: -5, y: -1, z: -5, w: 10, h: 6, d: 10 };
  return findReachablePoints(
    { bounds, surfaces: [floor, ...surfaces], obstacles },
    { x: 0, y: 0, z: 4 },
  );
}

const catalog = JSON.parse(await readPropFile('catalog.json'));
const props = await Promise.all(catalog.map(loadProp));

test('the catalog lists every prop definition', () => {
  assert.deepEqual(
    catalog.map(({ id }) => id),
    PROP_DEFINITIONS.map(({ id }) => id),
  );
});

test('compiling a prop twice gives identical bytes', async () => {
  const first = await compileProp(PROP_DEFINITIONS[0]);
  const second = await compileProp(PROP_DEFINITIONS[0]);

  assert.deepEqual(first.glb, second.glb);
});

test('the screen prop has a screen that is visible from the front', () => {
  const { entry, model } = props.find((prop) => prop.entry.id === 'screen');
  const { canSeeScreen } = createSurfaceQueries(model.document);

  assert.ok(canSeeScreen({ x: 0, y: 0, z: 4 }, entry.screens[0]));
});

test('an avatar can step onto the stage prop', () => {
  const stage = catalog.find(({ id }) => id === 'stage');

  assert.ok(findPointsAroundProp(stage).some(({ y }) => y === stage.surfaces[0].y));
});

for (const { entry, bytes, model } of props) {
  describe(`prop ${entry.id}`, () => {
    const { min, max } = getBounds(model.document.getRoot().getDefaultScene());

    test('passes the Khronos validator', async () => {
      assert.deepEqual(await findValidationIssues(bytes), []);
    });

    test('is one draw call', () => {
      assert.equal(model.drawCallCount, 1);
    });

    test(`has at most ${MAX_TRIANGLE_COUNT} triangles`, () => {
      assert.ok(
        model.triangleCount <= MAX_TRIANGLE_COUNT,
        `triangleCount is ${model.triangleCount}`,
      );
    });

    test('has the triangle and draw call counts of its catalog entry', () => {
      assert.deepEqual(
        [model.triangleCount, model.drawCallCount],
        [entry.triangleCount, entry.drawCallCount],
      );
    });

    test('has the size of its catalog entry', () => {
      const { width, height, depth } = entry.size;
      const errors = [width, height, depth].map((length, axis) =>
        Math.abs(max[axis] - min[axis] - length),
      );

      assert.ok(Math.max(...errors) <= LENGTH_TOLERANCE, `size errors are ${errors}`);
    });

    test('has its origin on the floor', () => {
      assert.ok(Math.abs(min[1]) <= LENGTH_TOLERANCE, `minimum y is ${min[1]}`);
    });

    test('has an obstacle or a walkable surface', () => {
      assert.ok(entry.obstacles.length + entry.surfaces.length > 0);
    });

    test('has a square thumbnail', async () => {
      const { width, height } = await sharp(await readPropFile(`${entry.id}.png`)).metadata();

      assert.deepEqual([width, height], [THUMBNAIL_SIZE, THUMBNAIL_SIZE]);
    });
  });
}

for (const { entry, model } of props.filter((prop) => prop.entry.seats.length > 0)) {
  describe(`seats of prop ${entry.id}`, () => {
    test('can be reached on foot', () => {
      const points = findPointsAroundProp(entry);

      assertEvery(entry.seats, (seat) => hasPointNear(points, seat, INTERACTION_DISTANCE));
    });

    test('have a surface at seat height', () => {
      const { hasSeatSurface } = createSurfaceQueries(model.document);

      assertEvery(entry.seats, hasSeatSurface);
    });
  });
}
