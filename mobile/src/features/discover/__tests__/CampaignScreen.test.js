import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createBrandAccount,
  createCampaignCard,
  createCampaignDetail,
  createErrorResponse,
  createMatchingTrip,
  createPage,
  createReviewerAccount,
  getDateFromToday,
  getLocation,
  pressButton,
  renderApp,
  renderScreen,
  setOnline,
} from '../../../../test';
import { CampaignScreen } from '../campaign/CampaignScreen';

const READ = 'GET /campaigns/campaign-1';
const APPLY = 'POST /campaigns/campaign-1/applications';
const FULL = { code: 'campaign_full', message: 'Every slot has been filled.' };
const TOO_FEW_FOLLOWERS = { code: 'too_few_followers', message: 'Needs 10,000 followers.' };

const findButton = (name) => screen.findByRole('button', { name });

async function renderCampaign(overrides, { api, ...options } = {}) {
  const result = await renderScreen(<CampaignScreen />, {
    params: { id: 'campaign-1' },
    api: { [READ]: createCampaignDetail(overrides), [APPLY]: { id: 'collaboration-1' }, ...api },
    ...options,
  });
  await screen.findByText('Show the pool');
  return result;
}

it.each([
  'Three nights for two.',
  '2 reels',
  'Film other guests',
  '#kymacaves',
  '4 of 4 slots left',
  'Flights',
  'Hosted content must be labelled as an ad.',
])('shows the term %p', async (text) => {
  await renderCampaign();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens from the cached card before the detail has loaded', async () => {
  await renderApp('/discover', {
    api: {
      'GET /campaigns': createPage([createCampaignCard()]),
      [READ]: () => new Promise(() => {}),
    },
  });
  await userEvent.press(await screen.findByText('Caldera suite'));
  expect(await screen.findByText('Three nights for two.')).toBeOnTheScreen();
});

it('disables Apply and lists every failing reason', async () => {
  await renderCampaign({ ineligibilityReasons: [FULL, TOO_FEW_FOLLOWERS] });
  expect(await findButton('Apply')).toBeDisabled();
  expect(screen.getByText(FULL.message)).toBeOnTheScreen();
  expect(screen.getByText(TOO_FEW_FOLLOWERS.message)).toBeOnTheScreen();
});

it('disables Apply while offline', async () => {
  await renderCampaign();
  setOnline(false);
  expect(await findButton('Apply')).toBeDisabled();
});

it('links to the creator’s own application', async () => {
  await renderCampaign({
    collaboration: { id: 'collaboration-1', state: 'applied', origin: 'application' },
    ineligibilityReasons: [{ code: 'already_collaborating', message: 'Already applied.' }],
  });
  await pressButton('View application');
  expect(getLocation().pathname).toBe('/collaboration/collaboration-1');
});

it('applies with the part of a matching trip that lies in the window', async () => {
  const matchingTrip = createMatchingTrip({ startDate: getDateFromToday(5) });
  const { api } = await renderCampaign({ matchingTrip });
  await pressButton('Apply');
  await userEvent.paste(await screen.findByLabelText('Message'), 'A sunrise reel');
  await pressButton('Send application');
  await screen.findByText('Application sent to Kyma Caves');
  expect(api.getRequests(APPLY)[0].body).toEqual({
    proposedStart: getDateFromToday(10),
    proposedEnd: matchingTrip.endDate,
    message: 'A sunrise reel',
  });
});

it('leaves without a question after applying', async () => {
  await renderCampaign({ matchingTrip: createMatchingTrip() });
  await pressButton('Apply');
  await userEvent.paste(await screen.findByLabelText('Message'), 'A sunrise reel');
  await pressButton('Send application');
  await screen.findByText('Application sent to Kyma Caves');
  await pressButton('Back');
  await waitFor(() => expect(getLocation().pathname).toBe('/'));
});

it('requires dates', async () => {
  const { api } = await renderCampaign();
  await pressButton('Apply');
  await pressButton('Send application');
  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(api.getRequests(APPLY)).toEqual([]);
});

it('refreshes the campaign after a 409 and says what changed', async () => {
  const { api } = await renderCampaign({ matchingTrip: createMatchingTrip() });
  api.setHandlers({
    [APPLY]: createErrorResponse(409, FULL),
    [READ]: createCampaignDetail({ ineligibilityReasons: [FULL] }),
  });
  await pressButton('Apply');
  await pressButton('Send application');
  await screen.findByRole('button', { name: 'Apply', disabled: true });
  expect(screen.getAllByText(FULL.message)).not.toHaveLength(0);
});

it('keeps the message after a failed request', async () => {
  await renderCampaign(
    { matchingTrip: createMatchingTrip() },
    { api: { [APPLY]: createErrorResponse(500, { message: 'Try later.' }) } },
  );
  await pressButton('Apply');
  await userEvent.paste(await screen.findByLabelText('Message'), 'A sunrise reel');
  await pressButton('Send application');
  await screen.findByText('Try later.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('A sunrise reel');
});

it('lets the owning brand edit', async () => {
  await renderCampaign({}, { account: createBrandAccount() });
  await pressButton('Edit campaign');
  expect(getLocation()).toMatchObject({
    pathname: '/campaign-editor',
    params: { id: 'campaign-1' },
  });
});

it('gives a reviewer neither Apply nor Save', async () => {
  await renderCampaign({}, { account: createReviewerAccount() });
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
