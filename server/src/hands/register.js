import { z } from 'zod';
import { FACILITATION_CLIENT_EVENTS, GESTURE_RATE_LIMIT } from '#protocol/facilitation.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { createMemoryLimiter } from '../rateLimits/service.js';
import { getManagedParticipant } from '../roles/service.js';
import { inviteToSpeak, lowerAllHands, lowerHand, raiseHand, restoreHand } from './service.js';

const { handSet, handLower, handInvite } = FACILITATION_CLIENT_EVENTS;

const handSchema = z.object({ isRaised: z.boolean() });
const userSchema = z.object({ userId: z.guid() });

export function registerHands(context) {
  const consumeRaise = createMemoryLimiter({
    ...GESTURE_RATE_LIMIT,
    message: 'Wait a few seconds before you raise your hand again.',
  });

  handleSessionEvent(context, handSet, handSchema, async ({ participant, user, payload }) => {
    if (!payload.isRaised) return lowerHand(context, participant);
    await consumeRaise(user.id);
    return raiseHand(context, participant);
  });

  handleSessionEvent(context, handLower, userSchema.partial(), ({ participant, payload }) =>
    payload.userId
      ? lowerHand(context, getManagedParticipant(participant, payload.userId))
      : lowerAllHands(context, participant),
  );

  handleSessionEvent(context, handInvite, userSchema, ({ participant, payload }) =>
    inviteToSpeak(context, participant, payload.userId),
  );

  context.hooks.add('participantJoined', async ({ participant, isResumed }) => {
    if (isResumed) await restoreHand(context, participant);
  });
}
