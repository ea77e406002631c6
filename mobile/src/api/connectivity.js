import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Feeds the API's reachability and the app's foreground state to TanStack Query's managers.
 * Returns the function that stops it.
 */
export function monitorConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    async reachabilityTest(response) {
      onlineManager.setOnline(response.ok);
      return response.ok;
    },
    useNativeReachability: false,
  });
  // On Android, listeners also receive the system's own result, which says nothing about the API.
  // Only a response from /health therefore sets the online state to true.
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS delivers no network events to an app in the background.
    if (appState === 'active') checkConnectivity();
  });
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

/** Checks reachability now instead of at NetInfo's next interval. */
export function checkConnectivity() {
  NetInfo.refresh();
}

const subscribeToOnline = (listener) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Returns whether the API is reachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnline, getIsOnline);
}
