import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary.js';
import { Text } from './Text.js';

afterEach(() => jest.restoreAllMocks());

test('remounts its children after onReset has removed the cause of the error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let user = null;
  const UserName = () => <Text>{user.displayName}</Text>;
  function restoreUser() {
    user = { displayName: 'Ana K' };
  }
  await render(
    <ErrorBoundary onReset={restoreUser}>
      <UserName />
    </ErrorBoundary>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Ana K')).toBeOnTheScreen();
});
