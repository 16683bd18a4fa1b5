import { HOUR_MS } from '@rotunda/protocol/limits.js';
import { seedAccounts, signInAs } from '../../dev/demoData/accounts.js';
import { refreshEvents } from '../../dev/demoData/events.js';
import { seedOrganisations } from '../../dev/demoData/organisations.js';
import {
  createAttendee,
  requestRsvp,
  scheduleEvent,
} from '../../server/test/support/testEvents.js';
import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { captureScreen, captureWithText } from './captureScreen.js';

const LONG_TITLE =
  'International symposium on the future of distributed manufacturing and logistics';

async function seedEvents(server) {
  await seedAccounts(server);
  await seedOrganisations(server);
  await refreshEvents(server);
  return signInAs(server, 'ana@kestrel.example');
}

test('attending', async ({ openApp, server }) => {
  const page = await openApp(await seedEvents(server), { path: '/events' });
  await captureWithText(page, 'Winter concert', 'events');
  await getButton(page, 'Winter concert').click();
  await captureWithText(page, 'Open to everyone', 'event-live');
  await getButton(page, 'Back').click();
  await page.getByText('Product leaders meetup').click();
  await captureWithText(page, "You're invited.", 'event-invited');
  await getButton(page, 'RSVP to Product leaders meetup').click();
  await captureWithText(page, "Yes, I'm going", 'event-rsvp');
  await getButton(page, "Yes, I'm going").click();
  await captureWithText(page, 'Cancel RSVP', 'event-going');
  await getButton(page, 'Back').click();
  await goOffline(page);
  await captureWithText(page, "You're offline.", 'events-offline');
});

test('hosting', async ({ openApp, server }) => {
  const page = await openApp(await seedEvents(server), { path: '/events' });
  await page.getByRole('tab', { name: 'Hosting' }).click();
  await captureWithText(page, 'Client preview', 'events-hosting');
  await page.getByText('Client preview').click();
  await captureWithText(page, 'Guest list', 'event-host');
  await getButton(page, 'Guest list').click();
  await captureWithText(page, 'Joy O', 'event-guests');
  await getButton(page, 'Invite guests').click();
  await page
    .getByRole('textbox')
    .fill('Ben Ode <ben@client.example>; cy@client.example\nben@client.example');
  await captureWithText(page, 'Copy link', 'event-invite');
  await getButton(page, 'Send invitations').click();
  await expect(getButton(page, 'Remove cy@client.example')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit event').click();
  await captureWithText(page, 'calendars are updated', 'event-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'New event').click();
  await captureWithText(page, 'Schedule event', 'event-form');
  await page.getByLabel('End date').fill('2020-01-01');
  await getButton(page, 'Schedule event').click();
  await captureWithText(page, 'Check the fields', 'event-form-errors');
  await page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-form-end');
});

test('notifications, and long, full and cancelled events', async ({ openApp, server }) => {
  const user = await seedEvents(server);
  const { host, event: cancelledEvent } = await scheduleEvent(server, { title: LONG_TITLE });
  const { event: imminentEvent } = await scheduleEvent(server, { title: LONG_TITLE });
  const { event: fullEvent } = await scheduleEvent(server, {
    title: LONG_TITLE,
    capacity: 1,
    startOffsetMs: 5 * HOUR_MS,
  });
  await createAttendee(server, fullEvent);
  await requestRsvp(user, cancelledEvent);
  await requestRsvp(user, imminentEvent);
  await host.delete(`/events/${cancelledEvent.id}`);
  await server.advanceTime(0.8 * HOUR_MS);

  const page = await openApp(user);
  await expect(getButton(page, 'Notifications')).toContainText('3');
  await captureScreen(page, 'notifications-bell');
  await getButton(page, 'Notifications').click();
  await captureWithText(page, 'Starting soon', 'notifications');
  await page.getByText('This event was cancelled.').click();
  await captureWithText(page, 'Open to everyone', 'event-cancelled');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Events');
  await getButton(page, 'Full').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events-long');
});
