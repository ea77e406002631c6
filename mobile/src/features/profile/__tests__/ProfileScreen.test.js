import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createBrandAccount,
  createCreatorAccount,
  createReviewerAccount,
  pressByRole,
  pressTopmostButton,
  renderApp,
  renderScreen,
  setOnline,
} from '../../../../test';
import { getUserStorageKey } from '../../../lib/storageKeys';
import { useAppearanceStore } from '../../../theme';
import { ProfileScreen } from '../ProfileScreen';

beforeEach(() => useAppearanceStore.setState({ appearance: 'system' }));

it('shows a creator’s social profiles with their verification', async () => {
  await renderScreen(<ProfileScreen />);

  expect(screen.getByRole('link', { name: /@maya\.travels/ })).toHaveTextContent(
    /48\.2K followers.*Verified/,
  );
});

it('shows a brand’s type and place in words', async () => {
  await renderScreen(<ProfileScreen />, { account: createBrandAccount() });

  expect(screen.getByText('Hotel · Oia, Greece')).toBeVisible();
});

it('offers a reviewer no profile to edit', async () => {
  await renderScreen(<ProfileScreen />, { account: createReviewerAccount() });

  expect(screen.getByText('Community team')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit profile' })).toBeNull();
});

it('offers a pending creator no saved items or blocked accounts', async () => {
  await renderApp('/account', { account: createCreatorAccount({ status: 'pending' }) });

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeVisible();
  expect(screen.queryByText(/^Saved|^Blocked/)).toBeNull();
});

it('applies an appearance offline and stores it on the account after reconnecting', async () => {
  const { api } = await renderScreen(<ProfileScreen />, {
    isOnline: false,
    api: { 'PATCH /me': createCreatorAccount({ theme: 'dark' }) },
  });
  await pressByRole('radio', 'Dark');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();

  setOnline(true);

  await waitFor(() =>
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { theme: 'dark' } }]),
  );
});

it('warns a suspended user about queued messages before signing out', async () => {
  const account = createCreatorAccount({ status: 'suspended' });
  const record = JSON.stringify({ version: 1, data: { text: 'Hello' } });
  await AsyncStorage.setItem(getUserStorageKey(account.id, 'chat/queue/client-1'), record);
  await renderApp('/account', { account });

  await pressTopmostButton('Sign out');

  expect(await screen.findByText(/^1 message hasn’t been sent yet/)).toBeOnTheScreen();
});

it('signs out even when the server cannot be reached', async () => {
  const failRequest = () => Promise.reject(new TypeError('Network request failed'));
  const { adapters } = await renderApp('/profile', {
    api: { 'DELETE /auth/session': failRequest },
  });
  await pressTopmostButton('Sign out');

  await pressTopmostButton('Sign out');

  expect(await screen.findByText('Trade your stories for stays')).toBeVisible();
  expect(await adapters.tokenStore.getToken()).toBeNull();
});
