import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../global/theme.js';

/** Returns the distances from the bottom of the screen to the edges of the floating tab bar. */
export function useTabBarBounds() {
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.medium) + spacing.tiny;
  return { bottom, top: bottom + sizes.tabBarHeight };
}
