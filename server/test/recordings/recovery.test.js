import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestCluster } from '../support/testCluster.js';
import {
  downloadRecording,
  listPayloads,
  startRecording,
  waitUntilFinished,
} from '../support/testRecordings.js';
import { startHostedSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

test('another node recovers the saved segments of a node that was killed', async (testContext) => {
  const cluster = await createTestCluster();
  testContext.after(() => cluster.stop());
  const [killedNode, otherNode] = await Promise.all([cluster.startNode(), cluster.startNode()]);
  const { host } = await startHostedSession(killedNode);
  const recording = await startRecording(host);
  await host.request('chat:send', { text: 'Before the kill' });
  const elapsedMs = Date.now() - new Date(recording.startedAt);
  await waitUntil(() =>
    cluster.database.queryOne('SELECT id FROM recordings WHERE duration_ms > $1', [elapsedMs]),
  );

  await killedNode.stop('SIGKILL');

  const user = otherNode.routeUser(host.user);
  const { state, stopReason } = await waitUntilFinished(user, recording);
  const [recoveredMessage] = listPayloads(await downloadRecording(user, recording), 'chat:message');
  assert.deepEqual({ state, stopReason }, { state: 'ready', stopReason: 'interrupted' });
  assert.equal(recoveredMessage.text, 'Before the kill');
});
