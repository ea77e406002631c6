import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import {
  createErrorResponse,
  createPage,
  createReviewerAccount,
  renderApp,
  renderScreen,
} from '../../../test';
import { usePaginatedQuery } from '../../api';
import { PaginatedList, Text } from '..';

const FIRST_PAGE = createPage([{ id: 'a', title: 'Lisbon' }]);

function TestList() {
  const query = usePaginatedQuery('/trips');
  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <Text>{item.title}</Text>}
      empty={<Text>No trips</Text>}
    />
  );
}

const renderList = (handler, options) =>
  renderScreen(<TestList />, { api: { 'GET /trips': handler }, ...options });

it('shows a skeleton while loading', async () => {
  await renderList(() => new Promise(() => {}));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty element without items', async () => {
  await renderList(createPage());
  expect(await screen.findByText('No trips')).toBeVisible();
});

it('says that it is offline without a cache', async () => {
  await renderList(FIRST_PAGE, { isOnline: false });
  expect(await screen.findByText('No connection')).toBeVisible();
});

it('loads no further page while another screen covers it', async () => {
  let resolvePage;
  const pendingPage = new Promise((resolve) => (resolvePage = resolve));
  const { api } = await renderList(() => pendingPage);
  act(() => router.push('/other'));

  resolvePage(createPage([{ id: 'a', title: 'Lisbon' }], 'page-2'));
  await screen.findByText('Lisbon', { includeHiddenElements: true });

  expect(api.getRequests('GET /trips')).toHaveLength(1);
});

it('loads again on Retry', async () => {
  const { api } = await renderList(createErrorResponse(500));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ 'GET /trips': FIRST_PAGE });
  fireEvent.press(retryButton);
  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

it('keeps its rows when a refresh fails', async () => {
  const { api } = await renderList(FIRST_PAGE);
  await screen.findByText('Lisbon');
  api.setHandlers({ 'GET /trips': createErrorResponse(500) });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(api.getRequests('GET /trips')).toHaveLength(2);
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
});

it('retries a failed next page', async () => {
  const { api } = await renderList(({ query }) =>
    query.cursor ? createErrorResponse(500) : { ...FIRST_PAGE, nextCursor: 'next' },
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ 'GET /trips': createPage([{ id: 'b', title: 'Kyoto' }]) });
  fireEvent.press(retryButton);
  expect(await screen.findByText('Kyoto')).toBeOnTheScreen();
});

it('refetches a stale list when its tab is pressed', async () => {
  const { api } = await renderApp('/review', {
    account: createReviewerAccount(),
    api: { 'GET /reviews/creators': createPage() },
  });
  await screen.findByText('No creators waiting');
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Review' }));

  await waitFor(() => expect(api.getRequests('GET /reviews/creators')).toHaveLength(2));
});
