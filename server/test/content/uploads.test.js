import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES, MEGABYTE, STORAGE_QUOTA_BYTES } from '#protocol/content.js';
import { DAY_MS } from '#protocol/limits.js';
import { findContentItem } from '../../src/content/queries.js';
import { getItemPrefix, getOriginalKey } from '../../src/content/storageKeys.js';
import { ApiError } from '../../src/platform/errors.js';
import { UPLOAD_RATE_LIMIT } from '../../src/uploads/service.js';
import { createPng, createSolidImage, truncateFile } from '../support/sampleFiles.js';
import { createPdf } from '../support/samplePdfs.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createDraft,
  createReadyContent,
  requestFile,
  sendFile,
  uploadContent,
  waitForConversion,
} from '../support/testContent.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();
const member = await server.createUser({ tier: 'plus' });
const png = await createPng();

async function listStoredNames(item) {
  const { objects } = await server.context.storage.listAll(getItemPrefix(item), {
    recursive: true,
  });
  return Array.from(objects, (file) => file.name);
}

function waitUntilOriginalIsDeleted(item) {
  return waitUntil(async () => !(await listStoredNames(item)).includes('original'));
}

async function createUserWithFreeBytes(freeBytes) {
  const user = await server.createUser({ tier: 'plus' });
  await createReadyContent(server, user, { sizeBytes: STORAGE_QUOTA_BYTES.plus - freeBytes });
  return user;
}

test('creates a private draft by default', async () => {
  assert.partialDeepStrictEqual(await createDraft(member), {
    state: 'draft',
    scope: 'private',
    fileUrl: null,
  });
});

test('returns upgrade_required when a free user creates a draft', async () => {
  const visitor = await server.createUser();

  const response = await visitor.post('/content').send({ title: 'Logo', type: 'image' });

  assert.equal(response.body.error, 'upgrade_required');
});

test('returns 400 for org scope without an organisation', async () => {
  await member.post('/content').send({ title: 'Logo', type: 'image', scope: 'org' }).expect(400);
});

test('returns 400 for a blank title', async () => {
  await member.post('/content').send({ title: '  ', type: 'image' }).expect(400);
});

test('keeps only the converted files of a ready item', async () => {
  const item = await uploadContent(member, png);

  await waitUntilOriginalIsDeleted(item);
  assert.deepEqual(await listStoredNames(item), ['image.jpg', 'thumbnail.jpg']);
});

test('stores a file of many chunks unchanged', async (testContext) => {
  const { database, jobs, storage } = server.context;
  testContext.mock.method(jobs, 'enqueue', async () => {});
  const bytes = Buffer.concat([png, randomBytes(4 * MEGABYTE), Buffer.alloc(MEGABYTE, '\r\n--')]);
  const draft = await createDraft(member);

  await sendFile(member, draft, bytes).expect(200);

  const storedBytes = await storage.getBytes(
    getOriginalKey(await findContentItem(database, draft.id)),
  );
  assert.ok(bytes.equals(storedBytes));
});

test('takes the type from the bytes, not from the name or the draft', async () => {
  const draft = await createDraft(member, { type: 'video' });

  const response = await sendFile(member, draft, png, 'film.mp4');

  assert.equal(response.body.type, 'image');
});

test('serves a URL for each page of a PDF', async () => {
  const item = await uploadContent(member, await createPdf({ pageCount: 2 }));

  assert.equal(item.pageUrls.length, 2);
  await requestFile(item.pageUrls[1]).expect(200).expect('Content-Type', 'image/jpeg');
});

test('fails a truncated file with its cause and leaves no file', async () => {
  const item = await uploadContent(
    member,
    truncateFile(await createPng({ width: 600, height: 600 })),
  );

  assert.match(item.failureReason, /damaged or incomplete/);
  await waitUntilOriginalIsDeleted(item);
  assert.deepEqual(await listStoredNames(item), []);
});

test('accepts another file for a failed item', async () => {
  const item = await uploadContent(
    member,
    truncateFile(await createPng({ width: 600, height: 600 })),
  );

  await sendFile(member, item, png).expect(200);

  assert.partialDeepStrictEqual(await waitForConversion(member, item), {
    state: 'ready',
    failureReason: null,
  });
});

