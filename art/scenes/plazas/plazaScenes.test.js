import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { containsPoint } from '@rotunda/protocol/layout.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { Vector3 } from 'three';
import { createSteps } from '../math/scalars.js';
import { PLAZA_SCENES } from './plazaScenes.js';

async function readLayout(sceneId) {
  return JSON.parse(
    await readFile(
      new URL(`../../../server/assets/scenes/${sceneId}/layout.json`, import.meta.url),
    ),
  );
}

/** True when a straight walk from `start` towards the centre of `bounds` enters them. */
function canWalkStraightInto(walkableArea, start, bounds) {
  const center = new Vector3(bounds.x + bounds.w / 2, start.y, bounds.z + bounds.d / 2);
  return createSteps(0, 1, 100)
    .map((fraction) => new Vector3().lerpVectors(start, center, fraction))
    .filter((point) => !containsPoint(bounds, point))
    .every(({ x, z }) => walkableArea.findStandingHeight(x, z) === start.y);
}

for (const definition of PLAZA_SCENES) {
  const layout = await readLayout(definition.id);

  describe(definition.title, () => {
    test('has portals to the other plazas and to the directory', () => {
      const { [definition.id]: ownLocationId, ...otherLocationIds } = PLAZA_LOCATION_IDS;

      const targetIds = layout.portals.map((portal) => portal.targetLocationId);

      assert.deepEqual(new Set(targetIds), new Set([...Object.values(otherLocationIds), null]));
    });

    test('has a guide 6 to 9 metres from the first spawn point', () => {
      const guide = layout.characters.find(({ id }) => id === 'guide');

      const distance = new Vector3().copy(guide).distanceTo(layout.spawnPoints[0]);

      assert.ok(distance >= 6 && distance <= 9, `distance is ${distance}`);
    });
  });
}

test("Education Plaza's lab applies the lab coat", async () => {
  const { regions } = await readLayout('education');

  assert.partialDeepStrictEqual(regions, [{ id: 'lab', outfitOverrideId: 'labCoat' }]);
});

test("Education Plaza's lab is a straight walk from every spawn point", async () => {
  const layout = await readLayout('education');
  const walkableArea = createWalkableArea(layout);
  const { bounds } = layout.regions.find(({ id }) => id === 'lab');

  const blockedPoints = layout.spawnPoints.filter(
    (start) => !canWalkStraightInto(walkableArea, start, bounds),
  );

  assert.deepEqual(blockedPoints, []);
});

test("Creative Plaza's backstage applies the safety vest", async () => {
  const { regions } = await readLayout('creative');

  assert.partialDeepStrictEqual(regions, [{ id: 'backstage', outfitOverrideId: 'safetyVest' }]);
});
