import { openURL } from 'expo-linking';
import { useCallback } from 'react';

import { useToast } from './Toast';

/** Returns `openLink(url, failureMessage?)`, which shows a toast if no app can open `url`. */
export function useOpenLink() {
  const toast = useToast();
  return useCallback(
    (url, failureMessage = 'That link couldn’t be opened.') =>
      openURL(url).catch(() => toast.error(failureMessage)),
    [toast],
  );
}
