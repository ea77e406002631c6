import { screen } from '@testing-library/react-native';

import {
  createBrandAccount,
  createErrorResponse,
  createReviewerAccount,
  createSocialProfile,
  getLocation,
  pressButton,
  renderScreen,
} from '../../../../test';
import { CreatorScreen } from '../CreatorScreen';

const creator = {
  id: 'creator-1',
  displayName: 'Maya Okafor',
  bio: 'Slow mornings in small hotels.',
  homeCountry: 'GB',
  avatar: null,
  socialProfiles: [
    createSocialProfile(),
    createSocialProfile({ id: 'social-2', platform: 'tiktok', followers: 5000, verifiedAt: null }),
  ],
  completedCollaborationCount: 6,
  memberSince: '2026-03-15T10:00:00Z',
};

function renderCreator({ account = createBrandAccount(), response = creator } = {}) {
  return renderScreen(<CreatorScreen />, {
    account,
    params: { id: creator.id },
    api: { 'GET /creators/creator-1': response },
  });
}

it('marks which follower counts are verified', async () => {
  await renderCreator();
  expect(await screen.findByRole('link', { name: /48.2K/ })).toHaveTextContent(/Verified/);
  expect(screen.getByRole('link', { name: /5K/ })).toHaveTextContent(/Not verified/);
});

it('shows the total audience and completed collaborations', async () => {
  await renderCreator();
  expect(await screen.findByText('53.2K')).toBeOnTheScreen();
  expect(screen.getByText('6')).toBeOnTheScreen();
});

it('starts a conversation', async () => {
  await renderCreator();
  await pressButton('Message');
  expect(getLocation()).toMatchObject({
    pathname: '/conversation/start',
    params: { creatorId: 'creator-1' },
  });
});

it.each([
  ['Report creator', '/report', { targetType: 'creator', targetId: 'creator-1' }],
  ['Block creator', '/block', { userId: 'creator-1', name: 'Maya Okafor' }],
])('opens %s from the menu', async (label, pathname, params) => {
  await renderCreator();
  await pressButton('More options');
  await pressButton(label);
  expect(getLocation()).toMatchObject({ pathname, params });
});

it('has no Message button for a reviewer', async () => {
  await renderCreator({ account: createReviewerAccount() });
  await screen.findByText('Maya Okafor');
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

it('shows the message of a 404', async () => {
  const message = 'This creator is no longer on Staytale.';
  await renderCreator({ response: createErrorResponse(404, { message }) });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
