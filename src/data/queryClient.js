import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, SECOND_MS } from '@rotunda/protocol/limits.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { STORAGE_KEYS } from './storageKeys.js';

const STALE_TIME_MS = 30 * SECOND_MS;
const PERSISTED_MAX_AGE_MS = 30 * DAY_MS;

// Requests are sent even when the phone reports no network, so that they fail with `unreachable`
// and do not wait. liveUpdates.js refetches when the connection returns.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: DAY_MS },
    mutations: { networkMode: 'always' },
  },
});

const persistOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: STORAGE_KEYS.queryCache }),
  maxAge: PERSISTED_MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // The status is ignored: a query whose refetch failed offline still holds data worth keeping.
    shouldDehydrateQuery: (query) => Boolean(query.meta?.persist) && query.state.data !== undefined,
  },
};

/** Loads the persisted queries. They are marked stale, so each refetches when it is first used. */
export async function restoreQueryCache() {
  await persistQueryClientRestore(persistOptions);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves queries with `meta.persist` whenever they change. Returns the function that stops it. */
export function startQueryPersistence() {
  return persistQueryClientSubscribe(persistOptions);
}

export async function clearQueryCache() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

/**
 * Marks stale every query whose key starts with one of `resources`. Those of the focused screen
 * refetch now, and the others when their screen is next focused.
 */
export function invalidateResources(resources) {
  return invalidateMatchingQueries((query) => resources.includes(query.queryKey[0]));
}

export function invalidateAllQueries() {
  return invalidateMatchingQueries(() => true);
}

/**
 * A request in flight may predate the change, so it is repeated when it ends. Cancelling it would
 * let frequent changes keep a slow connection from ever finishing one.
 */
async function invalidateMatchingQueries(predicate) {
  const options = { cancelRefetch: false };
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries({ predicate }, options);
  await queryClient.invalidateQueries(
    { predicate: (query) => fetchingQueries.includes(query) },
    options,
  );
}
