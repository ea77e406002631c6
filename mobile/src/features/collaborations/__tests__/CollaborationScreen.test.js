import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {
  createBrandAccount,
  createErrorResponse,
  getDateFromToday,
  getLocation,
  pressButton,
  setOnline,
  typeText,
} from '../../../../test';
import {
  COLLABORATION_PATH,
  createBrief,
  createCollaboration,
  createReply,
  createTimeline,
  renderCollaborationScreen,
} from '../../../../test/collaborationScreens';
import { CollaborationScreen } from '../detail/CollaborationScreen';

const REQUEST = {
  origin: 'request',
  state: 'requested',
  timeline: createTimeline('requested'),
  briefVersions: [],
  allowedActions: ['accept', 'decline', 'cancel'],
};

function renderDetail(overrides, options) {
  return renderCollaborationScreen(
    <CollaborationScreen />,
    createCollaboration(overrides),
    options,
  );
}

it('shows the offer and deliverables of a request', async () => {
  await renderDetail(REQUEST);

  expect(await screen.findByText('Three nights with breakfast.')).toBeOnTheScreen();
  expect(screen.getByText('2 reels')).toBeOnTheScreen();
});

it('offers only the actions that the server allows', async () => {
  await renderDetail({ allowedActions: ['reply'] });

  expect(await screen.findByRole('button', { name: 'Reply to brief' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Request changes' })).toBeNull();
});

it('disables Accept and says why', async () => {
  await renderDetail({ ...REQUEST, acceptRestriction: 'This campaign has ended.' });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByText('This campaign has ended.')).toBeOnTheScreen();
});

it('disables the actions while offline', async () => {
  await renderDetail();
  const button = await screen.findByRole('button', { name: 'Reply to brief' });

  setOnline(false);

  expect(button).toBeDisabled();
});

it('refetches the collaboration after a 409', async () => {
  const conflict = createErrorResponse(409, { message: 'This campaign has filled its last slot.' });
  const { api } = await renderDetail(REQUEST, {
    api: { [`POST ${COLLABORATION_PATH}/accept`]: conflict },
  });

  await pressButton('Accept');

  expect(await screen.findByText('This campaign has filled its last slot.')).toBeOnTheScreen();
  expect(api.getRequests(`GET ${COLLABORATION_PATH}`)).toHaveLength(2);
});

it('does not decline without confirmation', async () => {
  const { api } = await renderDetail(REQUEST);

  await pressButton('Decline');
  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Decline this request?')).toBeNull());
  expect(api.getRequests(`POST ${COLLABORATION_PATH}/decline`)).toHaveLength(0);
});

it('names the reply that the brand saw when approving', async () => {
  const route = `POST ${COLLABORATION_PATH}/approve`;
  const { api } = await renderDetail(
    { turn: 'brand', briefVersions: [createBrief(), createReply()], allowedActions: ['approve'] },
    { account: createBrandAccount(), api: { [route]: createCollaboration() } },
  );

  await pressButton('Approve plan');
  await pressButton('Approve');

  await screen.findByText('Plan approved');
  expect(api.getRequests(route)[0].body).toEqual({ latestEntryId: 'entry-2' });
});

it('warns before approving a trip that ends after the deadline', async () => {
  const briefVersions = [createBrief({ deadline: getDateFromToday(15) }), createReply()];
  await renderDetail(
    { turn: 'brand', briefVersions, allowedActions: ['approve'] },
    { account: createBrandAccount() },
  );

  await pressButton('Approve plan');

  expect(await screen.findByText(/before this trip ends/)).toBeOnTheScreen();
});

it('sends the reason for a cancellation', async () => {
  const route = `POST ${COLLABORATION_PATH}/cancel`;
  const { api } = await renderDetail({}, { api: { [route]: createCollaboration() } });

  await pressButton('More options');
  await pressButton('Cancel collaboration');
  await typeText('Reason', 'My flight was cancelled.');
  await pressButton('Cancel collaboration');

  await screen.findByText('Collaboration cancelled');
  expect(api.getRequests(route)[0].body).toEqual({ reason: 'My flight was cancelled.' });
});

it('shows where and why a collaboration ended', async () => {
  const timeline = createTimeline('applied', 'accepted', 'cancelled');
  await renderDetail({ state: 'cancelled', turn: null, timeline, allowedActions: [] });

  expect(await screen.findByLabelText('Step 3 of 6: Ended')).toBeOnTheScreen();
  expect(screen.getByText('The roof is being repaired.')).toBeOnTheScreen();
});

it('says when the content plan answers an earlier version', async () => {
  const briefVersions = [createBrief(), createReply(), createBrief({ id: 'entry-3', version: 2 })];
  await renderDetail({ briefVersions });

  expect(await screen.findByText('Written for version 1 of the brief.')).toBeOnTheScreen();
});

it('copies the hashtags in one tap', async () => {
  const setString = jest.spyOn(Clipboard, 'setStringAsync');
  await renderDetail();

  await pressButton('Copy hashtags');

  await screen.findByText('Hashtags copied');
  expect(setString).toHaveBeenCalledWith('#oia #kymacaves');
});

it.each(['Open chat', 'Chat with Kyma Caves'])('opens the chat from %s', async (buttonName) => {
  await renderDetail();

  await pressButton(buttonName);

  expect(getLocation()).toMatchObject({
    pathname: '/conversation/start',
    params: { brandId: 'brand-1', collaborationId: 'collaboration-1' },
  });
});
