import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../testing/buildUser.js';
import { mockApi } from '../testing/mockApi.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import { MembersScreen } from './MembersScreen.js';

const ADMIN = buildUser({ isOrgAdmin: true, organisation: { name: 'Harbour Arts', plan: 'plus' } });
const MEMBER = buildUser({ id: 'ben', displayName: 'Ben Ode', email: 'ben@example.com' });

/** Opens the member's sheet. `getResponse(changes, member)` answers a change. */
async function openMemberSheet(getResponse) {
  const member = { ...MEMBER };
  mockApi({
    'GET /organisation/members': () => ({ items: [ADMIN, { ...member }], nextCursor: null }),
    'PATCH /organisation/members/ben': ({ body }) => getResponse(body, member),
  });
  await renderWithProviders(<MembersScreen />, { user: ADMIN });
  await userEvent.press(await screen.findByText('Ben Ode'));
}

test('shows a saved tier as selected', async () => {
  await openMemberSheet((changes, member) => Object.assign(member, changes));

  await userEvent.press(await screen.findByRole('radio', { name: /Plus/ }));

  expect(await screen.findByRole('radio', { name: /Plus/, checked: true })).toBeOnTheScreen();
});

test("shows the server's refusal and keeps the previous tier", async () => {
  await openMemberSheet(() => ({ error: 'forbidden', message: 'Only admins can do that.' }));

  await userEvent.press(await screen.findByRole('radio', { name: /Plus/ }));

  expect(await screen.findByText('Only admins can do that.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Free/ })).toBeChecked();
});

test('asks before it grants the admin role', async () => {
  const getResponse = jest.fn();
  await openMemberSheet(getResponse);

  await userEvent.press(await screen.findByRole('switch', { name: 'Admin' }));

  expect(await screen.findByText('Make Ben Ode an admin?')).toBeOnTheScreen();
  expect(getResponse).not.toHaveBeenCalled();
});
