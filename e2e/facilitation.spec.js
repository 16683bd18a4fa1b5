import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS } from '@rotunda/protocol/limits.js';
import { createTestClock } from '../server/test/support/testClock.js';
import { createReadyContent } from '../server/test/support/testContent.js';
import { joinEvent, scheduleEvent } from '../server/test/support/testEvents.js';
import {
  askQuestion,
  parseAttendanceCsv,
  raiseHand,
  sendVote,
  startLiveEvent,
} from '../server/test/support/testFacilitation.js';
import { setPage, streamContent } from '../server/test/support/testPresenting.js';
import { advanceRecording, recordSession } from '../server/test/support/testRecordings.js';
import { joinLocation } from '../server/test/support/testSessions.js';
import { getButton, openTab } from './support/appActions.js';
import { fillPollForm, openDrawerTab, openLiveEvent } from './support/facilitationActions.js';
import { expect, test } from './support/fixtures.js';
import {
  getSheet,
  openProfileRow,
  pressMenuTile,
  submitQuestion,
} from './support/sessionActions.js';
import { closeSheet, joinPlaza, openPeople, waitForWorld } from './support/worldActions.js';

const POLL_QUESTION = 'Have you used an extinguisher?';

function getOwnGestureClip(page) {
  return page.evaluate(() => {
    const { gestures, store } = window.liveWorld;
    return gestures.clips[store.getState().participantIndex];
  });
}

async function waitUntilEmpty(server, event) {
  await expect.poll(() => server.context.liveSessions.get(event.sessionId)).toBeUndefined();
}

test.describe('with a frozen clock', () => {
  test.use({ serverOptions: { clock: createTestClock({ isFrozen: true }) } });

  test('a training day runs from the first join to the CSV @core', async ({ openApp, server }) => {
    const { host, event } = await scheduleEvent(server, {
      title: 'Lab safety',
      kind: 'training',
      startOffsetMs: 0,
      durationMs: 8 * HOUR_MS,
    });
    const earlyUser = await server.createUser({ displayName: '=SUM(A1)' });
    const lateUser = await server.createUser({ displayName: 'Tom B' });
    const slides = await createReadyContent(server, host, { type: 'slides', scope: 'public' });
    const earlyGuest = await joinEvent(earlyUser, event);
    const hostPage = await openLiveEvent(openApp, host, event);

    await test.step('the host starts a poll and sees a vote arrive', async () => {
      await pressMenuTile(hostPage, 'Poll');
      await fillPollForm(hostPage, POLL_QUESTION, ['Yes', 'No', 'Only in a drill']);
      await getButton(hostPage, 'Start poll').click();
      const { added } = await earlyGuest.waitForEvent('polls:changed');
      await sendVote(earlyGuest, added[0], 0);
      await expect(hostPage.getByRole('radio', { name: 'Yes, 1 vote, 100%' })).toBeVisible();
      await closeSheet(hostPage);
    });

    const latePage =
      await test.step('a walk-in gets the notice, slide, hands, poll and questions', async () => {
        await host.patch(`/sessions/${event.sessionId}`).send({ allowNonHostContent: true });
        await streamContent(earlyGuest, slides);
        await setPage(earlyGuest, 1);
        await askQuestion(earlyGuest);
        await raiseHand(earlyGuest);
        await server.advanceTime(30 * MINUTE_MS);

        const page = await openApp(lateUser, { path: `/event/${event.id}` });
        await expect(page.getByText('The organiser sees your name, email')).toBeVisible();
        await getButton(page, 'Join Lab safety').click();
        await waitForWorld(page);
        await expect(page.getByRole('toolbar', { name: 'On screen' })).toContainText('Slide 2 of');
        await getButton(page, 'Raise hand').click();
        await expect(page.getByText('Hand raised · 1 ahead of you')).toBeVisible();
        await getButton(page, 'Vote').click();
        await page.getByRole('radio', { name: 'No', exact: true }).click();
        await expect(page.getByRole('radio', { name: 'No, 1 vote, 50%' })).toBeChecked();
        await page.getByRole('tab', { name: 'Q&A' }).click();
        await getButton(page, 'Upvote, 0 votes').click();
        await submitQuestion(page, 'Is there a certificate?');
        await expect(page.getByRole('listitem')).toContainText(['eyewash', 'certificate']);
        await closeSheet(page);
        return page;
      });

    await test.step('the host seats everyone and invites a hand to speak', async () => {
      await pressMenuTile(hostPage, 'Audience');
      await hostPage.getByRole('button', { name: 'Seat everyone' }).click();
      await expect.poll(() => getOwnGestureClip(latePage)).toBe('sitRaiseHand');
      await getButton(hostPage, 'Raised hands').click();
      await getButton(hostPage, 'Invite Tom B to speak').click();
      await expect(latePage.getByText('Everyone can hear you when you unmute')).toBeVisible();
      await closeSheet(hostPage);
    });

    await test.step('the questions survive an empty lunch break and a restart', async () => {
      await server.advanceTime(2 * HOUR_MS);
      await earlyGuest.leave();
      await getButton(latePage, 'Leave').click();
      await getButton(hostPage, 'Leave').click();
      await waitUntilEmpty(server, event);
      await latePage.close();
      await server.advanceTime(HOUR_MS);
      await server.restart();

      await getButton(hostPage, 'Join Lab safety').click();
      await waitForWorld(hostPage);
      const drawer = await openDrawerTab(hostPage, 'Q&A');
      await getButton(drawer, 'Question options').first().click();
      await hostPage.getByRole('button', { name: 'Mark as answered' }).click();
      await expect(drawer.getByRole('listitem')).toContainText([
        'certificate',
        /eyewash.*Answered/,
      ]);
      await closeSheet(hostPage);
    });

    await test.step('the report and the CSV sum both halves of the day', async () => {
      const rejoinedGuest = await joinEvent(earlyUser, event);
      await server.advanceTime(45 * MINUTE_MS);
      await rejoinedGuest.leave();
      await getButton(hostPage, 'Leave').click();
      await hostPage.getByRole('button', { name: 'Attendance report' }).click();
      await expect(hostPage.getByRole('img', { name: /peak of 3 people/ })).toBeVisible();
      await expect(hostPage.getByLabel('Yes, 1 vote, 50%')).toBeVisible();

      const downloadPromise = hostPage.waitForEvent('download');
      await getButton(hostPage, 'Export attendance CSV').click();
      const download = await downloadPromise;
      const csv = await readFile(await download.path(), 'utf8');
      expect(download.suggestedFilename()).toBe('Lab safety attendance.csv');
      expect(csv).toMatch(/^\ufeff/);
      expect(parseAttendanceCsv(csv)).toMatchObject([
        { Name: "'=SUM(A1)", Email: earlyUser.email, Minutes: '195' },
        { Name: 'Ana K', Email: host.email, Minutes: '195' },
        { Name: 'Tom B', Email: lateUser.email, Minutes: '120' },
      ]);
    });
  });
});

