import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { requestEvent } from '../../data/socketClient.js';
import { createTestVoice, createTestVoiceEngine } from '../../testing/createTestVoice.js';
import { joinMockSession } from '../../testing/joinMockSession.js';
import { pressButton } from '../../testing/pressButton.js';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { buildParticipant } from '../../testing/worldFixtures.js';
import { RoleActions } from '../roles/RoleActions.js';
import { AudienceNotice } from './AudienceNotice.js';
import { HostMicrophoneActions } from './HostMicrophoneActions.js';
import { MuteButton } from './MuteButton.js';
import { VoiceBanner } from './VoiceBanner.js';
import { VoiceController } from './VoiceController.js';

jest.mock('../../data/socketClient.js');

const DENIED_MESSAGE = 'Microphone is off. You can still listen.';

async function renderVoice({ permission = 'granted', ownParticipant, ...overrides } = {}) {
  const engine = createTestVoiceEngine();
  const voice = createTestVoice({
    getMicrophonePermission: jest.fn(async () => permission),
    requestMicrophonePermission: jest.fn(async () => 'denied'),
    loadEngine: async () => engine,
    ...overrides,
  });
  const otherParticipant = buildParticipant(1, { role: 'participant' });
  const receiveEvent = await joinMockSession({
    participants: [buildParticipant(0, ownParticipant), otherParticipant],
  });
  AppState.addEventListener.mockClear();
  await renderWithProviders(
    <>
      <VoiceController />
      <VoiceBanner />
      <AudienceNotice />
      <MuteButton />
      <HostMicrophoneActions />
      <RoleActions participant={otherParticipant} />
    </>,
    { services: { voice } },
  );
  return { voice, engine, receiveEvent };
}

test('asks for the microphone at the first join', async () => {
  const { voice } = await renderVoice({ permission: 'undetermined' });

  expect(voice.requestMicrophonePermission).toHaveBeenCalledTimes(1);
});

test('opens Settings from the banner when the microphone is denied', async () => {
  const { voice } = await renderVoice({ permission: 'denied' });

  await pressButton('Settings');

  expect(voice.openSettings).toHaveBeenCalled();
});

test('removes the banner when the user returns with the microphone allowed', async () => {
  const { voice } = await renderVoice({ permission: 'denied' });
  await screen.findByText(DENIED_MESSAGE);

  voice.getMicrophonePermission.mockResolvedValue('granted');
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

test('says that voice is unavailable in a build without the native modules', async () => {
  await renderVoice({ isSupported: () => false });

  expect(screen.getByText("Voice isn't available in this version of the app.")).toBeOnTheScreen();
});

test('says that voice is reconnecting after the connection closes', async () => {
  const { receiveEvent } = await renderVoice();

  await receiveEvent('voice:closed', {});

  expect(screen.getByText('Voice is unavailable. Reconnecting…')).toBeOnTheScreen();
});

test('explains a microphone that fails to open', async () => {
  const { engine } = await renderVoice();
  engine.openMicrophone.mockRejectedValue(new Error('NotReadableError'));

  await pressButton('Unmute');

  expect(await screen.findByText(/Your microphone didn't start/)).toBeOnTheScreen();
});

test('does not open the microphone while microphones are locked', async () => {
  const { engine, receiveEvent } = await renderVoice();
  await receiveEvent('voice:lock', { areMicrophonesLocked: true });

  await pressButton('Unmute');

  expect(await screen.findByText('The host has locked microphones.')).toBeOnTheScreen();
  expect(engine.openMicrophone).not.toHaveBeenCalled();
});

test.each([
  ['Everyone can hear you', { role: 'speaker', muted: false }],
  ['Everyone can hear you when you unmute', { role: 'host' }],
  ['Only this table can hear you', { role: 'host', tableRegionId: 'table1' }],
])('shows "%s" for %j', async (notice, ownParticipant) => {
  await renderVoice({ ownParticipant });

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('mutes everyone after the host confirms', async () => {
  await renderVoice({ ownParticipant: { role: 'host' } });

  await pressButton('Mute all');
  await pressButton('Mute everyone');

  await screen.findByText('Everyone else is muted.');
  expect(requestEvent).toHaveBeenLastCalledWith('voice:muteAll', {});
});

test.each([
  ['host', ['Lock mics', 'Mute all', 'Make speaker', 'Make co-host']],
  ['coHost', ['Lock mics', 'Mute all', 'Make speaker']],
  ['speaker', []],
])('offers a %s the actions %j', async (role, expectedLabels) => {
  await renderVoice({ ownParticipant: { role } });

  const labels = screen.queryAllByText(/^(Lock|Mute|Make) /).map(({ props }) => props.children);
  expect(labels).toEqual(expectedLabels);
});
