import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { resolveLayout } from '#protocol/draftLayout.js';
import { findActiveRegion } from '#protocol/layout.js';
import { getScaleRange, parseHexColor } from '#protocol/locationDrafts.js';
import { createWalkableArea } from '#protocol/walkableArea.js';
import { PROPS_BY_ID } from '../../src/props/catalog.js';
import { buildItem } from '../support/testLocations.js';

const resources = {
  templateLayout: {
    bounds: { x: -30, y: -1, z: -30, w: 60, h: 12, d: 60 },
    surfaces: [{ shape: { type: 'circle', x: 0, z: 0, radius: 30 }, y: 0 }],
    obstacles: [],
    seats: [],
    screens: [],
    portals: [],
  },
  propsById: PROPS_BY_ID,
  contentById: new Map(),
};

function resolveItems(...items) {
  return resolveLayout({ items }, resources);
}

test('rotates the obstacles of a prop', () => {
  const partition = buildItem('prop', { propId: 'partition', x: 0, z: 0, yaw: Math.PI / 4 });

  const { findStandingHeight } = createWalkableArea(resolveItems(partition));

  assert.deepEqual([findStandingHeight(0.7, -0.7), findStandingHeight(0.7, 0.7)], [null, 0]);
});

test('keeps each seat inside its obstacle under any transform', () => {
  const createNumber = (min, max) => fastCheck.double({ min, max, noNaN: true });
  const transforms = fastCheck.record({
    x: createNumber(-10, 10),
    z: createNumber(-10, 10),
    yaw: createNumber(-Math.PI, Math.PI),
    scale: createNumber(0.5, 2),
  });

  fastCheck.assert(
    fastCheck.property(transforms, (transform) => {
      const layout = resolveItems(buildItem('prop', { propId: 'bench', ...transform }));
      const { findStandingHeight } = createWalkableArea(layout);
      assert.deepEqual(
        layout.seats.map(({ x, z }) => findStandingHeight(x, z)),
        [null, null, null],
      );
    }),
    { seed: 1 },
  );
});

test('gives the seats of two copies different ids', () => {
  const { seats } = resolveItems(buildItem('prop'), buildItem('prop'));

  assert.equal(new Set(seats.map(({ id }) => id)).size, 2);
});

test('scales the picture of a placed screen', () => {
  const [{ y, width }] = resolveItems(buildItem('prop', { propId: 'screen', scale: 2 })).screens;

  assert.deepEqual({ y, width }, { y: 3.6, width: 6.4 });
});

test('puts an item on top of a stage that was added after it', () => {
  const { objects } = resolveItems(buildItem('prop'), buildItem('prop', { propId: 'stage' }));

  assert.deepEqual(
    objects.map(({ y }) => y),
    [PROPS_BY_ID.get('stage').surfaces[0].y, 0],
  );
});

test('keeps a stage at its largest scale within one step of the floor', () => {
  const stage = buildItem('prop', { propId: 'stage' });

  const layout = resolveItems({ ...stage, scale: getScaleRange(stage, resources).max });

  assert.ok(createWalkableArea(layout).findStepHeight(0, stage.x, stage.z) > 0);
});

test('centres a table region on its item', () => {
  const { regions } = resolveItems(buildItem('tableRegion', { x: 0, z: 0, width: 3 }));

  const findName = (x) => findActiveRegion(regions, { x, y: 0, z: 0 }, 'table')?.name;

  assert.deepEqual([-1.6, -1.4, 1.4, 1.6].map(findName), [
    undefined,
    'Table 1',
    'Table 1',
    undefined,
  ]);
});

test('counts one draw call for 60 chairs and one for their shadows', () => {
  const chairs = Array.from({ length: 60 }, () => buildItem('prop'));

  assert.equal(resolveItems(...chairs).objectCost.drawCallCount, 2);
});

test('parseHexColor accepts any case, spaces, three digits and no prefix', () => {
  assert.deepEqual([' #ff0099 ', 'FF0099', 'f09'].map(parseHexColor), Array(3).fill('#FF0099'));
});

test('parseHexColor returns null for other text', () => {
  assert.deepEqual(['', 'red', '#12345'].map(parseHexColor), [null, null, null]);
});
