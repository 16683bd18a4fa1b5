import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { STORAGE_QUOTA_BYTES } from '#protocol/content.js';
import { MINUTE_MS, RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '#protocol/recordings.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent } from '../support/testContent.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import {
  getRecording,
  recordSession,
  startRecording,
  waitUntilFinished,
} from '../support/testRecordings.js';
import {
  createSession,
  disconnectParticipant,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';
import { startRecordedSession } from './recordingScenarios.js';

const server = await setUpTestServer();

async function joinAsCoHost({ host, session }, tier) {
  const coHost = await joinSession(await server.createUser({ tier }), session);
  await host.request('role:set', { userId: coHost.user.id, role: 'coHost' });
  return coHost;
}

describe('starting', () => {
  test('every participant receives the recording', async () => {
    const { nonHost, recording } = await startRecordedSession(server);

    assert.deepEqual(await nonHost.waitForEvent('recording:state'), recording);
  });

  test("a joiner's snapshot has the recording", async () => {
    const { session, recording } = await startRecordedSession(server);

    const joiner = await joinSession(await server.createUser(), session);

    assert.deepEqual(joiner.snapshot.recording, recording);
  });

  test("a co-host's recording belongs to the session's host", async () => {
    const hostedSession = await startHostedSession(server);

    const recording = await startRecording(await joinAsCoHost(hostedSession, 'plus'));

    assert.equal(recording.hostId, hostedSession.host.user.id);
  });

  test('returns forbidden to a non-host', async () => {
    const { nonHost } = await startHostedSession(server);

    assert.equal((await nonHost.request('recording:start')).error, 'forbidden');
  });

  test('returns upgrade_required to a co-host on the free tier', async () => {
    const coHost = await joinAsCoHost(await startHostedSession(server), 'free');

    assert.equal((await coHost.request('recording:start')).error, 'upgrade_required');
  });

  test('returns conflict while the session is being recorded', async () => {
    const { host } = await startRecordedSession(server);

    assert.equal((await host.request('recording:start')).error, 'conflict');
  });

  test("returns quota_exceeded when the host's storage is full", async () => {
    const { host } = await startHostedSession(server);
    await createReadyContent(server, host.user, { sizeBytes: STORAGE_QUOTA_BYTES.plus });

    assert.equal((await host.request('recording:start')).error, 'quota_exceeded');
  });
});

describe('stopping', () => {
  test('returns forbidden to a non-host', async () => {
    const { nonHost } = await startRecordedSession(server);

    assert.equal((await nonHost.request('recording:stop')).error, 'forbidden');
  });

  test('returns conflict when nothing is being recorded', async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await host.request('recording:stop')).error, 'conflict');
  });

  test('the host receives each state in order', async () => {
    const { host } = await startRecordedSession(server);

    await host.request('recording:stop');

    await host.waitForEvent('recording:state', ({ state }) => state === 'ready');
    const states = host.getEvents('recording:state').map(({ state }) => state);
    assert.deepEqual(states, ['recording', 'processing', 'ready']);
  });

  test('the host leaving stops the recording and triggers processing', async () => {
    const { host, recording } = await startRecordedSession(server);

    await host.leave();

    assert.partialDeepStrictEqual(await waitUntilFinished(host.user, recording), {
      state: 'ready',
      stopReason: 'hostLeft',
    });
  });

  test("removing the absent host from the organisation stops a co-host's recording", async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    const session = await createSession(member, { visibility: 'org' });
    const host = await joinSession(member, session);
    const coHost = await joinSession(admin, session);
    await host.request('role:set', { userId: admin.id, role: 'coHost' });
    await host.leave();
    const recording = await startRecording(coHost);

    await admin.delete(`/organisation/members/${member.id}`).expect(204);

    assert.equal((await getRecording(member, recording)).stopReason, 'hostLeft');
  });

  test('a non-host leaving does not stop the recording', async () => {
    const { host, nonHost, recording } = await startRecordedSession(server);

    await nonHost.leave();

    assert.equal((await getRecording(host.user, recording)).state, 'recording');
  });

  test("the host's dropped connection stops the recording after 30 s", async () => {
    const { host, recording } = await startRecordedSession(server);
    await disconnectParticipant(server, host);
    await server.advanceTime(0);

    await server.advanceTime(RESERVATION_TIMEOUT_MS);

    assert.equal((await getRecording(host.user, recording)).stopReason, 'hostLeft');
  });

  test('the recording continues when the host reconnects within 30 s', async () => {
    const { host, session, recording } = await startRecordedSession(server);
    await disconnectParticipant(server, host);

    await joinSession(host.user, session);
    await server.advanceTime(RESERVATION_TIMEOUT_MS);

    assert.equal((await getRecording(host.user, recording)).state, 'recording');
  });

  test('the host is warned at 55 minutes', async () => {
    const { host } = await startRecordedSession(server);

    await server.advanceTime(RECORDING_WARNING_MS);

    const warning = await host.waitForEvent('recording:state', ({ isEndingSoon }) => isEndingSoon);
    assert.equal(warning.state, 'recording');
  });

  test('a recording stops at 60 minutes', async () => {
    const { host, recording } = await startRecordedSession(server);

    await server.advanceTime(MAX_RECORDING_MS + MINUTE_MS);

    assert.partialDeepStrictEqual(await waitUntilFinished(host.user, recording), {
      state: 'ready',
      stopReason: 'limit',
      durationSec: 3600,
    });
  });

  test('the recording after one that reached the limit is its next part', async () => {
    const { host } = await startRecordedSession(server);
    await server.advanceTime(MAX_RECORDING_MS);

    assert.equal((await recordSession(host)).title, 'Design review (part 2)');
  });
});
