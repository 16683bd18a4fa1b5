import { z } from 'zod';
import { MINUTE_MS } from '#protocol/limits.js';
import { CLIENT_EVENTS } from '#protocol/socketEvents.js';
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

  sweeps.add('chatMessages', MINUTE_MS, () => deleteExpiredMessages(database, clock.now()));
}
