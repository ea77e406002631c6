import { memo } from 'react';
import { View } from 'react-native';

import { Button, Icon, Row, Text } from '../../../components';
import { formatCount, formatTime, joinDetails } from '../../../lib';
import { createStyles, spacing } from '../../../theme';
import { MessageBubble } from './MessageBubble';

const STATUSES = {
  queued: { label: 'Queued', icon: 'clock-outline' },
  sending: { label: 'Sending', icon: 'progress-upload' },
  sent: { label: 'Sent', icon: 'check' },
  read: { label: 'Read', icon: 'check-all', iconColor: 'accentText' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', iconColor: 'error' },
};

function UnreadDivider({ count }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.line} />
      <Text variant="captionStrong" color="accentText">
        {formatCount(count, 'unread message')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

/** The time of a stored message, and the status of the user's own. */
function StatusLine({ message, status }) {
  const styles = useStyles();
  const { label, icon, iconColor = 'onSurfaceVariant' } = STATUSES[status] ?? {};
  const time = message.status ? null : formatTime(message.createdAt);
  return (
    <Row gap="xs" justify={status ? 'flex-end' : 'flex-start'} style={styles.status}>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text variant="caption" color={status === 'failed' ? 'error' : 'onSurfaceVariant'}>
        {joinDetails(time, label)}
      </Text>
    </Row>
  );
}

function FailureDetails({ message, actions }) {
  const styles = useStyles();
  return (
    <View style={styles.failure}>
      <Text variant="caption" muted align="right" style={styles.reason}>
        {message.errorMessage}
      </Text>
      <Row justify="flex-end" style={styles.failureActions}>
        <Button
          label="Delete"
          variant="text"
          compact
          onPress={() => actions.deleteMessage(message)}
        />
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          compact
          onPress={() => actions.retryMessage(message)}
        />
      </Row>
    </View>
  );
}

/** One row of `buildThreadRows`: separators, the bubble, and the footer that ends a group. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  status,
  dayLabel,
  unreadCount,
  startsGroup,
  hasFooter,
  actions,
  onOpenMenu,
}) {
  const styles = useStyles();
  return (
    <View testID="message" style={[styles.row, startsGroup && styles.groupStart]}>
      {dayLabel && (
        <Text role="heading" variant="caption" muted align="center" style={styles.separator}>
          {dayLabel}
        </Text>
      )}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        onOpenLink={actions.openLink}
        onLongPress={() => onOpenMenu(message)}
      />
      {hasFooter && <StatusLine message={message} status={status} />}
      {message.errorMessage && <FailureDetails message={message} actions={actions} />}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: 3 },
  groupStart: { paddingTop: spacing.sm },
  separator: { marginTop: spacing.xs, marginBottom: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
  status: { paddingHorizontal: 6, paddingVertical: spacing.xs },
  failure: { alignSelf: 'flex-end', maxWidth: '84%' },
  reason: { paddingHorizontal: 6 },
  failureActions: { marginVertical: spacing.sm },
}));
