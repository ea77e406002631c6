import { screen, waitFor } from '@testing-library/react-native';

import {
  createBrandAccount,
  createErrorResponse,
  createOwnCampaign,
  createPage,
  createSocialProfile,
  createTraveller,
  getDateFromToday,
  pressButton,
  pressByRole,
  pressTopmostButton,
  renderScreen,
  typeText,
  waitForPathname,
} from '../../../../test';
import { getToday } from '../../../lib';
import { TravellersScreen } from '../TravellersScreen';

const REQUEST_ROUTE = 'POST /campaigns/campaign-1/requests';
const CREATOR_ROUTE = 'GET /creators/creator-1';

function createCreator(liveCampaignIds = []) {
  return { socialProfiles: [createSocialProfile()], liveCampaignIds };
}

function renderTravellers(api) {
  return renderScreen(<TravellersScreen />, {
    account: createBrandAccount(),
    api: {
      'GET /travellers': ({ query }) => createPage(query.platforms ? [] : [createTraveller()]),
      'GET /me/campaigns': createPage([
        createOwnCampaign(),
        createOwnCampaign({ id: 'campaign-2', title: 'Catamaran day', platforms: ['youtube'] }),
      ]),
      [CREATOR_ROUTE]: createCreator(),
      [REQUEST_ROUTE]: { id: 'collaboration-1' },
      ...api,
    },
  });
}

async function fillRequest() {
  await pressButton('Send request');
  await pressByRole('radio', /Caldera suite/);
  await typeText('Message', 'Come and stay.');
}

it.each([
  ['same_city', 'In your city'],
  ['nearby', 'Within 50 km'],
  ['same_country', 'In your country'],
  ['same_city_name', 'Same name, other country'],
])('explains the match reason %s', async (matchReason, expectedText) => {
  await renderTravellers({ 'GET /travellers': createPage([createTraveller({ matchReason })]) });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('clears a platform filter that matches no one', async () => {
  await renderTravellers();
  await pressByRole('checkbox', 'YouTube');
  await pressButton('Clear filters');
  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('filters by a date preset', async () => {
  const { api } = await renderTravellers();
  await pressButton('Any dates');
  await pressButton('Next 30 days');
  const expectedQuery = { startDate: getToday(), endDate: getDateFromToday(30) };
  await waitFor(() =>
    expect(api.getRequests('GET /travellers').at(-1).query).toEqual(expectedQuery),
  );
});

it('sends a request with the chosen campaign and message', async () => {
  const { api } = await renderTravellers();
  await fillRequest();
  await pressTopmostButton('Send request');
  expect(await screen.findByText('Request sent to Maya Okafor')).toBeOnTheScreen();
  expect(api.getRequests(REQUEST_ROUTE)[0].body).toEqual({
    creatorId: 'creator-1',
    message: 'Come and stay.',
  });
});

it('opens the live collaboration with a traveller', async () => {
  const traveller = createTraveller({ liveCollaborationId: 'collaboration-1' });
  await renderTravellers({ 'GET /travellers': createPage([traveller]) });
  await pressButton('View collab');
  await waitForPathname('/collaboration/collaboration-1');
});

it('preselects the only available campaign', async () => {
  await renderTravellers();
  await pressButton('Send request');
  expect(await screen.findByRole('radio', { checked: true })).toBeOnTheScreen();
});

it('starts the next request with an empty message', async () => {
  await renderTravellers();
  await fillRequest();
  await pressTopmostButton('Send request');
  await screen.findByText('Request sent to Maya Okafor');
  await pressButton('Send request');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

it('requires a campaign', async () => {
  const campaigns = [
    createOwnCampaign(),
    createOwnCampaign({ id: 'campaign-2', title: 'Spa day' }),
  ];
  await renderTravellers({ 'GET /me/campaigns': createPage(campaigns) });
  await pressButton('Send request');
  await screen.findByRole('radio', { name: /Caldera suite/ });
  await pressTopmostButton('Send request');
  expect(await screen.findByText('Choose a campaign.')).toBeOnTheScreen();
});

it('disables a campaign on a platform that the creator lacks', async () => {
  await renderTravellers();
  await pressButton('Send request');
  expect(await screen.findByRole('radio', { name: /They aren’t on YouTube/ })).toBeDisabled();
});

it('disables a campaign on which the creator has a live collaboration', async () => {
  await renderTravellers({ [CREATOR_ROUTE]: createCreator(['campaign-1']) });
  await pressButton('Send request');
  expect(
    await screen.findByRole('radio', { name: /already applied or been invited/ }),
  ).toBeDisabled();
});

it('offers a new campaign instead of sending when none is available', async () => {
  await renderTravellers({ [CREATOR_ROUTE]: createCreator(['campaign-1']) });
  await pressButton('Send request');
  expect(await screen.findByRole('button', { name: 'Create a campaign' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

it('keeps the message after a 409', async () => {
  const message = 'You already have a collaboration on this campaign.';
  await renderTravellers({ [REQUEST_ROUTE]: createErrorResponse(409, { message }) });
  await fillRequest();
  await pressTopmostButton('Send request');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Come and stay.');
});

it('asks a brand without an open campaign to publish one', async () => {
  await renderTravellers({ 'GET /me/campaigns': createPage() });
  await pressButton('Send request');
  expect(await screen.findByText('Publish a campaign first')).toBeOnTheScreen();
});
