import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };

function getPhoneInsets({ width, height }) {
  if (width > height) return LANDSCAPE_INSETS;
  return height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;
}

function PhoneSafeAreaProvider({ children }) {
  const insets = getPhoneInsets(useWindowDimensions());
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

/** With the query parameter `safeArea=phone`, reports the insets of a phone of the window's size. */
export const PreviewSafeAreaProvider =
  new URLSearchParams(window.location.search).get('safeArea') === 'phone'
    ? PhoneSafeAreaProvider
    : SafeAreaProvider;
