import { screen } from '@testing-library/react-native';

import {
  createBrandAccount,
  createErrorResponse,
  createOwnCampaign,
  createPage,
  getLocation,
  pressButton,
  pressByRole,
  pressText,
  renderScreen,
} from '../../../../test';
import { CampaignsScreen } from '../CampaignsScreen';

function renderCampaigns(campaignFields, api) {
  const campaign = createOwnCampaign(campaignFields);
  const listCampaigns = ({ query }) =>
    createPage([undefined, campaign.state].includes(query.state) ? [campaign] : []);
  return renderScreen(<CampaignsScreen />, {
    account: createBrandAccount(),
    api: { 'GET /me/campaigns': listCampaigns, ...api },
  });
}

async function chooseAction(name) {
  await pressButton('Options for Caldera suite');
  await pressButton(name);
}

it('shows the filled slots of a published campaign', async () => {
  await renderCampaigns();
  expect(await screen.findByText('1 of 3 slots filled')).toBeOnTheScreen();
});

it('shows a draft that has only a title', async () => {
  await renderCampaigns({ state: 'draft', destinationCity: null, startDate: null, endDate: null });
  expect(await screen.findByText('No dates yet')).toBeOnTheScreen();
});

it('marks an open campaign whose last day has passed', async () => {
  await renderCampaigns({ startDate: '2020-03-01', endDate: '2020-04-01' });
  expect(await screen.findByText('Ended')).toBeOnTheScreen();
});

it('filters by state', async () => {
  await renderCampaigns();
  await pressByRole('tab', 'Drafts');
  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

it('links to the waiting applicants', async () => {
  await renderCampaigns({ applicantCount: 4 });
  await pressText('4 applicants waiting');
  expect(getLocation()).toMatchObject({
    pathname: '/applicants',
    params: { campaignId: 'campaign-1' },
  });
});

it('opens a duplicate in the editor', async () => {
  await renderCampaigns();
  await chooseAction('Duplicate');
  expect(getLocation()).toMatchObject({
    pathname: '/campaign-editor',
    params: { duplicateId: 'campaign-1' },
  });
});

it('closes an open campaign after a confirmation', async () => {
  await renderCampaigns({}, { 'POST /campaigns/campaign-1/close': {} });
  await chooseAction('Close to applications');
  await pressButton('Close campaign');
  expect(await screen.findByText('Campaign closed')).toBeOnTheScreen();
});

it('shows why a campaign cannot be reopened', async () => {
  const message = 'Every slot is filled. Add a slot to reopen it.';
  await renderCampaigns(
    { state: 'closed' },
    { 'POST /campaigns/campaign-1/reopen': createErrorResponse(409, { message }) },
  );
  await chooseAction('Reopen');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  await renderCampaigns({ state: 'draft' }, { 'DELETE /campaigns/campaign-1': null });
  await chooseAction('Delete draft');
  await pressButton('Delete');
  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
});
