import { screen } from '@testing-library/react-native';

import {
  createAccountSummary,
  createCreatorAccount,
  createErrorResponse,
  createPage,
  pressButton,
  renderScreen,
} from '../../../../test';
import { BlockedAccountsScreen } from '../BlockedAccountsScreen';
import { BlockScreen } from '../BlockScreen';

const PREVIEW_ROUTE = 'GET /blocks/brand-owner-1/preview';
const PREVIEW = {
  account: createAccountSummary(),
  isBlocked: false,
  collaborations: [
    { id: 'collaboration-1', title: 'Caldera suite', otherPartyName: 'Kyma', state: 'briefed' },
  ],
  totalCount: 1,
};

function renderBlock(preview = PREVIEW) {
  return renderScreen(<BlockScreen />, {
    account: createCreatorAccount(),
    params: { userId: 'brand-owner-1', name: 'Kyma Caves' },
    api: { [PREVIEW_ROUTE]: preview, 'PUT /blocks/brand-owner-1': null },
  });
}

it('lists the collaborations that a block cancels', async () => {
  await renderBlock();
  expect(await screen.findByText('Caldera suite')).toBeOnTheScreen();
});

it('blocks the account', async () => {
  await renderBlock();
  await pressButton('Block and cancel');
  expect(await screen.findByText('Kyma Caves is blocked')).toBeOnTheScreen();
});

it('does not offer to block before the preview has loaded', async () => {
  await renderBlock(createErrorResponse(500));
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
});

it('does not offer to block an account twice', async () => {
  await renderBlock({ ...PREVIEW, isBlocked: true });
  await screen.findByRole('button', { name: 'See blocked accounts' });
  expect(screen.queryByRole('button', { name: /^Block/ })).toBeNull();
});

it('removes an unblocked account from the list', async () => {
  const block = { account: createAccountSummary(), createdAt: '2026-01-05T10:00:00Z' };
  const { api } = await renderScreen(<BlockedAccountsScreen />, {
    account: createCreatorAccount(),
    api: { 'GET /blocks': createPage([block]), 'DELETE /blocks/brand-owner-1': null },
  });
  await pressButton('Unblock Kyma Caves');
  api.setHandlers({ 'GET /blocks': createPage() });
  await pressButton('Unblock');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
