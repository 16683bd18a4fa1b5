import { createReadyContent } from '../../server/test/support/testContent.js';
import { joinEvent } from '../../server/test/support/testEvents.js';
import {
  askQuestion,
  startLiveEvent,
  startPoll,
} from '../../server/test/support/testFacilitation.js';
import { streamContent } from '../../server/test/support/testPresenting.js';
import { startRecording } from '../../server/test/support/testRecordings.js';
import { getSuccessBody } from '../../server/test/support/testSessions.js';
import { openLiveEvent } from '../support/facilitationActions.js';
import { test } from '../support/fixtures.js';
import { openMenu } from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureScreen } from './captureScreen.js';
import { ARABIC_NAME, LONG_NAME } from './sampleText.js';

const EVENT = {
  title: 'Laboratory safety and emergency procedures for new staff',
  guestName: LONG_NAME,
};

test('World view with all the banners of a guest', async ({ openApp, server }) => {
  const { event, host, guest } = await startLiveEvent(server, EVENT);
  await streamContent(
    host,
    await createReadyContent(server, host.user, { title: '避難経路の地図', scope: 'public' }),
  );
  await startRecording(host);
  await startPoll(host);
  await askQuestion(guest);
  const user = await server.createUser();
  const page = await openLiveEvent(openApp, user, event, {
    permissions: [],
    query: { voice: 'webrtc' },
  });
  getSuccessBody(await guest.user.put(`/contacts/${user.id}`));
  await page.getByText('Wants to exchange details').waitFor();
  await captureScreen(page, 'world-banners', ALL_VIEWPORTS);
});

test('World view with all the tools of a host', async ({ openApp, server }) => {
  const { event, host, guest } = await startLiveEvent(server, EVENT);
  await joinEvent(await server.createUser({ displayName: ARABIC_NAME }), event);
  await askQuestion(guest);
  const page = await openLiveEvent(openApp, host.user, event);
  const menu = await openMenu(page);
  await captureScreen(page, 'world-host-tools', ALL_VIEWPORTS);
  await menu.getByRole('button', { name: EVENT.guestName }).click();
  await page.getByText('Remove from session').waitFor();
  await captureScreen(page, 'world-host-participant', ALL_VIEWPORTS);
});
