import { useRoute } from '@react-navigation/native';
import { act, userEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { Button } from './Button.js';
import { Sheet } from './Sheet.js';
import { useConfirm } from './useConfirm.js';

function RemoveButton() {
  const confirm = useConfirm();
  const { name } = useRoute().params;
  return <Button label={`Remove ${name}`} onPress={() => confirm({ title: 'Are you sure?' })} />;
}

function renderSheet(onClose = jest.fn()) {
  return renderWithProviders(
    <Sheet visible title="People" onClose={onClose}>
      <RemoveButton />
    </Sheet>,
    { params: { name: 'Tom' }, routeNames: ['Settings'] },
  );
}

test("gives its content the screen's route", async () => {
  await renderSheet();

  expect(screen.getByRole('button', { name: 'Remove Tom' })).toBeOnTheScreen();
});

test('calls onClose when the backdrop is pressed', async () => {
  const onClose = jest.fn();
  await renderSheet(onClose);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('exposes only the top sheet to screen readers', async () => {
  await renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Remove Tom' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Are you sure?');
});

test('hides while another screen covers its own', async () => {
  const { navigation } = await renderSheet();

  await act(() => navigation.navigate('Settings'));

  expect(screen.queryByText('People')).toBeNull();
});
