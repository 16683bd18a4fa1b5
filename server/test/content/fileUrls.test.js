import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIN_FILE_URL_LIFETIME_MS } from '#protocol/content.js';
import { MINUTE_MS } from '#protocol/limits.js';
import { getItemPrefix } from '../../src/content/storageKeys.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';

const server = await setUpTestServer();
const { id: orgId } = await server.createOrganisation();
const owner = await server.createUser({ tier: 'plus', orgId });

/** Returns a new colleague of the owner, and an org video as that colleague receives it. */
async function shareVideo() {
  const { id } = await createReadyContent(server, owner, {
    type: 'video',
    scope: 'org',
    bytes: Buffer.from('0123456789'),
  });
  const viewer = await server.createUser({ orgId });
  const { body: item } = await viewer.get(`/content/${id}`).expect(200);
  return { viewer, item };
}

function updateUser(user, assignment) {
  return server.context.database.query(`UPDATE users SET ${assignment} WHERE id = $1`, [user.id]);
}

test('serves a file without a bearer token', async () => {
  const { item } = await shareVideo();

  const response = await requestFile(item.fileUrl)
    .expect(200)
    .expect('Content-Type', 'video/mp4')
    .expect('Accept-Ranges', 'bytes');

  assert.equal(response.body.toString(), '0123456789');
});

const RANGE_CASES = [
  { range: '2-4', expectedRange: '2-4', expectedBody: '234' },
  { range: '0-0', expectedRange: '0-0', expectedBody: '0' },
  { range: '7-', expectedRange: '7-9', expectedBody: '789' },
  { range: '-2', expectedRange: '8-9', expectedBody: '89' },
  { range: '8-500', expectedRange: '8-9', expectedBody: '89' },
];
for (const { range, expectedRange, expectedBody } of RANGE_CASES) {
  test(`serves the range bytes=${range}`, async () => {
    const { item } = await shareVideo();

    const response = await requestFile(item.fileUrl).set('Range', `bytes=${range}`).expect(206);

    assert.equal(response.get('Content-Range'), `bytes ${expectedRange}/10`);
    assert.equal(response.body.toString(), expectedBody);
  });
}

test('returns 416 for a range after the end of the file', async () => {
  const { item } = await shareVideo();

  await requestFile(item.fileUrl)
    .set('Range', 'bytes=10-')
    .expect(416)
    .expect('Content-Range', 'bytes */10');
});

test('ignores a malformed range', async () => {
  const { item } = await shareVideo();

  await requestFile(item.fileUrl).set('Range', 'everything').expect(200);
});

test('returns 304 for a current cached copy', async () => {
  const { item } = await shareVideo();
  const response = await requestFile(item.fileUrl);

  await requestFile(item.fileUrl).set('If-None-Match', response.get('ETag')).expect(304);
});

test('returns 403 when the file name differs from the signed one', async () => {
  const { item } = await shareVideo();

  await requestFile(item.fileUrl.replace('video.mp4', 'original')).expect(403);
});

test("returns 404 when a signed-in user requests another user's URL", async () => {
  const { item } = await shareVideo();

  await requestFile(item.fileUrl).auth(owner.token, { type: 'bearer' }).expect(404);
});

test('returns 403 after the viewer signs out', async () => {
  const { viewer, item } = await shareVideo();

  await viewer.post('/auth/sign-out');

  await requestFile(item.fileUrl).expect(403);
});

test('returns 403 after the viewer is suspended', async () => {
  const { viewer, item } = await shareVideo();

  await updateUser(viewer, 'is_suspended = true');

  await requestFile(item.fileUrl).expect(403);
});

test('returns 404 after the viewer leaves the organisation', async () => {
  const { viewer, item } = await shareVideo();

  await updateUser(viewer, 'org_id = NULL');

  await requestFile(item.thumbnailUrl).expect(404);
});

test('returns 404 after the owner makes the item private', async () => {
  const { item } = await shareVideo();

  await owner.patch(`/content/${item.id}`).send({ scope: 'private' });

  await requestFile(item.fileUrl).expect(404);
});

test('keeps a URL valid for its minimum lifetime', async () => {
  const { item } = await shareVideo();

  server.clock.advance(MIN_FILE_URL_LIFETIME_MS - MINUTE_MS);

  await requestFile(item.fileUrl).expect(200);
});

test('replaces an expired URL with a valid one', async () => {
  const { viewer, item } = await shareVideo();

  server.clock.advance(2 * MIN_FILE_URL_LIFETIME_MS);
  const { body: renewedItem } = await viewer.get(`/content/${item.id}`);

  await requestFile(item.fileUrl).expect(403);
  await requestFile(renewedItem.fileUrl).expect(200);
});

test('returns 404 between the deletion of the files and of their row', async () => {
  const item = await createReadyContent(server, owner);

  await server.context.storage.deleteAll(getItemPrefix(item));

  await requestFile(item.fileUrl).expect(404);
});
