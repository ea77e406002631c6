import { screen } from '@testing-library/react-native';

import {
  createBrandDetail,
  createCampaignCard,
  createPage,
  pressByRole,
  renderScreen,
} from '../../../../test';
import { SavedScreen } from '../saved/SavedScreen';

function renderSaved(overrides) {
  const campaign = createCampaignCard({ isSaved: true, ...overrides });
  let isSaved = true;
  return renderScreen(<SavedScreen />, {
    api: {
      'GET /saved/campaigns': () => createPage(isSaved ? [campaign] : []),
      'GET /saved/brands': createPage([createBrandDetail({ isSaved: true })]),
      'PUT /saved/campaigns/campaign-1': () => (isSaved = true),
      'DELETE /saved/campaigns/campaign-1': () => (isSaved = false),
    },
  });
}

it('marks a closed campaign', async () => {
  await renderSaved({
    state: 'closed',
    ineligibilityReasons: [{ code: 'campaign_closed', message: '' }],
  });
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

it('restores a removed campaign on Undo', async () => {
  await renderSaved();
  await pressByRole('checkbox', 'Save Caldera suite');
  await screen.findByText('No saved campaigns');
  await pressByRole('button', 'Undo');
  expect(await screen.findByText('Caldera suite')).toBeOnTheScreen();
});

it('lists saved brands', async () => {
  await renderSaved();
  await pressByRole('tab', 'Brands');
  expect(await screen.findByText('Hotel · Oia, Greece')).toBeOnTheScreen();
});
