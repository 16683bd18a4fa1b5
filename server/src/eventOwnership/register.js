import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { deleteReceivedInvitations } from '../eventInvitations/queries.js';
import { notifyRemindersChanged } from '../events/notifications.js';
import { cancelEvent } from '../events/service.js';
import { removeLiveParticipant } from '../liveSessions/leaveSession.js';
import { updateNotificationTitles } from '../notifications/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { deleteHostRsvps } from '../rsvps/queries.js';
import { removeGuestsWithoutAccess } from '../rsvps/service.js';
import { eraseNames } from '../users/eraseNames.js';
import {
  deleteHostlessEvents,
  eraseHostedEvents,
  findUnfinishedHostedEvents,
  findFollowedOrganisationEvents,
  findHostedEventTitles,
  transferOrganisationEvents,
  updateEventTitle,
} from './queries.js';

/** How long guests can still read that an erased host's event was cancelled. */
const CANCELLATION_RETENTION_MS = 7 * DAY_MS;

async function transferEvents(context, { transaction, onCommit, ...transfer }) {
  const transferredEvents = await transferOrganisationEvents(transaction, transfer);
  await deleteHostRsvps(transaction, transfer.successorId);
  const followedEvents = await findFollowedOrganisationEvents(transaction, transfer);
  onCommit(async () => {
    notifyRemindersChanged(context, [transfer.userId, transfer.successorId]);
    for (const { id } of [...transferredEvents, ...followedEvents]) {
      await removeGuestsWithoutAccess(context, id);
    }
    for (const { sessionId } of transferredEvents) {
      await context.hooks.notifyAllNodes('sessionChanged', { sessionId });
    }
  });
}

/** A private event that passes to an admin is no longer visible to the member who hosted it. */
async function removePreviousHost(context, { liveSession, previousSession }) {
  const { kind, visibility, hostId } = liveSession.session;
  if (kind !== 'event' || visibility !== 'private' || hostId === previousSession.hostId) return;
  const participant = liveSession.participants.get(previousSession.hostId);
  if (participant) await removeLiveParticipant(context, participant, 'accessRevoked');
}

/** A cancelled or transferred event outlives its host, and its title can name them. */
async function eraseHostFromTitles({ database }, user) {
  for (const event of await findHostedEventTitles(database, user.id)) {
    const title = eraseNames(event.title, { profiles: [user] });
    await updateEventTitle(database, event.id, title);
    await updateNotificationTitles(database, event.id, title);
  }
}

async function eraseUserEvents(context, user) {
  const { clock, database } = context;
  for (const { id } of await findUnfinishedHostedEvents(database, user.id, clock.now())) {
    await cancelEvent(context, id);
  }
  await eraseHostedEvents(database, user.id, getTimeAfter(clock, -CANCELLATION_RETENTION_MS));
  await deleteReceivedInvitations(database, user.email);
}

/** Handles the events of a user who leaves their organisation or is erased. */
export function registerEventOwnership(context) {
  const { clock, database, hooks, sweeps } = context;
  hooks.add('organisationAssetsTransferring', (payload) => transferEvents(context, payload));
  hooks.add('liveSessionUpdated', (payload) => removePreviousHost(context, payload));
  hooks.add('userNameErasing', ({ user }) => eraseHostFromTitles(context, user));
  hooks.add('userErasing', ({ user }) => eraseUserEvents(context, user));
  sweeps.add('hostlessEvents', HOUR_MS, () =>
    deleteHostlessEvents(database, getTimeAfter(clock, -CANCELLATION_RETENTION_MS)),
  );
}
