import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { markItemProcessing, markItemReady } from '../../src/content/queries.js';
import { getFileKey, listFileNames } from '../../src/content/storageKeys.js';
import { createSolidImage } from './sampleFiles.js';
import { waitUntil } from './waitUntil.js';

const CONVERSION_RESULTS = {
  image: { fileName: 'image.jpg', width: 64, height: 48 },
  video: { fileName: 'video.mp4', width: 160, height: 90, durationSec: 60 },
  slides: { fileName: 'page-1.jpg', width: 64, height: 48, pageCount: 3 },
  model: {
    fileName: 'model.glb',
    triangleCount: 2,
    drawCallCount: 1,
    dimensions: { width: 1, height: 1, depth: 1 },
  },
};

export async function createDraft(user, attributes) {
  const response = await user
    .post('/content')
    .send({ title: 'Stage plan', type: 'image', ...attributes })
    .expect(201);
  return response.body;
}

/** @param {Buffer | string} file The bytes, or the path of a file to stream. */
export function sendFile(user, draft, file, fileName = 'upload') {
  return user.put(`/uploads/${draft.storageKey}`).attach('file', file, fileName);
}

export function waitForConversion(user, { id }) {
  return waitUntil(async () => {
    const { body: item } = await user.get(`/content/${id}`).expect(200);
    return item.state !== 'processing' && item;
  });
}

/** Uploads `bytes` through the API and returns the ready or failed ContentItem. */
export async function uploadContent(user, bytes, attributes) {
  const draft = await createDraft(user, attributes);
  await sendFile(user, draft, bytes).expect(200);
  return waitForConversion(user, draft);
}

/**
 * Returns a ready ContentItem without the cost of a conversion. Its files are a small JPEG, except
 * that `bytes` replaces the main one. Other attributes replace measurements such as `durationSec`.
 */
export async function createReadyContent(
  server,
  user,
  { type = 'image', title = 'Stage plan', scope, bytes, ...measurements } = {},
) {
  const { clock, database, storage } = server.context;
  const jpeg = await createSolidImage().jpeg().toBuffer();
  const result = { ...CONVERSION_RESULTS[type], sizeBytes: jpeg.length, ...measurements };
  const { id } = await createDraft(user, { type, title, scope });
  const item = await markItemProcessing(database, id, {
    uploadId: randomUUID(),
    type,
    sizeBytes: 0,
    now: clock.now(),
  });
  for (const fileName of listFileNames(result)) await storage.put(getFileKey(item, fileName), jpeg);
  if (bytes) await storage.put(getFileKey(item, result.fileName), bytes);
  await markItemReady(database, item, result, clock.now());
  return waitForConversion(user, item);
}

/** Requests a signed URL without a bearer token. The response's `body` is a Buffer. */
export function requestFile(url) {
  const { origin, pathname, search } = new URL(url);
  return supertest(origin)
    .get(pathname + search)
    .responseType('blob');
}
