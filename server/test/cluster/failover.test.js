import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createPng } from '../support/sampleFiles.js';
import { createTestCluster } from '../support/testCluster.js';
import { requestFile, uploadContent } from '../support/testContent.js';
import {
  blockUser,
  listTargetReports,
  resolveReport,
  sendChat,
  sendReport,
} from '../support/testSafety.js';
import {
  getSuccessBody,
  joinSession,
  requestJoin,
  startHostedSession,
} from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const POSE = { x: 1.25, y: 0, z: 20.5, yaw: 0 };

const cluster = await createTestCluster();
const databaseProxy = await startDatabaseProxy(cluster.databaseUrl);
after(async () => {
  await cluster.stop();
  databaseProxy.stop();
});

const startNode = () => cluster.startNode({ DATABASE_URL: databaseProxy.url, LOG_LEVEL: 'info' });
const [firstNode, secondNode] = await Promise.all([startNode(), startNode()]);

async function countRecentHeartbeats() {
  return (
    await cluster.database.query(
      "SELECT FROM nodes WHERE heartbeat_at > now() - interval '30 seconds'",
    )
  ).length;
}

describe('with two nodes', () => {
  test('names the owner in realtimeUrl, whichever node handles the join', async () => {
    const { session } = await startHostedSession(firstNode);

    const { body } = await requestJoin(await secondNode.createUser(), session);

    assert.equal(body.realtimeUrl, firstNode.url);
  });

  test('refuses session:join on a node that does not own the session', async () => {
    const { session } = await startHostedSession(firstNode);
    const user = await secondNode.createUser();
    await requestJoin(user, session);

    const result = await (await user.connect()).request('session:join', { sessionId: session.id });

    assert.equal(result.error, 'unavailable');
  });

  test('delivers a settings change that the other node handled', async () => {
    const { session, host, nonHost } = await startHostedSession(firstNode);

    await secondNode
      .routeUser(host.user)
      .patch(`/sessions/${session.id}`)
      .send({ title: 'Renamed' });

    assert.equal((await nonHost.waitForEvent('session:settings')).title, 'Renamed');
  });

  test('applies a sign-out that the other node handled', async () => {
    const { nonHost } = await startHostedSession(firstNode);

    await secondNode.routeUser(nonHost.user).post('/auth/sign-out');

    assert.equal((await nonHost.waitForEvent('session:closed')).reason, 'signedOut');
  });

  test('applies a block that the other node handled', async () => {
    const { host, nonHost } = await startHostedSession(firstNode);

    await blockUser(secondNode.routeUser(host.user), nonHost.user);

    assert.deepEqual((await host.waitForEvent('blocks:changed')).blockedUserIds, [nonHost.user.id]);
  });

  test('removes a reported message that the other node deleted', async () => {
    const { host, nonHost } = await startHostedSession(firstNode);
    const operator = await secondNode.createUser({ isOperator: true });
    const message = await sendChat(nonHost, 'Go away');
    await sendReport(host.user, 'message', message.id);
    const [report] = await listTargetReports(operator, message.id);

    await resolveReport(operator, report, 'remove');

    assert.equal((await host.waitForEvent('chat:removed')).messageId, message.id);
  });

  test('tells a socket on the other node that the listings changed', async () => {
    const connection = await (await secondNode.createUser()).connect();

    await startHostedSession(firstNode);

    assert.ok(
      await connection.waitForEvent('resources:changed', ({ resources }) =>
        resources.includes('sessions'),
      ),
    );
  });

  test('reports the participants of a node on its metrics port', async () => {
    await startHostedSession(secondNode);

    assert.equal(await secondNode.readMetric('rotunda_participants'), 2);
  });

  test('logs requests without their token, code or signature', async () => {
    const user = await firstNode.createUser({ tier: 'plus' });
    const { fileUrl } = await uploadContent(user, await createPng());
    await requestFile(fileUrl).expect(200);
    await user.post('/auth/verify').send({ email: user.email, code: '4711-0815' });

    await waitUntil(() => firstNode.getLog().includes('/auth/verify'));

    const signature = fileUrl
      .split(/[/?&=]/)
      .toSorted((first, second) => second.length - first.length)[0];
    const secrets = [user.token, user.email, '4711-0815', signature];
    assert.deepEqual(
      secrets.filter((secret) => firstNode.getLog().includes(secret)),
      [],
    );
  });
});

