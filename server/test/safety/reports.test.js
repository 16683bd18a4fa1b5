import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, SECOND_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askCharacter } from '../support/testCharacters.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import {
  blockUser,
  listTargetReports,
  resolveReport,
  sendChat,
  sendReport,
} from '../support/testSafety.js';
import {
  getSuccessBody,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';

const server = await setUpTestServer();
const operator = await server.createUser({ isOperator: true });

async function createMessage() {
  const { session, host, nonHost } = await startHostedSession(server);
  return { session, host, sender: nonHost, message: await sendChat(nonHost, 'Go away') };
}

async function createItem(scope) {
  const owner = await server.createUser({ tier: 'plus' });
  return { owner, item: await createReadyContent(server, owner, { scope }) };
}

async function createAiReply() {
  const asker = await joinLocation(await server.createUser());
  await askCharacter(asker, 'Where is the lab?');
  return { asker, reply: asker.getEvents('ai:reply')[0] };
}

async function reportUser(user) {
  const reporter = await joinLocation(await server.createUser());
  await joinLocation(user);
  await sendReport(reporter.user, 'user', user.id).expect(204);
}

async function countReports(manager, targetId) {
  return (await listTargetReports(manager, targetId)).length;
}

describe('evidence', () => {
  test('quotes the stored message, with its sender and session', async () => {
    const { host, sender, message } = await createMessage();

    await sendReport(host.user, 'message', message.id, { note: ' Rude ' }).expect(204);

    assert.partialDeepStrictEqual(await listTargetReports(operator, message.id), [
      {
        evidenceText: 'Go away',
        note: 'Rude',
        sessionTitle: 'Design review',
        reportedUser: { id: sender.user.id },
      },
    ]);
  });

  test('omits the title of a private session', async () => {
    const { session, host, message } = await createMessage();
    await host.user.patch(`/sessions/${session.id}`).send({ visibility: 'private' }).expect(200);

    await sendReport(host.user, 'message', message.id).expect(204);

    const [report] = await listTargetReports(operator, message.id);
    assert.equal(report.sessionTitle, null);
  });

  test('quotes the stored AI reply and its prompt', async () => {
    const { asker, reply } = await createAiReply();

    await sendReport(asker.user, 'aiReply', reply.promptId).expect(204);

    assert.partialDeepStrictEqual(await listTargetReports(operator, reply.promptId), [
      { evidenceText: reply.text, evidenceQuestion: 'Where is the lab?', reportedUser: null },
    ]);
  });

  test('keeps the thumbnail of an item that its owner then deletes', async () => {
    const { owner, item } = await createItem('public');
    await sendReport(await server.createUser(), 'content', item.id).expect(204);

    await owner.delete(`/content/${item.id}`).expect(204);

    const [report] = await listTargetReports(operator, item.id);
    await requestFile(report.thumbnailUrl).expect(200).expect('Content-Type', 'image/jpeg');
  });

  test('lets the handler open an item that its owner then makes private', async () => {
    const { owner, item } = await createItem('public');
    await sendReport(await server.createUser(), 'content', item.id).expect(204);

    await owner.patch(`/content/${item.id}`).send({ scope: 'private' }).expect(200);

    await operator.get(`/content/${item.id}`).expect(200);
  });
});

describe('POST /reports', () => {
  test('accepts a participant who has left the session', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await nonHost.leave();

    await sendReport(host.user, 'user', nonHost.user.id).expect(204);
  });

  test('accepts a message whose sender then blocked the reporter', async () => {
    const { host, sender, message } = await createMessage();
    await blockUser(sender.user, host.user);

    await sendReport(host.user, 'message', message.id).expect(204);
  });

  test('merges a repeated report into the open one', async () => {
    const { host, message } = await createMessage();
    await sendReport(host.user, 'message', message.id).expect(204);

    await sendReport(host.user, 'message', message.id, { reason: 'spam' }).expect(204);

    const reports = await listTargetReports(operator, message.id);
    assert.deepEqual(
      reports.map(({ reason }) => reason),
      ['spam'],
    );
  });

  test('returns 404 for a user who shared no session with the reporter', async () => {
    const { sender } = await createMessage();
    const { host } = await startHostedSession(server);

    await sendReport(host.user, 'user', sender.user.id).expect(404);
  });

  test('returns 404 for a message of another session', async () => {
    const { message } = await createMessage();
    const { host } = await startHostedSession(server);

    await sendReport(host.user, 'message', message.id).expect(404);
  });

  test("returns 404 for a message that precedes the reporter's history", async () => {
    const { session, host, message } = await createMessage();
    server.clock.advance(SECOND_MS);
    const settings = { visibility: 'password', password: 'teal42' };
    await host.user.patch(`/sessions/${session.id}`).send(settings).expect(200);
    const joiner = await joinSession(await server.createUser(), session, { password: 'teal42' });

    await sendReport(joiner.user, 'message', message.id).expect(404);
  });

  test('returns 404 for a private item', async () => {
    const { item } = await createItem('private');

    await sendReport(await server.createUser(), 'content', item.id).expect(404);
  });

  test("returns 404 for another user's AI reply", async () => {
    const { reply } = await createAiReply();

    await sendReport(await server.createUser(), 'aiReply', reply.promptId).expect(404);
  });

  test('returns 404 for an AI reply after a day', async () => {
    const { asker, reply } = await createAiReply();
    await server.advanceTime(DAY_MS);

    await sendReport(asker.user, 'aiReply', reply.promptId).expect(404);
  });

  test("returns 400 for the reporter's own message", async () => {
    const { sender, message } = await createMessage();

    await sendReport(sender.user, 'message', message.id).expect(400);
  });

  test('returns 400 for a note of 501 characters', async () => {
    const { host, message } = await createMessage();

    await sendReport(host.user, 'message', message.id, { note: 'a'.repeat(501) }).expect(400);
  });

  test('returns 429 for the 21st report in an hour', async () => {
    const { host, message } = await createMessage();
    for (let count = 0; count < 20; count += 1) await sendReport(host.user, 'message', message.id);

    await sendReport(host.user, 'message', message.id).expect(429);
  });
});

