import { screen } from '@testing-library/react-native';

import {
  createAccountSummary,
  createPage,
  createReviewerAccount,
  pressButton,
  renderScreen,
  typeText,
} from '../../../../test';
import { DecisionsScreen } from '../DecisionsScreen';
import { SuspendedAccountsScreen } from '../SuspendedAccountsScreen';

const account = createReviewerAccount();
const suspension = {
  account: createAccountSummary(),
  email: 'kyma@example.com',
  note: 'Asked for fees.',
  suspendedAt: '2026-01-05T10:00:00Z',
};

function renderSuspendedAccounts() {
  return renderScreen(<SuspendedAccountsScreen />, {
    account,
    api: {
      'GET /reviews/suspended-accounts': ({ query }) =>
        createPage(query.search ? [] : [suspension]),
      'POST /reviews/accounts/brand-owner-1/reinstate': null,
    },
  });
}

it('reinstates an account after a confirmation', async () => {
  await renderSuspendedAccounts();
  await pressButton('Reinstate');
  await pressButton('Lift suspension');
  expect(await screen.findByText('Suspension lifted')).toBeOnTheScreen();
});

it('offers to clear a search without results', async () => {
  await renderSuspendedAccounts();
  await typeText('Name or email address', 'nobody');
  await pressButton('Show all');
  expect(await screen.findByText('Kyma Caves')).toBeOnTheScreen();
});

it('names the reviewer of a decision', async () => {
  const decision = {
    id: 'decision-1',
    type: 'report_dismissed',
    note: null,
    account: createAccountSummary(),
    reviewerEmail: 'rita@example.com',
    createdAt: '2026-01-05T10:00:00Z',
  };
  await renderScreen(<DecisionsScreen />, {
    account,
    api: { 'GET /reviews/decisions': createPage([decision]) },
  });
  expect(await screen.findByText('By rita@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Report dismissed')).toBeOnTheScreen();
});
