import { mockApi, NETWORK_FAILURE } from '../testing/mockApi.js';
import { getAccessToken, saveAccessToken } from './accessToken.js';
import { fetchJson } from './apiClient.js';
import { signOut } from './currentUser.js';
import { loadDraft, saveDraft } from './drafts.js';

const UNAUTHORIZED = { error: 'unauthorized', message: 'Please sign in again.' };

beforeEach(() => saveAccessToken('first-token'));

test('sends the access token as a bearer header', async () => {
  const requests = mockApi({ 'GET /me': {} });

  await fetchJson('/me');

  expect(requests[0].authorization).toBe('Bearer first-token');
});

test("rejects with the server's code, message, details and retry delay", async () => {
  const fields = { message: 'Wait a minute.', details: { limit: 3 }, retryAfterSeconds: 60 };
  mockApi({ 'GET /me': { error: 'rate_limited', ...fields } });

  await expect(fetchJson('/me')).rejects.toMatchObject({ code: 'rate_limited', ...fields });
});

test('rejects with the code unreachable when there is no response', async () => {
  mockApi({ 'GET /me': NETWORK_FAILURE });

  await expect(fetchJson('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a 401 signs out and keeps drafts', async () => {
  await saveDraft('ana', 'upload', { title: 'Film' });
  mockApi({ 'GET /me': UNAUTHORIZED });

  await expect(fetchJson('/me')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(getAccessToken()).toBeNull();
  expect(await loadDraft('ana', 'upload')).toEqual({ title: 'Film' });
});

test('a 401 for a replaced token does not sign out', async () => {
  mockApi({
    'GET /me': async () => {
      await saveAccessToken('second-token');
      return UNAUTHORIZED;
    },
  });

  await expect(fetchJson('/me')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(getAccessToken()).toBe('second-token');
});

test('signOut works without a network', async () => {
  mockApi({ 'POST /auth/sign-out': NETWORK_FAILURE });

  await signOut('ana');

  expect(getAccessToken()).toBeNull();
});

test("signOut removes only that user's drafts", async () => {
  mockApi({ 'POST /auth/sign-out': {} });
  await saveDraft('ana', 'upload', 'film');
  await saveDraft('tom', 'upload', 'model');

  await signOut('ana');

  expect(await loadDraft('ana', 'upload')).toBeNull();
  expect(await loadDraft('tom', 'upload')).toBe('model');
});
