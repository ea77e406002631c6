import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { deviceAdapters } from '../src/adapters/deviceAdapters';
import { Root } from '../src/Root';
import { browserAdapters } from './adapters/browserAdapters';
import { createFakePushGateway } from './adapters/fakePushGateway';
import { TestLogins } from './TestLogins';

const isBrowser = Platform.OS === 'web';

/** The API runs on the host that serves this bundle. Playwright sets the port per page. */
function getApiUrl() {
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  const port = globalThis.STAYTALE_API_PORT ?? process.env.EXPO_PUBLIC_API_PORT ?? 8000;
  return `http://${hostname}:${port}`;
}

const apiUrl = getApiUrl();
const adapters = {
  ...deviceAdapters,
  ...(isBrowser && browserAdapters),
  ...(process.env.EXPO_PUBLIC_FAKE_PUSH && { createPushGateway: () => createFakePushGateway() }),
};

// In a browser, sign-in runs in a popup, which only hands its redirect URL to the opener.
const isSignInPopup = isBrowser && maybeCompleteAuthSession().type === 'success';

registerRootComponent(() =>
  isSignInPopup ? null : <Root adapters={adapters} apiUrl={apiUrl} Overlay={TestLogins} />,
);
