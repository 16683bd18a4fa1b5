import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { createObservableValue } from './observableValue.js';
import { STORAGE_KEYS } from './storageKeys.js';

const accessToken = createObservableValue(null);

export const getAccessToken = accessToken.getValue;
export const subscribeToAccessToken = accessToken.subscribe;

export async function restoreAccessToken() {
  accessToken.setValue(await AsyncStorage.getItem(STORAGE_KEYS.accessToken));
}

export async function saveAccessToken(token) {
  await AsyncStorage.setItem(STORAGE_KEYS.accessToken, token);
  accessToken.setValue(token);
}

/** Signs out on this device: the socket closes, and the query cache and the live world reset. */
export async function clearAccessToken() {
  accessToken.setValue(null);
  await AsyncStorage.removeItem(STORAGE_KEYS.accessToken);
}

/** Calls `listener` on every sign-out, whatever its cause. Returns the unsubscribe function. */
export function subscribeToSignOut(listener) {
  return accessToken.subscribe((token) => {
    if (token === null) listener();
  });
}

export function useIsSignedIn() {
  return useSyncExternalStore(accessToken.subscribe, accessToken.getValue) !== null;
}
