import { failRequests, stallRequests } from '../support';
import { goOffline } from './states';

const callback = { path: '/sign-in-callback?code=sample&state=sample' };

/** Stores the request that Welcome would have started, then applies `routeRequests` to its exchange. */
const prepareExchange =
  (routeRequests) =>
  async ({ page }) => {
    await page.addInitScript(() => {
      const state = { account: null, pendingSignIn: { state: 'sample' } };
      localStorage.setItem('session', JSON.stringify({ state, version: 1 }));
    });
    await routeRequests(page, '/auth/session');
  };

export default [
  { name: 'welcome', path: '/welcome' },
  { name: 'welcome-offline', path: '/welcome', steps: goOffline },
  { ...callback, name: 'sign-in-callback-loading', prepare: prepareExchange(stallRequests) },
  { ...callback, name: 'sign-in-callback-error', prepare: prepareExchange(failRequests) },
  { ...callback, name: 'sign-in-callback-expired' },
];
