import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { checkConnectivity, monitorConnectivity } from '../connectivity';

// These tests run NetInfo's real JavaScript against the state that its Android module reports.
jest.unmock('@react-native-community/netinfo');
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => {
  const { NativeModules: nativeModules } = require('react-native');
  nativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return { __esModule: true, default: nativeModules.RNCNetInfo };
});

let stopMonitoring;

async function startMonitoring({ isInternetReachable, isApiReachable }) {
  const state = { type: 'wifi', isConnected: true, isInternetReachable };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  global.fetch = jest.fn(async () => ({ ok: isApiReachable }));
  stopMonitoring = monitorConnectivity('https://api.test');
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopMonitoring());

it('stays online when the API answers on a network that the system reports as offline', async () => {
  await startMonitoring({ isInternetReachable: false, isApiReachable: true });

  checkConnectivity();
  await jest.advanceTimersByTimeAsync(1);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays offline while it checks again for an API that did not answer', async () => {
  await startMonitoring({ isInternetReachable: true, isApiReachable: false });
  fetch.mockReturnValue(new Promise(() => {}));

  checkConnectivity();
  await jest.advanceTimersByTimeAsync(1);

  expect(onlineManager.isOnline()).toBe(false);
});
