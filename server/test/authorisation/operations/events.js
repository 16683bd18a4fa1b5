import {
  buildEvent,
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../../support/testEvents.js';
import { getSuccessBody } from '../../support/testSessions.js';
import {
  EVERYONE,
  FORBIDDEN_TO_OTHERS,
  HIDDEN_FROM_OTHERS,
  PAID_TIERS,
  SIGNED_IN,
  refuseOthers,
} from '../outcomes.js';
import { getTitle } from '../scenario.js';

/** Returns a `setUp` that creates the owner's event, by default live, with the colleague as a guest. */
function createEventSetUp(visibility, fields = { startOffsetMs: 0 }) {
  return async ({ server, owner, colleague }) => {
    const { event } = await scheduleEvent(server, {
      host: owner,
      title: getTitle(visibility),
      visibility,
      ...fields,
    });
    const { url } = getSuccessBody(await owner.get(`/events/${event.id}/invite-link`));
    const inviteToken = new URL(url).searchParams.get('inviteToken') ?? undefined;
    getSuccessBody(await requestRsvp(colleague, event, { inviteToken }));
    const [guest] = getSuccessBody(await owner.get(`/events/${event.id}/guests`)).items;
    return { eventId: event.id, guestId: guest.id, inviteToken };
  };
}

const setUpPublicEvent = createEventSetUp('public');
const setUpOrgEvent = createEventSetUp('org');
const setUpPrivateEvent = createEventSetUp('private');

/** The owner is invited to the colleague's private event, and is going. */
async function setUpInvitation({ server, owner, colleague }) {
  const { event } = await scheduleEvent(server, {
    host: colleague,
    title: getTitle('private'),
    visibility: 'private',
  });
  getSuccessBody(await requestInvitations(colleague, event, owner.email));
  getSuccessBody(await requestRsvp(owner, event));
  return { eventId: event.id };
}

async function setUpNonPublicEvents(scenario) {
  await setUpOrgEvent(scenario);
  await setUpInvitation(scenario);
}

/** The colleague hosts, because a host does not RSVP. */
function createGuestSetUp(visibility) {
  return async ({ server, colleague }) => {
    const { event } = await scheduleEvent(server, {
      host: colleague,
      title: getTitle(visibility),
      visibility,
    });
    return { eventId: event.id };
  };
}

function getInviteFields({ inviteToken }) {
  return { inviteToken };
}

const HOST_OPERATIONS = [
  { operationId: 'updateEvent', body: { capacity: 20 } },
  { operationId: 'cancelEvent' },
  { operationId: 'getNextEventOccurrence' },
  { operationId: 'inviteEventGuests', body: ({ colleague }) => ({ emails: colleague.email }) },
  { operationId: 'listEventGuests' },
  { operationId: 'removeEventGuest' },
  { operationId: 'getEventInviteLink' },
  { operationId: 'resetEventInviteLink' },
  { operationId: 'getEventReport' },
  { operationId: 'getAttendanceCsv' },
];

export const EVENT_RULES = [
  { operationId: 'createEvent', body: ({ server }) => buildEvent(server), expected: PAID_TIERS },
  ...['all', 'going', 'hosting', 'mine'].map((filter) => ({
    operationId: 'listEvents',
    condition: filter,
    setUp: setUpNonPublicEvents,
    query: { filter, limit: 100 },
    expected: SIGNED_IN,
    returnsSecret: true,
  })),

  { operationId: 'getEventPage', setUp: setUpOrgEvent, query: getInviteFields, expected: EVERYONE },
  { operationId: 'getEvent', condition: 'public', setUp: setUpPublicEvent, expected: SIGNED_IN },
  {
    operationId: 'getEvent',
    condition: 'private',
    setUp: setUpPrivateEvent,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'getEvent',
    condition: 'org, by its link',
    setUp: setUpOrgEvent,
    query: getInviteFields,
    expected: HIDDEN_FROM_OTHERS,
  },

  { operationId: 'joinEvent', condition: 'public', setUp: setUpPublicEvent, expected: SIGNED_IN },
  {
    operationId: 'joinEvent',
    condition: 'an hour early',
    setUp: createEventSetUp('public', {}),
    expected: refuseOthers('event_not_live'),
  },
  {
    operationId: 'joinEvent',
    condition: 'private',
    setUp: setUpPrivateEvent,
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'joinEvent',
    condition: 'private, by its link',
    setUp: createEventSetUp('private', { startOffsetMs: 0, title: 'Client day' }),
    body: getInviteFields,
    expected: SIGNED_IN,
  },
  {
    operationId: 'joinEvent',
    condition: 'org, by its link',
    setUp: setUpOrgEvent,
    body: getInviteFields,
    expected: HIDDEN_FROM_OTHERS,
  },

  {
    operationId: 'createRsvp',
    condition: 'public',
    setUp: createGuestSetUp('public'),
    expected: SIGNED_IN,
  },
  {
    operationId: 'createRsvp',
    condition: 'org',
    setUp: createGuestSetUp('org'),
    expected: HIDDEN_FROM_OTHERS,
  },
  {
    operationId: 'createRsvp',
    condition: 'private',
    setUp: setUpInvitation,
    expected: HIDDEN_FROM_OTHERS,
  },
  { operationId: 'cancelRsvp', setUp: setUpInvitation, expected: HIDDEN_FROM_OTHERS },

  ...HOST_OPERATIONS.flatMap((operation) => [
    { ...operation, condition: 'public', setUp: setUpPublicEvent, expected: FORBIDDEN_TO_OTHERS },
    { ...operation, condition: 'org', setUp: setUpOrgEvent, expected: HIDDEN_FROM_OTHERS },
  ]),

  {
    operationId: 'listNotifications',
    setUp: setUpInvitation,
    expected: SIGNED_IN,
    returnsSecret: true,
  },
  { operationId: 'countUnreadNotifications', expected: SIGNED_IN },
  { operationId: 'readNotifications', body: {}, expected: SIGNED_IN },
];
