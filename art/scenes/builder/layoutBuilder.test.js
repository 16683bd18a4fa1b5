import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getShapeDistance } from '@rotunda/protocol/shapes.js';
import * as fastCheck from 'fast-check';
import { addSolidBox } from '../kit/blocks.js';
import { addCurvedBench } from '../kit/seating.js';
import { createRange } from '../math/scalars.js';
import { assembleLayout } from './layoutBuilder.js';
import { createSceneBuilder } from './sceneBuilder.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const coordinates = fastCheck.integer({ min: -30, max: 30 });
const degrees = fastCheck.integer({ min: -360, max: 360 });
const frames = fastCheck.record({
  position: fastCheck.tuple(coordinates, coordinates, coordinates),
  yaw: degrees,
  scale: fastCheck.constantFrom(0.5, 1, 2),
});

function getLayout(builder) {
  return assembleLayout(builder.getContent(), {});
}

function isGeometryInsideObstacle(builder) {
  const { layers, layoutEntries } = builder.getContent();
  const [{ shape }] = layoutEntries.obstacles;
  const positions = Object.values(layers).flatMap((layer) => layer.positions);
  return createRange(positions.length / 3).every(
    (index) => getShapeDistance(shape, positions[index * 3], positions[index * 3 + 2]) < 0.001,
  );
}

test('converts a pose through nested frames', () => {
  const builder = createSceneBuilder()
    .createChild({ position: [10, 0, 0], yaw: 90 })
    .createChild({ position: [0, 1, 2] });

  builder.layout.addSeat({ position: [0, 0, 1], yaw: -90 });

  assert.deepEqual(getLayout(builder).seats, [{ id: 'seat-1', x: 13, y: 1, z: 0, yaw: 0 }]);
});

test('scales the size and curve radius of a sign with its frame', () => {
  const builder = createSceneBuilder().createChild({ scale: 2 });

  builder.layout.addSign({ role: 'title', width: 4, height: 1, curveRadius: 5 });

  assert.partialDeepStrictEqual(getLayout(builder).signs[0], {
    width: 8,
    height: 2,
    curveRadius: 10,
  });
});

test('converts a rotated region to its world-space bounds', () => {
  const builder = createSceneBuilder().createChild({ position: [10, 0, 0], yaw: 90 });

  builder.layout.addRegion({ id: 'lab', size: [4, 3, 2] });

  assert.deepEqual(getLayout(builder).regions[0].bounds, { x: 9, y: 0, z: -2, w: 2, h: 3, d: 4 });
});

test('throws for an unknown shape type', () => {
  const { layout } = createSceneBuilder();

  assert.throws(() => layout.addSurface({ shape: { type: 'star' } }), /received star/);
});

test("a box's obstacle contains its geometry in any frame", () => {
  const property = fastCheck.property(frames, (frame) => {
    const builder = createSceneBuilder().createChild(frame);
    addSolidBox(builder, { position: [3, 0, -1], size: [4, 1, 0.5], color: '#ffffff' });
    return isGeometryInsideObstacle(builder);
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test("a curved bench's obstacle contains its geometry in any frame", () => {
  const property = fastCheck.property(frames, degrees, (frame, startBearing) => {
    const builder = createSceneBuilder().createChild(frame);
    addCurvedBench(builder, { radius: 6, startBearing, endBearing: startBearing + 40 });
    return isGeometryInsideObstacle(builder);
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});
