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
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    // null means that a check is in progress; the previous result stands until it ends.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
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
