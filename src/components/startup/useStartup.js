import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreAccessToken } from '../../data/accessToken.js';
import { setApiUrl } from '../../data/apiClient.js';
import { startLiveUpdates } from '../../data/liveUpdates.js';
import { restorePreferences } from '../../data/preferences.js';
import { restoreQueryCache, startQueryPersistence } from '../../data/queryClient.js';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...MaterialCommunityIcons.font,
};

/**
 * Loads the fonts, the access token, the preferences and the persisted queries, then starts the data
 * layer and hides the splash screen. Returns whether the app can render.
 */
export function useStartup(apiUrl) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    async function loadResources() {
      setApiUrl(apiUrl);
      // The app also works with system fonts, signed out or with an empty cache.
      await Promise.allSettled([
        loadFonts(FONT_FILES),
        restoreAccessToken(),
        restorePreferences(),
        restoreQueryCache(),
      ]);
      setIsReady(true);
    }
    loadResources();
  }, [apiUrl]);

  useEffect(() => {
    if (!isReady) return undefined;
    hideSplashScreen();
    const stopQueryPersistence = startQueryPersistence();
    const stopLiveUpdates = startLiveUpdates();
    return () => {
      stopLiveUpdates();
      stopQueryPersistence();
    };
  }, [isReady]);

  return isReady;
}
