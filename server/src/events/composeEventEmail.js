import { renderEmail } from '../platform/emailLayout.js';
import { describeEventPeriod, getEventUrl } from './formatEvent.js';

/**
 * Returns a message with the event's time, location, organiser and link.
 *
 * @param {{ recipient: { email: string, timeZone: string }, heading: string, footnote: string }} email
 */
export function composeEventEmail(config, event, { recipient, heading, footnote }) {
  const organiser = [event.hostName, event.orgName].filter(Boolean).join(', ');
  const summaryLines = [
    `When: ${describeEventPeriod(event, recipient.timeZone)}`,
    `Where: ${event.location.name}, in the Rotunda app`,
    organiser && `Organiser: ${organiser}`,
  ];
  const body = renderEmail({
    heading,
    paragraphs: [summaryLines.filter(Boolean).join('\n'), event.description, footnote].filter(
      Boolean,
    ),
    link: { label: 'Open the event', url: getEventUrl(config, event.id) },
  });
  return { to: recipient.email, subject: heading, ...body };
}
