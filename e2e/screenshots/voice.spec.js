import { createSession, joinSession } from '../../server/test/support/testSessions.js';
import { connectVoicePeer } from '../../server/test/support/testVoicePeer.js';
import { getButton, openTab } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { joinOwnSession } from '../support/sessionActions.js';
import { WITH_VOICE, unmuteMicrophone } from '../support/voiceActions.js';
import { getOwnPose, getPoseInFront, joinPlaza, openMenu } from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureScreen } from './captureScreen.js';

function getAppOptions(voice) {
  return { ...WITH_VOICE, query: { voice } };
}

test('voice as a host', async ({ openApp, server }) => {
  const host = await server.createUser({ tier: 'plus' });
  const session = await createSession(host);
  const page = await openApp(host, getAppOptions('webrtc'));
  await joinOwnSession(page);
  const guest = await joinSession(await server.createUser({ displayName: 'Mina R' }), session);
  await guest.moveTo(getPoseInFront(await getOwnPose(page), 5));
  await guest.request('mute', { muted: false });
  (await connectVoicePeer(guest)).startTalking('speech');
  await unmuteMicrophone(page);
  await captureScreen(page, 'voice-speaker');
  await getButton(page, 'Mute').click();
  await captureScreen(page, 'voice-speaker-muted', ALL_VIEWPORTS);

  const menu = await openMenu(page);
  await captureScreen(page, 'voice-host-menu');
  await getButton(menu, 'Lock mics').click();
  await captureScreen(page, 'voice-lock-question');
  await getButton(page, 'Cancel').click();
  await menu.getByRole('button', { name: /^Mina R/ }).click();
  await captureScreen(page, 'voice-participant-actions');
});

test('voice with the microphone denied', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    ...getAppOptions('webrtc'),
    permissions: [],
  });
  await joinPlaza(page);
  await captureScreen(page, 'voice-denied');
  await getButton(page, 'Leave').click();
  await openTab(page, 'Profile');
  await captureScreen(page, 'voice-denied-profile');
});

test('voice without the native modules', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), getAppOptions('unsupported'));
  await joinPlaza(page);
  await captureScreen(page, 'voice-unsupported');
});
