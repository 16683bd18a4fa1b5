import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../testing/buildUser.js';
import { mockApi } from '../../testing/mockApi.js';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { ContentPickerSheet } from './ContentPickerSheet.js';

const VIDEO = {
  id: 'film',
  ownerName: 'Joy O',
  title: 'Keynote opener',
  type: 'video',
  scope: 'public',
  durationSec: 134,
};

async function renderPicker() {
  const requests = mockApi({ 'GET /content': { items: [VIDEO], nextCursor: null } });
  const onSelect = jest.fn();
  await renderWithProviders(
    <ContentPickerSheet
      visible
      title="Choose a video"
      types={['video']}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
    {
      user: buildUser({ tier: 'free' }),
    },
  );
  const card = await screen.findByRole('button', {
    name: 'Keynote opener, Video · 2:14, by Joy O',
  });
  return { requests, onSelect, card };
}

test('starts a free user on the public items of the given types', async () => {
  const { requests } = await renderPicker();

  expect(requests[0].params).toMatchObject({ source: 'public', type: 'video', state: 'ready' });
});

test('passes the pressed item to onSelect', async () => {
  const { card, onSelect } = await renderPicker();

  await userEvent.press(card);

  expect(onSelect).toHaveBeenCalledWith(VIDEO);
});
