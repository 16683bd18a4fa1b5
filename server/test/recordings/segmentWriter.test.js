import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createRegistry } from '../../src/recordings/capture/registry.js';
import {
  MAX_CONCURRENT_WRITE_COUNT,
  createSegmentWriter,
} from '../../src/recordings/capture/segmentWriter.js';

const RECORDING_COUNT = 10;

test('stalled writes hold at most MAX_CONCURRENT_WRITE_COUNT pool connections', async () => {
  const runTransaction = mock.fn(() => new Promise(() => {}));
  const context = { database: { runTransaction } };

  for (let index = 0; index < RECORDING_COUNT; index += 1) {
    const writer = createSegmentWriter(
      context,
      { storageKey: String(index) },
      { registry: createRegistry() },
    );
    writer.enqueueSegment({});
    writer.flushSegments();
  }
  await setImmediate();

  assert.equal(runTransaction.mock.callCount(), MAX_CONCURRENT_WRITE_COUNT);
});
