import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createApplicant,
  createBrandAccount,
  createErrorResponse,
  createOwnCampaign,
  createPage,
  getLocation,
  pressButton,
  renderScreen,
  setOnline,
} from '../../../../test';
import { ApplicantsScreen } from '../ApplicantsScreen';

const ACCEPT_ROUTE = 'POST /collaborations/collaboration-1/accept';
const DECLINE_ROUTE = 'POST /collaborations/collaboration-1/decline';

async function renderApplicants({ campaign, api, params } = {}) {
  const result = await renderScreen(<ApplicantsScreen />, {
    account: createBrandAccount(),
    params,
    api: {
      'GET /applicants/campaigns': createPage([
        createOwnCampaign({ id: 'campaign-2', title: 'Spa day' }),
        createOwnCampaign({ applicantCount: 1, ...campaign }),
      ]),
      'GET /campaigns/campaign-1/applicants': createPage([createApplicant()]),
      'GET /campaigns/campaign-2/applicants': createPage(),
      [ACCEPT_ROUTE]: {},
      [DECLINE_ROUTE]: {},
      ...api,
    },
  });
  await screen.findByText(/^(Maya Okafor|No one is waiting|No applicants yet)$/);
  return result;
}

it('selects the first campaign that has applicants', async () => {
  await renderApplicants();
  expect(screen.getByRole('radio', { name: 'Caldera suite, 1 applicant' })).toBeChecked();
  expect(screen.getByLabelText('Instagram, 48.2K followers, verified')).toBeOnTheScreen();
});

it('selects the campaign of the campaignId parameter', async () => {
  await renderApplicants({ params: { campaignId: 'campaign-2' } });
  expect(screen.getByText('No one is waiting')).toBeOnTheScreen();
});

describe('with two pages of campaigns', () => {
  const api = {
    'GET /applicants/campaigns': ({ query }) =>
      query.cursor
        ? createPage([createOwnCampaign({ id: 'campaign-2', title: 'Spa day' })])
        : createPage([createOwnCampaign()], 'page-2'),
  };

  it('loads only the first at opening', async () => {
    const result = await renderApplicants({ api });
    expect(result.api.getRequests('GET /applicants/campaigns')).toHaveLength(1);
  });

  it('loads the second when the chips are scrolled to their end', async () => {
    await renderApplicants({ api });
    fireEvent.scroll(screen.getByLabelText('Campaign'), {
      nativeEvent: {
        contentOffset: { x: 600 },
        contentSize: { width: 1000 },
        layoutMeasurement: { width: 400 },
      },
    });
    expect(await screen.findByRole('radio', { name: /Spa day/ })).toBeOnTheScreen();
  });

  it('loads the second when it holds the campaign of the campaignId parameter', async () => {
    await renderApplicants({ api, params: { campaignId: 'campaign-2' } });
    expect(await screen.findByRole('radio', { name: /Spa day/ })).toBeChecked();
  });
});

it('removes an accepted applicant from the list', async () => {
  const { api } = await renderApplicants();
  api.setHandlers({ 'GET /campaigns/campaign-1/applicants': createPage() });
  await pressButton('Accept');
  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
  expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

it('asks before filling the last slot', async () => {
  const { api } = await renderApplicants({ campaign: { slotsUsed: 2 } });
  await pressButton('Accept');
  await screen.findByText('Give Maya Okafor the last slot?');
  expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(0);
  await pressButton('Accept and close');
  await waitFor(() => expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(1));
});

it('shows the reason of a 409 on accept', async () => {
  const message = 'This campaign has just filled its last slot.';
  await renderApplicants({ api: { [ACCEPT_ROUTE]: createErrorResponse(409, { message }) } });
  await pressButton('Accept');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  const { api } = await renderApplicants();
  await pressButton('Decline');
  await pressButton('Decline application');
  expect(await screen.findByText('Application declined')).toBeOnTheScreen();
  expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(1);
});

it('disables Accept with the reason when the campaign is full', async () => {
  await renderApplicants({ campaign: { acceptRestriction: 'Every slot is filled.' } });
  expect(screen.getByText('Every slot is filled.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('disables both decisions offline', async () => {
  await renderApplicants();
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

it('opens a conversation about the application', async () => {
  await renderApplicants();
  await pressButton('Message Maya Okafor');
  expect(getLocation()).toMatchObject({
    pathname: '/conversation/start',
    params: { creatorId: 'creator-1', collaborationId: 'collaboration-1' },
  });
});

it('offers the editor to a brand without campaigns', async () => {
  await renderApplicants({ api: { 'GET /applicants/campaigns': createPage() } });
  await pressButton('Create a campaign');
  expect(getLocation().pathname).toBe('/campaign-editor');
});