test('names an unsupported format and stores nothing', async () => {
  const draft = await createDraft(member);

  const response = await sendFile(
    member,
    draft,
    await createSolidImage().gif().toBuffer(),
    'photo.jpg',
  ).expect(400);

  assert.match(response.body.message, /^GIF files aren't supported/);
  assert.deepEqual(await listStoredNames(draft), []);
});

test('returns 400 for an empty file', async () => {
  const response = await sendFile(member, await createDraft(member), Buffer.alloc(0)).expect(400);

  assert.equal(response.body.message, 'That file is empty.');
});

test('returns 400 for a file that ends inside its header', async () => {
  await sendFile(member, await createDraft(member), png.subarray(0, 10)).expect(400);
});

test('returns 400 when the field is not named file', async () => {
  const draft = await createDraft(member);

  await member.put(`/uploads/${draft.storageKey}`).attach('photo', png, 'photo.png').expect(400);
});

test('accepts a retry after an incomplete multipart body', async () => {
  const draft = await createDraft(member);
  const incompleteBody =
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ndata';
  await member
    .put(`/uploads/${draft.storageKey}`)
    .type('multipart/form-data; boundary=boundary')
    .send(incompleteBody)
    .expect(400);

  await sendFile(member, draft, png).expect(200);
});

test('returns 413 for an oversized file before its body is sent', async () => {
  const draft = await createDraft(member);
  const request = http.request(`${server.url}/uploads/${draft.storageKey}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${member.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': MAX_UPLOAD_BYTES + MEGABYTE,
    },
  });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  assert.equal(response.statusCode, 413);
});

test("returns 404 for another user's storage key", async () => {
  const otherMember = await server.createUser({ tier: 'plus' });

  await sendFile(otherMember, await createDraft(member), png).expect(404);
});

test('accepts one of two concurrent uploads to the same draft', async () => {
  const draft = await createDraft(member);

  const responses = await Promise.all([sendFile(member, draft, png), sendFile(member, draft, png)]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
  assert.equal((await waitForConversion(member, draft)).state, 'ready');
});

test('returns quota_exceeded for a file that does not fit, and stores nothing', async () => {
  const user = await createUserWithFreeBytes(png.length - 1);
  const draft = await createDraft(user);

  const response = await sendFile(user, draft, png);

  assert.equal(response.body.error, 'quota_exceeded');
  assert.deepEqual(await listStoredNames(draft), []);
});

test('accepts one of two concurrent uploads when only one fits the quota', async (testContext) => {
  testContext.mock.method(server.context.jobs, 'enqueue', async () => {});
  const user = await createUserWithFreeBytes(png.length);
  const drafts = [await createDraft(user), await createDraft(user)];

  const responses = await Promise.all(drafts.map((draft) => sendFile(user, draft, png)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

test('fails an item whose converted files do not fit the quota', async () => {
  const user = await createUserWithFreeBytes(png.length);

  const item = await uploadContent(user, png);

  assert.match(item.failureReason, /doesn't fit in your 2 GB/);
});

test('reports the storage use and the quota of the tier', async () => {
  const user = await server.createUser({ tier: 'enterprise' });
  await createReadyContent(server, user, { sizeBytes: 500 });

  await user
    .get('/me/storage')
    .expect({ usedBytes: 500, quotaBytes: STORAGE_QUOTA_BYTES.enterprise });
});

test('fails an item whose conversion job was lost', async (testContext) => {
  testContext.mock.method(server.context.jobs, 'enqueue', async () => {});
  const draft = await createDraft(member);
  await sendFile(member, draft, png).expect(200);

  await server.advanceTime(DAY_MS);

  assert.equal((await waitForConversion(member, draft)).state, 'failed');
});

test('accepts the file again after its conversion could not be queued', async (testContext) => {
  const rejectJob = () => Promise.reject(new ApiError('unavailable', 'The job queue has stopped.'));
  testContext.mock.method(server.context.jobs, 'enqueue', rejectJob, { times: 1 });
  const draft = await createDraft(member);
  await sendFile(member, draft, png).expect(503);

  await sendFile(member, draft, png).expect(200);

  assert.equal((await waitForConversion(member, draft)).state, 'ready');
});

test('finishes a conversion that a server restart interrupted', async () => {
  const draft = await createDraft(member);
  await sendFile(member, draft, png).expect(200);
  await waitUntil(() =>
    server.context.database.queryOne(
      "SELECT id FROM pgboss.job WHERE data ->> 'contentId' = $1 AND state <> 'created'",
      [draft.id],
    ),
  );

  await server.restart();
  // Skips the retry delay, and makes the worker fetch jobs before its next poll.
  await server.context.database.query('UPDATE pgboss.job SET start_after = now()');
  await uploadContent(member, png);

  assert.equal((await waitForConversion(member, draft)).state, 'ready');
});

test('counts a refused upload towards the rate limit', async (testContext) => {
  testContext.mock.property(UPLOAD_RATE_LIMIT, 'limit', 1);
  const user = await server.createUser({ tier: 'plus' });
  const draft = await createDraft(user);
  await sendFile(user, draft, Buffer.from('plain text')).expect(400);

  await sendFile(user, draft, png).expect(429);
});

test('deletes a draft after 30 days', async () => {
  const draft = await createDraft(member);
  await server.advanceTime(29 * DAY_MS);
  await member.get(`/content/${draft.id}`).expect(200);

  await server.advanceTime(2 * DAY_MS);

  await member.get(`/content/${draft.id}`).expect(404);
});