test('the host shares a recording with attendees on the event page', async ({
  openApp,
  server,
}) => {
  const { host, guest, event } = await startLiveEvent(server);
  const recording = await recordSession(host, (started) => advanceRecording(server, started));
  const page = await openApp(host.user, { path: `/event/${event.id}` });

  await page.getByRole('button', { name: 'Share with attendees' }).click();
  await getButton(page, 'Share').click();

  const guestPage = await openApp(guest.user, { path: `/event/${event.id}` });
  await expect(getButton(guestPage, `Play ${recording.title}`)).toBeVisible();
});

test('a reaction in a plaza shows a symbol and reaches the others', async ({ openApp, server }) => {
  const visitor = await joinLocation(await server.createUser());
  const page = await openApp(await server.createUser());
  await joinPlaza(page);

  await getButton(page, 'Reactions').click();
  await Promise.all([
    page.getByTestId('reaction-symbol').waitFor(),
    getButton(page, 'Dance').click(),
  ]);

  expect(await visitor.waitForEvent('reaction')).toMatchObject({ reactionId: 'dance' });
});

test('an exchange that both accept is listed in Profile', async ({ openApp, server }) => {
  const user = await server.createUser();
  const otherUser = await server.createUser({ displayName: 'Tom B', email: 'tom@example.com' });
  await otherUser.put('/me/card').send({ jobTitle: 'Lab manager', company: 'Alder College' });
  await joinLocation(otherUser);
  const page = await openApp(user);
  await joinPlaza(page);

  await (await openPeople(page)).getByRole('button', { name: 'Tom B' }).click();
  await page.getByRole('button', { name: 'Exchange contact details' }).click();
  await expect(getSheet(page, 'Tom B')).toContainText(/Lab manager.*Alder College.*Request sent/);
  await otherUser.put(`/contacts/${user.id}`);
  await closeSheet(page);
  await getButton(page, 'Leave').click();
  await openProfileRow(page, /Contacts\s*1/);
  await page.getByRole('button', { name: 'Tom B' }).click();

  await expect(page.getByRole('link', { name: 'tom@example.com' })).toBeVisible();
});

test('a saved job title shows in the Profile header', async ({ openApp, server }) => {
  const { id: orgId } = await server.createOrganisation({ name: 'Kestrel Labs' });
  const page = await openApp(await server.createUser({ orgId }));
  await openTab(page, 'Profile');

  await getButton(page, 'My card').click();
  await page.getByRole('textbox', { name: 'Job title' }).fill('Learning lead');
  await getButton(page, 'Save card').click();

  await expect(page.getByText('Learning lead · Kestrel Labs')).toBeVisible();
});
