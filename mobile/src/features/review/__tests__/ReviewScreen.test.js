import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import {
  createBrandAccount,
  createErrorResponse,
  createPage,
  createPendingCreator,
  createReport,
  createReviewerAccount,
  createSocialChange,
  getLocation,
  pressButton,
  pressByRole,
  renderScreen,
  typeText,
} from '../../../../test';
import { ReviewScreen } from '../ReviewScreen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const APPROVE = 'POST /reviews/accounts/creator-1/approve';
const REJECT = 'POST /reviews/accounts/creator-1/reject';

function renderReview(api, options) {
  const pendingBrand = { ...createPendingCreator(), brand: createBrandAccount().brand };
  return renderScreen(<ReviewScreen />, {
    account: createReviewerAccount(),
    api: {
      'GET /reviews/counts': { creators: 1, brands: 1, socialProfiles: 1, reports: 7 },
      'GET /reviews/creators': createPage([createPendingCreator()]),
      'GET /reviews/brands': createPage([pendingBrand]),
      'GET /reviews/social-profiles': createPage([createSocialChange()]),
      'GET /reviews/reports': createPage([createReport()]),
      ...api,
    },
    ...options,
  });
}

const selectQueue = (name) => pressByRole('tab', name);

it('shows the count of each queue', async () => {
  await renderReview();
  expect(await screen.findByRole('tab', { name: 'Reports, 7' })).toBeOnTheScreen();
});

it('opens a social profile', async () => {
  await renderReview();
  await pressByRole('link', /48,200 followers/);
  expect(openURL).toHaveBeenCalledWith('https://www.instagram.com/maya.travels');
});

it('approves the version of the profile that it shows', async () => {
  const { api } = await renderReview({ [APPROVE]: null });
  await pressButton('Approve');
  await screen.findByText('Maya Okafor is approved');
  expect(api.getRequests(APPROVE)[0].query).toEqual({ changedAt: '2026-01-05T10:00:00Z' });
});

it.each([409, 404])('removes an item whose decision returns %i', async (status) => {
  const { api } = await renderReview({ [APPROVE]: createErrorResponse(status) });
  await screen.findByText('Maya Okafor');
  api.setHandlers({ 'GET /reviews/creators': createPage() });
  await pressButton('Approve');
  expect(await screen.findByText('No creators waiting')).toBeOnTheScreen();
});

it('requires a note to reject', async () => {
  const { api } = await renderReview();
  await pressButton('Reject');
  await typeText('Note', '  ');
  await pressButton('Reject application');
  expect(await screen.findByText('Add a note, so they know why.')).toBeOnTheScreen();
  expect(api.getRequests(REJECT)).toEqual([]);
});

it('adds a template after the typed note', async () => {
  const { api } = await renderReview({ [REJECT]: null });
  await pressButton('Reject');
  await typeText('Note', 'Thanks, Maya.');
  await pressButton('Private profile');
  await pressButton('Reject application');
  await screen.findByText('Application rejected');
  expect(api.getRequests(REJECT)[0].body.note).toMatch(/^Thanks, Maya\. Your profile is private/);
});

it('keeps the note when rejecting fails', async () => {
  await renderReview({ [REJECT]: createErrorResponse(503, { message: 'Try again shortly.' }) });
  await pressButton('Reject');
  await typeText('Note', 'Too new.');
  await pressButton('Reject application');
  await screen.findByText('Try again shortly.');
  expect(screen.getByDisplayValue('Too new.')).toBeOnTheScreen();
});

it('names a brand’s type and place', async () => {
  await renderReview();
  await selectQueue(/Brands/);
  expect(await screen.findByText(/Hotel.*Oia, Greece/)).toBeOnTheScreen();
});

it('compares a changed count with the verified one', async () => {
  await renderReview();
  await selectQueue(/Socials/);
  expect(await screen.findByText('Was 12,500')).toBeOnTheScreen();
});

it('suspends a creator from a changed profile', async () => {
  await renderReview({ 'POST /reviews/accounts/creator-1/suspend': null });
  await selectQueue(/Socials/);
  await pressButton('More options for Maya Okafor');
  await pressButton('Suspend');
  await pressButton('Misleading');
  await pressButton('Suspend account');
  expect(await screen.findByText('Maya Okafor is suspended')).toBeOnTheScreen();
});

it('dismisses a report after a confirmation', async () => {
  await renderReview({ 'POST /reviews/reports/report-1/dismiss': null });
  await selectQueue(/Reports/);
  await pressButton('Dismiss');
  await pressButton('Dismiss report');
  expect(await screen.findByText('Report dismissed')).toBeOnTheScreen();
});

it('links a report to the reported account', async () => {
  await renderReview();
  await selectQueue(/Reports/);
  await pressButton('View Kyma Caves');
  expect(getLocation().pathname).toBe('/brand/brand-1');
});
