import { useNavigation } from '@react-navigation/native';

/**
 * Returns `closeScreen()`, for use after a request. It does nothing when the user has left the
 * screen meanwhile, because `goBack` would then close another one.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
