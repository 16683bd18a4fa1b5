import { z } from 'zod';
import {
  FACILITATION_CLIENT_EVENTS,
  FACILITATION_SERVER_EVENTS,
  GESTURE_RATE_LIMIT,
  REACTION_IDS,
} from '#protocol/facilitation.js';
import { broadcastEvent } from '../liveSessions/liveSession.js';
import { getParticipant } from '../liveSessions/sessionEvents.js';
import { createMemoryLimiter } from '../rateLimits/service.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';

const reactionSchema = z.object({ reactionId: z.enum(REACTION_IDS) });

/** A reaction changes no state, so it needs neither the session's mutex nor the database. */
export function registerReactions(context) {
  const consumeReaction = createMemoryLimiter({
    ...GESTURE_RATE_LIMIT,
    message: "You're reacting too quickly. Wait a few seconds.",
  });

  async function sendReaction({ socket, user, payload: { reactionId } }) {
    await consumeReaction(user.id);
    const { liveSession, state } = getParticipant(socket);
    broadcastEvent(liveSession, FACILITATION_SERVER_EVENTS.reaction, {
      participantIndex: state.participantIndex,
      reactionId,
    });
  }

  handleSocketEvent(context, FACILITATION_CLIENT_EVENTS.reactionSend, reactionSchema, sendReaction);
}