describe('when the database restarts', () => {
  let session, host, nonHost, leaver;

  before(async () => {
    ({ session, host, nonHost } = await startHostedSession(firstNode));
    leaver = await joinSession(await firstNode.createUser(), session);
    databaseProxy.stop();
  });

  describe('during the outage', () => {
    test('still broadcasts positions', async () => {
      await host.moveTo(POSE);

      assert.ok(await waitUntil(() => nonHost.getPose(host.user.id).x === POSE.x));
    });

    test('returns 503, which does not sign the user out', async () => {
      assert.equal((await host.user.get('/me')).status, 503);
    });
  });

  describe('afterwards', () => {
    before(async () => {
      await leaver.leave();
      await cluster.backdateHeartbeats([firstNode, secondNode]);
      await databaseProxy.start();
      await waitUntil(async () => (await countRecentHeartbeats()) === 2);
    });

    test('keeps the session on its node', async () => {
      const { realtimeUrl } = getSuccessBody(
        await requestJoin(await secondNode.createUser(), session),
      );

      assert.equal(realtimeUrl, firstNode.url);
    });

    test('delivers chat on the connections from before the outage', async () => {
      await host.request('chat:send', { text: 'Back again' });

      assert.equal((await nonHost.waitForEvent('chat:message')).text, 'Back again');
    });

    test('stops counting a participant who left during the outage', async () => {
      const getParticipantCount = async () =>
        (await host.user.get(`/sessions/${session.id}`)).body.participantCount;

      assert.ok(await waitUntil(async () => (await getParticipantCount()) === 2));
    });

    test('delivers events between nodes again', async () => {
      const connection = await (await secondNode.createUser()).connect();

      const hasEvent = await waitUntil(async () => {
        await host.user.patch(`/sessions/${session.id}`).send({ title: 'Renamed' });
        return connection.getEvents('resources:changed').length > 0;
      });

      assert.ok(hasEvent);
    });
  });
});

describe('when the owner is killed', () => {
  let expectedSnapshot, snapshot;

  before(async () => {
    const { session, host, nonHost } = await startHostedSession(firstNode);
    const item = await uploadContent(host.user, await createPng(), { scope: 'public' });
    await host.user
      .patch(`/sessions/${session.id}`)
      .send({ visibility: 'password', password: 'teal42' });
    await host.request('chat:send', { text: 'Before the failure' });
    await host.request('object:place', { contentId: item.id, ...POSE, scale: 1 });
    await host.request('stream:set', {
      screenObjectId: 'main',
      url: 'https://media.example/talk.mp4',
    });
    await host.request('stream:playback', { screenObjectId: 'main', positionSec: 42 });
    ({ snapshot: expectedSnapshot } = await joinSession(nonHost.user, session));

    await firstNode.stop('SIGKILL');
    const user = secondNode.routeUser(nonHost.user);
    await waitUntil(async () => {
      await cluster.backdateHeartbeats([firstNode]);
      return (await requestJoin(user, session)).body.realtimeUrl === secondNode.url;
    });
    ({ snapshot } = await joinSession(user, session));
  });

  test('resumes the same session with its settings, without the password', () => {
    assert.partialDeepStrictEqual(snapshot.session, {
      id: expectedSnapshot.session.id,
      visibility: 'password',
    });
  });

  for (const key of ['messages', 'placedObjects', 'streams']) {
    test(`keeps the ${key}`, () => {
      assert.equal(snapshot[key].length, 1);
      assert.deepEqual(snapshot[key], expectedSnapshot[key]);
    });
  }
});

describe('when the owner receives SIGTERM', () => {
  let session, nonHost, exitCode;

  before(async () => {
    const drainingNode = await startNode();
    ({ session, nonHost } = await startHostedSession(drainingNode));
    await nonHost.moveTo(POSE);
    exitCode = await drainingNode.stop('SIGTERM');
  });

  test('exits with code 0', () => {
    assert.equal(exitCode, 0);
  });

  test('lets a participant resume at the same position on the first attempt', async () => {
    const resumed = await joinSession(secondNode.routeUser(nonHost.user), session);

    assert.deepEqual(resumed.getPose(), POSE);
  });
});
