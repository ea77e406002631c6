import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { DocumentAttachment } from '../attachments/DocumentAttachment';
import { PhotoAttachment } from '../attachments/PhotoAttachment';
import { splitByLinks } from './links';

export const BUBBLE_RADIUS = 18;
const PHOTO_WIDTH = 232;
const MIN_PHOTO_ASPECT_RATIO = 3 / 4;
const MAX_PHOTO_ASPECT_RATIO = 2;
const MENU_ACTIONS = [{ name: 'activate', label: 'Message options' }];

/** The size is known before the photo loads, so the thread does not shift. */
function getPhotoSize({ width, height }) {
  const ratio = width && height ? width / height : 1;
  const aspectRatio = Math.min(Math.max(ratio, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
  return { width: PHOTO_WIDTH, height: Math.round(PHOTO_WIDTH / aspectRatio) };
}

function TextBubble({ text, isOwn, onOpenLink, onLongPress }) {
  const styles = useStyles();
  const color = isOwn ? 'onAccent' : 'onSurface';
  return (
    <Touchable
      role={undefined}
      // Only its side and color show who wrote a bubble.
      accessibilityHint={isOwn ? 'Sent by you' : 'Sent to you'}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[styles.rounded, styles.text, isOwn && styles.ownText]}
    >
      <Text color={color}>
        {splitByLinks(text).map(({ value, href }, index) =>
          href ? (
            <Text
              key={index}
              role="link"
              color={isOwn ? color : 'accentText'}
              onPress={() => onOpenLink(href)}
              onLongPress={onLongPress}
              style={styles.link}
            >
              {value}
            </Text>
          ) : (
            value
          ),
        )}
      </Text>
    </Touchable>
  );
}

/** A message's attachment above its text. */
export function MessageBubble({ message, isOwn, onOpenLink, onLongPress }) {
  const styles = useStyles();
  const { attachment, text } = message;
  return (
    <View style={[styles.parts, isOwn && styles.ownParts]}>
      {attachment?.kind === 'image' && (
        <PhotoAttachment
          message={message}
          onLongPress={onLongPress}
          style={[styles.rounded, getPhotoSize(attachment)]}
        />
      )}
      {attachment?.kind === 'file' && (
        <DocumentAttachment message={message} onLongPress={onLongPress} style={styles.rounded} />
      )}
      {message.isAttachmentRemoved && (
        <Row style={[styles.rounded, styles.removed]}>
          <Icon name="file-remove-outline" color="onSurfaceVariant" />
          <Text muted>File removed</Text>
        </Row>
      )}
      {text ? (
        <TextBubble text={text} isOwn={isOwn} onOpenLink={onOpenLink} onLongPress={onLongPress} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  parts: { width: '84%', alignItems: 'flex-start', gap: 3 },
  ownParts: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  rounded: { maxWidth: '100%', borderRadius: BUBBLE_RADIUS },
  text: { paddingHorizontal: 14, paddingVertical: 9, backgroundColor: colors.surfaceVariant },
  ownText: { backgroundColor: colors.accent },
  link: { textDecorationLine: 'underline' },
  removed: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
