import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { LAYOUT_VERSION, containsPoint } from '@rotunda/protocol/layout.js';
import { INTERACTION_DISTANCE, createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import sharp from 'sharp';
import { assembleLayout } from '../scenes/builder/layoutBuilder.js';
import { createSceneBuilder } from '../scenes/builder/sceneBuilder.js';
import { INTERIOR_SCENES } from '../scenes/interiors/interiorScenes.js';
import { PLAZA_SCENES } from '../scenes/plazas/plazaScenes.js';
import { assertEvery } from './assertEvery.js';
import { findValidationIssues, measureModel } from './builtModel.js';
import { sampleCameraViews } from './cameraOcclusion.js';
import { GRID_SPACING, findReachablePoints, hasPointNear } from './reachablePoints.js';
import { createSurfaceQueries } from './surfaceQueries.js';

const SCENES_URL = new URL('../../server/assets/scenes/', import.meta.url);
const SCENE_BUDGET = { triangleCount: 80_000, drawCallCount: 12, gzipByteCount: 1_500_000 };
/** The camera ignores cables and thin poles, which hide nothing. */
const MAX_BLOCKED_VIEW_FRACTION = 0.005;
const DEFAULT_MINIMUMS = { spawnPointCount: 12, audienceSeatCount: 60 };
const MINIMUMS_BY_SCENE_ID = {
  apartment: { spawnPointCount: 6, audienceSeatCount: 10 },
  auditorium: { audienceSeatCount: 100 },
};

async function loadScene(definition) {
  const sceneId = definition.id;
  const readSceneFile = (fileName) => readFile(new URL(`${sceneId}/${fileName}`, SCENES_URL));
  const bytes = new Uint8Array(await readSceneFile('scene.glb'));
  return {
    sceneId,
    definition,
    bytes,
    model: await measureModel(bytes),
    layout: JSON.parse(await readSceneFile('layout.json')),
    cover: await readSceneFile('cover.jpg'),
  };
}

const scenes = await Promise.all([...PLAZA_SCENES, ...INTERIOR_SCENES].map(loadScene));

for (const { sceneId, definition, bytes, model, layout, cover } of scenes) {
  const { spawnPointCount, audienceSeatCount } = {
    ...DEFAULT_MINIMUMS,
    ...MINIMUMS_BY_SCENE_ID[sceneId],
  };
  const { hasSeatSurface, canSeeScreen, isSegmentBlocked } = createSurfaceQueries(model.document);

  describe(`${sceneId} files`, () => {
    for (const [metric, limit] of Object.entries(SCENE_BUDGET)) {
      test(`${metric} is at most ${limit}`, () => {
        assert.ok(model[metric] <= limit, `${metric} is ${model[metric]}`);
      });
    }

    test('the GLB passes the Khronos validator', async () => {
      assert.deepEqual(await findValidationIssues(bytes), []);
    });

    test('the GLB has an accent mesh', () => {
      assert.ok(
        model.document
          .getRoot()
          .listNodes()
          .some((node) => node.getName() === 'accentMesh'),
      );
    });

    test('the cover is a JPEG', async () => {
      assert.equal((await sharp(cover).metadata()).format, 'jpeg');
    });
  });

  describe(`${sceneId} layout`, () => {
    test('matches the source', () => {
      const builder = createSceneBuilder(definition);

      definition.addContent(builder);

      assert.deepEqual(assembleLayout(builder.getContent(), definition), layout);
    });

    test('has the current version', () => {
      assert.equal(layout.version, LAYOUT_VERSION);
    });

    test(`has at least ${spawnPointCount} spawn points`, () => {
      assert.ok(layout.spawnPoints.length >= spawnPointCount);
    });

    test('has a logo sign and a title sign', () => {
      assert.deepEqual(new Set(layout.signs.map(({ role }) => role)), new Set(['logo', 'title']));
    });

    test('has unique ids in each list', () => {
      assertEvery(
        ['seats', 'screens', 'signs', 'portals', 'regions', 'characters'],
        (listName) =>
          new Set(layout[listName].map(({ id }) => id)).size === layout[listName].length,
      );
    });

    test('has every avatar pose inside its bounds', () => {
      assertEvery([...layout.spawnPoints, ...layout.seats, layout.stage], (pose) =>
        containsPoint(layout.bounds, pose),
      );
    });

    test('has its spawn points and stage on unobstructed floor', () => {
      const { findStandingHeight } = createWalkableArea(layout);

      assertEvery(
        [...layout.spawnPoints, layout.stage],
        ({ x, y, z }) => findStandingHeight(x, z) === y,
      );
    });

    test('has a surface at seat height for every seat', () => {
      assertEvery(layout.seats, hasSeatSurface);
    });

    test(`has at least ${audienceSeatCount} seats that see the main screen`, () => {
      const screen = layout.screens.find(({ id }) => id === 'main');
      const seatCount = layout.seats.filter((seat) => canSeeScreen(seat, screen)).length;

      assert.ok(seatCount >= audienceSeatCount, `seatCount is ${seatCount}`);
    });
  });

  // Steps are reversible, so spawn points that reach each other reach the same points.
  describe(`${sceneId} on foot from its first spawn point`, () => {
    const points = findReachablePoints(layout, layout.spawnPoints[0]);

    test('reaches every other spawn point', () => {
      assertEvery(layout.spawnPoints, (spawnPoint) =>
        hasPointNear(points, spawnPoint, GRID_SPACING),
      );
    });

    test('has no geometry between the camera and the avatar', () => {
      const { occupancyGrid } = model.document.getRoot().getDefaultScene().getExtras();
      const views = sampleCameraViews({ layout, occupancyGrid, standingPoints: points });

      const blockedCount = views.filter(({ pivot, position }) =>
        isSegmentBlocked(pivot, position),
      ).length;

      assert.ok(
        blockedCount <= views.length * MAX_BLOCKED_VIEW_FRACTION,
        `blockedCount is ${blockedCount}`,
      );
    });

    test('reaches the stage', () => {
      assert.ok(hasPointNear(points, layout.stage, GRID_SPACING));
    });

    test('reaches every seat', () => {
      assertEvery(layout.seats, (seat) => hasPointNear(points, seat, INTERACTION_DISTANCE));
    });

    test('reaches every character', () => {
      assertEvery(layout.characters, (character) =>
        hasPointNear(points, character, INTERACTION_DISTANCE),
      );
    });

    test('reaches every portal', () => {
      assertEvery(layout.portals, (portal) => hasPointNear(points, portal, portal.radius));
    });

    test('reaches every region', () => {
      assertEvery(layout.regions, ({ bounds }) =>
        points.some((point) => containsPoint(bounds, point)),
      );
    });
  });
}
