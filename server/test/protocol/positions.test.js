import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import {
  createPositionTable,
  decodePositions,
  encodePositions,
  readPose,
  writePose,
} from '#protocol/positions.js';
import { normalizeAngle } from '#protocol/shapes.js';

const PROPERTY_OPTIONS = { seed: 1 };

function createPoseArbitrary(maxValue) {
  const value = fastCheck
    .integer({ min: -1e6, max: 1e6 })
    .map((integer) => (integer / 1e6) * maxValue);
  return fastCheck.record({ x: value, y: value, z: value, yaw: value });
}

const poseArbitrary = fastCheck.oneof(createPoseArbitrary(0.4), createPoseArbitrary(327));
const tickArbitrary = fastCheck.array(
  fastCheck.tuple(fastCheck.integer({ min: 0, max: 99 }), poseArbitrary),
);

function createTable(poses) {
  const table = createPositionTable();
  for (const [participantIndex, pose] of poses) writePose(table, participantIndex, pose);
  return table;
}

test('a receiver that decodes every frame has exactly the table of the sender', () => {
  fastCheck.assert(
    fastCheck.property(fastCheck.array(tickArbitrary), (ticks) => {
      const senderTable = createPositionTable();
      const receiverTable = createPositionTable();
      for (const poses of ticks) {
        const previousTable = senderTable.slice();
        for (const [participantIndex, pose] of poses) {
          writePose(senderTable, participantIndex, pose);
        }
        decodePositions(encodePositions(previousTable, senderTable), receiverTable);
      }
      assert.deepEqual(receiverTable, senderTable);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a frame needs no escaping in JSON', () => {
  fastCheck.assert(
    fastCheck.property(tickArbitrary, (poses) => {
      const frame = encodePositions(createPositionTable(), createTable(poses));
      assert.equal(JSON.stringify(frame), `"${frame}"`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('quantisation changes a pose by at most half a step', () => {
  fastCheck.assert(
    fastCheck.property(poseArbitrary, (pose) => {
      const actual = readPose(createTable([[0, pose]]), 0);
      for (const axis of ['x', 'y', 'z']) assert.ok(Math.abs(actual[axis] - pose[axis]) < 0.0051);
      assert.ok(Math.abs(normalizeAngle(actual.yaw - pose.yaw)) < 0.0123);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an unchanged table encodes to an empty frame', () => {
  const table = createTable([[7, { x: 1, y: 0, z: 2, yaw: 3 }]]);

  assert.equal(encodePositions(table, table.slice()), '');
});

test('100 walking participants cost two characters each and six run headers', () => {
  const steps = Array.from({ length: 100 }, (_, index) => [
    index,
    { x: 0.3, y: 0, z: -0.1, yaw: 0 },
  ]);

  assert.equal(encodePositions(createPositionTable(), createTable(steps)).length, 206);
});
