import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Unsubscribe } from '../adapters';
import { useSessionStore } from '../stores/session';
import { isTransientError } from './ApiError';
import { CACHE_MAX_AGE_MS, serializeCache } from './serializeCache';

// Card references are kept in the secure store instead.
const UNPERSISTED_KEYS: unknown[] = ['lookup', 'cards'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: CACHE_MAX_AGE_MS,
      retry: (failureCount, error) => failureCount < 2 && isTransientError(error),
    },
    // A paused mutation would pay or cancel later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});

export async function invalidateKeys(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

const persister = createAsyncStoragePersister({
  key: 'queryCache',
  serialize: serializeCache,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one may still be due when the session ends.
    setItem: async (key, value) => {
      if (useSessionStore.getState().token) await AsyncStorage.setItem(key, value);
    },
  },
});

/** Loads the offline cache, unless it belongs to another user. */
export async function restoreQueryCache(userId: string): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: userId,
    maxAge: CACHE_MAX_AGE_MS,
  });
  // Anything may have changed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function persistQueryCache(userId: string): Unsubscribe {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: userId,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is when the cache is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && !UNPERSISTED_KEYS.includes(query.queryKey[0]),
    },
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
