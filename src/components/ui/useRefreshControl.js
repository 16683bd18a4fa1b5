import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../global/theme.js';

/** Returns a RefreshControl that spins only for the user's own pull, or undefined without `onRefresh`. */
export function useRefreshControl(onRefresh, tintColor = colors.action) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={tintColor}
      colors={[colors.action]}
    />
  );
}
