import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../api';
import { getUserStorageKey } from '../lib/storageKeys';

export const SESSION_STORAGE_KEY = 'session';
export const SESSION_STORAGE_VERSION = 1;

const SIGNED_OUT = { token: null, account: null, intendedRole: null };

/**
 * Creates the session store. The token is kept in `tokenStore` and the last known account in
 * AsyncStorage, so a launch needs no network.
 */
export function createSessionStore({ apiUrl, tokenStore, fileStore }) {
  const createState = (set, get, store) => ({
    ...SIGNED_OUT,
    isRestored: false,
    /** The open authorization request: `{state, codeVerifier, redirectUri, intendedRole}`. */
    pendingSignIn: null,

    async restoreSession() {
      // The Keystore cannot decrypt a token after its key was invalidated; the user signs in again.
      const token = await tokenStore.getToken().catch(() => null);
      await store.persist.rehydrate();
      // The iOS Keychain outlives an uninstall, so a token without an account is not a session.
      set({ isRestored: true, ...(token && get().account ? { token } : SIGNED_OUT) });
    },

    /** `intendedRole` is the role chosen on Welcome; it preselects a new user's onboarding. */
    async startSession(token, intendedRole = null) {
      const { data: account } = await createApiClient({ apiUrl, token }).GET('/me');
      await tokenStore.setToken(token);
      set({ token, account, intendedRole, pendingSignIn: null });
    },

    setPendingSignIn: (pendingSignIn) => set({ pendingSignIn }),

    setAccount(account) {
      if (account.id === get().account?.id) set({ account });
    },

    /** Handles a 401 for `token`. The user's stored data stays for their next sign-in. */
    async expireSession(token) {
      // A late response to an earlier session's request must not end the current session.
      if (token !== get().token) return;
      set(SIGNED_OUT);
      await tokenStore.deleteToken();
    },

    /** Signs out on this device and deletes everything stored for `userId`. */
    async clearSession(userId) {
      await get().expireSession(get().token);
      const prefix = getUserStorageKey(userId, '');
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
      await fileStore.clearUserFiles(userId);
    },
  });

  return createStore(
    persist(createState, {
      name: SESSION_STORAGE_KEY,
      version: SESSION_STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      // The OS can end the app while the user looks for the code in their mail.
      partialize: ({ account, pendingSignIn }) => ({ account, pendingSignIn }),
      skipHydration: true,
    }),
  );
}
