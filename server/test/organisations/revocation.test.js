import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { createStaffedOrganisation, suspendUser } from '../support/testOrganisations.js';
import { createSession, joinSession } from '../support/testSessions.js';
import { connectVoicePeer } from '../support/testVoicePeer.js';
import { waitUntil } from '../support/waitUntil.js';

const CONTROL_PACKET_COUNT = 10;

const server = await setUpTestServer();
// A sweep also applies these changes, up to 15 seconds later.
await server.context.sweeps.stop();
const { admin, orgId } = await createStaffedOrganisation(server);
const sharedItem = await createReadyContent(server, admin, { scope: 'org' });

const REVOCATIONS = {
  'a sign-out': (member) => member.post('/auth/sign-out').expect(204),
  'a removal': (member) => admin.delete(`/organisation/members/${member.id}`).expect(204),
  'a deletion request': (member) => member.post('/deletion-requests').expect(201),
  'a suspension': (member) => suspendUser(server, member),
};

async function joinWithVoice(testContext, user, session) {
  const participant = await joinSession(user, session);
  // The peer gets no `disconnect` event, like a client that keeps its voice connection open.
  const peer = await connectVoicePeer({ ...participant, socket: new EventEmitter() });
  testContext.after(() => {
    peer.close();
    participant.socket.disconnect();
  });
  return { participant, peer };
}

function countPackets({ peer }, text) {
  return peer.receivedPackets.filter(({ payload }) => payload.toString() === text).length;
}

for (const [cause, revokeAccess] of Object.entries(REVOCATIONS)) {
  test(`stops forwarding voice after ${cause}`, async (testContext) => {
    const session = await createSession(admin, { visibility: 'org' });
    const users = [admin, await server.createUser({ orgId }), await server.createUser({ orgId })];
    const [host, revoked, control] = await Promise.all(
      users.map((user) => joinWithVoice(testContext, user, session)),
    );
    await host.participant.request('mute', { muted: false });
    host.peer.startTalking('before');
    await waitUntil(() => countPackets(revoked, 'before') > 0);
    await host.participant.request('mute', { muted: true });

    await revokeAccess(revoked.participant.user);
    // The SFU process receives the unmute after the revocation, which orders the packets below.
    await host.participant.request('mute', { muted: false });
    host.peer.startTalking('after');

    await waitUntil(() => countPackets(control, 'after') >= CONTROL_PACKET_COUNT);
    assert.equal(countPackets(revoked, 'after'), 0);
  });

  test(`refuses an issued file URL after ${cause}`, async () => {
    const member = await server.createUser({ orgId });
    const { fileUrl } = (await member.get(`/content/${sharedItem.id}`)).body;
    await requestFile(fileUrl).expect(200);

    await revokeAccess(member);

    assert.equal((await requestFile(fileUrl)).clientError, true);
  });
}
