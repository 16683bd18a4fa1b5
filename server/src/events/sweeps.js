import { EARLY_ENTRY_MS } from '#protocol/events.js';
import { getTimeAfter } from '../platform/clock.js';
import { enqueueReminderEmails } from '../rsvps/emails.js';
import { findAttendeeIds } from '../rsvps/queries.js';
import { addEventNotifications, notifyEventsChanged } from './notifications.js';
import { claimDueReminders, clearEndedSessionPersistence } from './queries.js';

/** Reminds the guests of each event that has become live, and tells the apps to show Join. */
export async function announceLiveEvents(context) {
  const { clock, database } = context;
  for (const event of await claimDueReminders(database, getTimeAfter(clock, EARLY_ENTRY_MS))) {
    notifyEventsChanged(context);
    if (event.startsAt < clock.now()) continue;
    const attendeeIds = await findAttendeeIds(database, event.id);
    await enqueueReminderEmails(context, event.id, attendeeIds);
    await addEventNotifications(context, event, 'eventReminder', {
      userIds: [event.hostId, ...attendeeIds],
    });
  }
}

/** From `endsAt`, an event's session closes like any other once it has been empty for long enough. */
export async function releaseEndedSessions(context) {
  for (const { id } of await clearEndedSessionPersistence(context.database, context.clock.now())) {
    notifyEventsChanged(context);
    await context.hooks.notifyAllNodes('sessionChanged', { sessionId: id });
  }
}
