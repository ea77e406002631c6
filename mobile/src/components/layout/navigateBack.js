import { router } from 'expo-router';

/** Goes back, or to the first screen when a link opened the current one directly. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
