import { screen } from '@testing-library/react-native';

import {
  createAccountSummary,
  createCreatorAccount,
  createErrorResponse,
  getLocation,
  pressButton,
  pressByRole,
  renderScreen,
  typeText,
} from '../../../../test';
import { ReportScreen } from '../ReportScreen';

const TARGET = { targetType: 'campaign', targetId: 'campaign-1' };
const RECEIPT = { reportedAccount: createAccountSummary(), canBlock: true };

function renderReport({ response = RECEIPT, ...options } = {}) {
  return renderScreen(<ReportScreen />, {
    account: createCreatorAccount(),
    params: TARGET,
    api: { 'POST /reports': response },
    ...options,
  });
}

async function sendReport(reason, comment = '') {
  if (reason) await pressByRole('radio', reason);
  await typeText('What happened?', comment);
  await pressButton('Send report');
}

it('sends the target, reason and comment', async () => {
  const { api } = await renderReport();
  await sendReport(/Misleading/, 'No pool. ');
  await screen.findByText('Thanks for telling us');
  expect(api.getRequests('POST /reports')[0].body).toEqual({
    ...TARGET,
    reason: 'misleading',
    comment: 'No pool.',
  });
});

it('requires a reason', async () => {
  await renderReport();
  await sendReport();
  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

it('requires a comment for another reason', async () => {
  await renderReport();
  await sendReport(/Something else/, ' ');
  expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
});

it('keeps the comment when sending fails', async () => {
  await renderReport({ response: createErrorResponse(503, { message: 'Try again shortly.' }) });
  await sendReport(/Spam/, 'Every day.');
  await screen.findByText('Try again shortly.');
  expect(screen.getByDisplayValue('Every day.')).toBeOnTheScreen();
});

it('offers to block the reported account', async () => {
  await renderReport();
  await sendReport(/Spam/);
  await pressButton('Block Kyma Caves');
  expect(getLocation()).toMatchObject({ pathname: '/block', params: { userId: 'brand-owner-1' } });
});

it('disables sending while offline', async () => {
  await renderReport({ isOnline: false });
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('explains a link without a target', async () => {
  await renderReport({ params: {} });
  expect(screen.getByText('There’s nothing to report here.')).toBeOnTheScreen();
});
