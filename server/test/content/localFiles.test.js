import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { buffer as readBuffer } from 'node:stream/consumers';
import { after, describe, mock, test } from 'node:test';
import {
  MAX_IN_PROCESS_TRANSFER_BYTES,
  copyFromStorage,
  copyToStorage,
  withTemporaryDirectory,
} from '../../src/files/localFiles.js';
import { createStorage } from '../../src/platform/storage.js';
import { LOOPBACK_ADDRESS } from '../support/ports.js';

const FORBIDDEN_KEY = 'forbidden';

/** Starts a stand-in for S3's PUT, HEAD and GET of an object, and returns a context that uses it. */
async function setUpObjectStore() {
  const bytesByPath = new Map();
  const httpServer = http.createServer(async (request, response) => {
    const [objectPath] = request.url.split('?');
    if (request.method === 'PUT') {
      bytesByPath.set(objectPath, await readBuffer(request));
      response.writeHead(objectPath.endsWith(FORBIDDEN_KEY) ? 403 : 200).end();
    } else {
      const bytes = bytesByPath.get(objectPath);
      response.writeHead(200, { 'Content-Length': bytes.length }).end(bytes);
    }
  });
  await once(httpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  after(() => httpServer.close());
  const config = {
    s3Endpoint: `http://${LOOPBACK_ADDRESS}:${httpServer.address().port}`,
    s3Bucket: 'rotunda',
    s3Region: 'us-east-1',
    s3AccessKeyId: 'key',
    s3SecretAccessKey: 'secret',
  };
  return { config, storage: createStorage(config) };
}

test('copyToStorage closes the file when the object store fails', async () => {
  const putStream = mock.fn(() => Promise.reject(new Error('connect ECONNREFUSED')));

  await assert.rejects(
    copyToStorage({ storage: { putStream } }, import.meta.filename, 'key'),
    /ECONNREFUSED/,
  );

  const [, stream] = putStream.mock.calls[0].arguments;
  assert.equal(stream.destroyed, true);
});

describe('a transfer in a child process', async () => {
  const context = await setUpObjectStore();
  const bytes = randomBytes(MAX_IN_PROCESS_TRANSFER_BYTES + 1);

  function uploadBytes(storageKey) {
    return withTemporaryDirectory(async (directory) => {
      const filePath = path.join(directory, 'upload');
      await writeFile(filePath, bytes);
      await copyToStorage(context, filePath, storageKey);
    });
  }

  function downloadBytes(storageKey) {
    return withTemporaryDirectory(async (directory) => {
      const filePath = path.join(directory, 'download');
      await copyFromStorage(context, storageKey, filePath);
      return readFile(filePath);
    });
  }

  test('copies a file to the object store and back unchanged', async () => {
    await uploadBytes('original');

    assert.ok(bytes.equals(await downloadBytes('original')));
  });

  test('rejects when the object store refuses the file', async () => {
    await assert.rejects(uploadBytes(FORBIDDEN_KEY), /Cannot write file/);
  });
});
