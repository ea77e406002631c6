import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { createFakePushGateway, createNotification, renderScreen } from '../../../test';
import { useNotificationListener } from '..';

function LatestNotification() {
  const [title, setTitle] = useState(null);
  useNotificationListener((notification) => setTitle(notification.title));
  return <Text>{title}</Text>;
}

it('delivers a notification from the socket', async () => {
  const { socket } = await renderScreen(<LatestNotification />);

  act(() => socket.receive('notification:new', createNotification({ title: 'New brief' })));

  expect(await screen.findByText('New brief')).toBeVisible();
});

it('delivers a notification from a PushGateway that the entry point passes in', async () => {
  const createPushGateway = () => createFakePushGateway({ intervalMs: 100 });

  await renderScreen(<LatestNotification />, { adapters: { createPushGateway } });

  expect(await screen.findByText(/^Sample notification/)).toBeVisible();
});
