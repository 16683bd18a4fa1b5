import assert from 'node:assert/strict';
import { test } from 'node:test';
import { systemClock } from '../../src/platform/clock.js';
import { createCalendarEntry } from '../../src/rsvps/calendarEntry.js';

const context = { clock: systemClock, config: { mailFrom: 'Rotunda <rotunda@localhost>' } };
const event = { id: 'event', title: 'Meetup', startsAt: new Date(), endsAt: new Date() };

test('encodes an internationalised address as an ASCII mailto URI', () => {
  const rsvp = { email: 'zoë@bücher.example', calendarSequence: 1 };

  const { content } = createCalendarEntry(context, 'CANCEL', event, rsvp);

  assert.match(content.replaceAll('\r\n\t', ''), /:mailto:zo%C3%AB@xn--bcher-kva\.example\r\n/);
});
