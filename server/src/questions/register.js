import { z } from 'zod';
import {
  FACILITATION_CLIENT_EVENTS,
  FACILITATION_SERVER_EVENTS,
  VOTE_RATE_LIMIT,
} from '#protocol/facilitation.js';
import { createListNotifier } from '../liveSessions/listChanges.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { createMemoryLimiter } from '../rateLimits/service.js';
import { findUpvoteCounts } from './queries.js';
import {
  askQuestion,
  listParticipantQuestions,
  removeQuestion,
  saveUpvote,
  setQuestionAnswered,
} from './service.js';

const { questionAsk, questionUpvote, questionAnswer, questionRemove } = FACILITATION_CLIENT_EVENTS;

const textSchema = z.object({ text: z.string() });
const questionSchema = z.object({ questionId: z.guid() });
const upvoteSchema = questionSchema.extend({ isUpvoted: z.boolean() });
const answerSchema = questionSchema.extend({ isAnswered: z.boolean() });

export function registerQuestions(context) {
  const consumeVote = createMemoryLimiter(VOTE_RATE_LIMIT);
  const { broadcastChanges, announceVote } = createListNotifier(
    context,
    FACILITATION_SERVER_EVENTS.questionsChanged,
    findUpvoteCounts,
  );

  handleSessionEvent(context, questionAsk, textSchema, async ({ participant, payload }) => {
    const { question, excludedUserIds } = await askQuestion(context, participant, payload.text);
    broadcastChanges(participant.liveSession, { added: [question] }, { excludedUserIds });
    return question;
  });

  handleSessionEvent(context, questionUpvote, upvoteSchema, async ({ participant, payload }) => {
    await consumeVote(participant.state.userId);
    await saveUpvote(context, participant, payload);
    await announceVote(participant, payload.questionId, { isUpvoted: payload.isUpvoted });
  });

  handleSessionEvent(context, questionAnswer, answerSchema, async ({ participant, payload }) => {
    const update = await setQuestionAnswered(context, participant, payload);
    broadcastChanges(participant.liveSession, { updated: [update] });
  });

  handleSessionEvent(context, questionRemove, questionSchema, async ({ participant, payload }) => {
    const removedId = await removeQuestion(context, participant, payload.questionId);
    broadcastChanges(participant.liveSession, { removedIds: [removedId] });
  });

  context.hooks.add('sessionSnapshot', async ({ participant }) => ({
    questions: await listParticipantQuestions(context, participant),
  }));

  context.hooks.add('participantBlocksChanged', async ({ participant }) => {
    const questions = await listParticipantQuestions(context, participant);
    participant.socket.emit(FACILITATION_SERVER_EVENTS.questionsReplaced, { questions });
  });
}
