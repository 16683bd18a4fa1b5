import { getEntryTime } from '@rotunda/protocol/events.js';
import { DAY_MS, HOUR_MS } from '@rotunda/protocol/limits.js';
import {
  buildEvent,
  createAttendee,
  getEvent,
  scheduleEvent,
} from '../server/test/support/testEvents.js';
import {
  createStaffedOrganisation,
  findEmailsTo,
} from '../server/test/support/testOrganisations.js';
import { getButton, openTab, signInByEmail } from './support/appActions.js';
import { fillDateAndTime, getReminderTimes, rsvpToEvent } from './support/eventActions.js';
import { expect, test } from './support/fixtures.js';
import { getWorldState, openMenu, waitForWorld } from './support/worldActions.js';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('a free outside guest is invited to a private event, RSVPs and joins @core', async ({
  openApp,
  server,
}) => {
  const { admin: host, member: uninvitedMember } = await createStaffedOrganisation(server);
  const guest = await server.createUser({ email: 'sam@client.example', displayName: 'Sam P' });

  await test.step('the host schedules the event and invites the guest', async () => {
    const hostPage = await openApp(host, { path: '/events' });
    await getButton(hostPage, 'New event').click();
    await hostPage.getByRole('tab', { name: 'Training' }).click();
    await hostPage.getByRole('textbox', { name: 'Title' }).fill('Client day');
    await hostPage.getByLabel('Start time').fill('09:00');
    await hostPage.getByLabel('End time').fill('17:00');
    await hostPage.getByRole('radio', { name: 'Private' }).click();
    await getButton(hostPage, 'Schedule event').click();
    await getButton(hostPage, 'Invite guests').click();
    await hostPage
      .getByRole('textbox', { name: 'Email addresses' })
      .fill('Sam P <Sam@Client.example>; sam@client.example');
    await getButton(hostPage, 'Send invitations').click();
    await expect(hostPage.getByText('1 invitation sent.')).toBeVisible();
    await hostPage.close();
  });
  const [event] = (await host.get('/events')).body.items;

  const guestPage = await openApp(guest);
  await test.step('the guest RSVPs from the bell and gets a calendar invitation', async () => {
    await getButton(guestPage, 'Notifications').click();
    await guestPage.getByRole('button', { name: /Client day You're invited/ }).click();
    await rsvpToEvent(guestPage, 'Client day');
    await expect(guestPage.getByText("You're going. Doors open at 08:45.")).toBeVisible();
    await expect(getButton(guestPage, 'Join Client day')).toBeHidden();
    await expect
      .poll(() => findEmailsTo(server, guest.email).map(({ icalEvent }) => icalEvent?.method))
      .toContain('REQUEST');
  });

  await test.step('the guest joins once the event is live', async () => {
    await server.advanceTime(getEntryTime(event) - server.clock.now());
    await getButton(guestPage, 'Join Client day').click();
    await waitForWorld(guestPage);
  });

  await test.step('a user who was not invited cannot see it', async () => {
    const memberPage = await openApp(uninvitedMember, { path: `/event/${event.id}` });
    await expect(memberPage.getByText("We couldn't find that event")).toBeVisible();
    await getButton(memberPage, 'Back').click();
    await expect(memberPage.getByText('No live sessions')).toBeVisible();
    await openTab(memberPage, 'Events');
    await expect(memberPage.getByText('No events scheduled')).toBeVisible();
    await memberPage.close();
  });

  await test.step('the session survives an empty hour', async () => {
    await (await openMenu(guestPage)).getByRole('button', { name: 'Leave' }).click();
    await expect.poll(async () => (await getEvent(host, event)).participantCount).toBe(0);
    await server.advanceTime(HOUR_MS);
    expect((await host.get(`/sessions/${event.sessionId}`)).body.state).toBe('empty');

    await getButton(guestPage, 'Join Client day').click();
    await waitForWorld(guestPage);
    expect((await getWorldState(guestPage)).session.id).toBe(event.sessionId);
  });
});

test("an invite link survives sign-in and shows the time in the guest's time zone", async ({
  openApp,
  server,
}) => {
  const { host, event } = await scheduleEvent(server, {
    visibility: 'private',
    startsAt: `${NEXT_YEAR}-07-01T13:00:00Z`,
    endsAt: `${NEXT_YEAR}-07-01T14:00:00Z`,
  });
  const { url } = (await host.get(`/events/${event.id}/invite-link`)).body;
  const guest = await server.createUser();
  const page = await openApp(null, {
    path: url.slice(server.url.length),
    timezoneId: 'America/New_York',
  });

  await signInByEmail(page, server, guest.email);
  await rsvpToEvent(page, event.title);

  await expect(getButton(page, 'Cancel RSVP')).toBeVisible();
  await expect(page.getByText('09:00 to 10:00, your time')).toBeVisible();
});

test('a host edits, cancels and duplicates an event across a daylight-saving change', async ({
  openApp,
  server,
}) => {
  const { host, event } = await scheduleEvent(server);
  const page = await openApp(host, { path: `/event/${event.id}` });

  // London's clocks go forward between 25 and 31 March.
  await getButton(page, 'Edit event').click();
  await fillDateAndTime(page, 'Start', `${NEXT_YEAR}-03-24`, '09:00');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText(`24 March ${NEXT_YEAR}`)).toBeVisible();

  await getButton(page, 'Cancel event').click();
  await getButton(page, 'Cancel for everyone').click();
  await expect(page.getByText('This event was cancelled.')).toBeVisible();

  await getButton(page, 'Duplicate').click();
  await getButton(page, 'Schedule event').click();
  await expect(page.getByText(`31 March ${NEXT_YEAR}`)).toBeVisible();
  await expect(page.getByText('09:00 to 11:00, your time')).toBeVisible();
});

test('the local reminder follows the RSVP, an edit, a cancellation and sign-out', async ({
  openApp,
  server,
}) => {
  const { event: laterEvent } = await scheduleEvent(server, {
    title: 'Later',
    startOffsetMs: 2 * DAY_MS,
  });
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, laterEvent);
  const page = await openApp(guest, { path: '/events' });
  const expectReminders = (events) =>
    expect
      .poll(() => getReminderTimes(page))
      .toEqual(events.map((entry) => getEntryTime(entry).toISOString()));

  await rsvpToEvent(page, event.title);
  await expectReminders([event, laterEvent]);

  await openTab(page, 'Profile');
  const postponedEvent = buildEvent(server, { startOffsetMs: DAY_MS });
  await host.patch(`/events/${event.id}`).send(postponedEvent).expect(200);
  await expectReminders([postponedEvent, laterEvent]);

  await host.delete(`/events/${event.id}`).expect(204);
  await expectReminders([laterEvent]);

  await guest.post('/auth/sign-out');
  await expectReminders([]);
});
