import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '#protocol/limits.js';
import { createPositionTable, decodePositions, readPose } from '#protocol/positions.js';
import { removeParticipant } from '../../src/recordings/erasure/service.js';
import { deliverPackets } from '../../src/voice/packetCapture.js';
import { encodeTone } from '../support/sampleAudio.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import {
  advanceRecording,
  downloadRecording,
  getRecording,
  listPayloads,
  readStoredFiles,
  recordSession,
  replayPoses,
  startRecording,
  stopRecording,
  waitUntilFinished,
} from '../support/testRecordings.js';
import { createSession, joinSession, startHostedSession } from '../support/testSessions.js';

const server = await setUpTestServer();
const operator = await server.createUser({ isOperator: true });
const [, VOICE_PAYLOAD] = await encodeTone(700, 100);
const ERASED_POSE = { x: -7.25, y: 0, z: 21.5, yaw: 0 };
const KEPT_POSE = { x: 3, y: 0, z: 24, yaw: 0 };
const ERASED_TEXT = 'My phone number is 555 0100';

async function eraseUser(user) {
  const { body: request } = await user.post('/deletion-requests').expect(201);
  await operator
    .post(`/deletion-requests/${request.id}/complete`)
    .expect(({ ok }) => assert.ok(ok));
}

function sendVoicePacket({ session, user }) {
  const participant = server.context.liveSessions.get(session.id).participants.get(user.id);
  const packet = { arrivalTimeMs: Date.now(), rtpTimestamp: 0, payload: VOICE_PAYLOAD };
  deliverPackets(server.context, participant, [packet]);
}

/** Starts a recording in which Tom B moves, chats and speaks, and is named in the title and chat. */
async function recordTom() {
  const { session, host, nonHost } = await startHostedSession(server, {
    title: 'Review with Tom B',
  });
  const recording = await startRecording(host);
  await Promise.all([nonHost.moveTo(ERASED_POSE), host.moveTo(KEPT_POSE)]);
  await nonHost.request('chat:send', { text: ERASED_TEXT });
  await host.request('chat:send', { text: 'Thanks, tom b!' });
  sendVoicePacket(nonHost);
  await advanceRecording(server, recording, MINUTE_MS);
  return { session, host, tom: nonHost, recording };
}

function hasErasedPose({ snapshot, records }, participantIndex) {
  const table = createPositionTable();
  const frames = records.filter(([, name]) => name === 'positions').map(([, , frame]) => frame);
  return [snapshot.positions, ...frames].some((frame) => {
    decodePositions(frame, table);
    return readPose(table, participantIndex).x === ERASED_POSE.x;
  });
}

function readRows({ id }) {
  return server.context.database.query(
    `SELECT to_jsonb(recordings) AS row FROM recordings WHERE id = $1
     UNION ALL SELECT to_jsonb(people) FROM recording_people people WHERE recording_id = $1
     UNION ALL SELECT to_jsonb(shares) FROM recording_shares shares WHERE recording_id = $1
     UNION ALL SELECT to_jsonb(notifications) FROM notifications WHERE subject_id = $1`,
    [id],
  );
}

/** Lists the kinds of Tom B's data that the recording's files and rows hold. */
async function listStoredData({ recording, tom }) {
  const files = await readStoredFiles(server, recording);
  const text = JSON.stringify([files, await readRows(recording)]);
  const timelines = Object.keys(files)
    .filter((filePath) => /^(chunks|segments)/.test(filePath))
    .map((filePath) => JSON.parse(files[filePath]));
  const isStoredByKind = {
    id: text.includes(tom.user.id),
    name: /Tom B/i.test(text),
    chat: text.includes(ERASED_TEXT),
    movement: timelines.some((timeline) => hasErasedPose(timeline, tom.snapshot.participantIndex)),
    voice: 'tracks/1.m4a' in files || text.includes(VOICE_PAYLOAD.toString('base64')),
    email: text.includes(tom.user.email),
  };
  return Object.keys(isStoredByKind).filter((kind) => isStoredByKind[kind]);
}

