import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../auth';
import {
  Badge,
  Column,
  Icon,
  MAX_CHROME_FONT_SCALE,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { formatListTime } from '../../../lib';
import { spacing } from '../../../theme';
import { useChatState } from '../ChatContext';
import { PeerAvatar } from '../PeerAvatar';
import { selectInboxSummary } from './inboxRows';

export const INBOX_AVATAR_SIZE = 52;
/** More than one line can show; it keeps a long message out of the accessible name. */
const MAX_PREVIEW_LENGTH = 120;

export const InboxRow = memo(function InboxRow({ conversation }) {
  const { id: userId } = useAccount();
  const summary = useChatState((state) => selectInboxSummary(state, conversation, userId));
  const { icon, prefix, prefixColor, textColor, timestamp, unreadCount } = summary;
  const hasUnread = unreadCount > 0;
  const color = textColor ?? (hasUnread ? 'onSurface' : 'onSurfaceVariant');
  const text = [...summary.text.replace(/\s+/g, ' ')].slice(0, MAX_PREVIEW_LENGTH).join('');
  const time = timestamp && formatListTime(timestamp);
  const labelParts = [
    conversation.peer.name,
    hasUnread && `${unreadCount} unread`,
    prefix ? `${prefix}: ${text}` : text,
    time,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/conversation/${conversation.id}`)}
      style={styles.row}
    >
      <PeerAvatar peer={conversation.peer} size={INBOX_AVATAR_SIZE} />
      <Column flex={1} style={styles.lines}>
        <Row>
          <Text variant="cardTitle" numberOfLines={1} style={styles.fill}>
            {conversation.peer.name}
          </Text>
          <Text
            variant={hasUnread ? 'captionStrong' : 'caption'}
            color={hasUnread ? 'accentText' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {time}
          </Text>
        </Row>
        <Row gap="xs">
          {icon && <Icon name={icon} size={17} color={prefixColor ?? color} />}
          <Text color={color} numberOfLines={1} style={styles.fill}>
            {prefix && <Text color={prefixColor ?? color}>{prefix}: </Text>}
            {text}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { gap: 2 },
  fill: { flex: 1 },
});
