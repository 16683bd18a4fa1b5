import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { AVATAR_RATE_LIMIT } from '../../src/users/service.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinLocation } from '../support/testSessions.js';

const AVATAR = { displayName: 'Ana K', bodyPreset: 'bob', skinTone: 'tone3', outfitId: 'suit' };

const server = await setUpTestServer();
const user = await server.createUser();

describe('PUT /me/avatar', () => {
  const saveAvatar = (changes) => user.put('/me/avatar').send({ ...AVATAR, ...changes });

  test('saves the avatar and a normalised display name', async () => {
    await saveAvatar({ displayName: '  Ana \n K ' });

    const { body } = await user.get('/me');

    assert.partialDeepStrictEqual(body, { displayName: 'Ana K', avatar: { bodyPreset: 'bob' } });
  });

  test("keeps the avatar's id and userId when the body has another avatar's", async () => {
    const otherUser = await server.createUser();

    const { body } = await saveAvatar(otherUser.avatar);

    assert.partialDeepStrictEqual(body.avatar, { id: user.avatar.id, userId: user.id });
  });

  test('accepts a name of 32 code points outside the Basic Multilingual Plane', async () => {
    assert.equal((await saveAvatar({ displayName: '𠮷'.repeat(32) })).status, 200);
  });

  test('returns 429 past the rate limit', async (testContext) => {
    await saveAvatar().expect(200);
    testContext.mock.property(AVATAR_RATE_LIMIT, 'limit', 1);

    await saveAvatar().expect(429);
  });

  const INVALID_CHANGES = {
    'a name of one character after trimming': { displayName: ' A ' },
    'a name of 33 characters': { displayName: 'A'.repeat(33) },
    'a NUL character': { displayName: 'Ana\0K' },
    'an override outfit': { outfitId: 'labCoat' },
    'an unknown field': { tier: 'enterprise' },
  };
  for (const [description, changes] of Object.entries(INVALID_CHANGES)) {
    test(`refuses ${description}`, async () => {
      assert.equal((await saveAvatar(changes)).body.error, 'invalid_request');
    });
  }
});

describe('GET /locations', () => {
  test('lists the four plazas', async () => {
    const { body } = await user.get('/locations');

    assert.deepEqual(
      body.items.map(({ name }) => name),
      ['Central Plaza', 'Enterprise Plaza', 'Education Plaza', 'Creative Plaza'],
    );
  });

  test('counts the connected participants', async () => {
    await joinLocation(user);

    const { body } = await user.get('/locations');

    assert.deepEqual(
      body.items.map(({ participantCount }) => participantCount),
      [1, 0, 0, 0],
    );
  });

  test('continues from nextCursor', async () => {
    const firstPage = await user.get('/locations').query({ limit: 3 });

    const { body } = await user
      .get('/locations')
      .query({ limit: 3, cursor: firstPage.body.nextCursor });

    assert.deepEqual(
      [body.items.map(({ name }) => name), body.nextCursor],
      [['Creative Plaza'], null],
    );
  });

  test('treats "%" in a search as text', async () => {
    assert.deepEqual((await user.get('/locations').query({ search: '%' })).body.items, []);
  });

  test('serves the scene at sceneUrl with gzip', async () => {
    const [location] = (await user.get('/locations')).body.items;

    const response = await fetch(location.sceneUrl);

    assert.equal(response.headers.get('Content-Encoding'), 'gzip');
    assert.equal((await response.bytes()).length, location.sceneSizeBytes);
  });
});

describe('GET /sign-image', () => {
  for (const text of ['Q&A <b>live</b>', 'مرحبا 会議', ' \u200b', '\u2800']) {
    test(`renders ${JSON.stringify(text)} at the requested aspect ratio`, async () => {
      const { body } = await user
        .get('/sign-image')
        .query({ style: 'label', text, aspectRatio: 4 });

      assert.partialDeepStrictEqual(await sharp(body).metadata(), {
        format: 'png',
        width: 1024,
        height: 256,
      });
    });
  }
});

describe('malformed requests', () => {
  const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const REQUESTS = {
    'invalid JSON': () => user.put('/me/avatar').type('json').send('{"displayName":'),
    'a missing body': () => user.put('/me/avatar'),
    'an oversized body': () => user.put('/me/avatar').send({ displayName: 'A'.repeat(600_000) }),
    'a deeply nested body': () =>
      user
        .put('/me/avatar')
        .type('json')
        .send(`{"displayName":${'['.repeat(50_000)}${']'.repeat(50_000)}}`),
    'an id that is not a UUID': () => user.get('/sessions/123'),
    'invalid percent-encoding': () => user.get('/sessions/%E0%A4%A'),
    'a NUL character in a search': () => user.get('/locations?search=a%00b'),
    'a cursor that is not JSON': () => user.get('/locations').query({ cursor: 'abc' }),
    'a cursor with values of the wrong type': () =>
      user.get('/sessions').query({ cursor: encodeCursor(['a', 'b']) }),
  };
  for (const [description, sendRequest] of Object.entries(REQUESTS)) {
    test(`returns 400 invalid_request for ${description}`, async () => {
      const response = await sendRequest();

      assert.deepEqual([response.status, response.body.error], [400, 'invalid_request']);
    });
  }

  test('returns 404 not_found for an unknown path', async () => {
    assert.equal((await user.get('/unknown')).body.error, 'not_found');
  });
});
