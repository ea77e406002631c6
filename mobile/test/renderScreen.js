import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { View } from 'react-native';
import { io } from 'socket.io-client';

import { SESSION_STORAGE_KEY, SESSION_STORAGE_VERSION } from '../src/auth/sessionStore';
import { CrashBoundary } from '../src/features/navigation';
import { ServiceProviders, UiProviders } from '../src/providers';
import { createCreatorAccount } from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { API_URL, installFakeApi } from './fakeApi';
import { FakeSocket } from './FakeSocket';

function RouterWrapper({ children }) {
  const location = { pathname: usePathname(), params: useGlobalSearchParams() };
  return (
    <>
      <UiProviders>{children}</UiProviders>
      <View testID="router-location" location={location} />
    </>
  );
}

/** Returns the router's current `{pathname, params}`. */
export function getLocation() {
  return screen.getByTestId('router-location', { includeHiddenElements: true }).props.location;
}

export function waitForPathname(pathname) {
  return waitFor(() => expect(getLocation().pathname).toBe(pathname));
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

async function renderRoutes(routes, url, options) {
  const { account = createCreatorAccount(), api: handlers, isOnline = true } = options;
  // Timers then fire only while a test waits, never between its steps and outside act().
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const api = installFakeApi({ 'GET /me': account, ...handlers });
  const socket = new FakeSocket();
  io.mockReturnValue(socket);
  const adapters = {
    ...createFakeAdapters({ token: account && 'test-token' }),
    ...options.adapters,
  };
  const session = { state: { account }, version: SESSION_STORAGE_VERSION };
  if (account) await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  onlineManager.setOnline(isOnline);

  render(
    <ServiceProviders adapters={adapters} apiUrl={API_URL}>
      <ExpoRoot context={getMockContext(routes)} location={url} wrapper={RouterWrapper} />
    </ServiceProviders>,
  );
  // The providers render their children once the session and the theme have loaded.
  await waitFor(() => screen.UNSAFE_getByType(CrashBoundary));
  // Lets the query cache finish restoring.
  await act(async () => {});
  return { api, socket, adapters };
}

/**
 * Renders `element` at /screen inside the real providers and router, above a blank screen at /.
 * Every other path is blank too, so `getLocation()` shows where the screen navigated.
 *
 * @param {object} [options]
 * @param {object | null} [options.account] An approved creator by default; null is signed out.
 * @param {object} [options.api] Handlers for installFakeApi.
 * @param {object} [options.params] Route parameters.
 * @param {object} [options.adapters] Replacements for the fake adapters.
 * @param {boolean} [options.isOnline]
 */
export function renderScreen(element, { params, ...options } = {}) {
  const routes = {
    _layout: {
      default: () => <Stack screenOptions={{ headerShown: false }} />,
      unstable_settings: { anchor: 'index' },
    },
    index: () => null,
    screen: () => element,
    '[...segments]': () => null,
  };
  return renderRoutes(routes, `/screen?${new URLSearchParams(params)}`, options);
}

/** Renders the app's real routes and guards at `url`. Takes the options of renderScreen. */
export function renderApp(url, options = {}) {
  return renderRoutes('./app', url, options);
}
