import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createBrandAccount,
  createErrorResponse,
  createPage,
  getDateFromToday,
  getLocation,
  pressButton,
  pressByRole,
  pressText,
  renderScreen,
} from '../../../../test';
import { createCollaboration } from '../../../../test/collaborationScreens';
import { CollabsScreen } from '../list/CollabsScreen';

function renderCollabs(itemsBySegment, { api, ...options } = {}) {
  const counts = ['applications', 'requests', 'active', 'done'].map((segment) => {
    const items = itemsBySegment[segment] ?? [];
    const ownTurnCount = items.filter((item) => item.turn === 'creator').length;
    return { segment, count: items.length, ownTurnCount };
  });
  return renderScreen(<CollabsScreen />, {
    ...options,
    api: {
      'GET /collaborations/counts': { items: counts },
      'GET /collaborations': ({ query }) => createPage(itemsBySegment[query.segment]),
      ...api,
    },
  });
}

it('opens on the segment that awaits the user', async () => {
  await renderCollabs({
    active: [createCollaboration({ turn: 'brand' })],
    requests: [createCollaboration({ state: 'requested' })],
  });

  expect(await screen.findByRole('tab', { name: 'Requests, 1', selected: true })).toBeOnTheScreen();
});

it('lists another segment when it is pressed', async () => {
  await renderCollabs({ done: [createCollaboration({ state: 'completed', turn: null })] });

  await pressByRole('tab', 'Done, 1');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it.each([
  ['creator', 'Your turn'],
  ['brand', 'Waiting for brand'],
])('labels the turn of the %s as "%s"', async (turn, expectedLabel) => {
  await renderCollabs({ active: [createCollaboration({ turn })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [-2, '2 days overdue'],
  [0, 'Due today'],
  [3, 'Due in 3 days'],
])('labels a deadline %i days away as "%s"', async (dayCount, expectedLabel) => {
  const deadline = getDateFromToday(dayCount);
  await renderCollabs({ active: [createCollaboration({ deadline })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('names the creator for a brand', async () => {
  await renderCollabs({ active: [createCollaboration()] }, { account: createBrandAccount() });

  expect(await screen.findByText('Maya Okafor · Oia')).toBeOnTheScreen();
});

it('opens a collaboration', async () => {
  await renderCollabs({ active: [createCollaboration()] });

  await pressText('Three nights in a caldera suite');

  expect(getLocation().pathname).toBe('/collaboration/collaboration-1');
});

it('leaves an empty segment while the screen is covered', async () => {
  await renderCollabs({ active: [createCollaboration()] });
  await screen.findByRole('tab', { name: 'Active, 1' });
  await pressByRole('tab', /^Requests/);

  act(() => router.push('/notifications'));
  act(() => router.back());

  expect(await screen.findByRole('tab', { name: 'Active, 1', selected: true })).toBeOnTheScreen();
});

it('leads a creator without applications to Discover', async () => {
  await renderCollabs({});

  await pressButton('Discover campaigns');

  expect(getLocation().pathname).toBe('/discover');
});

it('lists collaborations when the counts fail', async () => {
  const api = { 'GET /collaborations/counts': createErrorResponse(500) };
  await renderCollabs({ active: [createCollaboration()] }, { api });

  expect(await screen.findByText('Briefed')).toBeOnTheScreen();
});
