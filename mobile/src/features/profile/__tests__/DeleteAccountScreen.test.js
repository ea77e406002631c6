import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createCreatorAccount,
  createErrorResponse,
  pressButton,
  renderApp,
} from '../../../../test';

const PREVIEW = {
  collaborations: [
    { id: '1', title: 'Ryokan stay', otherPartyName: 'Momiji Ryokan', state: 'briefed' },
  ],
  totalCount: 3,
};

function renderDeletion(handlers, account) {
  const api = { 'GET /me/deletion-preview': PREVIEW, 'DELETE /me': null, ...handlers };
  return renderApp('/delete-account', { account, api });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

it('lists the collaborations that will be cancelled', async () => {
  await renderDeletion();

  expect(await screen.findByText('3 collaborations will be cancelled')).toBeVisible();
  expect(screen.getByText('Ryokan stay')).toBeVisible();
  expect(screen.getByText('And 2 more')).toBeVisible();
});

it('offers no deletion until that list has loaded', async () => {
  await renderDeletion({ 'GET /me/deletion-preview': createErrorResponse(500) });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

it('warns a suspended user that the suspension stays', async () => {
  await renderDeletion({}, createCreatorAccount({ status: 'suspended' }));

  expect(await screen.findByText(/doesn’t lift the suspension/)).toBeVisible();
});

it('deletes nothing when the confirmation is declined', async () => {
  const { api } = await renderDeletion();
  await pressButton('Delete my account');

  await pressButton('Keep my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('clears the phone’s data even if the socket reports the revocation first', async () => {
  let resolveDeletion;
  const response = new Promise((resolve) => {
    resolveDeletion = resolve;
  });
  const { adapters, socket } = await renderDeletion({ 'DELETE /me': () => response });
  await confirmDeletion();
  act(() => socket.receive('session:revoked'));
  await screen.findByText('Trade your stories for stays');

  resolveDeletion(null);

  await waitFor(() => expect(adapters.fileStore.clearUserFiles).toHaveBeenCalledWith('creator-1'));
});

it('stays signed in and shows the error when deletion fails', async () => {
  const { adapters } = await renderDeletion({
    'DELETE /me': createErrorResponse(503, { message: 'Try again shortly.' }),
  });

  await confirmDeletion();

  expect(await screen.findByText('Try again shortly.')).toBeOnTheScreen();
  expect(adapters.tokenStore.deleteToken).not.toHaveBeenCalled();
});
