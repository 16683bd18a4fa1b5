import { Image } from 'expo-image';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AppProviders } from './AppProviders.js';
import { useStartup } from './components/startup/useStartup.js';
import { ErrorBoundary } from './components/ui/ErrorBoundary.js';
import { liveConnection } from './components/world/liveWorld.js';
import { subscribeToSignOut } from './data/accessToken.js';
import { subscribeToDraftRemoval } from './data/drafts.js';
import { clearQueryCache } from './data/queryClient.js';
import { startLinkCapture } from './routes/deepLinks.js';
import { RootNavigator } from './routes/RootNavigator.js';

preventAutoHideAsync();

/** Discards the state that caused a render error, which would otherwise cause it again. */
function resetState() {
  liveConnection.resetSession();
  clearQueryCache();
}

export function App({ services }) {
  const isReady = useStartup(services.apiUrl);

  useEffect(startLinkCapture, []);
  useEffect(() => subscribeToDraftRemoval(services.uploadFiles.deleteAllDraftFiles), [services]);
  useEffect(
    () =>
      subscribeToSignOut(() => {
        services.files.clearCache();
        // expo-image keeps its own copies of private thumbnails and slides.
        Image.clearDiskCache();
        Image.clearMemoryCache();
        services.localNotifications.removeAll();
      }),
    [services],
  );

  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <ErrorBoundary onReset={resetState}>{isReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
