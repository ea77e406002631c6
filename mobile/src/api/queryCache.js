import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { getUserStorageKey } from '../lib/storageKeys';

/** Increment when a response changes shape incompatibly; stored caches are then discarded. */
const CACHE_VERSION = '2';
const STALE_TIME_MS = 30_000;
const MAX_STORED_PAGE_COUNT = 2;
/** Android cannot read an AsyncStorage row over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_STORED_LENGTH = 600_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Unused queries stay in memory because only queries in memory are stored for offline use.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // A write fails at once when offline instead of running unattended later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps a query's last data without its error, and only the first pages of a list. */
function trimQuery({ state, ...query }) {
  const data = state.data?.pageParams
    ? {
        pages: state.data.pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: state.data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently updated queries that fit MAX_STORED_LENGTH. */
function serializeCache(persistedClient) {
  const newestFirst = persistedClient.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_STORED_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/**
 * Restores `userId`'s stored queries into `queryClient` and stores later changes. A query opts
 * out with `meta: {persist: false}`.
 */
export function persistQueryCache(queryClient, userId) {
  let isStopped = false;
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can fire after sign-out has cleared the user's keys.
    setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
  };
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: getUserStorageKey(userId, 'queries'),
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && state.error?.status !== 404 && meta?.persist !== false,
    },
  });
  return {
    // The library discards an unreadable cache and rejects; the app then starts without one.
    restored: restored.catch(() => {}),
    stopPersisting() {
      isStopped = true;
      unsubscribe();
    },
  };
}
