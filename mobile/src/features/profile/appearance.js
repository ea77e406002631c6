import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApiMutation } from '../../api';
import { useAccount, useSetAccount } from '../../auth';
import { useToast } from '../../components';
import { useAppearanceStore } from '../../theme';

const MUTATION_KEY = ['appearance'];

/** Returns the function that applies an appearance at once and stores it on the account. */
export function useChangeAppearance() {
  const setAppearance = useAppearanceStore((state) => state.setAppearance);
  const setAccount = useSetAccount();
  const toast = useToast();
  const { mutate } = useApiMutation('patch', '/me', {
    mutationKey: MUTATION_KEY,
    // Changes are sent in order, and wait for a connection.
    scope: { id: 'appearance' },
    networkMode: 'online',
    onSuccess: (account) => {
      setAccount(account);
    },
    onError: () => toast.error('Changed on this phone, but we couldn’t save it to your account.'),
  });
  return (theme) => {
    setAppearance(theme);
    mutate({ body: { theme } });
  };
}

/** Applies the account's appearance at sign-in, and when another device changes it. */
export function useAppearanceSync() {
  const accountTheme = useAccount()?.theme;
  const setAppearance = useAppearanceStore((state) => state.setAppearance);
  const queryClient = useQueryClient();
  const previousThemeRef = useRef(accountTheme);

  useEffect(() => {
    const hasChanged = accountTheme && accountTheme !== previousThemeRef.current;
    previousThemeRef.current = accountTheme;
    // A change that is still being sent is newer than the account's value.
    if (hasChanged && !queryClient.isMutating({ mutationKey: MUTATION_KEY })) {
      setAppearance(accountTheme);
    }
  }, [accountTheme, queryClient, setAppearance]);
}
