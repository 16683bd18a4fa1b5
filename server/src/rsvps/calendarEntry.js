import { domainToASCII } from 'node:url';
import { createEvent } from 'ics';
import parseAddresses from 'nodemailer/lib/addressparser';
import { getEventUrl } from '../events/formatEvent.js';

/** A mailto URI holds only ASCII. */
function encodeAddress(email) {
  const [localPart, domain] = email.split('@');
  return `${encodeURI(localPart)}@${domainToASCII(domain)}`;
}

function getRequestProperties(config, event) {
  const url = getEventUrl(config, event.id);
  return {
    status: 'CONFIRMED',
    description: `${event.description}\n\n${url}`.trim(),
    location: `${event.location.name}, Rotunda`,
  };
}

/**
 * Returns nodemailer's `icalEvent` for one guest. The organiser is the server's own address, which
 * keeps the host's address private and stays the same when the event passes to another host.
 *
 * @param {'REQUEST' | 'CANCEL'} method
 */
export function createCalendarEntry({ clock, config }, method, event, rsvp) {
  const [sender] = parseAddresses(config.mailFrom);
  const attendeeAddress = encodeAddress(rsvp.email);
  const { error, value: content } = createEvent({
    productId: 'Rotunda',
    method,
    uid: event.id,
    sequence: rsvp.calendarSequence,
    timestamp: clock.now().getTime(),
    title: event.title,
    start: event.startsAt.getTime(),
    end: event.endsAt.getTime(),
    organizer: { name: 'Rotunda', email: encodeAddress(sender.address) },
    attendees: [{ name: attendeeAddress, email: attendeeAddress, rsvp: false }],
    ...(method === 'REQUEST' ? getRequestProperties(config, event) : { status: 'CANCELLED' }),
  });
  if (error) {
    throw new Error(`Cannot create the calendar entry of eventId ${event.id}: ${error.name}`);
  }
  return { method, content, filename: 'invite.ics' };
}
