import AsyncStorage from '@react-native-async-storage/async-storage';
import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { createObservableValue } from '../data/observableValue.js';
import { STORAGE_KEYS } from '../data/storageKeys.js';
import { STACK_SCREENS } from './stackScreens.js';
import { TAB_SCREENS } from './tabScreens.js';

const SCHEME_PREFIX = 'rotunda://';

function getPathsByName(screens) {
  return Object.fromEntries(
    screens.filter(({ path }) => path).map(({ name, path }) => [name, path]),
  );
}

const LINK_CONFIG = {
  screens: { Tabs: { screens: getPathsByName(TAB_SCREENS) }, ...getPathsByName(STACK_SCREENS) },
};

/** Lets `useLinkTo` open an app path. Links from outside the app go through `startLinkCapture`. */
export const LINKING_OPTIONS = { enabled: false, prefixes: [SCHEME_PREFIX], config: LINK_CONFIG };

const pendingAction = createObservableValue(null);

/** Returns the navigation action for `url`, or undefined when no screen has its path. */
function parseLink(url) {
  // In Expo Go, links start with the bundler's address and not with the app's scheme.
  const prefix = [createURL('/'), SCHEME_PREFIX].find((candidate) => url?.startsWith(candidate));
  const state = prefix && getStateFromPath(url.slice(prefix.length), LINK_CONFIG);
  return state && getActionFromState(state, LINK_CONFIG);
}

/** Stores the link too, because the system may end the app while the user reads the sign-in email. */
async function captureLink(url) {
  const action = parseLink(url);
  if (!action) return;
  await AsyncStorage.setItem(STORAGE_KEYS.pendingLink, url);
  pendingAction.setValue(action);
}

async function captureLaunchLink() {
  const launchUrl = await Linking.getInitialURL();
  await captureLink(
    parseLink(launchUrl) ? launchUrl : await AsyncStorage.getItem(STORAGE_KEYS.pendingLink),
  );
}

/** Keeps the latest deep link until the tabs can open it. Returns the function that stops it. */
export function startLinkCapture() {
  captureLaunchLink();
  const subscription = Linking.addEventListener('url', ({ url }) => captureLink(url));
  return () => subscription.remove();
}

/** Opens each captured link once. */
export function useOpenPendingLink() {
  const navigation = useNavigation();
  const action = useSyncExternalStore(pendingAction.subscribe, pendingAction.getValue);

  useEffect(() => {
    async function openLink() {
      pendingAction.setValue(null);
      await AsyncStorage.removeItem(STORAGE_KEYS.pendingLink);
      navigation.dispatch(action);
    }
    if (action) openLink();
  }, [action, navigation]);
}
