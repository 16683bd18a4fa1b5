import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SECOND_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { getStreamPosition } from '#protocol/streams.js';
import { releaseEmptySessions } from '../../src/liveSessions/lifecycle.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import {
  setPage,
  setPlayback,
  stopStream,
  streamContent,
  streamUrl,
} from '../support/testPresenting.js';
import { joinSession, startHostedSession } from '../support/testSessions.js';

const TRUSTED_URL = 'https://live.example.com/stage/index.m3u8';

const clock = createTestClock({ isFrozen: true });
const server = await setUpTestServer({
  clock,
  settings: { STREAM_TRUSTED_HOSTS: 'Live.example.com' },
});

const createItem = ({ user }, type, scope = 'public') =>
  createReadyContent(server, user, { type, scope });

async function startSessionWithStream(type, settings) {
  const { host, ...fixture } = await startHostedSession(server, settings);
  const item = await createItem(host, type);
  return { ...fixture, host, item, stream: await streamContent(host, item) };
}

async function startNonHostPresentation() {
  const { host, nonHost, session } = await startHostedSession(server, {
    allowNonHostContent: true,
  });
  await streamContent(nonHost, await createItem(host, 'slides'));
  return { session, host, presenter: nonHost };
}

async function getLateJoinerStreams(session) {
  return (await joinSession(await server.createUser(), session)).snapshot.streams;
}

async function getLateJoinerPosition(session) {
  const [stream] = await getLateJoinerStreams(session);
  return getStreamPosition(stream, clock.now().getTime());
}

describe('the shared clock', () => {
  test('starts a late joiner at the current position', async () => {
    const { session } = await startSessionWithStream('video');

    clock.advance(12 * SECOND_MS);

    assert.equal(await getLateJoinerPosition(session), 12);
  });

  test('does not advance while paused', async () => {
    const { session, host } = await startSessionWithStream('video');
    clock.advance(5 * SECOND_MS);

    await setPlayback(host, { isPlaying: false });
    clock.advance(20 * SECOND_MS);

    assert.equal(await getLateJoinerPosition(session), 5);
  });

  test('continues from a seek', async () => {
    const { session, host } = await startSessionWithStream('video');

    await setPlayback(host, { positionSec: 40 });
    clock.advance(2 * SECOND_MS);

    assert.equal(await getLateJoinerPosition(session), 42);
  });

  test('stops at the duration of the video', async () => {
    const { session, item } = await startSessionWithStream('video');

    clock.advance((item.durationSec + 5) * SECOND_MS);

    assert.equal(await getLateJoinerPosition(session), item.durationSec);
  });

  test('pauses when everyone has left a persistent session', async () => {
    const { session, host, nonHost } = await startSessionWithStream('video', { persistent: true });
    clock.advance(7 * SECOND_MS);

    await Promise.all([host.leave(), nonHost.leave()]);
    await releaseEmptySessions(server.context);
    clock.advance(20 * SECOND_MS);

    assert.equal(await getLateJoinerPosition(session), 7);
  });

  test('refuses a playback change from a non-host', async () => {
    const { nonHost } = await startSessionWithStream('video', { allowNonHostContent: true });

    assert.equal((await setPlayback(nonHost, { isPlaying: false })).error, 'forbidden');
  });
});

