import { createHash } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  createCreatorAccount,
  createErrorResponse,
  createNewAccount,
  pressButton,
  renderApp,
  waitForPathname,
} from '../../../../test';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const getAuthorizationParams = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

function renderSignedOut(url, handlers) {
  const api = {
    'POST /auth/session': { token: 'secret' },
    'GET /me': createNewAccount(),
    ...handlers,
  };
  return renderApp(url, { account: null, api });
}

beforeEach(() => {
  openAuthSessionAsync.mockReset().mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=abc&state=${getAuthorizationParams().get('state')}`,
  }));
});

it('exchanges the code with the verifier of its PKCE challenge', async () => {
  const { api } = await renderSignedOut('/');

  await pressButton('Sign in');

  await waitForPathname('/choose-role');
  const [{ body }] = api.getRequests('POST /auth/session');
  expect(createHash('sha256').update(body.codeVerifier).digest('base64url')).toBe(
    getAuthorizationParams().get('code_challenge'),
  );
});

it('opens the form of the role chosen on Welcome', async () => {
  await renderSignedOut('/');

  await pressButton('I’m a brand');

  await waitForPathname('/brand-onboarding');
});

it('applies the account’s appearance at sign-in', async () => {
  await renderSignedOut('/', {
    'GET /me': createCreatorAccount({ status: 'pending', theme: 'dark' }),
  });

  await pressButton('Sign in');
  await pressButton('Profile and settings');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('stays on Welcome when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await renderSignedOut('/');

  await pressButton('Sign in');

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  expect(await screen.findByRole('button', { name: 'Sign in', busy: false })).toBeEnabled();
});

it('finishes signing in when the redirect relaunches the app', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await renderSignedOut('/');
  await pressButton('Sign in');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  screen.unmount();

  await renderSignedOut(
    `/sign-in-callback?code=abc&state=${getAuthorizationParams().get('state')}`,
  );

  await waitForPathname('/choose-role');
});

it('exchanges the code once when Android also delivers the redirect to the router', async () => {
  let resolveExchange;
  const exchange = new Promise((resolve) => (resolveExchange = resolve));
  const { api } = await renderSignedOut('/', { 'POST /auth/session': () => exchange });
  await pressButton('Sign in');
  await screen.findByText('Signing you in…');

  const state = getAuthorizationParams().get('state');
  await act(async () => router.navigate(`/sign-in-callback?code=abc&state=${state}`));
  resolveExchange({ token: 'secret' });

  await waitForPathname('/choose-role');
  expect(api.getRequests('POST /auth/session')).toHaveLength(1);
});

it('refuses a redirect that this app did not start', async () => {
  const { api } = await renderSignedOut('/sign-in-callback?code=abc&state=other');

  expect(await screen.findByRole('button', { name: 'Start again' })).toBeVisible();
  expect(api.getRequests('POST /auth/session')).toEqual([]);
});

it('retries a failed account read without exchanging the code again', async () => {
  const { api } = await renderSignedOut('/', { 'GET /me': createErrorResponse(503) });
  await pressButton('Sign in');
  await screen.findByText('We couldn’t sign you in');

  api.setHandlers({ 'GET /me': createNewAccount() });
  await pressButton('Retry');

  await waitForPathname('/choose-role');
  expect(api.getRequests('POST /auth/session')).toHaveLength(1);
});

it('disables sign-in offline and says why', async () => {
  await renderApp('/', { account: null, isOnline: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('Offline. Connect to sign in or join.')).toBeVisible();
});
