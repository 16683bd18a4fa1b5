import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { createObservableValue } from './observableValue.js';
import { STORAGE_KEYS } from './storageKeys.js';

/**
 * Settings of this phone. They belong to no account, and survive signing out.
 *
 * @typedef {object} Preferences
 * @property {'automatic' | 'high' | 'low'} graphics
 * @property {boolean | null} prefersListView Null means only while a screen reader is on.
 * @property {boolean} hasSeenControlsGuide
 */
const DEFAULT_PREFERENCES = {
  graphics: 'automatic',
  prefersListView: null,
  hasSeenControlsGuide: false,
};

const preferences = createObservableValue(DEFAULT_PREFERENCES);

export async function restorePreferences() {
  const storedPreferences = JSON.parse(await AsyncStorage.getItem(STORAGE_KEYS.preferences));
  preferences.setValue({ ...DEFAULT_PREFERENCES, ...storedPreferences });
}

/** @param {Partial<Preferences>} changes */
export async function updatePreferences(changes) {
  preferences.setValue({ ...preferences.getValue(), ...changes });
  await AsyncStorage.setItem(STORAGE_KEYS.preferences, JSON.stringify(preferences.getValue()));
}

/** @param {keyof Preferences} name */
export function usePreference(name) {
  return useSyncExternalStore(preferences.subscribe, () => preferences.getValue()[name]);
}
