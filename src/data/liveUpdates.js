import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToAccessToken } from './accessToken.js';
import { getIsOffline, setIsOffline } from './connectivity.js';
import { clearQueryCache, invalidateAllQueries, invalidateResources } from './queryClient.js';
import {
  connectSocket,
  disconnectSocket,
  isSocketConnected,
  resetSocketConnection,
  subscribeToEvent,
} from './socketClient.js';

const OFFLINE_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Keeps the socket connected while a user is signed in, and the query cache current. Returns the
 * function that stops it.
 */
export function startLiveUpdates() {
  // NetInfo's default reachability check requests a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const retryTimer = setInterval(retryFailedRequests, OFFLINE_RETRY_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(retryTimer),
    () => appStateSubscription.remove(),
    onlineManager.subscribe(handleNetworkChange),
    subscribeToAccessToken(handleAccessTokenChange),
    subscribeToEvent(SERVER_EVENTS.resourcesChanged, ({ resources }) =>
      invalidateResources(resources),
    ),
    // Any change made while the socket was disconnected was missed.
    subscribeToEvent('connect', invalidateAllQueries),
    disconnectSocket,
  ];
  onlineManager.setEventListener(subscribeToNetwork);
  attemptConnection();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/** Reconnects and refetches the focused screen's queries now. */
export async function retryConnection() {
  attemptConnection();
  await invalidateAllQueries();
}

/** A request can time out while the socket stays connected, and then no reconnect refetches it. */
function retryFailedRequests() {
  if (getIsOffline() && isSocketConnected()) invalidateAllQueries();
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
  if (hasNetwork) {
    retryConnection();
  } else {
    setIsOffline(true);
    resetSocketConnection();
  }
}
