import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders.js';
import { useStartup } from './components/startup/useStartup.js';
import { ErrorBoundary } from './components/ui/ErrorBoundary.js';
import { subscribeToSignOut } from './data/accessToken.js';
import { subscribeToDraftRemoval } from './data/drafts.js';
import { clearQueryCache } from './data/queryClient.js';
import { startLinkCapture } from './routes/deepLinks.js';
import { RootNavigator } from './routes/RootNavigator.js';
import { createStore, resetStore } from './store.js';

preventAutoHideAsync();

export function App({ services }) {
  const [store] = useState(createStore);
  const isReady = useStartup(services.apiUrl);

  useEffect(startLinkCapture, []);
  useEffect(() => subscribeToDraftRemoval(services.uploadFiles.deleteAllDraftFiles), [services]);
  useEffect(
    () =>
      subscribeToSignOut(() => {
        store.dispatch(resetStore());
        services.files.clearCache();
        services.localNotifications.removeAll();
      }),
    [services, store],
  );

  // The state that caused a render error would cause it again.
  function resetState() {
    store.dispatch(resetStore());
    clearQueryCache();
  }

  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <ErrorBoundary onReset={resetState}>{isReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
