import { screen } from '@testing-library/react-native';
import { buildUser } from '../../testing/buildUser.js';
import { NETWORK_FAILURE, mockApi } from '../../testing/mockApi.js';
import { pressButton } from '../../testing/pressButton.js';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { Button } from '../ui/Button.js';
import { UpgradeCard } from './UpgradeCard.js';
import { useTierGate } from './useTierGate.js';

function GatedButton({ action }) {
  const { runIfPaid, upgradeSheet } = useTierGate('Hosting a session');
  return (
    <>
      <Button label="Start" onPress={() => runIfPaid(action)} />
      {upgradeSheet}
    </>
  );
}

test('the gate runs the action for a plus user', async () => {
  const action = jest.fn();
  await renderWithProviders(<GatedButton action={action} />, { user: buildUser({ tier: 'plus' }) });

  await pressButton('Start');

  expect(action).toHaveBeenCalledTimes(1);
});

test('the gate shows a free user the prompt without a server call', async () => {
  const action = jest.fn();
  const requests = mockApi({});
  await renderWithProviders(<GatedButton action={action} />);

  await pressButton('Start');

  expect(await screen.findByText('Hosting a session needs Plus or Enterprise.')).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
  expect(requests).toEqual([]);
});

test("the card's only server call is the upgrade request", async () => {
  const requests = mockApi({ 'POST /upgrade-requests': {} });
  await renderWithProviders(<UpgradeCard />);

  await pressButton('Request an upgrade');

  expect(await screen.findByText(/Request sent/)).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).toEqual(['POST /upgrade-requests']);
});

test('the card shows a failed request and keeps its button', async () => {
  mockApi({ 'POST /upgrade-requests': NETWORK_FAILURE });
  await renderWithProviders(<UpgradeCard />);

  await pressButton('Request an upgrade');

  expect(await screen.findByText(/can't reach Rotunda/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request an upgrade' })).toBeEnabled();
});
