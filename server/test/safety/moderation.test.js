import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '#protocol/limits.js';
import { getReportThumbnailKey } from '../../src/reports/access.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent } from '../support/testContent.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import {
  advanceRecording,
  downloadRecording,
  listPayloads,
  startRecording,
  stopRecording,
} from '../support/testRecordings.js';
import { listTargetReports, resolveReport, sendChat, sendReport } from '../support/testSafety.js';
import { getSuccessBody, joinSession, startHostedSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();
const operator = await server.createUser({ isOperator: true });

async function queueReport(reporter, kind, targetId) {
  await sendReport(reporter, kind, targetId).expect(204);
  return (await listTargetReports(operator, targetId))[0];
}

async function reportMessage(senderUser) {
  const { session, host, nonHost } = await startHostedSession(server);
  const sender = await joinSession(senderUser ?? (await server.createUser()), session);
  const message = await sendChat(sender, 'Go away');
  const report = await queueReport(nonHost.user, 'message', message.id);
  return { session, host, sender, message, report };
}

async function reportItem() {
  const owner = await server.createUser({ tier: 'plus' });
  const item = await createReadyContent(server, owner, { scope: 'public' });
  return { owner, item, report: await queueReport(await server.createUser(), 'content', item.id) };
}

async function listHistoryTexts(session) {
  const { snapshot } = await joinSession(await server.createUser(), session);
  return snapshot.messages.map(({ text }) => text);
}

async function isSuspended(user) {
  return getSuccessBody(await user.get('/me')).isSuspended;
}

describe('dismiss', () => {
  test('closes the report and keeps the message', async () => {
    const { session, message, report } = await reportMessage();

    await resolveReport(operator, report, 'dismiss').expect(204);

    assert.deepEqual(await listTargetReports(operator, message.id), []);
    assert.deepEqual(await listHistoryTexts(session), ['Go away']);
  });

  test('deletes the copy of a thumbnail', async () => {
    const { report } = await reportItem();

    await resolveReport(operator, report, 'dismiss').expect(204);

    assert.equal(await server.context.storage.exists(getReportThumbnailKey(report.id)), false);
  });
});

describe('remove', () => {
  test('tells every participant to remove the message', async () => {
    const { host, sender, message, report } = await reportMessage();

    await resolveReport(operator, report, 'remove').expect(204);

    for (const participant of [host, sender]) {
      assert.deepEqual(await participant.waitForEvent('chat:removed'), { messageId: message.id });
    }
  });

  test('deletes the message from the history', async () => {
    const { session, report } = await reportMessage();

    await resolveReport(operator, report, 'remove').expect(204);

    assert.deepEqual(await listHistoryTexts(session), []);
  });

  test('deletes the message from every chunk of a ready recording', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const recording = await startRecording(host);
    const message = await sendChat(nonHost, 'Go away');
    await sendChat(nonHost, 'Sorry');
    await advanceRecording(server, recording, MINUTE_MS);
    await stopRecording(host);
    const report = await queueReport(host.user, 'message', message.id);

    await resolveReport(operator, report, 'remove').expect(204);

    const download = await waitUntil(async () => {
      const currentDownload = await downloadRecording(host.user, recording);
      return !JSON.stringify(currentDownload).includes('Go away') && currentDownload;
    });
    assert.deepEqual(
      listPayloads(download, 'chat:message').map(({ text }) => text),
      ['Sorry'],
    );
  });

  test("closes the message's other reports", async () => {
    const { host, message, report } = await reportMessage();
    await sendReport(host.user, 'message', message.id).expect(204);

    await resolveReport(operator, report, 'remove').expect(204);

    assert.deepEqual(await listTargetReports(operator, message.id), []);
  });

  test('deletes a content item', async () => {
    const { owner, item, report } = await reportItem();

    await resolveReport(operator, report, 'remove').expect(204);

    await owner.get(`/content/${item.id}`).expect(404);
  });

  test('writes an audit entry', async () => {
    const { sender, report } = await reportMessage();

    await resolveReport(operator, report, 'remove').expect(204);

    assert.partialDeepStrictEqual(getSuccessBody(await operator.get('/audit-log')).items[0], {
      action: 'reportTargetRemoved',
      subject: { id: sender.user.id },
      details: { kind: 'message', reason: 'harassment' },
    });
  });

  test('returns 400 for the report of a user', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const report = await queueReport(host.user, 'user', nonHost.user.id);

    await resolveReport(operator, report, 'remove').expect(400);
  });
});

