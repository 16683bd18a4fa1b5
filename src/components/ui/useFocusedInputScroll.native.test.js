import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll.js';

const VIEWPORT = { top: 100, bottom: 400 };

/** Opens the keyboard for an input at `inputBounds`, and returns the ScrollView's `scrollTo` mock. */
async function openKeyboard(inputBounds, { isDescendant = true } = {}) {
  const scrollTo = jest.fn();
  const { result } = await renderHook(useFocusedInputScroll);
  const scrollViewRef = result.current;
  scrollViewRef.current = {
    scrollTop: 50,
    scrollTo,
    contains: () => isDescendant,
    getBoundingClientRect: () => VIEWPORT,
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputBounds });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a covered input and its error into view', async () => {
  expect(await openKeyboard({ top: 450, bottom: 550 })).toHaveBeenCalledWith({ y: 232 });
});

test('keeps the top of an input that is taller than the viewport visible', async () => {
  expect(await openKeyboard({ top: 300, bottom: 700 })).toHaveBeenCalledWith({ y: 250 });
});

test('does not scroll for a visible input', async () => {
  expect(await openKeyboard({ top: 200, bottom: 250 })).not.toHaveBeenCalled();
});

test('does not scroll for an input outside the ScrollView', async () => {
  const scrollTo = await openKeyboard({ top: 450, bottom: 550 }, { isDescendant: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
