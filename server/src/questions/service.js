import { MAX_UNANSWERED_QUESTION_COUNT, isHostedSession } from '#protocol/facilitation.js';
import { prepareMessage } from '../chat/service.js';
import { getHistoryStart } from '../liveSessions/history.js';
import { ApiError } from '../platform/errors.js';
import { assertHostRights } from '../sessions/access.js';
import { getPublicProfile } from '../users/publicProfile.js';
import {
  countUnansweredQuestions,
  deleteQuestion,
  deleteUpvote,
  findQuestion,
  findQuestions,
  insertQuestion,
  insertUpvote,
  updateIsAnswered,
} from './queries.js';

const MAX_LISTED_QUESTION_COUNT = 500;

function formatQuestion(
  { id, authorId, text, createdAt, isAnswered, upvoteCount, isUpvoted },
  author,
) {
  const { displayName: authorName, avatar: authorAvatar } = getPublicProfile(author);
  return {
    id,
    authorId,
    authorName,
    authorAvatar,
    text,
    createdAt,
    isAnswered,
    upvoteCount,
    isUpvoted,
  };
}

async function getQuestion({ database }, liveSession, questionId) {
  const question = await findQuestion(database, liveSession.id, questionId);
  if (!question) throw new ApiError('not_found', 'That question was removed.');
  return question;
}

async function assertCanAsk({ database }, { liveSession, state }) {
  if (!isHostedSession(liveSession.session)) {
    throw new ApiError('forbidden', "There's no host here to answer questions.");
  }
  const { questionCount } = await countUnansweredQuestions(database, liveSession.id, state.userId);
  if (questionCount >= MAX_UNANSWERED_QUESTION_COUNT) {
    throw new ApiError(
      'conflict',
      `You have ${questionCount} questions waiting. Remove one, or wait for an answer.`,
    );
  }
}

/**
 * The only function that adds a question. It applies chat's limits and the `chatMessageSending`
 * hook, so whatever filters or withholds a message does the same to a question.
 */
export async function askQuestion(context, participant, rawText) {
  const { clock, database } = context;
  const { liveSession } = participant;
  const { user } = participant.socket.data;
  await assertCanAsk(context, participant);
  const { text, excludedUserIds } = await prepareMessage(context, participant, rawText);

  const row = await insertQuestion(database, {
    sessionId: liveSession.id,
    authorId: user.id,
    text,
    createdAt: clock.now(),
  });
  return { question: formatQuestion(row, user), excludedUserIds };
}

export async function saveUpvote(context, { liveSession, state }, { questionId, isUpvoted }) {
  const { id } = await getQuestion(context, liveSession, questionId);
  if (isUpvoted) await insertUpvote(context.database, id, state.userId);
  else await deleteUpvote(context.database, id, state.userId);
}

export async function setQuestionAnswered(
  context,
  { liveSession, state },
  { questionId, isAnswered },
) {
  assertHostRights(state.role);
  const { id } = await getQuestion(context, liveSession, questionId);
  await updateIsAnswered(context.database, id, isAnswered);
  return { id, isAnswered };
}

/** Its author and the hosts may remove a question. Returns its id. */
export async function removeQuestion(context, { liveSession, state }, questionId) {
  const { id, authorId } = await getQuestion(context, liveSession, questionId);
  if (authorId !== state.userId) assertHostRights(state.role);
  await deleteQuestion(context.database, id);
  return id;
}

/**
 * The only function that lists questions, for snapshots and reports.
 *
 * @param {{ sessionId: string, viewerId: string, since?: Date | null }} filter
 */
export async function listQuestions({ database }, filter) {
  const rows = await findQuestions(database, { ...filter, limit: MAX_LISTED_QUESTION_COUNT });
  return rows.map((row) => formatQuestion(row, row));
}

export async function listParticipantQuestions(context, participant) {
  const { liveSession, state } = participant;
  if (!isHostedSession(liveSession.session)) return [];
  return listQuestions(context, {
    sessionId: liveSession.id,
    viewerId: state.userId,
    since: getHistoryStart(participant),
  });
}
