import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import {
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../../server/test/support/testEvents.js';
import { signInAs } from './accounts.js';
import { SSO_ORGANISATION } from './organisations.js';

/** `time` is on this machine's clock. Without it, the event starts at the current hour. */
const DEMO_EVENTS = [
  {
    title: 'Winter concert',
    kind: 'concert',
    description: 'Music under the arches, with the Harbour Arts house band and friends.',
    hostEmail: 'joy@harbour.example',
    locationId: PLAZA_LOCATION_IDS.creative,
    schedule: { dayOffset: 0, durationHours: 6 },
    attendeeEmails: ['visitor3@visitor.example', 'visitor4@visitor.example'],
  },
  {
    title: 'Lab safety training day',
    kind: 'training',
    description:
      'Put on a lab coat and practise spills, storage and evacuation.\n\nWe break for lunch at noon.',
    hostEmail: SSO_ORGANISATION.adminEmail,
    locationId: PLAZA_LOCATION_IDS.education,
    capacity: 24,
    schedule: { dayOffset: 3, time: { hours: 9 }, durationHours: 7 },
    attendeeEmails: ['ana@kestrel.example', 'visitor5@visitor.example'],
  },
  {
    title: 'Product leaders meetup',
    kind: 'meetup',
    description: 'Three short talks on roadmaps, then open conversation by the fountain.',
    hostEmail: 'tom@kestrel.example',
    locationId: PLAZA_LOCATION_IDS.central,
    capacity: 60,
    schedule: { dayOffset: 5, time: { hours: 17, minutes: 30 }, durationHours: 2 },
    invitedEmails: ['ana@kestrel.example'],
    attendeeEmails: ['joy@harbour.example', 'visitor1@visitor.example', 'visitor2@visitor.example'],
  },
  {
    title: 'Client preview: turbine range',
    kind: 'event',
    visibility: 'private',
    description: 'Walk around the new range at full size before it is announced.',
    hostEmail: 'ana@kestrel.example',
    locationId: PLAZA_LOCATION_IDS.enterprise,
    capacity: 12,
    schedule: { dayOffset: 8, time: { hours: 14 }, durationHours: 1 },
    invitedEmails: ['sam@visitor.example', 'joy@harbour.example'],
    attendeeEmails: ['joy@harbour.example'],
  },
  {
    title: 'Company all-hands',
    kind: 'event',
    visibility: 'org',
    description: "The quarter's results, the plan for the next one and your questions.",
    hostEmail: 'tom@kestrel.example',
    locationId: PLAZA_LOCATION_IDS.enterprise,
    schedule: { dayOffset: 12, time: { hours: 10 }, durationHours: 1 },
    attendeeEmails: ['visitor1@visitor.example'],
  },
];

function getPeriod({ dayOffset, time = {}, durationHours }) {
  const startsAt = set(addDays(startOfHour(new Date()), dayOffset), time);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { startsAt, endsAt: addHours(startsAt, durationHours), timeZone };
}

async function scheduleIfMissing(
  server,
  { hostEmail, schedule, invitedEmails, attendeeEmails, ...fields },
) {
  const host = await signInAs(server, hostEmail);
  const { body } = await host.get('/events').query({ filter: 'hosting', limit: 100 }).expect(200);
  if (body.items.some(({ title }) => title === fields.title)) return;

  const { event } = await scheduleEvent(server, { host, ...fields, ...getPeriod(schedule) });
  if (invitedEmails) await requestInvitations(host, event, invitedEmails.join()).expect(201);
  for (const email of attendeeEmails) {
    await requestRsvp(await signInAs(server, email), event).expect(200);
  }
}

/** Runs on every start, and schedules again each demo event that has ended. */
export async function refreshEvents(server) {
  for (const demoEvent of DEMO_EVENTS) {
    try {
      await scheduleIfMissing(server, demoEvent);
    } catch (error) {
      // A developer can delete or downgrade the accounts that it needs.
      console.warn(`The demo event "${demoEvent.title}" could not be scheduled: ${error.message}`);
    }
  }
}
