import {
  MAX_POLL_COUNT,
  getPollOptionErrors,
  getPollQuestionError,
  normalizePollOptions,
} from '#protocol/facilitation.js';
import { normalizeLine } from '#protocol/text.js';
import { getHistoryStart } from '../liveSessions/history.js';
import { ApiError } from '../platform/errors.js';
import { assertNoInputError } from '../platform/validation.js';
import { assertHostRights } from '../sessions/access.js';
import {
  countPolls,
  deletePoll,
  findPoll,
  findPolls,
  insertPoll,
  markPollsClosed,
  upsertVote,
} from './queries.js';

async function getPoll({ database }, liveSession, pollId) {
  const poll = await findPoll(database, liveSession.id, pollId);
  if (!poll) throw new ApiError('not_found', 'That poll was deleted.');
  return poll;
}

/** Opens a poll, and closes the one that was open. */
export async function startPoll(
  { clock, database },
  { liveSession, state },
  { question, options },
) {
  assertHostRights(state.role);
  assertNoInputError(getPollQuestionError(question) ?? getPollOptionErrors(options).find(Boolean));
  const { pollCount } = await countPolls(database, liveSession.id);
  if (pollCount >= MAX_POLL_COUNT) {
    throw new ApiError(
      'conflict',
      `A session can keep ${MAX_POLL_COUNT} polls. Delete an old one first.`,
    );
  }
  return database.runTransaction(async (transaction) => {
    const closedPolls = await markPollsClosed(transaction, liveSession.id);
    const poll = await insertPoll(transaction, {
      sessionId: liveSession.id,
      question: normalizeLine(question),
      options: normalizePollOptions(options),
      createdAt: clock.now(),
    });
    return { poll: { ...poll, ownOptionIndex: null }, closedPolls };
  });
}

/** A second vote replaces the first. */
export async function saveVote(context, { liveSession, state }, { pollId, optionIndex }) {
  const { isOpen, options } = await getPoll(context, liveSession, pollId);
  if (!isOpen) throw new ApiError('conflict', 'This poll has ended.');
  if (optionIndex >= options.length) {
    throw new ApiError(
      'invalid_request',
      `optionIndex must be below ${options.length}, received ${optionIndex}`,
    );
  }
  await upsertVote(context.database, { pollId, userId: state.userId, optionIndex });
}

/** Returns the final result in an array, which is empty if the poll was already closed. */
export async function closePoll(context, { liveSession, state }, pollId) {
  assertHostRights(state.role);
  const { isOpen } = await getPoll(context, liveSession, pollId);
  return isOpen ? markPollsClosed(context.database, liveSession.id) : [];
}

/** Returns the id of the deleted poll. */
export async function removePoll(context, { liveSession, state }, pollId) {
  assertHostRights(state.role);
  const { id } = await getPoll(context, liveSession, pollId);
  await deletePoll(context.database, id);
  return id;
}

export function listPolls({ database }, participant) {
  return findPolls(database, {
    sessionId: participant.liveSession.id,
    viewerId: participant.state.userId,
    since: getHistoryStart(participant),
  });
}
