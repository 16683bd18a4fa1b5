import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { mockApi } from '../testing/mockApi.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import { invalidateResources } from './queryClient.js';
import { useApiQuery } from './useApiQuery.js';

function SessionTitle() {
  const { data } = useApiQuery({ queryKey: ['sessions', 'first'], path: '/sessions/first' });
  return <Text>{data?.title}</Text>;
}

async function renderThenRenameSession() {
  mockApi({ 'GET /sessions/first': { title: 'Old title' } });
  const { navigation } = await renderWithProviders(<SessionTitle />, { routeNames: ['World'] });
  await screen.findByText('Old title');
  return { navigation, requests: mockApi({ 'GET /sessions/first': { title: 'New title' } }) };
}

test('refetches when its resource changes', async () => {
  await renderThenRenameSession();

  await act(() => invalidateResources(['sessions']));

  expect(await screen.findByText('New title')).toBeOnTheScreen();
});

test('ignores a change of another resource', async () => {
  const { requests } = await renderThenRenameSession();

  await act(() => invalidateResources(['events']));

  expect(requests).toEqual([]);
});

test('defers the refetch of a covered screen until it is focused again', async () => {
  const { navigation, requests } = await renderThenRenameSession();
  await act(() => navigation.navigate('World'));

  await act(() => invalidateResources(['sessions']));
  expect(requests).toEqual([]);

  await act(() => navigation.goBack());
  expect(await screen.findByText('New title')).toBeOnTheScreen();
});

test('repeats a request that was in flight when its resource changed', async () => {
  const firstResponse = Promise.withResolvers();
  mockApi({ 'GET /sessions/first': () => firstResponse.promise });
  await renderWithProviders(<SessionTitle />);
  mockApi({ 'GET /sessions/first': { title: 'New title' } });

  invalidateResources(['sessions']);
  firstResponse.resolve({ title: 'Old title' });

  expect(await screen.findByText('New title')).toBeOnTheScreen();
});
