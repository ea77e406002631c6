import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createCreatorAccount,
  createErrorResponse,
  createFakePushGateway,
  createNotification,
  createPage,
  getLocation,
  pressButton,
  renderApp,
  renderScreen,
} from '../../../../test';
import { useApiQuery } from '../../../api';
import { Text } from '../../../components';
import { NotificationBell, NotificationReceiver } from '..';
import { NotificationsScreen } from '../NotificationsScreen';

const COUNT_ROUTE = 'GET /notifications/unread-count';
const BRIEF = createNotification({
  type: 'new_brief',
  targetType: 'collaboration',
  refId: 'c-1',
  title: 'New brief',
});
const MESSAGE = createNotification({
  type: 'message',
  targetType: 'conversation',
  refId: 'v-1',
  title: 'Kyma Caves',
});

const queryBanner = () => screen.queryByTestId('notification-banner');
const deliver = (socket, notification) =>
  act(async () => socket.receive('notification:new', notification));

function renderList(notifications, handlers) {
  return renderScreen(<NotificationsScreen />, {
    api: {
      'GET /notifications': createPage(notifications),
      [COUNT_ROUTE]: { count: notifications.length },
      ...handlers,
    },
  });
}

describe('list', () => {
  it.each([
    [BRIEF, '/collaboration/c-1'],
    [MESSAGE, '/conversation/v-1'],
    [createNotification(), '/discover'],
  ])('opens the target of notification %#', async (notification, expectedPath) => {
    await renderList([notification]);
    await pressButton(/^Unread/);
    expect(getLocation().pathname).toBe(expectedPath);
  });

  it('opens Profile from a decision while a social profile is unverified', async () => {
    const account = createCreatorAccount();
    account.creatorProfile.socialProfiles[0].verifiedAt = null;
    const api = { 'GET /notifications': createPage([createNotification()]) };
    await renderScreen(<NotificationsScreen />, { account, api });
    await pressButton(/^Unread/);
    expect(getLocation().pathname).toBe('/profile');
  });

  it('marks an opened notification as read', async () => {
    const { api } = await renderList([BRIEF]);
    await pressButton(/^Unread/);
    expect(api.getRequests(`POST /notifications/${BRIEF.id}/read`)).toHaveLength(1);
  });

  it('marks all as read', async () => {
    const { api } = await renderList([BRIEF], { 'POST /notifications/read': null });
    await screen.findByRole('button', { name: /^Unread/ });
    api.setHandlers({ 'GET /notifications': createPage([{ ...BRIEF, read: true }]) });

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull());
  });

  it('says when marking all as read fails', async () => {
    const failure = createErrorResponse(500, { message: 'Please try again.' });
    await renderList([BRIEF], { 'POST /notifications/read': failure });
    await pressButton('Mark all read');
    expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderList([]);
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('banner', () => {
  it('shows what the PushGateway delivers, and opens its target', async () => {
    const gateway = createFakePushGateway({ intervalMs: 500, createNotification: () => BRIEF });
    await renderScreen(<NotificationReceiver />, {
      adapters: { createPushGateway: () => gateway },
    });
    await pressButton(/^New brief/);
    expect(getLocation().pathname).toBe('/collaboration/c-1');
  });

  it('can be dismissed', async () => {
    const { socket } = await renderScreen(<NotificationReceiver />);
    await deliver(socket, BRIEF);
    await pressButton('Dismiss notification');
    expect(queryBanner()).toBeNull();
  });

  it('disappears after five seconds', async () => {
    const { socket } = await renderScreen(<NotificationReceiver />);
    await deliver(socket, BRIEF);
    expect(queryBanner()).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(queryBanner()).toBeNull();
  });

  it('is not shown for the conversation on screen', async () => {
    const { socket } = await renderApp('/conversation/v-1');
    await deliver(socket, MESSAGE);
    expect(queryBanner()).toBeNull();
  });

  it('is shown for another conversation', async () => {
    const { socket } = await renderApp('/conversation/v-2');
    await deliver(socket, MESSAGE);
    expect(queryBanner()).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  function ActiveCount() {
    const { data } = useApiQuery('/collaborations/counts');
    return <Text>Active: {data?.active}</Text>;
  }

  async function renderOutdatedScreen() {
    const { api, socket } = await renderScreen(
      <>
        <NotificationReceiver />
        <NotificationBell />
        <ActiveCount />
      </>,
      { api: { 'GET /collaborations/counts': { active: 1 }, [COUNT_ROUTE]: { count: 0 } } },
    );
    await screen.findByText('Active: 1');
    api.setHandlers({ 'GET /collaborations/counts': { active: 2 }, [COUNT_ROUTE]: { count: 3 } });
    return socket;
  }

  it('updates the bell when a notification arrives', async () => {
    await deliver(await renderOutdatedScreen(), MESSAGE);
    expect(await screen.findByLabelText('Notifications, 3 unread')).toBeOnTheScreen();
  });

  it('refetches the open screen when a collaboration changes', async () => {
    await deliver(await renderOutdatedScreen(), BRIEF);
    expect(await screen.findByText('Active: 2')).toBeOnTheScreen();
  });

  it('refetches a screen whose first load was in flight when a collaboration changed', async () => {
    let resolveFirstLoad;
    const firstLoad = new Promise((resolve) => {
      resolveFirstLoad = resolve;
    });
    const { api, socket } = await renderScreen(
      <>
        <NotificationReceiver />
        <ActiveCount />
      </>,
      { api: { 'GET /collaborations/counts': () => firstLoad } },
    );
    await waitFor(() => expect(api.getRequests('GET /collaborations/counts')).toHaveLength(1));
    api.setHandlers({ 'GET /collaborations/counts': { active: 2 } });

    await deliver(socket, BRIEF);
    resolveFirstLoad({ active: 1 });

    expect(await screen.findByText('Active: 2')).toBeOnTheScreen();
  });

  it('refetches the open screen when the socket reconnects', async () => {
    const socket = await renderOutdatedScreen();
    act(() => void socket.disconnect().connect());
    expect(await screen.findByText('Active: 2')).toBeOnTheScreen();
  });
});
