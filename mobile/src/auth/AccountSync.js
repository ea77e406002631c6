import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useApiQuery } from '../api';
import { useSession } from './SessionContext';

const ACCOUNT_QUERY_KEY = ['get', '/me', { params: {} }];

/** Reads GET /me. The session store persists the result, so the query cache does not. */
export function useAccountQuery() {
  return useApiQuery('/me', {}, { meta: { persist: false } });
}

/** Keeps the session's account equal to the latest GET /me, so route guards follow its status. */
export function AccountSync() {
  const setAccount = useSession((session) => session.setAccount);
  const { data: account } = useAccountQuery();

  useEffect(() => {
    if (account) setAccount(account);
  }, [account, setAccount]);

  return null;
}

/** Returns the function that stores the account returned by a write. */
export function useSetAccount() {
  const queryClient = useQueryClient();
  return useCallback(
    async (account) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
    [queryClient],
  );
}
