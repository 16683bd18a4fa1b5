import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from './storageKeys.js';

// A draft is unsent work, stored as JSON per user. It survives a 401, and `signOut` removes it.

const removalListeners = new Set();

function getDraftKey(userId, name) {
  return `${STORAGE_KEYS.draftPrefix}.${userId}.${name}`;
}

/** Resolves to the saved value, or null. */
export async function loadDraft(userId, name) {
  return JSON.parse(await AsyncStorage.getItem(getDraftKey(userId, name)));
}

export async function saveDraft(userId, name, value) {
  await AsyncStorage.setItem(getDraftKey(userId, name), JSON.stringify(value));
}

export async function removeDraft(userId, name) {
  await AsyncStorage.removeItem(getDraftKey(userId, name));
}

export async function removeAllDrafts(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getDraftKey(userId, ''))));
  await Promise.all([...removalListeners].map((listener) => listener(userId)));
}

/** Calls `listener(userId)` when all of a user's drafts are removed. Returns the unsubscribe function. */
export function subscribeToDraftRemoval(listener) {
  removalListeners.add(listener);
  return () => {
    removalListeners.delete(listener);
  };
}
