import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { liveWorld } from '../components/world/liveWorld.js';
import { ApiError, createUnreachableError } from '../data/apiError.js';
import { restorePreferences, updatePreferences } from '../data/preferences.js';
import { emitEvent, requestEvent } from '../data/socketClient.js';
import { joinMockSession } from '../testing/joinMockSession.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import {
  TEST_VIEWPORT,
  advanceWorld,
  buildLayout,
  buildParticipant,
  buildPose,
  buildPositionFrame,
} from '../testing/worldFixtures.js';
import { WorldScreen } from './WorldScreen.js';

jest.mock('../data/socketClient.js');

const POSES = [{}, { z: 3 }, { z: 25 }];
const MESSAGE = {
  id: 'message-1',
  senderId: 'user-1',
  senderName: 'Person 1',
  text: 'Hello',
  sentAt: '2027-01-09T14:02:00Z',
};

beforeEach(() => updatePreferences({ hasSeenControlsGuide: true }));

async function renderWorldScreen(snapshotOverrides) {
  const receiveEvent = await joinMockSession({ poses: POSES, ...snapshotOverrides });
  const onCommit = jest.fn();
  const createPendingPromise = () => new Promise(() => {});
  const files = { downloadFile: createPendingPromise, readBundledFile: createPendingPromise };
  const { navigation } = await renderWithProviders(
    <Profiler id="world" onRender={onCommit}>
      <WorldScreen />
    </Profiler>,
    { services: { files } },
  );
  return { receiveEvent, navigation, onCommit };
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

async function typeMessage(text) {
  await pressButton('Chat');
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
}

test('commits nothing while avatars move', async () => {
  const { receiveEvent, onCommit } = await renderWorldScreen();
  liveWorld.cameraRig.setViewport(TEST_VIEWPORT);
  for (const tag of screen.getAllByTestId('name-tag', { includeHiddenElements: true })) {
    await act(async () =>
      tag.props.onLayout({ nativeEvent: { layout: { width: 60, height: 20 } } }),
    );
  }
  onCommit.mockClear();

  await receiveEvent('positions', buildPositionFrame(POSES, [{}, { z: 25 }, { z: 8 }]));
  liveWorld.movement.walkTo({ x: 0, z: 2 });
  await act(async () => advanceWorld(liveWorld, 1));

  expect(liveWorld.poses.getPose(2).z).toBeCloseTo(8);
  expect(onCommit).not.toHaveBeenCalled();
});

test('explains the controls on the first visit only', async () => {
  await updatePreferences({ hasSeenControlsGuide: false });
  await renderWorldScreen();
  expect(screen.getByText('Getting around')).toBeOnTheScreen();

  await pressButton('Got it');
  await screen.unmount();
  await restorePreferences();
  await renderWorldScreen();

  expect(screen.queryByText('Getting around')).toBeNull();
});

test('leaves the session when the screen closes', async () => {
  const { navigation } = await renderWorldScreen();

  await act(async () => navigation.goBack());

  expect(emitEvent).toHaveBeenCalledWith('session:leave', {});
});

test('returns to the tabs and explains a kick', async () => {
  const { receiveEvent, navigation } = await renderWorldScreen();

  await receiveEvent('session:closed', { reason: 'kicked' });

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
  expect(screen.getByText('The host removed you from this session.')).toBeOnTheScreen();
});

test('shows why the server refused a seat', async () => {
  await renderWorldScreen({ layout: buildLayout({ seats: [buildPose({ id: 'seat-1', z: 1 })] }) });
  requestEvent.mockRejectedValue(
    new ApiError({ code: 'conflict', message: 'That seat is taken.' }),
  );

  await pressButton('Menu');
  await pressButton('Take a seat');
  await act(async () => advanceWorld(liveWorld, 1));

  expect(screen.getByText('That seat is taken.')).toBeOnTheScreen();
});

test('does not ask again while the user stays in a portal that they declined', async () => {
  const portal = buildPose({
    id: 'portal-1',
    label: 'Education Plaza',
    radius: 1,
    targetLocationId: 'location-2',
  });
  await renderWorldScreen({ layout: buildLayout({ portals: [portal] }) });
  await act(async () => advanceWorld(liveWorld, 0.1));

  await pressButton('Stay here');
  await act(async () => advanceWorld(liveWorld, 0.1));

  expect(screen.queryByText('Go to Education Plaza?')).toBeNull();
  expect(requestEvent).not.toHaveBeenCalled();
});

describe('chat', () => {
  test('counts messages from others as unread', async () => {
    const { receiveEvent } = await renderWorldScreen();

    await receiveEvent('chat:message', MESSAGE);
    await receiveEvent('chat:message', { ...MESSAGE, id: 'message-2', senderId: 'user-0' });

    expect(within(screen.getByRole('button', { name: 'Chat' })).getByText('1')).toBeOnTheScreen();
  });

  test('keeps the text of a message that failed to send', async () => {
    await renderWorldScreen();
    requestEvent.mockRejectedValue(createUnreachableError());
    await typeMessage('Hello');

    await pressButton('Send');

    expect(screen.getByText(/can't reach Rotunda/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('does not send a message of 501 characters', async () => {
    await renderWorldScreen();
    await typeMessage('a'.repeat(501));

    await fireEvent(screen.getByLabelText('Message'), 'submitEditing');

    expect(screen.getByText('A message can be at most 500 characters.')).toBeOnTheScreen();
    expect(requestEvent).not.toHaveBeenCalled();
  });

  test('stays in the session while it asks about an unsent message', async () => {
    const { navigation } = await renderWorldScreen();
    await typeMessage('Hello');

    await act(async () => navigation.goBack());

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(emitEvent).not.toHaveBeenCalledWith('session:leave', {});
  });
});

describe('people', () => {
  test('lists the user first, then whoever is speaking', async () => {
    await renderWorldScreen();
    await act(async () => liveWorld.applyEvent('voice:speaking', { speakingIndexes: [2] }));

    await pressButton('People');

    const labels = screen.getAllByText(/^Person \d/).map((text) => text.props.children);
    expect(labels).toEqual(['Person 0 (you)', 'Person 2', 'Person 1']);
  });

  test('closes the card of a participant who leaves', async () => {
    const { receiveEvent } = await renderWorldScreen();
    await pressButton('People');
    await pressButton('Person 1');
    expect(screen.getByText('Walk over')).toBeOnTheScreen();

    await receiveEvent('participants', { updated: [], removedIndexes: [1] });

    expect(screen.queryByText('Walk over')).toBeNull();
  });

  test('titles the menu "Host controls" for a host', async () => {
    await renderWorldScreen({ participants: [buildParticipant(0, { role: 'host' })] });

    await pressButton('Menu');

    expect(screen.getByText('Host controls')).toBeOnTheScreen();
  });
});
