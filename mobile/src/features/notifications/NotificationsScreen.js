import { View } from 'react-native';

import { useIsOnline } from '../../api';
import {
  Button,
  Column,
  EmptyState,
  navigateBack,
  PaginatedList,
  Row,
  SkeletonList,
  StackScreen,
  Text,
  Touchable,
  useToast,
} from '../../components';
import { formatListTime } from '../../lib';
import { createStyles, radius, spacing } from '../../theme';
import { NOTIFICATION_ICON_SIZE, NotificationIcon } from './NotificationIcon';
import { useMarkAllRead, useNotificationsQuery, useUnreadNotificationCount } from './queries';
import { useOpenNotification } from './useOpenNotification';

function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const { title, body, read, createdAt } = notification;
  const time = formatListTime(createdAt);
  return (
    <Touchable
      aria-label={`${read ? '' : 'Unread: '}${title}. ${body}, ${time}`}
      onPress={() => onPress(notification)}
      style={[styles.row, !read && styles.unreadRow]}
    >
      <NotificationIcon notification={notification} />
      <Column flex={1} style={styles.text}>
        <Row align="baseline">
          <Text variant={read ? 'body' : 'bodyStrong'} numberOfLines={3} style={styles.fill}>
            {title}
          </Text>
          <Text
            variant={read ? 'caption' : 'captionStrong'}
            color={read ? 'onSurfaceVariant' : 'accentText'}
          >
            {time}
          </Text>
        </Row>
        <Row>
          <Text variant="bodySmall" muted numberOfLines={3} style={styles.fill}>
            {body}
          </Text>
          {!read && <View style={styles.dot} />}
        </Row>
      </Column>
    </Touchable>
  );
}

/** Hidden when there is nothing to mark, and under the Offline banner. */
function MarkAllReadButton() {
  const styles = useStyles();
  const toast = useToast();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const { mutate, isPending } = useMarkAllRead();
  if (unreadCount === 0 || !isOnline) return null;
  return (
    <Button
      label="Mark all read"
      variant="link"
      loading={isPending}
      onPress={() =>
        mutate(undefined, {
          onSuccess: () => toast.success('All marked as read'),
          onError: (error) => toast.error(error),
        })
      }
      style={styles.action}
    />
  );
}

export function NotificationsScreen() {
  const styles = useStyles();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  return (
    <StackScreen title="Notifications" actions={<MarkAllReadButton />} scroll={false}>
      <PaginatedList
        query={query}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
        gap={spacing.sm}
        skeleton={
          <SkeletonList
            count={6}
            card={false}
            round
            imageSize={NOTIFICATION_ICON_SIZE}
            style={styles.skeleton}
          />
        }
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Messages, briefs and decisions will show up here as they happen."
            actionLabel="Go back"
            onAction={navigateBack}
          />
        }
      />
    </StackScreen>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  unreadRow: { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  text: { gap: 2 },
  fill: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
  action: { marginRight: spacing.sm },
  skeleton: { padding: spacing.md },
}));