describe('starting and stopping', () => {
  test('broadcasts a new stream', async () => {
    const { nonHost, stream } = await startSessionWithStream('image');

    assert.deepEqual(await nonHost.waitForEvent('stream:state'), stream);
  });

  test('broadcasts the end of a stream', async () => {
    const { session, host } = await startSessionWithStream('video');

    await stopStream(host);

    assert.deepEqual(host.getEvents('stream:state').at(-1), {
      sessionId: session.id,
      screenObjectId: 'main',
      active: false,
    });
  });

  test('ends the stream when the location changes', async () => {
    const { session, host } = await startSessionWithStream('video');

    await host.user
      .patch(`/sessions/${session.id}`)
      .send({ locationId: PLAZA_LOCATION_IDS.creative });

    assert.deepEqual(await getLateJoinerStreams(session), []);
  });

  for (const [type, expectedScreenIds] of [
    ['video', ['path']],
    ['slides', ['main', 'path']],
  ]) {
    test(`leaves ${expectedScreenIds.join(' and ')} active after ${type} starts beside a video`, async () => {
      const { session, host } = await startSessionWithStream('video', {
        locationId: PLAZA_LOCATION_IDS.education,
      });

      await streamContent(host, await createItem(host, type), { screenObjectId: 'path' });

      const streams = await getLateJoinerStreams(session);
      assert.deepEqual(
        streams.map(({ screenObjectId }) => screenObjectId),
        expectedScreenIds,
      );
    });
  }

  test('refuses a screen that is not in the layout', async () => {
    const { host, item } = await startSessionWithStream('image');

    assert.equal((await streamContent(host, item, { screenObjectId: 'side' })).error, 'not_found');
  });

  test('refuses a model', async () => {
    const { stream } = await startSessionWithStream('model');

    assert.equal(stream.error, 'invalid_request');
  });

  test('refuses a video from a non-host who may load content', async () => {
    const { nonHost } = await startHostedSession(server, { allowNonHostContent: true });

    assert.equal((await streamUrl(nonHost, TRUSTED_URL)).error, 'forbidden');
  });

  test('refuses a video from a co-host on the free tier', async () => {
    const { host, nonHost } = await startHostedSession(server);

    await host.request('role:set', { userId: nonHost.user.id, role: 'coHost' });

    assert.equal((await streamUrl(nonHost, TRUSTED_URL)).error, 'upgrade_required');
  });

  test("refuses a non-host's replacement of another participant's stream", async () => {
    const { nonHost, item } = await startSessionWithStream('slides', { allowNonHostContent: true });

    assert.equal((await streamContent(nonHost, item)).error, 'forbidden');
  });

  test("refuses a non-host's stop of another participant's stream", async () => {
    const { nonHost } = await startSessionWithStream('slides', { allowNonHostContent: true });

    assert.equal((await stopStream(nonHost)).error, 'forbidden');
  });

  test('serves a byte range of a private video to a participant', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const { contentId } = await streamContent(host, await createItem(host, 'video', 'private'));

    const { body } = await nonHost.user.get(`/content/${contentId}`);

    await requestFile(body.fileUrl)
      .set('Range', 'bytes=10-19')
      .expect(206)
      .expect('Content-Length', '10');
  });
});

describe('URLs', () => {
  for (const [url, isTrusted] of [
    [TRUSTED_URL, true],
    ['https://live.example.com.example.org/film.mp4', false],
  ]) {
    test(`sets isTrusted to ${isTrusted} for ${url}`, async () => {
      const { host } = await startHostedSession(server);

      assert.partialDeepStrictEqual(await streamUrl(host, url), { url, isTrusted });
    });
  }

  test('normalises a URL with spaces, capitals and no scheme', async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await streamUrl(host, ' Live.Example.com/stage/index.m3u8 ')).url, TRUSTED_URL);
  });

  for (const [url, expectedMessage] of [
    ['', /Enter a link/],
    ['http://live.example.com/film.mp4', /must start with https/],
    ['https://ana:secret@live.example.com/film.mp4', /password/],
    ['https://live.example.com/watch?v=film.mp4', /direct link/],
  ]) {
    test(`refuses "${url}" and names the cause`, async () => {
      const { host } = await startHostedSession(server);

      assert.match((await streamUrl(host, url)).message, expectedMessage);
    });
  }
});

describe('slides', () => {
  test('refuses a non-host when allowNonHostContent is false', async () => {
    const { host, nonHost } = await startHostedSession(server);

    assert.equal(
      (await streamContent(nonHost, await createItem(host, 'slides'))).error,
      'forbidden',
    );
  });

  test("gives a late joiner the presenter's page", async () => {
    const { session, presenter } = await startNonHostPresentation();

    await setPage(presenter, 2);

    assert.equal((await getLateJoinerStreams(session))[0].pageIndex, 2);
  });

  test('refuses a page change from a host who is not the presenter', async () => {
    const { host } = await startNonHostPresentation();

    assert.equal((await setPage(host, 1)).error, 'forbidden');
  });

  test('lets the host change the page after the presenter has left', async () => {
    const { session, host, presenter } = await startNonHostPresentation();
    await presenter.leave();

    await setPage(host, 1);

    assert.equal((await getLateJoinerStreams(session))[0].pageIndex, 1);
  });

  test('refuses a page index past the last page', async () => {
    const { host, item } = await startSessionWithStream('slides');

    assert.equal((await setPage(host, item.pageCount)).error, 'invalid_request');
  });
});
