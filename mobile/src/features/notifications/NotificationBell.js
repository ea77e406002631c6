import { router } from 'expo-router';

import { IconButton } from '../../components';
import { useUnreadNotificationCount } from './queries';

export function NotificationBell() {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push('/notifications')}
    />
  );
}
