import { openURL } from 'expo-linking';

import { useToast } from './Toast';

/** Returns `openLink(url)`, which opens the link's own app or the browser. */
export function useOpenLink() {
  const toast = useToast();
  return (url) => openURL(url).catch(() => toast.error('That link couldn’t be opened.'));
}
