import { HOUR_MS, MINUTE_MS } from '@rotunda/protocol/limits.js';
import { joinEvent, scheduleEvent } from '../../server/test/support/testEvents.js';
import {
  askQuestion,
  exchangeContacts,
  raiseHand,
  sendEvent,
  sendUpvote,
  sendVote,
  startPoll,
} from '../../server/test/support/testFacilitation.js';
import { advanceRecording, recordSession } from '../../server/test/support/testRecordings.js';
import { getButton, openTab } from '../support/appActions.js';
import {
  fillPollForm,
  joinScriptedGuests,
  openDrawerTab,
  openLiveEvent,
} from '../support/facilitationActions.js';
import { test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { pressMenuTile } from '../support/sessionActions.js';
import { closeSheet } from '../support/worldActions.js';
import {
  ALL_VIEWPORTS,
  captureConfirmation,
  captureScreen,
  captureWithText,
} from './captureScreen.js';

const CARD_FIELDS = {
  jobTitle: 'Head of laboratory safety',
  company: 'Alder College',
  phone: '+44 20 7946 0123',
  website: 'alder.example/people',
};

function scheduleTraining(server) {
  return scheduleEvent(server, {
    title: 'Lab safety training day',
    kind: 'training',
    startOffsetMs: 0,
    durationMs: 5 * HOUR_MS,
  });
}

async function addQuestionsAndHands(guests) {
  const question = await askQuestion(guests[0]);
  await askQuestion(guests[1], 'Do contractors who only visit for a day need the whole induction?');
  for (const guest of guests.slice(0, 3)) {
    await sendUpvote(guest, question);
    await raiseHand(guest);
  }
  return question;
}

function addVotes(guests, poll) {
  return Promise.all(
    guests.map((guest, index) => sendVote(guest, poll, [1, 1, 0, 1, 2][index % 5])),
  );
}

test("a host's controls", async ({ openApp, server }) => {
  const { host, event } = await scheduleTraining(server);
  const guests = await joinScriptedGuests(server, event, 5);
  const page = await openLiveEvent(openApp, host, event);

  await getButton(page, 'Raised hands').click();
  await captureWithText(page, 'No hands are up', 'hands-empty');
  await closeSheet(page);
  await openDrawerTab(page, 'Q&A');
  await captureScreen(page, 'questions-empty', ALL_VIEWPORTS);
  await page.getByRole('tab', { name: 'Polls' }).click();
  await captureScreen(page, 'polls-empty', ALL_VIEWPORTS);
  await getButton(page, 'New poll').click();
  await fillPollForm(page, 'Which extinguisher?', ['Water', 'CO2', 'water']);
  await getButton(page, 'Start poll').click();
  await captureScreen(page, 'polls-new', ALL_VIEWPORTS);
  await page.getByRole('textbox', { name: 'Option 3' }).fill('Foam');
  await getButton(page, 'Start poll').click();
  await addVotes(guests, (await guests[0].waitForEvent('polls:changed')).added[0]);
  await addQuestionsAndHands(guests);
  await page.getByText('5 votes').waitFor();
  await captureScreen(page, 'polls-live', ALL_VIEWPORTS);
  await page.getByRole('tab', { name: 'Q&A' }).click();
  await captureScreen(page, 'questions-host', ALL_VIEWPORTS);
  await getButton(page, 'Question options').last().click();
  await captureWithText(page, 'Remove question', 'questions-actions');
  await getButton(page, 'Remove question').click();
  await captureConfirmation(page, 'Remove this question?', 'remove-question');
  await getButton(page, 'Question options').last().click();
  await getButton(page, 'Mark as answered').click();
  await page.getByRole('tab', { name: 'Polls' }).click();
  await getButton(page, 'End poll').click();
  await captureConfirmation(page, 'End this poll?', 'end-poll', 'End poll');
  await captureWithText(page, 'Ended', 'polls-ended');
  await page.getByRole('button', { name: 'Delete the poll' }).click();
  await captureConfirmation(page, 'Delete this poll?', 'delete-poll');
  await closeSheet(page);

  await getButton(page, 'Reactions').click();
  await captureScreen(page, 'reactions-host', ALL_VIEWPORTS);
  await getButton(page, 'Raised hands').click();
  await getButton(page, 'Invite Mina R to speak').click();
  await getButton(page, "End Mina R's turn").waitFor();
  await captureScreen(page, 'hands-queue', ALL_VIEWPORTS);
  await getButton(page, 'Lower all').click();
  await captureConfirmation(page, 'Lower all hands?', 'lower-hands');
  await closeSheet(page);
  await pressMenuTile(page, 'Audience');
  await captureScreen(page, 'audience-sheet', ALL_VIEWPORTS);
  await closeSheet(page);
  await openDrawerTab(page, 'Q&A');
  await goOffline(page);
  await captureWithText(page, 'Connection lost', 'questions-offline', ALL_VIEWPORTS);
});

test("a guest's controls, cards and contacts", async ({ openApp, server }) => {
  const { host, event } = await scheduleTraining(server);
  const guests = await joinScriptedGuests(server, event, 5);
  const user = await server.createUser();
  for (const owner of [user, guests[0].user, guests[1].user]) {
    await owner.put('/me/card').send(CARD_FIELDS);
  }
  await addQuestionsAndHands(guests);
  await startPoll(await joinEvent(host, event));
  const page = await openLiveEvent(openApp, user, event);

  for (const guest of guests.slice(2)) await exchangeContacts(user, guest.user);
  for (const guest of guests.slice(0, 2)) await guest.user.put(`/contacts/${user.id}`);
  await getButton(page, 'Raise hand').click();
  await getButton(page, 'Reactions').click();
  await captureScreen(page, 'reactions-guest');
  await getButton(page, 'Vote').click();
  await captureScreen(page, 'polls-vote');
  await closeSheet(page);
  await getButton(page, 'View contact request').click();
  await page.getByRole('button', { name: 'Accept contact request' }).click();
  await getButton(page, 'Copy email').waitFor();
  await captureScreen(page, 'contacts-card');
  await closeSheet(page);

  await getButton(page, 'Leave').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await page.getByText('1 request').waitFor();
  await captureScreen(page, 'contacts-profile');
  await page.getByRole('button', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'Asked you' }).click();
  await captureScreen(page, 'contacts-request');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'Elena' }).waitFor();
  await captureScreen(page, 'contacts-list');
  await getButton(page, 'Back').click();
  await getButton(page, 'My card').click();
  await captureScreen(page, 'contacts-own-card');
});

