import { MAX_AUDIBLE_DISTANCE } from '@rotunda/protocol/voice.js';
import { createSession } from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { joinListedSession, joinOwnSession } from './support/sessionActions.js';
import {
  WITH_VOICE,
  expectSilence,
  expectTone,
  getTrackVolumes,
  unmuteMicrophone,
} from './support/voiceActions.js';
import { getOwnPose, joinPlaza, openPeople, teleportTo } from './support/worldActions.js';

/** Joins a listener and someone who sends a tone to one plaza. Returns the listener's page. */
async function listenInPlaza({ server, openApp }, listenerOptions) {
  const [page, talkerPage] = await Promise.all([
    openApp(await server.createUser(), { ...WITH_VOICE, ...listenerOptions }),
    openApp(await server.createUser(), WITH_VOICE),
  ]);
  await Promise.all([joinPlaza(page), joinPlaza(talkerPage)]);
  await unmuteMicrophone(talkerPage);
  return page;
}

/** Joins a host and a guest, Mina R, and waits until one hears the tone of the other. */
async function startConversation({ server, openApp }, { isHostTalking = false } = {}) {
  const host = await server.createUser({ tier: 'plus' });
  const guest = await server.createUser({ displayName: 'Mina R' });
  const session = await createSession(host);
  const [hostPage, guestPage] = await Promise.all(
    [host, guest].map((user) => openApp(user, WITH_VOICE)),
  );
  await joinOwnSession(hostPage);
  await joinListedSession(guestPage);
  await unmuteMicrophone(isHostTalking ? hostPage : guestPage);
  await expectTone(isHostTalking ? guestPage : hostPage);
  return { session, host, guest, hostPage, guestPage };
}

async function chooseGuestAction(hostPage, actionName) {
  const people = await openPeople(hostPage);
  await people.getByRole('button', { name: /^Mina R.*Speaking/ }).click();
  await hostPage.getByRole('button', { name: actionName }).click();
}

test('acceptance 9: with the microphone denied, a user joins a plaza muted, sees a banner and can listen', async ({
  server,
  openApp,
}) => {
  const page = await listenInPlaza({ server, openApp }, { permissions: [] });

  await expect(getButton(page, 'Unmute')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Microphone is off. You can still listen.');
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expectTone(page);
});

test('a participant whom the host mutes is no longer heard @core', async ({ server, openApp }) => {
  const { hostPage, guestPage } = await startConversation({ server, openApp });

  await chooseGuestAction(hostPage, 'Mute for everyone');

  await expect(getButton(guestPage, 'Unmute')).toBeVisible();
  await expectSilence(hostPage);
});

test('a distant participant is heard only after becoming a speaker @core', async ({
  server,
  openApp,
}) => {
  const { hostPage, guestPage } = await startConversation({ server, openApp });
  const { x, z } = await getOwnPose(hostPage);

  await teleportTo(guestPage, { x, z: z - 1.5 * MAX_AUDIBLE_DISTANCE });
  await expectSilence(hostPage);
  await chooseGuestAction(hostPage, 'Make speaker');
  await unmuteMicrophone(guestPage);

  await expectTone(hostPage);
  expect(await getTrackVolumes(hostPage)).toEqual([1, 0, 0, 0]);
  await expect(guestPage.getByText('Everyone can hear you', { exact: true })).toBeVisible();
});

test('a kicked user hears nothing, on the old connection or in another session @core', async ({
  server,
  openApp,
}) => {
  const { session, host, guest, hostPage, guestPage } = await startConversation(
    { server, openApp },
    { isHostTalking: true },
  );
  // The page keeps its connection and audio elements, so only the server can stop the audio.
  await guestPage.evaluate(() => {
    RTCPeerConnection.prototype.close = () => {};
    HTMLAudioElement.prototype.remove = () => {};
  });

  await host.post(`/sessions/${session.id}/bans`).send({ userId: guest.id });
  await expectSilence(guestPage);
  await joinPlaza(guestPage);
  await expect.poll(() => getTrackVolumes(guestPage)).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);

  await expect(await openPeople(hostPage)).toContainText('Speaking');
  await expectSilence(guestPage);
});

test('audio returns after the SFU process is killed @core', async ({ server, openApp }) => {
  const { session, hostPage } = await startConversation({ server, openApp });
  const { voice } = server.context.liveSessions.get(session.id);
  const { pid } = voice.sfuProcess;

  process.kill(pid, 'SIGKILL');
  await expect.poll(() => voice.sfuProcess.pid !== pid && voice.peers.size).toBe(2);

  await expectTone(hostPage);
});

test('audio returns after the listener reconnects', async ({ server, openApp }) => {
  const page = await listenInPlaza({ server, openApp });
  await expectTone(page);

  await goOffline(page);
  await expectSilence(page);
  await goOnline(page);

  await expectTone(page);
});
