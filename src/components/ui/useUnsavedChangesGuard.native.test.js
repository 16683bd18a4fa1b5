import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { StackScreen } from './StackScreen.js';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard.js';

function EditedScreen() {
  useUnsavedChangesGuard(true);
  return <StackScreen title="Session settings" />;
}

test.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Tabs'],
])('answering "%s" after Back ends on the route %s', async (answer, expectedRouteName) => {
  const { navigation } = await renderWithProviders(<EditedScreen />);

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await fireEvent.press(await screen.findByRole('button', { name: answer }));

  expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
});
