import { fireEvent, screen } from '@testing-library/react-native';
import { usePagedQuery } from '../../data/usePagedQuery.js';
import { mockApi, NETWORK_FAILURE } from '../../testing/mockApi.js';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { ListRow } from './ListRow.js';
import { PagedList } from './PagedList.js';
import { Text } from './Text.js';

const FIRST_PAGE = { items: [{ id: 'Meetup' }], nextCursor: 'second' };
const LAST_PAGE = { items: [{ id: 'Concert' }], nextCursor: null };

function EventList() {
  const query = usePagedQuery({ queryKey: ['events'], path: '/events' });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ListRow title={item.id} />}
      empty={<Text>No events</Text>}
    />
  );
}

test('appends the next page when the end of the list is visible', async () => {
  mockApi({ 'GET /events': ({ params }) => (params.cursor === 'second' ? LAST_PAGE : FIRST_PAGE) });

  await renderWithProviders(<EventList />);

  expect(await screen.findByText('Concert')).toBeOnTheScreen();
  expect(screen.getByText('Meetup')).toBeOnTheScreen();
});

test('shows the empty state when there are no items', async () => {
  mockApi({ 'GET /events': { items: [], nextCursor: null } });

  await renderWithProviders(<EventList />);

  expect(await screen.findByText('No events')).toBeOnTheScreen();
});

test('retries from the offline state', async () => {
  mockApi({ 'GET /events': NETWORK_FAILURE });
  await renderWithProviders(<EventList />);
  await screen.findByText('This needs a connection');
  mockApi({ 'GET /events': LAST_PAGE });

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Concert')).toBeOnTheScreen();
});
