import AsyncStorage from '@react-native-async-storage/async-storage';

import { API_URL, createCreatorAccount, createFakeAdapters, installFakeApi } from '../../../test';
import { getUserStorageKey } from '../../lib/storageKeys';
import { createSessionStore } from '../sessionStore';

const account = createCreatorAccount();
const queueKey = getUserStorageKey(account.id, 'queue');

async function launchApp(adapters) {
  const store = createSessionStore({ apiUrl: API_URL, ...adapters });
  await store.getState().restoreSession();
  return store;
}

async function signIn(adapters = createFakeAdapters()) {
  installFakeApi({ 'GET /me': account });
  const store = await launchApp(adapters);
  await store.getState().startSession('secret');
  await AsyncStorage.setItem(queueKey, 'queued');
  return store;
}

it('restores the session without a request', async () => {
  const adapters = createFakeAdapters();
  await signIn(adapters);
  const api = installFakeApi({});

  const store = await launchApp(adapters);

  expect(store.getState()).toMatchObject({ token: 'secret', account });
  expect(api.getRequests('GET /me')).toEqual([]);
});

it('keeps the token out of AsyncStorage', async () => {
  await signIn();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('secret');
});

it('ignores a token that outlived an uninstall', async () => {
  const store = await launchApp(createFakeAdapters({ token: 'leftover' }));

  expect(store.getState()).toMatchObject({ isRestored: true, token: null });
});

it('clears the token but keeps the user’s data when the session expires', async () => {
  const adapters = createFakeAdapters();
  const store = await signIn(adapters);

  await store.getState().expireSession('secret');

  expect(await adapters.tokenStore.getToken()).toBeNull();
  expect(await AsyncStorage.getItem(queueKey)).toBe('queued');
});

it('ignores a 401 for an earlier session’s token', async () => {
  const store = await signIn();

  await store.getState().expireSession('earlier');

  expect(store.getState().token).toBe('secret');
});

it('deletes only that user’s data and files on sign-out', async () => {
  const adapters = createFakeAdapters();
  const store = await signIn(adapters);
  const otherKey = getUserStorageKey(`${account.id}0`, 'queue');
  await AsyncStorage.setItem(otherKey, 'queued');

  await store.getState().clearSession(account.id);

  expect(await AsyncStorage.getItem(queueKey)).toBeNull();
  expect(await AsyncStorage.getItem(otherKey)).toBe('queued');
  expect(adapters.fileStore.clearUserFiles).toHaveBeenCalledWith(account.id);
});
