import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { Button } from '../ui/Button.js';
import { liveConnection } from './liveWorld.js';
import { useJoinSession } from './useJoinSession.js';

function JoinButton() {
  const { joinSession } = useJoinSession();

  function handlePress() {
    joinSession('/sessions/session-1/join', {}, { replace: true });
  }

  return <Button label="Join" onPress={handlePress} />;
}

async function startJoin() {
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(liveConnection, 'joinSession').mockReturnValue(promise);
  const { navigation } = await renderWithProviders(<JoinButton />, { routeNames: ['World'] });
  await fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  return { navigation, completeJoin: () => act(async () => resolve()) };
}

function listRouteNames(navigation) {
  return navigation.getRootState().routes.map(({ name }) => name);
}

test('replaces the calling screen with World view', async () => {
  const { navigation, completeJoin } = await startJoin();

  await completeJoin();

  expect(listRouteNames(navigation)).toEqual(['Tabs', 'World']);
});

test('keeps the tabs when the user leaves the calling screen during the join', async () => {
  const { navigation, completeJoin } = await startJoin();

  await act(async () => navigation.goBack());
  await completeJoin();

  expect(listRouteNames(navigation)).toEqual(['Tabs', 'World']);
});
