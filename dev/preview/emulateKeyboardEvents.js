import { Keyboard, TextInput } from 'react-native';

/** react-native-web sends no keyboard events. `window.setKeyboardVisible(isVisible)` sends them. */
export function emulateKeyboardEvents() {
  TextInput.State.currentlyFocusedInput = () => document.activeElement;
  const events = new EventTarget();
  Keyboard.addListener = (eventName, listener) => {
    events.addEventListener(eventName, listener);
    return { remove: () => events.removeEventListener(eventName, listener) };
  };
  window.setKeyboardVisible = (isVisible) => {
    Keyboard.isVisible = () => isVisible;
    events.dispatchEvent(new Event(isVisible ? 'keyboardDidShow' : 'keyboardDidHide'));
  };
}