describe('assignment', () => {
  test("assigns a member's report to their admins alone", async () => {
    const { admin, member } = await createStaffedOrganisation(server);

    await reportUser(member);

    assert.equal(await countReports(admin, member.id), 1);
    assert.equal(await countReports(operator, member.id), 0);
  });

  test('counts the report in the summary', async () => {
    const { admin, member } = await createStaffedOrganisation(server);

    await reportUser(member);

    assert.equal(getSuccessBody(await admin.get('/administration/summary')).reportCount, 1);
  });

  test("assigns the report of an organisation's only admin to the operators", async () => {
    const { admin } = await createStaffedOrganisation(server);

    await reportUser(admin);

    assert.equal(await countReports(operator, admin.id), 1);
  });

  test('moves a report to the operators when the member leaves', async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    await reportUser(member);

    await member.delete('/me/organisation').expect(204);

    assert.equal(await countReports(admin, member.id), 0);
    assert.equal(await countReports(operator, member.id), 1);
  });

  test('emails only the other admins about the report of an admin', async () => {
    const { admin, orgId } = await createStaffedOrganisation(server);
    const otherAdmin = await server.createUser({ orgId, isOrgAdmin: true });

    await reportUser(admin);

    assert.equal(findEmailsTo(server, otherAdmin.email).length, 1);
    assert.equal(findEmailsTo(server, admin.email).length, 0);
  });

  test('hides the report of an admin from that admin', async () => {
    const { admin, orgId } = await createStaffedOrganisation(server);
    await server.createUser({ orgId, isOrgAdmin: true });

    await reportUser(admin);

    assert.equal(await countReports(admin, admin.id), 0);
    assert.equal(getSuccessBody(await admin.get('/administration/summary')).reportCount, 0);
  });

  test('returns 404 when an operator resolves a report about themselves', async () => {
    const reportedOperator = await server.createUser({ isOperator: true });
    await reportUser(reportedOperator);
    const [report] = await listTargetReports(operator, reportedOperator.id);

    await resolveReport(reportedOperator, report, 'dismiss').expect(404);
  });
});
