import { z } from 'zod';
import { MINUTE_MS } from '#protocol/limits.js';
import { SAFETY_SERVER_EVENTS } from '#protocol/safety.js';
import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
import { broadcastEvent, withLiveSession } from '../liveSessions/liveSession.js';
import { handleSessionEvent } from '../liveSessions/sessionEvents.js';
import { deleteExpiredMessages } from './queries.js';
import { listRecentMessages, sendMessage } from './service.js';

const messageSchema = z.object({ text: z.string() });

export function registerChat(context) {
  const { clock, database, hooks, sweeps } = context;

  handleSessionEvent(context, CLIENT_EVENTS.chatSend, messageSchema, ({ participant, payload }) =>
    sendMessage(context, participant, payload.text),
  );

  hooks.add('sessionSnapshot', async ({ participant }) => ({
    messages: await listRecentMessages(context, participant),
  }));

  hooks.add('chatMessageRemoved', ({ sessionId, messageId }) =>
    withLiveSession(context, sessionId, (liveSession) =>
      broadcastEvent(liveSession, SAFETY_SERVER_EVENTS.chatRemoved, { messageId }),
    ),
  );

  sweeps.add('chatMessages', MINUTE_MS, () => deleteExpiredMessages(database, clock.now()));
}