describe('suspend', () => {
  test('suspends and disconnects the sender', async () => {
    const { sender, report } = await reportMessage();

    await resolveReport(operator, report, 'suspend').expect(204);

    await waitUntil(() => sender.socket.disconnected);
    assert.equal(await isSuspended(sender.user), true);
  });

  test('also removes the message', async () => {
    const { session, report } = await reportMessage();

    await resolveReport(operator, report, 'suspend').expect(204);

    assert.deepEqual(await listHistoryTexts(session), []);
  });
});

describe('/suspensions', () => {
  test('lists the member whom an admin suspends', async () => {
    const { admin, member } = await createStaffedOrganisation(server);

    await admin.put(`/suspensions/${member.id}`).expect(204);

    const { items } = getSuccessBody(await admin.get('/suspensions'));
    assert.deepEqual(
      items.map(({ userId }) => userId),
      [member.id],
    );
  });

  test("refuses a suspended member's requests", async () => {
    const { admin, member } = await createStaffedOrganisation(server);

    await admin.put(`/suspensions/${member.id}`).expect(204);

    await member.get('/sessions').expect(403, /account_suspended/);
  });

  test("refuses a suspended member's socket", async () => {
    const { admin, member } = await createStaffedOrganisation(server);

    await admin.put(`/suspensions/${member.id}`).expect(204);

    await assert.rejects(member.connect(), { message: 'account_suspended' });
  });

  test('restores access when the suspension is lifted', async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    await admin.put(`/suspensions/${member.id}`).expect(204);

    await admin.delete(`/suspensions/${member.id}`).expect(204);

    await member.get('/sessions').expect(200);
  });

  test('passes the suspension of a removed member to the operators', async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    await admin.put(`/suspensions/${member.id}`).expect(204);

    await admin.delete(`/organisation/members/${member.id}`).expect(204);

    await operator.delete(`/suspensions/${member.id}`).expect(204);
  });

  test('leaves one admin active when two suspend each other concurrently', async () => {
    const { admin, orgId } = await createStaffedOrganisation(server);
    const otherAdmin = await server.createUser({ orgId, isOrgAdmin: true });

    await Promise.all([
      admin.put(`/suspensions/${otherAdmin.id}`),
      otherAdmin.put(`/suspensions/${admin.id}`),
    ]);

    assert.notEqual(await isSuspended(admin), await isSuspended(otherAdmin));
  });

  test("returns 403 when an admin lifts an operator's suspension", async () => {
    const { admin, orgId } = await createStaffedOrganisation(server);
    const { report } = await reportMessage(admin);
    await resolveReport(operator, report, 'suspend').expect(204);
    const otherAdmin = await server.createUser({ orgId, isOrgAdmin: true });
    await otherAdmin.put(`/suspensions/${admin.id}`).expect(204);

    await otherAdmin.delete(`/suspensions/${admin.id}`).expect(403);
  });

  test('returns 403 when an admin suspends themselves', async () => {
    const { admin } = await createStaffedOrganisation(server);

    await admin.put(`/suspensions/${admin.id}`).expect(403);
  });

  test('returns 403 when an admin suspends a member who is an operator', async () => {
    const { admin, orgId } = await createStaffedOrganisation(server);
    const member = await server.createUser({ orgId, isOperator: true });

    await admin.put(`/suspensions/${member.id}`).expect(403);
  });
});
