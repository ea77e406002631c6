import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createBrandAccount,
  createCreatorAccount,
  createErrorResponse,
  createNewAccount,
  createNotification,
  createReviewerAccount,
  renderApp,
  waitForPathname,
} from '../../../../test';

it.each([
  ['a signed-out user', null, '/welcome'],
  ['a user without a role', createNewAccount(), '/choose-role'],
  ['a pending user', createCreatorAccount({ status: 'pending' }), '/status'],
  ['a suspended user', createBrandAccount({ status: 'suspended' }), '/status'],
])('keeps %s out of the tabs', async (_, account, expectedPathname) => {
  await renderApp('/profile', { account });

  await waitForPathname(expectedPathname);
  expect(screen.queryByRole('tab')).toBeNull();
});

it.each([
  ['creator', createCreatorAccount(), ['Discover', 'Trips', 'Collabs', 'Inbox', 'Profile']],
  [
    'brand',
    createBrandAccount(),
    ['Campaigns', 'Applicants', 'Travellers', 'Collabs', 'Inbox', 'Profile'],
  ],
  ['reviewer', createReviewerAccount(), ['Review', 'Profile']],
])('shows the tabs of a %s', async (_, account, expectedLabels) => {
  await renderApp('/profile', { account });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

it.each(['/campaign-editor', '/decisions', '/suspended-accounts'])(
  'keeps a creator out of %s',
  async (path) => {
    await renderApp(path);

    await waitForPathname('/discover');
  },
);

it('keeps a brand out of a creator’s tab', async () => {
  await renderApp('/trips', { account: createBrandAccount() });

  await waitForPathname('/campaigns');
});

it('opens Discover when an approval arrives on the Pending screen', async () => {
  const account = createCreatorAccount({ status: 'pending' });
  const { api, socket } = await renderApp('/', { account });
  await waitForPathname('/status');

  api.setHandlers({ 'GET /me': createCreatorAccount() });
  act(() => socket.receive('notification:new', createNotification()));

  await waitForPathname('/discover');
});

it('returns to Welcome after a 401', async () => {
  await renderApp('/profile', { api: { 'GET /me': createErrorResponse(401) } });

  await waitForPathname('/welcome');
});

it('stays signed in after a network failure', async () => {
  const failRequest = () => Promise.reject(new TypeError('Network request failed'));
  const { api, adapters } = await renderApp('/profile', { api: { 'GET /me': failRequest } });

  await waitFor(() => expect(api.getRequests('GET /me')).not.toEqual([]));

  expect(await screen.findByText('Maya Okafor')).toBeVisible();
  expect(adapters.tokenStore.deleteToken).not.toHaveBeenCalled();
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/no-such-screen');

  expect(await screen.findByText('That link leads nowhere')).toBeVisible();
});
