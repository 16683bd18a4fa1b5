import NetInfo from '@react-native-community/netinfo';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToAccessToken } from './accessToken.js';
import { setIsOffline } from './connectivity.js';
import { clearQueryCache, invalidateResources, queryClient } from './queryClient.js';
import { connectSocket, disconnectSocket, subscribeToEvent } from './socketClient.js';

/**
 * Keeps the socket connected while a user is signed in, and the query cache current. Returns the
 * function that stops it.
 */
export function startLiveUpdates() {
  // NetInfo's default reachability check requests a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const stopFunctions = [
    () => appStateSubscription.remove(),
    onlineManager.subscribe(handleNetworkChange),
    subscribeToAccessToken(handleAccessTokenChange),
    subscribeToEvent(SERVER_EVENTS.resourcesChanged, ({ resources }) =>
      invalidateResources(resources),
    ),
    // Any change made while the socket was disconnected was missed.
    subscribeToEvent('connect', () => queryClient.invalidateQueries()),
    disconnectSocket,
  ];
  onlineManager.setEventListener(subscribeToNetwork);
  attemptConnection();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/** Reconnects and refetches the focused screen's queries now. */
export async function retryConnection() {
  attemptConnection();
  await queryClient.invalidateQueries();
}

async function attemptConnection() {
  try {
    await connectSocket();
  } catch {
    // The socket keeps retrying while a user is signed in, and `useIsOffline` reports the failure.
  }
}

function handleAccessTokenChange(token) {
  disconnectSocket();
  if (token) attemptConnection();
  else clearQueryCache();
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  if (appState === 'active') attemptConnection();
}

function subscribeToNetwork(setOnline) {
  return NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
}

function handleNetworkChange(hasNetwork) {
  if (hasNetwork) retryConnection();
  else setIsOffline(true);
}
