import { createContext, useContext } from 'react';
import { clearAccessToken, saveAccessToken } from './accessToken.js';
import { apiClient } from './apiClient.js';
import { removeAllDrafts } from './drafts.js';
import { queryClient } from './queryClient.js';
import { useApiQuery } from './useApiQuery.js';

const CURRENT_USER_QUERY_KEY = ['me'];
const SIGN_OUT_TIMEOUT_MS = 3000;

export const CurrentUserContext = createContext(null);

/**
 * Returns the `GET /me` record. It is never null on a screen that needs a sign-in.
 *
 * @returns {import('./apiTypes').paths['/me']['get']['responses'][200]['content']['application/json']}
 */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

export function useCurrentUserQuery(queryOptions) {
  return useApiQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    path: '/me',
    persist: true,
    ...queryOptions,
  });
}

/** Replaces the cached user with the one that a request returned. */
export function setCurrentUser(user) {
  queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
}

/** Completes a sign-in with the server's `{ token, user }`. */
export async function signIn({ token, user }) {
  queryClient.removeQueries();
  setCurrentUser(user);
  await saveAccessToken(token);
}

/** A sign-out that the user confirmed: it also revokes the token and removes their drafts. */
export async function signOut(userId) {
  try {
    await apiClient.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
  } catch {
    // Signing out must work offline. The token is deleted here, and expires on the server.
  }
  await clearAccessToken();
  await removeAllDrafts(userId);
}
