import { screen, userEvent } from '@testing-library/react-native';

import {
  createCreatorAccount,
  getDateFromToday,
  getLocation,
  renderScreen,
} from '../../../../test';
import { formatDate, getToday } from '../../../lib';
import { AccountStatusScreen } from '../AccountStatusScreen';

function createRejectedAccount(resubmitOn) {
  return createCreatorAccount({ status: 'rejected', reviewerNote: 'Too few posts.', resubmitOn });
}

it('tells a pending user where the decision will be sent', async () => {
  const account = createCreatorAccount({ status: 'pending' });

  await renderScreen(<AccountStatusScreen />, { account });

  expect(screen.getByText('We’ll email maya@example.com.')).toBeVisible();
});

it('shows a rejected user the reviewer’s note', async () => {
  await renderScreen(<AccountStatusScreen />, { account: createRejectedAccount(getToday()) });

  expect(screen.getByText('Too few posts.')).toBeVisible();
});

it('disables resubmission until its date', async () => {
  const tomorrow = getDateFromToday(1);

  await renderScreen(<AccountStatusScreen />, { account: createRejectedAccount(tomorrow) });

  expect(screen.getByRole('button', { name: 'Apply again' })).toBeDisabled();
  expect(screen.getByText(`You can apply again on ${formatDate(tomorrow)}`)).toBeVisible();
});

it('resubmits on the resubmission date', async () => {
  await renderScreen(<AccountStatusScreen />, {
    account: createRejectedAccount(getToday()),
    api: { 'POST /me/resubmit': createCreatorAccount({ status: 'pending' }) },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Apply again' }));

  expect(await screen.findByText('Your application is in review')).toBeVisible();
});

it('offers a suspended user support instead of editing', async () => {
  const account = createCreatorAccount({ status: 'suspended' });
  await renderScreen(<AccountStatusScreen />, { account });
  expect(screen.queryByRole('button', { name: 'Edit profile' })).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Contact support' }));

  expect(getLocation().pathname).toBe('/legal/support');
});
