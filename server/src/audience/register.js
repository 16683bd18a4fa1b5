import { z } from 'zod';
import { FACILITATION_CLIENT_EVENTS } from '#protocol/facilitation.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { gatherAudience, seatAudience } from './service.js';

const { audienceGather, audienceSeat } = FACILITATION_CLIENT_EVENTS;

export function registerAudience(context) {
  handleSessionEvent(context, audienceGather, z.object({}), ({ participant }) =>
    gatherAudience(participant),
  );
  handleSessionEvent(context, audienceSeat, z.object({}), ({ participant }) =>
    seatAudience(participant),
  );
}
