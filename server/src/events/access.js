import { isEventHost } from '#protocol/events.js';
import { findValidInvite } from '../invites/queries.js';
import { hashToken, signValues } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { getEventState } from './formatEvent.js';
import { findEvent } from './queries.js';

const LINK_TOKEN_LENGTH = 24;

export function getLinkToken(config, { id, linkVersion }) {
  return signValues(config, 'eventInvite', id, linkVersion).slice(0, LINK_TOKEN_LENGTH);
}

/** Accepts the event's own link and the invites of its session. */
async function isInviteTokenValid({ clock, config, database }, event, inviteToken) {
  if (!inviteToken || event.visibility !== 'private') return false;
  // The time taken to compare two hashes reveals nothing about the token.
  const tokenHash = hashToken(inviteToken);
  if (tokenHash === hashToken(getLinkToken(config, event))) return true;
  const invite = await findValidInvite(database, tokenHash, clock.now());
  return invite?.sessionId === event.sessionId;
}

/**
 * Loads an event that `user` may see, or throws `not_found`. `isVisible` is false in the result
 * when only `inviteToken` gives access.
 */
export async function getVisibleEvent(context, user, eventId, inviteToken) {
  const event = await findEvent(context.database, eventId, user.id);
  if (event && (event.isVisible || (await isInviteTokenValid(context, event, inviteToken)))) {
    return event;
  }
  throw new ApiError('not_found', "We couldn't find that event. Ask the organiser for an invite.");
}

export async function getHostedEvent(context, user, eventId) {
  const event = await getVisibleEvent(context, user, eventId);
  if (!isEventHost(user, event)) throw new ApiError('forbidden', 'Only the host can do that.');
  return event;
}

export function assertNotCancelled(event, errorCode = 'conflict') {
  if (event.cancelledAt) throw new ApiError(errorCode, 'This event was cancelled.');
}

/** Throws unless the event is upcoming or live. */
export function assertEventCurrent(event, now, errorCode = 'conflict') {
  assertNotCancelled(event, errorCode);
  if (getEventState(event, now) === 'ended') throw new ApiError(errorCode, 'This event has ended.');
}
