import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../testing/buildUser.js';
import { NETWORK_FAILURE, mockApi } from '../testing/mockApi.js';
import { pressButton } from '../testing/pressButton.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import { InviteMembersScreen } from './InviteMembersScreen.js';

const ADMIN = buildUser({ isOrgAdmin: true, organisation: { name: 'Harbour Arts', plan: 'plus' } });

function getEmailsField() {
  return screen.getByLabelText('Email addresses');
}

async function renderWithText(text) {
  await renderWithProviders(<InviteMembersScreen />, { user: ADMIN });
  await fireEvent.changeText(getEmailsField(), text);
}

test('previews the addresses in pasted text', async () => {
  await renderWithText('Name\tEmail\nCy\tCy@example.com\nCy again\tcy@example.com');

  expect(screen.getByText('1 address found · 1 repeat left out')).toBeOnTheScreen();
});

test('does not flag the address that is being typed', async () => {
  await renderWithText('');

  await userEvent.type(getEmailsField(), 'cy@ex', { skipBlur: true });

  expect(screen.queryByText(/incomplete/)).toBeNull();
});

test('offers no tier above the plan', async () => {
  await renderWithText('');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('sends nothing while an address is incomplete', async () => {
  const requests = mockApi({});
  await renderWithText('cy@example.com di@example');

  await pressButton('Send invitations');

  expect(screen.getByText(/"di@example" isn't a complete/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('removes an incomplete address on request', async () => {
  await renderWithText('cy@example.com di@example');

  await pressButton('Leave it out');

  expect(getEmailsField()).toHaveDisplayValue('cy@example.com');
});

test('keeps the addresses when sending fails', async () => {
  mockApi({ 'POST /organisation/invitations': NETWORK_FAILURE });
  await renderWithText('cy@example.com');

  await pressButton('Send invitations');

  expect(await screen.findByText(/can't reach Rotunda/)).toBeOnTheScreen();
  expect(getEmailsField()).toHaveDisplayValue('cy@example.com');
});
