import { SECOND_MS } from './limits.js';
import { getLengthError, normalizeLine } from './text.js';

export const FACILITATION_CLIENT_EVENTS = {
  reactionSend: 'reaction:send',
  handSet: 'hand:set',
  handLower: 'hand:lower',
  handInvite: 'hand:invite',
  pollStart: 'poll:start',
  pollVote: 'poll:vote',
  pollClose: 'poll:close',
  pollRemove: 'poll:remove',
  questionAsk: 'question:ask',
  questionUpvote: 'question:upvote',
  questionAnswer: 'question:answer',
  questionRemove: 'question:remove',
  audienceGather: 'audience:gather',
  audienceSeat: 'audience:seat',
};

export const FACILITATION_SERVER_EVENTS = {
  reaction: 'reaction',
  pollsChanged: 'polls:changed',
  questionsChanged: 'questions:changed',
  questionsReplaced: 'questions:replaced',
  audienceMoved: 'audience:moved',
};

export const REACTION_IDS = ['wave', 'clap', 'thumbsUp', 'heart', 'dance'];

/** For each user. Reactions and raised hands are counted separately. */
export const GESTURE_RATE_LIMIT = { limit: 5, windowMs: 10 * SECOND_MS };

/** For each user. Poll votes and upvotes are counted separately. */
export const VOTE_RATE_LIMIT = {
  limit: 20,
  windowMs: 10 * SECOND_MS,
  message: "You're voting too quickly. Wait a few seconds.",
};

export const POLL_QUESTION_LENGTH = { min: 1, max: 200 };
const POLL_OPTION_LENGTH = { min: 1, max: 80 };
export const POLL_OPTION_COUNT = { min: 2, max: 6 };
export const MAX_POLL_COUNT = 50;

/** For each author in a session. */
export const MAX_UNANSWERED_QUESTION_COUNT = 5;

/** Polls and questions need a host. */
export function isHostedSession(session) {
  return Boolean(session?.hostId);
}

export function getPollQuestionError(question) {
  return getLengthError(normalizeLine(question), POLL_QUESTION_LENGTH, 'The question');
}

/** Returns the options as they are stored: one line each, without the blank ones. */
export function normalizePollOptions(options) {
  return options.map(normalizeLine).filter((option) => option !== '');
}

/** Returns a message for the user, or null, for each entry of `options`. */
export function getPollOptionErrors(options) {
  const hasEnoughOptions = normalizePollOptions(options).length >= POLL_OPTION_COUNT.min;
  const lines = options.map(normalizeLine);
  return lines.map((line, index) => {
    if (line === '') {
      const isRequired = !hasEnoughOptions && index < POLL_OPTION_COUNT.min;
      return isRequired ? `A poll needs at least ${POLL_OPTION_COUNT.min} options.` : null;
    }
    const firstIndex = lines.findIndex((other) => other.toLowerCase() === line.toLowerCase());
    if (firstIndex < index) return 'Two options are the same.';
    return getLengthError(line, POLL_OPTION_LENGTH, 'An option');
  });
}

/** Returns unanswered questions first, then by upvotes. Ties keep their order. */
export function rankQuestions(questions) {
  return [...questions].sort(
    (first, second) =>
      Number(first.isAnswered) - Number(second.isAnswered) ||
      second.upvoteCount - first.upvoteCount,
  );
}