test("the report and the event's recording", async ({ openApp, server }) => {
  const { host, event } = await scheduleTraining(server);
  const page = await openApp(host, { path: `/event/${event.id}` });
  await page.getByRole('button', { name: 'Attendance report' }).click();
  await page.getByText('Nobody has attended yet').waitFor();
  await captureScreen(page, 'event-report-empty');
  await getButton(page, 'Back').click();

  const trainer = await joinEvent(host, event);
  const guests = [];
  for (const guestCount of [7, 4, 2]) {
    guests.push(...(await joinScriptedGuests(server, event, guestCount)));
    server.clock.advance(40 * MINUTE_MS);
  }
  await addVotes(guests, await startPoll(trainer));
  const question = await addQuestionsAndHands(guests);
  await sendEvent(trainer, 'question:answer', { questionId: question.id, isAnswered: true });
  await recordSession(trainer, (recording) => advanceRecording(server, recording));
  for (const guest of guests) await guest.leave();
  server.clock.advance(HOUR_MS);
  for (const guest of guests.slice(2)) await joinEvent(guest.user, event);
  await server.advanceTime(2 * HOUR_MS);

  await page.getByRole('button', { name: 'Share with attendees' }).waitFor();
  await captureScreen(page, 'event-recording');
  await page.getByRole('button', { name: 'Share with attendees' }).click();
  await captureConfirmation(page, /^Share with \d+ attendees/, 'share-with-attendees');
  await page.getByRole('button', { name: 'Attendance report' }).click();
  await page.getByRole('img', { name: /^Attendance from/ }).waitFor();
  await captureScreen(page, 'event-report');
  await getButton(page, 'Show more people').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-report-people');
});
