import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../../global/theme.js';

/** Leaves room for the hint or error under a field. */
const BOTTOM_MARGIN = spacing.huge;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const viewport = scrollView.getBoundingClientRect();
  const { top, bottom } = input.getBoundingClientRect();
  // An input that is taller than the viewport keeps its first line visible.
  const distance = Math.min(bottom + BOTTOM_MARGIN - viewport.bottom, top - viewport.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
}

/**
 * Returns a ref for a ScrollView, which then scrolls its focused input into view when the keyboard
 * has opened. iOS does not do this for a multiline input.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
