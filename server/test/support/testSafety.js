import assert from 'node:assert/strict';
import { getSuccessBody } from './testSessions.js';

export function blockUser(user, blockedUser) {
  return user.put(`/me/blocks/${blockedUser.id}`).expect(204);
}

export async function sendChat(participant, text) {
  const message = await participant.request('chat:send', { text });
  assert.ok(message.id, `expected a message, received ${JSON.stringify(message)}`);
  return message;
}

export function getChatTexts(participant) {
  return participant.getEvents('chat:message').map(({ text }) => text);
}

export function sendReport(reporter, kind, targetId, details) {
  return reporter.post('/reports').send({ kind, targetId, reason: 'harassment', ...details });
}

/** Returns the reports of one target in the manager's queue. */
export async function listTargetReports(manager, targetId) {
  const { items } = getSuccessBody(await manager.get('/reports').query({ limit: 100 }));
  return items.filter((report) => report.targetId === targetId);
}

export function resolveReport(manager, report, action) {
  return manager.post(`/reports/${report.id}/resolve`).send({ action });
}
