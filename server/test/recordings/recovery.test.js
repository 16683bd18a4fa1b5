import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SEGMENT_DURATION_MS } from '../../src/recordings/capture/segmentCapture.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestCluster } from '../support/testCluster.js';
import {
  advanceRecording,
  downloadRecording,
  listPayloads,
  startRecording,
  waitUntilFinished,
} from '../support/testRecordings.js';
import { startHostedSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';
import { recordAndDownload, startRecordedSession } from './recordingScenarios.js';

const server = await setUpTestServer();

function failStorageWrites(testContext, code) {
  return testContext.mock.method(server.context.storage.driver, 'put', async () => {
    throw Object.assign(new Error(`write failed with ${code}`), { code });
  }).mock;
}

describe('storage failures', () => {
  async function failWithFullDisk(testContext) {
    const recordedSession = await startRecordedSession(server);
    const { host, recording } = recordedSession;
    await host.request('chat:send', { text: 'Saved in time' });
    await advanceRecording(server, recording);
    const failingWrites = failStorageWrites(testContext, 'ENOSPC');
    server.clock.advance(SEGMENT_DURATION_MS);
    const failure = await host.waitForEvent('recording:state', ({ state }) => state === 'failed');
    failingWrites.restore();
    return { ...recordedSession, failure };
  }

  test('a full disk fails the recording with a message that names the cause', async (testContext) => {
    const { failure } = await failWithFullDisk(testContext);

    assert.match(failure.failureReason, /ran out of storage space/);
  });

  test('a full disk leaves the session running', async (testContext) => {
    const { host, nonHost } = await failWithFullDisk(testContext);

    const sentMessage = await host.request('chat:send', { text: 'Still here' });

    const message = await nonHost.waitForEvent('chat:message', ({ id }) => id === sentMessage.id);
    assert.equal(message.text, 'Still here');
  });

  test('a retry makes the part that was saved ready', async (testContext) => {
    const { host, recording } = await failWithFullDisk(testContext);

    await host.user.post(`/recordings/${recording.id}/retry`).expect(200);

    await waitUntilFinished(host.user, recording);
    const [message] = listPayloads(await downloadRecording(host.user, recording), 'chat:message');
    assert.equal(message.text, 'Saved in time');
  });

  test('a temporary write failure loses nothing', async (testContext) => {
    const { host } = await startHostedSession(server);

    const download = await recordAndDownload(host, async () => {
      const failingWrites = failStorageWrites(testContext, 'ECONNRESET');
      await host.request('chat:send', { text: 'During the outage' });
      server.clock.advance(SEGMENT_DURATION_MS);
      await waitUntil(() => failingWrites.callCount() > 0);
      failingWrites.restore();
    });

    assert.equal(listPayloads(download, 'chat:message')[0].text, 'During the outage');
  });
});

test('a server shutdown keeps everything that was recorded', async () => {
  const { host, recording } = await startRecordedSession(server);
  await host.request('chat:send', { text: 'Last message' });

  await server.restart();
  await server.advanceTime(0);

  await waitUntilFinished(host.user, recording);
  const [message] = listPayloads(await downloadRecording(host.user, recording), 'chat:message');
  assert.equal(message.text, 'Last message');
});

test('another node recovers the saved segments of a node that was killed', async (testContext) => {
  const cluster = await createTestCluster();
  testContext.after(() => cluster.stop());
  const killedNode = await cluster.startNode();
  const { host } = await startHostedSession(killedNode);
  const recording = await startRecording(host);
  await host.request('chat:send', { text: 'Before the kill' });
  const elapsedMs = Date.now() - new Date(recording.startedAt);
  await waitUntil(() =>
    cluster.database.queryOne('SELECT id FROM recordings WHERE duration_ms > $1', [elapsedMs]),
  );

  await killedNode.stop('SIGKILL');
  // Started after the kill, so that it cannot take the session from a node that is only slow.
  const otherNode = await cluster.startNode();
  await waitUntil(async () => {
    await cluster.backdateHeartbeats([killedNode]);
    return !(await cluster.database.queryOne('SELECT FROM nodes WHERE url = $1', [killedNode.url]));
  });

  const user = otherNode.routeUser(host.user);
  const { state, stopReason } = await waitUntilFinished(user, recording);
  const [recoveredMessage] = listPayloads(await downloadRecording(user, recording), 'chat:message');
  assert.deepEqual({ state, stopReason }, { state: 'ready', stopReason: 'interrupted' });
  assert.equal(recoveredMessage.text, 'Before the kill');
});
