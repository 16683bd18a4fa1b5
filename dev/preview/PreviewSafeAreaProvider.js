import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const queryParameters = new URLSearchParams(window.location.search);
const insets = {
  top: Number(queryParameters.get('insetTop')),
  bottom: Number(queryParameters.get('insetBottom')),
  left: Number(queryParameters.get('insetSides')),
  right: Number(queryParameters.get('insetSides')),
};

/** Takes its insets from the query parameters `insetTop`, `insetBottom` and `insetSides`. */
export function PreviewSafeAreaProvider({ children }) {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
