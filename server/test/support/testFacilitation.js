import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { joinEvent, scheduleEvent } from './testEvents.js';
import { getSuccessBody } from './testSessions.js';

/** Sends a session event, and returns its acknowledgement unless that is a refusal. */
export async function sendEvent(participant, eventName, payload) {
  const result = await participant.request(eventName, payload);
  assert.equal(result.error, undefined, `${eventName} failed: ${result.message}`);
  return result;
}

export function startPoll(host, fields) {
  return sendEvent(host, 'poll:start', {
    question: 'Which extinguisher suits an electrical fire?',
    options: ['Water', 'CO2', 'Foam'],
    ...fields,
  });
}

export function sendVote(participant, poll, optionIndex) {
  return sendEvent(participant, 'poll:vote', { pollId: poll.id, optionIndex });
}

export function askQuestion(participant, text = 'Where is the eyewash station?') {
  return sendEvent(participant, 'question:ask', { text });
}

export function sendUpvote(participant, question, isUpvoted = true) {
  return sendEvent(participant, 'question:upvote', { questionId: question.id, isUpvoted });
}

export function raiseHand(participant) {
  return sendEvent(participant, 'hand:set', { isRaised: true });
}

/** The two users must be in one session. */
export async function exchangeContacts(firstUser, secondUser) {
  getSuccessBody(await firstUser.put(`/contacts/${secondUser.id}`));
  getSuccessBody(await secondUser.put(`/contacts/${firstUser.id}`));
}

/** Schedules an event that starts now, and connects its host and one guest. */
export async function startLiveEvent(server, { guestName = 'Tom B', ...fields } = {}) {
  const { host: hostUser, event } = await scheduleEvent(server, { startOffsetMs: 0, ...fields });
  const host = await joinEvent(hostUser, event);
  const guest = await joinEvent(await server.createUser({ displayName: guestName }), event);
  return { event, host, guest };
}

export function parseAttendanceCsv(text) {
  return parse(text, { bom: true, columns: true });
}

/** Requests the deletion of `user`'s data, and completes it as an operator. */
export async function eraseAccount(server, user) {
  const request = getSuccessBody(await user.post('/deletion-requests'));
  const operator = await server.createUser({ isOperator: true });
  getSuccessBody(await operator.post(`/deletion-requests/${request.id}/complete`));
}
