import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAccessToken } from '../data/accessToken.js';
import { buildUser } from '../testing/buildUser.js';
import { mockApi } from '../testing/mockApi.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import { SignInScreen } from './SignInScreen.js';

let requests;

async function submitField(label, text, buttonName) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

beforeEach(async () => {
  requests = mockApi({
    'POST /auth/code': {},
    'POST /auth/verify': { token: 'token', user: buildUser() },
  });
  await renderWithProviders(<SignInScreen />, { user: null });
});

test('refuses a malformed email address without a request', async () => {
  await submitField('Email', 'ana@', 'Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(requests).toEqual([]);
});

test('refuses an incomplete code', async () => {
  await submitField('Email', 'ana@example.com', 'Email me a code');
  await submitField('Sign-in code', '1234', 'Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the 8 digits from the email.');
});

test('normalises the email address and a pasted code', async () => {
  await submitField('Email', ' Ana@Example.com ', 'Email me a code');
  await submitField('Sign-in code', ' 1234 5678 ', 'Sign in');

  await waitFor(() => expect(getAccessToken()).toBe('token'));
  expect(requests.at(-1).body).toEqual({ email: 'ana@example.com', code: '12345678' });
});

test('keeps the address when the user returns to change it', async () => {
  await submitField('Email', 'ana@example.com', 'Email me a code');

  await fireEvent.press(await screen.findByRole('button', { name: 'Change email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});
