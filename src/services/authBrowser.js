import { SSO_REDIRECT_PATH, SSO_REDIRECT_URL } from '@rotunda/protocol/sso.js';
import { isRunningInExpoGo } from 'expo';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

// Expo Go does not receive links with the app's own scheme.
const redirectUrl = isRunningInExpoGo() ? createURL(SSO_REDIRECT_PATH) : SSO_REDIRECT_URL;

/** Resolves to the deep link that ends the sign-in, or to null when the user closes the browser. */
async function openAuthorizationUrl(url) {
  const result = await openAuthSessionAsync(url, redirectUrl);
  return result.type === 'success' ? result.url : null;
}

export const authBrowser = { redirectUrl, openAuthorizationUrl };
