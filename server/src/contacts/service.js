import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { formatCard, getVisibleCard } from '../cards/service.js';
import { loadPage } from '../http/paging.js';
import { createSearchPattern } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { deleteConsents, findContactRequests, findContacts, insertConsent } from './queries.js';

const RECIPIENT_RATE_LIMIT = {
  limit: 2,
  windowMs: DAY_MS,
  message: "You've already asked this person today. They can still ask you.",
};
const SENDER_RATE_LIMIT = {
  limit: 100,
  windowMs: HOUR_MS,
  message: "You've sent a lot of requests. Try again in an hour.",
};

async function consumeRequestLimits(context, senderId, recipientId) {
  await consumeRateLimit(context, {
    ...RECIPIENT_RATE_LIMIT,
    key: `contactRequest:${senderId}:${recipientId}`,
  });
  await consumeRateLimit(context, { ...SENDER_RATE_LIMIT, key: `contactRequest:${senderId}` });
}

/** The only function that stores a consent. It sends a request, or accepts the other user's. */
export async function agreeToExchange(context, user, otherUserId) {
  const { userId: recipientId, contactState } = await getVisibleCard(context, user, otherUserId);
  if (recipientId === user.id) {
    throw new ApiError('invalid_request', "You can't add yourself as a contact.");
  }
  if (contactState === 'none') await consumeRequestLimits(context, user.id, recipientId);
  await insertConsent(context.database, user.id, recipientId);
  context.changes.notifyUsers([user.id, recipientId], ['contacts']);
  return getVisibleCard(context, user, recipientId);
}

/** Withdraws or declines a request, or removes a contact for both users. */
export async function endExchange({ changes, database }, userId, otherUserId) {
  const [consent] = await deleteConsents(database, userId, otherUserId);
  if (consent) changes.notifyUsers([consent.userId, consent.recipientId], ['contacts']);
}

export function listContacts({ database }, user, query) {
  const searchPattern = createSearchPattern(query.search);
  const findRows = (page) => findContacts(database, user.id, { ...page, searchPattern });
  return loadPage(query, ['sequenceNumber'], findRows, formatCard);
}

export function listContactRequests({ database }, user, query) {
  const findRows = (page) => findContactRequests(database, user.id, page);
  return loadPage(query, ['sequenceNumber'], findRows, formatCard);
}