describe('a ready recording', () => {
  test("data deletion leaves none of the user's data", async () => {
    const fixture = await recordTom();
    const { host, tom, recording } = fixture;
    await stopRecording(host);
    await host.user.post(`/recordings/${recording.id}/shares`).send({ emails: tom.user.email });
    const kindsBefore = await listStoredData(fixture);

    await eraseUser(tom.user);

    assert.deepEqual(kindsBefore, ['id', 'name', 'chat', 'movement', 'voice', 'email']);
    assert.deepEqual(await listStoredData(fixture), []);
  });

  test("removeParticipant keeps other people's movement and chat", async () => {
    const { host, tom, recording } = await recordTom();
    await stopRecording(host);

    await removeParticipant(server.context, recording.id, tom.user.id);

    const download = await downloadRecording(host.user, recording);
    assert.deepEqual(replayPoses(download), { [host.user.id]: KEPT_POSE });
    assert.deepEqual(
      listPayloads(download, 'chat:message').map(({ text }) => text),
      ['Thanks, […]!'],
    );
  });

  test('removeParticipant keeps the next person who had the same participant index', async () => {
    const { session, host, tom, recording } = await recordTom();
    await tom.leave();
    const successor = await joinSession(await server.createUser(), session);
    await successor.moveTo(KEPT_POSE);
    await stopRecording(host);

    await removeParticipant(server.context, recording.id, tom.user.id);

    const poses = replayPoses(await downloadRecording(host.user, recording));
    assert.equal(successor.snapshot.participantIndex, tom.snapshot.participantIndex);
    assert.deepEqual(poses[successor.user.id], KEPT_POSE);
  });

  test('removeParticipant can be repeated after a storage failure', async (testContext) => {
    const fixture = await recordTom();
    const removeTom = () =>
      removeParticipant(server.context, fixture.recording.id, fixture.tom.user.id);
    await stopRecording(fixture.host);
    const { mock } = testContext.mock.method(server.context.storage, 'put');
    mock.mockImplementationOnce(() => Promise.reject(new Error('write failed')), 1);
    await assert.rejects(removeTom);

    await removeTom();

    assert.deepEqual(await listStoredData(fixture), []);
  });
});

describe('a recording in progress', () => {
  test("data deletion leaves none of the user's data in its segments", async () => {
    const fixture = await recordTom();
    await fixture.tom.request('chat:send', { text: ERASED_TEXT });
    sendVoicePacket(fixture.tom);

    await eraseUser(fixture.tom.user);
    await joinSession(await server.createUser(), fixture.session);
    await advanceRecording(server, fixture.recording);

    assert.deepEqual(await listStoredData(fixture), []);
    await stopRecording(fixture.host);
  });

  test('omits a user who joined and was erased between two writes', async () => {
    const { session, host } = await startHostedSession(server);

    const recording = await recordSession(host, async () => {
      const visitor = await joinSession(await server.createUser({ displayName: 'Ida V' }), session);
      await eraseUser(visitor.user);
    });

    assert.doesNotMatch(JSON.stringify(await readStoredFiles(server, recording)), /Ida V/);
  });
});

test("data deletion leaves none of the user's data in a failed recording", async (testContext) => {
  const fixture = await recordTom();
  const { mock } = testContext.mock.method(server.context.storage, 'put', () =>
    Promise.reject(new Error('write failed')),
  );
  await fixture.host.request('recording:stop');
  const { state } = await waitUntilFinished(fixture.host.user, fixture.recording);
  mock.restore();

  await eraseUser(fixture.tom.user);

  assert.equal(state, 'failed');
  assert.deepEqual(await listStoredData(fixture), []);
});

test("data deletion removes the files of the user's own recordings", async () => {
  const { host } = await startHostedSession(server);
  const recording = await recordSession(host);

  await eraseUser(host.user);

  assert.deepEqual(await readStoredFiles(server, recording), {});
});

test("an erased host's org recording passes to the admin without their name", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const session = await createSession(member, { title: "Ben Ode's office hours" });
  const recording = await recordSession(await joinSession(member, session));
  await member.patch(`/recordings/${recording.id}`).send({ scope: 'org' }).expect(200);
  const { body: request } = await member.post('/deletion-requests');

  await admin.post(`/deletion-requests/${request.id}/complete`);

  const storedData = [await readStoredFiles(server, recording), await readRows(recording)];
  assert.equal((await getRecording(admin, recording)).title, "[…]'s office hours");
  assert.doesNotMatch(JSON.stringify(storedData), new RegExp(`Ben Ode|${member.id}`));
});
