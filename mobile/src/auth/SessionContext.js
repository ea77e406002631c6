import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const SessionStoreContext = createContext(null);
export const AccountContext = createContext(null);

/** Selects from the session store. */
export function useSession(selector) {
  return useStore(use(SessionStoreContext), selector);
}

/**
 * Returns the signed-in user's account, or null when signed out.
 * @returns {import('../api/generated/schema').components['schemas']['AccountView'] | null}
 */
export function useAccount() {
  return use(AccountContext);
}
