import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey } from '../../lib/storageKeys';
import { createResponseError } from '../errors';
import { createQueryClient, MAX_STORED_LENGTH, persistQueryCache } from '../queryCache';

async function openCache(userId) {
  const queryClient = createQueryClient();
  const { restored, stopPersisting } = persistQueryCache(queryClient, userId);
  await restored;
  return { queryClient, stopPersisting };
}

/** Runs `fillCache` on one user's cache, and returns the cache of the next launch. */
async function relaunchAfter(fillCache, nextUserId = 'user-1') {
  const { queryClient, stopPersisting } = await openCache('user-1');
  await fillCache(queryClient);
  await jest.runAllTimersAsync();
  stopPersisting();
  return (await openCache(nextUserId)).queryClient;
}

beforeEach(() => jest.useFakeTimers());

it('restores a query at the next launch', async () => {
  const restored = await relaunchAfter((cache) => cache.setQueryData(['trips'], ['Lisbon']));

  expect(restored.getQueryData(['trips'])).toEqual(['Lisbon']);
});

it('restores nothing for another user', async () => {
  const restored = await relaunchAfter((cache) => cache.setQueryData(['trips'], []), 'user-2');

  expect(restored.getQueryData(['trips'])).toBeUndefined();
});

it('keeps the last data of a query whose refetch failed', async () => {
  const restored = await relaunchAfter(async (cache) => {
    cache.setQueryData(['trips'], ['Lisbon']);
    const queryFn = () => Promise.reject(new Error('Network request failed'));
    await cache.prefetchQuery({ queryKey: ['trips'], queryFn, staleTime: 0 });
  });

  expect(restored.getQueryState(['trips'])).toMatchObject({ status: 'success', data: ['Lisbon'] });
});

it('drops a record whose refetch returned 404', async () => {
  const restored = await relaunchAfter(async (cache) => {
    cache.setQueryData(['brand'], { name: 'Kyma Caves' });
    const queryFn = () => Promise.reject(createResponseError(404, '{}'));
    await cache.prefetchQuery({ queryKey: ['brand'], queryFn, staleTime: 0 });
  });

  expect(restored.getQueryData(['brand'])).toBeUndefined();
});

it('stores only the first two pages of a list', async () => {
  const restored = await relaunchAfter((cache) =>
    cache.setQueryData(['trips'], { pages: ['a', 'b', 'c'], pageParams: [null, '1', '2'] }),
  );

  expect(restored.getQueryData(['trips'])).toEqual({ pages: ['a', 'b'], pageParams: [null, '1'] });
});

it('drops the oldest queries beyond MAX_STORED_LENGTH', async () => {
  const largeText = 'x'.repeat(MAX_STORED_LENGTH / 2);
  const restored = await relaunchAfter((cache) => {
    cache.setQueryData(['older'], largeText, { updatedAt: 1 });
    cache.setQueryData(['newer'], largeText, { updatedAt: 2 });
  });

  expect(restored.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([['newer']]);
});

it('discards a throttled write once persisting has stopped', async () => {
  const { queryClient, stopPersisting } = await openCache('user-1');
  queryClient.setQueryData(['trips'], ['Lisbon']);

  stopPersisting();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getItem(getUserStorageKey('user-1', 'queries'))).toBeNull();
});
