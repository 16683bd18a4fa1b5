import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { copyToStorage } from '../../src/files/localFiles.js';

test('copyToStorage closes the file when the object store fails', async () => {
  const putStream = mock.fn(() => Promise.reject(new Error('connect ECONNREFUSED')));

  await assert.rejects(
    copyToStorage({ storage: { putStream } }, import.meta.filename, 'key'),
    /ECONNREFUSED/,
  );

  const [, stream] = putStream.mock.calls[0].arguments;
  assert.equal(stream.destroyed, true);
});
