import { z } from 'zod';
import {
  FACILITATION_CLIENT_EVENTS,
  FACILITATION_SERVER_EVENTS,
  POLL_OPTION_COUNT,
  VOTE_RATE_LIMIT,
  isHostedSession,
} from '#protocol/facilitation.js';
import { createListNotifier } from '../liveSessions/listChanges.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { createMemoryLimiter } from '../rateLimits/service.js';
import { findVoteCounts } from './queries.js';
import { closePoll, listPolls, removePoll, saveVote, startPoll } from './service.js';

const { pollStart, pollVote, pollClose, pollRemove } = FACILITATION_CLIENT_EVENTS;

const newPollSchema = z.object({
  question: z.string(),
  options: z.array(z.string()).min(POLL_OPTION_COUNT.min).max(POLL_OPTION_COUNT.max),
});
const pollSchema = z.object({ pollId: z.guid() });
const voteSchema = pollSchema.extend({ optionIndex: z.int().min(0) });

export function registerPolls(context) {
  const consumeVote = createMemoryLimiter(VOTE_RATE_LIMIT);
  const { broadcastChanges, announceVote } = createListNotifier(
    context,
    FACILITATION_SERVER_EVENTS.pollsChanged,
    findVoteCounts,
  );

  handleSessionEvent(context, pollStart, newPollSchema, async ({ participant, payload }) => {
    const { poll, closedPolls } = await startPoll(context, participant, payload);
    broadcastChanges(participant.liveSession, { added: [poll], updated: closedPolls });
    return poll;
  });

  handleSessionEvent(context, pollVote, voteSchema, async ({ participant, user, payload }) => {
    await consumeVote(user.id);
    await saveVote(context, participant, payload);
    await announceVote(participant, payload.pollId, { ownOptionIndex: payload.optionIndex });
  });

  handleSessionEvent(context, pollClose, pollSchema, async ({ participant, payload }) => {
    const closedPolls = await closePoll(context, participant, payload.pollId);
    broadcastChanges(participant.liveSession, { updated: closedPolls });
  });

  handleSessionEvent(context, pollRemove, pollSchema, async ({ participant, payload }) => {
    const removedId = await removePoll(context, participant, payload.pollId);
    broadcastChanges(participant.liveSession, { removedIds: [removedId] });
  });

  context.hooks.add('sessionSnapshot', async ({ liveSession, participant }) => ({
    polls: isHostedSession(liveSession.session) ? await listPolls(context, participant) : [],
  }));
}
