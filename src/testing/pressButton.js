import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button whose accessible name matches `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
