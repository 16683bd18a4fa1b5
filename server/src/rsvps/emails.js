import { EARLY_ENTRY_MINUTES } from '#protocol/events.js';
import { composeEventEmail } from '../events/composeEventEmail.js';
import { getEventState } from '../events/formatEvent.js';
import { notifyRemindersChanged } from '../events/notifications.js';
import { findEvent } from '../events/queries.js';
import { defineEmailJob } from '../platform/emailJobs.js';
import { renderEmail } from '../platform/emailLayout.js';
import { createCalendarEntry } from './calendarEntry.js';
import { findRsvp } from './queries.js';

const CALENDAR_QUEUE = 'eventCalendarEmail';
const REMINDER_QUEUE = 'eventReminderEmail';

/**
 * Updates each guest's calendar by email, and the reminder on their phone.
 *
 * @param {{ eventId: string, userId: string, calendarSequence: number }[]} rsvps
 */
export async function announceCalendarChanges(context, rsvps, { isUpdate = false } = {}) {
  for (const rsvp of rsvps) await context.jobs.enqueue(CALENDAR_QUEUE, { ...rsvp, isUpdate });
  notifyRemindersChanged(
    context,
    rsvps.map(({ userId }) => userId),
  );
}

export async function enqueueReminderEmails({ jobs }, eventId, userIds) {
  for (const userId of userIds) await jobs.enqueue(REMINDER_QUEUE, { eventId, userId });
}

/** Omits the details, because the guest may have lost access to the event. */
function composeCancellation(context, event, rsvp) {
  const heading = `${event.cancelledAt ? 'Cancelled' : 'RSVP cancelled'}: ${event.title}`;
  const reason = event.cancelledAt
    ? "This event won't take place."
    : 'You no longer have a place at this event.';
  return {
    to: rsvp.email,
    subject: heading,
    ...renderEmail({
      heading,
      paragraphs: [`${reason} This email removes it from your calendar.`],
    }),
    icalEvent: createCalendarEntry(context, 'CANCEL', event, rsvp),
  };
}

async function composeCalendarEmail(context, { eventId, userId, calendarSequence, isUpdate }) {
  const event = await findEvent(context.database, eventId, userId);
  // Read second, so that a newer event always shows a higher sequence, which has a job of its own.
  const rsvp = await findRsvp(context.database, eventId, userId);
  if (rsvp?.calendarSequence !== calendarSequence) return null;
  if (event.cancelledAt || !rsvp.isGoing) return composeCancellation(context, event, rsvp);
  if (!event.isVisible) return null;

  const message = composeEventEmail(context.config, event, {
    recipient: rsvp,
    heading: `${isUpdate ? 'Updated' : "You're going"}: ${event.title}`,
    footnote: `You can join from ${EARLY_ENTRY_MINUTES} minutes before the start. The organiser sees your name, email and how long you attend.`,
  });
  return { ...message, icalEvent: createCalendarEntry(context, 'REQUEST', event, rsvp) };
}

async function composeReminderEmail({ clock, config, database }, { eventId, userId }) {
  const event = await findEvent(database, eventId, userId);
  if (!event?.isGoing || !event.isVisible || getEventState(event, clock.now()) !== 'live') {
    return null;
  }
  return composeEventEmail(config, event, {
    recipient: await findRsvp(database, eventId, userId),
    heading: `Starting soon: ${event.title}`,
    footnote: 'The doors are open, and your place is kept.',
  });
}

export function defineRsvpEmailJobs(context) {
  defineEmailJob(context, CALENDAR_QUEUE, (data) => composeCalendarEmail(context, data));
  defineEmailJob(context, REMINDER_QUEUE, (data) => composeReminderEmail(context, data));
}
