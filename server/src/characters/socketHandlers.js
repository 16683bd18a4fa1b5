import { z } from 'zod';
import { CHARACTER_EVENTS } from '#protocol/characters.js';
import { getParticipant } from '../liveSessions/sessionEvents.js';
import { isTimeZone } from '../platform/validation.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';
import { answerPrompt } from './service.js';

const promptSchema = z.object({
  characterId: z.string().max(200),
  text: z.string(),
  // Decides which events count as "today".
  timeZone: z.string().max(100).refine(isTimeZone, 'must be an IANA time zone').default('UTC'),
});

export function registerCharacterSocketHandlers(context) {
  handleSocketEvent(
    context,
    CHARACTER_EVENTS.prompt,
    promptSchema,
    ({ socket, payload, acknowledge }) =>
      answerPrompt(context, getParticipant(socket), payload, acknowledge),
  );
}
