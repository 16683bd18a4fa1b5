import { CHAT_HISTORY_COUNT, CHAT_RATE_LIMIT, CHAT_TEXT_LENGTH, DAY_MS } from '#protocol/limits.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { broadcastEvent } from '../liveSessions/liveSession.js';
import { getTimeAfter } from '../platform/clock.js';
import { parseText } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { deleteMessage, findRecentMessages, insertMessage } from './queries.js';

const HOSTLESS_RETENTION_MS = DAY_MS;

function formatMessage({ id, sessionId, senderId, text, sentAt }, sender) {
  const { displayName, avatar } = getPublicProfile(sender);
  return { id, sessionId, senderId, senderName: displayName, senderAvatar: avatar, text, sentAt };
}

/** Checks the length and rate limits that chat messages and AI prompts share, and returns the text. */
export async function acceptChatText(context, user, rawText) {
  const text = parseText(rawText, CHAT_TEXT_LENGTH, 'A message');
  await consumeRateLimit(context, {
    key: `chat:${user.id}`,
    limit: CHAT_RATE_LIMIT.messageCount,
    windowMs: CHAT_RATE_LIMIT.windowMs,
    message: "You're sending messages too quickly. Wait a few seconds.",
  });
  return text;
}

/**
 * Applies the limits and the `chatMessageSending` hook to a message or a question.
 *
 * @returns {Promise<{ text: string, excludedUserIds: string[] }>}
 */
export async function prepareMessage(context, participant, rawText) {
  const { liveSession, socket } = participant;
  const text = await acceptChatText(context, socket.data.user, rawText);
  const overrides = await context.hooks.run('chatMessageSending', {
    liveSession,
    participant,
    text,
  });
  return Object.assign({ text, excludedUserIds: [] }, ...overrides);
}

export async function sendMessage(context, participant, rawText) {
  const { clock, database } = context;
  const { liveSession } = participant;
  const { user } = participant.socket.data;
  const { text, excludedUserIds } = await prepareMessage(context, participant, rawText);

  const row = await insertMessage(database, {
    sessionId: liveSession.id,
    senderId: user.id,
    text,
    sentAt: clock.now(),
    expiresAt:
      liveSession.session.kind === 'hostless' ? getTimeAfter(clock, HOSTLESS_RETENTION_MS) : null,
  });
  const message = formatMessage(row, user);
  broadcastEvent(liveSession, SERVER_EVENTS.chatMessage, message, { excludedUserIds });
  return message;
}

/** Deletes a message without a permission check, and removes it from every participant's chat. */
export async function removeMessage({ database, hooks }, messageId) {
  await hooks.run('chatMessageRemoving', { messageId });
  const removal = await deleteMessage(database, messageId);
  if (removal) await hooks.notifyAllNodes('chatMessageRemoved', removal);
}

/** Returns the history that a joiner sees, oldest first. */
export async function listRecentMessages({ clock, database }, { liveSession, state }) {
  const { session } = liveSession;
  const rows = await findRecentMessages(database, {
    session,
    viewerId: state.userId,
    now: clock.now(),
    limit: CHAT_HISTORY_COUNT,
  });
  return rows.reverse().map((row) => formatMessage(row, row));
}
