import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useMarkRead, useNotificationsQuery, useUnreadNotificationCount } from './queries';

/** Marks the recent notifications about `refId` as read, one at a time, while its screen is on top. */
export function useMarkTargetRead(refId) {
  const isFocused = useIsFocused();
  const isEnabled = useUnreadNotificationCount() > 0 && isFocused;
  const { items } = useNotificationsQuery({ enabled: isEnabled });
  const { mutate: markRead } = useMarkRead();
  const unreadId = items.find((item) => item.refId === refId && !item.read)?.id;

  useEffect(() => {
    if (isEnabled && unreadId) markRead({ params: { path: { notification_id: unreadId } } });
  }, [isEnabled, unreadId, markRead]);
}
