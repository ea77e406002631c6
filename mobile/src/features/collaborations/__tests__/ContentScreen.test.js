import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createErrorResponse, pressButton, typeText } from '../../../../test';
import {
  COLLABORATION_PATH,
  createCollaboration,
  renderCollaborationScreen,
} from '../../../../test/collaborationScreens';
import { ContentScreen } from '../content/ContentScreen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const ROUTE = `POST ${COLLABORATION_PATH}/post-content`;
const FIRST_URL = 'https://www.instagram.com/reel/First/';
const SECOND_URL = 'https://www.instagram.com/reel/Second/';
const POSTED = createCollaboration({
  state: 'content_posted',
  allowedActions: ['post_content'],
  postUrls: [FIRST_URL],
  postDeliverableIndexes: [0],
});

function renderContent(response = POSTED) {
  return renderCollaborationScreen(<ContentScreen />, POSTED, { api: { [ROUTE]: response } });
}

async function sendLinks(api) {
  await pressButton('Send links');
  await screen.findByText('Links sent');
  return api.getRequests(ROUTE)[0].body.postUrls;
}

it('shows how many links a deliverable has', async () => {
  await renderContent();

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

it('opens a link', async () => {
  await renderContent();

  fireEvent.press(await screen.findByRole('link'));

  expect(openURL).toHaveBeenCalledWith(FIRST_URL);
});

it('takes the URL out of shared text and ignores blank rows', async () => {
  const { api } = await renderContent();

  await pressButton('Add another link');
  await typeText('Link 3', `Watch this ${SECOND_URL} now`);

  expect(await sendLinks(api)).toEqual(['instagram.com/reel/First', SECOND_URL]);
});

it('removes a link', async () => {
  const { api } = await renderContent();

  await typeText('Link 2', SECOND_URL);
  await pressButton('Remove link 1');

  expect(await sendLinks(api)).toEqual([SECOND_URL]);
});

it('shows a field error and keeps the link', async () => {
  const fieldErrors = { 'postUrls.1': 'We need a link to the post itself.' };
  await renderContent(createErrorResponse(422, { fieldErrors }));

  await typeText('Link 2', 'instagram.com/maya');
  await pressButton('Send links');

  expect(await screen.findByText('We need a link to the post itself.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Link 2')).toHaveDisplayValue('instagram.com/maya');
});
