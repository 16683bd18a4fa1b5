import { z } from 'zod';
import { FACILITATION_CLIENT_EVENTS } from '#protocol/facilitation.js';
import { SECOND_MS } from '#protocol/limits.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { createMemoryLimiter } from '../rateLimits/service.js';
import { gatherAudience, seatAudience } from './service.js';

const MOVES_BY_EVENT_NAME = {
  [FACILITATION_CLIENT_EVENTS.audienceGather]: gatherAudience,
  [FACILITATION_CLIENT_EVENTS.audienceSeat]: seatAudience,
};

/** Each move searches the floor for up to 99 poses without yielding. */
export const MOVE_RATE_LIMIT = {
  limit: 5,
  windowMs: 10 * SECOND_MS,
  message: 'Wait a few seconds before you move everyone again.',
};

export function registerAudience(context) {
  const consumeMove = createMemoryLimiter(MOVE_RATE_LIMIT);
  for (const [eventName, moveAudience] of Object.entries(MOVES_BY_EVENT_NAME)) {
    handleSessionEvent(context, eventName, z.object({}), async ({ participant, user }) => {
      await consumeMove(user.id);
      return moveAudience(participant);
    });
  }
}
