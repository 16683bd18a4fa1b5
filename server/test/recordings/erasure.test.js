import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { createPositionTable, decodePositions, readPose } from '#protocol/positions.js';
import { removeParticipant } from '../../src/recordings/erasure/service.js';
import { deliverPackets } from '../../src/voice/packetCapture.js';
import { encodeTone } from '../support/sampleAudio.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent } from '../support/testContent.js';
import { eraseAccount } from '../support/testFacilitation.js';
import { createPublishedLocation } from '../support/testLocations.js';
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
import { joinAsHost } from './recordingScenarios.js';

const server = await setUpTestServer();
const [, VOICE_PAYLOAD] = await encodeTone(700, 100);
const ERASED_POSE = { x: -7.25, y: 0, z: 21.5, yaw: 0 };
const KEPT_POSE = { x: 3, y: 0, z: 24, yaw: 0 };
const ERASED_TEXT = 'My phone number is 555 0100';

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

    await eraseAccount(server, tom.user);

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

    await eraseAccount(server, fixture.tom.user);
    await joinSession(await server.createUser(), fixture.session);
    await advanceRecording(server, fixture.recording);

    assert.deepEqual(await listStoredData(fixture), []);
    await stopRecording(fixture.host);
  });

  test('omits a user who joined and was erased between two writes', async () => {
    const { session, host } = await startHostedSession(server);

    const recording = await recordSession(host, async () => {
      const visitor = await joinSession(await server.createUser({ displayName: 'Ida V' }), session);
      await eraseAccount(server, visitor.user);
    });

    assert.doesNotMatch(JSON.stringify(await readStoredFiles(server, recording)), /Ida V/);
  });
});

describe("a recording of another user's location", () => {
  /** Connects a host at the location of Ida V, who is not in the session. */
  async function joinAtLocation({ logoOwner } = {}) {
    const owner = await server.createUser({ tier: 'plus', displayName: 'Ida V' });
    const logo = await createReadyContent(server, logoOwner ?? owner, { scope: 'public' });
    const location = await createPublishedLocation(owner, {
      name: 'Ida V Studio',
      logoContentId: logo.id,
    });
    return { owner, host: await joinAsHost(server, {}, { locationId: location.id }) };
  }

  async function getStoredLogo({ user }, recording) {
    const [{ location }] = (await downloadRecording(user, recording)).manifest.locations;
    const files = await readStoredFiles(server, recording);
    return { hasUrl: location.logoUrl !== null, hasFile: 'logos/0.png' in files };
  }

  test('loses the copy of a logo that the erased owner uploaded', async () => {
    const { owner, host } = await joinAtLocation();
    const recording = await recordSession(host);

    await eraseAccount(server, owner);

    assert.deepEqual(await getStoredLogo(host, recording), { hasUrl: false, hasFile: false });
  });

  test('keeps the copy of a logo that someone else uploaded', async () => {
    const logoOwner = await server.createUser({ tier: 'plus' });
    const { owner, host } = await joinAtLocation({ logoOwner });
    const recording = await recordSession(host);

    await eraseAccount(server, owner);

    assert.deepEqual(await getStoredLogo(host, recording), { hasUrl: true, hasFile: true });
  });

  test('loses the copy of a logo whose erased uploader does not own the location', async () => {
    const logoOwner = await server.createUser({ tier: 'plus' });
    const { host } = await joinAtLocation({ logoOwner });
    const recording = await recordSession(host);

    await eraseAccount(server, logoOwner);

    assert.deepEqual(await getStoredLogo(host, recording), { hasUrl: false, hasFile: false });
  });

  test("does not regain the erased owner's name while it continues elsewhere", async () => {
    const { owner, host } = await joinAtLocation();
    const move = { locationId: PLAZA_LOCATION_IDS.creative };

    const recording = await recordSession(host, async (startedRecording) => {
      await host.user.patch(`/sessions/${host.session.id}`).send(move).expect(200);
      await advanceRecording(server, startedRecording);
      await eraseAccount(server, owner);
      await joinSession(await server.createUser(), host.session);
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

  await eraseAccount(server, fixture.tom.user);

  assert.equal(state, 'failed');
  assert.deepEqual(await listStoredData(fixture), []);
});

test("data deletion removes the files of the user's own recordings", async () => {
  const { host } = await startHostedSession(server);
  const recording = await recordSession(host);

  await eraseAccount(server, host.user);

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
