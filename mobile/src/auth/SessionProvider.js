import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAdapters } from '../adapters';
import { ApiProvider } from '../api';
import { AccountSync } from './AccountSync';
import { AccountContext, SessionStoreContext } from './SessionContext';
import { createSessionStore } from './sessionStore';

/** Restores the stored session, then provides it and the API services that are bound to it. */
export function SessionProvider({ apiUrl, children }) {
  const { tokenStore, fileStore } = useAdapters();
  const [store] = useState(() => createSessionStore({ apiUrl, tokenStore, fileStore }));
  const { isRestored, token, account, restoreSession, expireSession } = useStore(store);

  useEffect(() => {
    restoreSession();
  }, [restoreSession]);

  if (!isRestored) return null;
  return (
    <SessionStoreContext value={store}>
      <AccountContext value={account}>
        <ApiProvider
          apiUrl={apiUrl}
          token={token}
          userId={account?.id}
          onUnauthorized={expireSession}
        >
          {token && <AccountSync key={token} />}
          {children}
        </ApiProvider>
      </AccountContext>
    </SessionStoreContext>
  );
}
