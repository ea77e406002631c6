import { useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import {
  invalidateReads,
  useInvalidatePaths,
  useNotificationListener,
  usePushGateway,
  useSocketEvent,
} from '../../api';
import { NotificationBanner } from './NotificationBanner';
import { useOpenNotification } from './useOpenNotification';

/** Refetches what open screens show when the server reports a change, or may have missed one. */
function useScreenRefresh() {
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();

  useNotificationListener(({ targetType }) => {
    // Chat refreshes its own data. A collaboration or the account shows on most screens.
    if (targetType === 'conversation') invalidatePaths('/notifications');
    else invalidateReads(queryClient);
  });
  // The server keeps no events for a disconnected socket.
  useSocketEvent('connect', () => invalidateReads(queryClient, {}, { cancelRefetch: false }));
}

/** The inbox and a message's own conversation already show it. */
function isOnScreen({ targetType, refId }, pathname) {
  return targetType === 'conversation' && ['/inbox', `/conversation/${refId}`].includes(pathname);
}

/** Receives the signed-in user's notifications: refreshes open screens and shows the banner. */
export function NotificationReceiver() {
  const pushGateway = usePushGateway();
  const pathname = usePathname();
  const openNotification = useOpenNotification();
  const [notification, setNotification] = useState(null);
  const dismissBanner = useCallback(() => setNotification(null), []);

  useScreenRefresh();
  useNotificationListener((received) => {
    if (!isOnScreen(received, pathname)) setNotification(received);
  });
  useEffect(() => {
    pushGateway.register();
  }, [pushGateway]);

  function handlePress() {
    dismissBanner();
    openNotification(notification);
  }

  if (notification && isOnScreen(notification, pathname)) dismissBanner();
  if (!notification) return null;
  return (
    <NotificationBanner
      notification={notification}
      onPress={handlePress}
      onDismiss={dismissBanner}
    />
  );
}
