import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Icon, ProgressBar, RemoteImage, Touchable } from '../../../components';
import { createStyles, radius, spacing } from '../../../theme';
import { useChatEngine } from '../ChatContext';
import { PhotoViewer } from './PhotoViewer';
import { describeAttachment, useAttachmentAction } from './useAttachmentAction';

const UNSENT_ICONS = { queued: 'clock-outline', sending: 'clock-outline', failed: 'alert-outline' };

/** Returns the image to show, or null after a failure. Renews an expired signed URL once. */
function useRenewableImage(message) {
  const engine = useChatEngine();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [renewedImage, setRenewedImage] = useState(null);
  const { attachment, conversationId, sequenceNumber } = message;
  const shouldRenew = hasFailed && isOnline && !renewedImage && Boolean(sequenceNumber);

  useEffect(() => {
    if (!shouldRenew) return;
    engine.refreshAttachment({ conversationId, sequenceNumber }).then(
      (image) => {
        setRenewedImage(image);
        setHasFailed(!image);
      },
      // The placeholder stays; reconnecting tries again.
      () => {},
    );
  }, [engine, shouldRenew, conversationId, sequenceNumber]);

  const { path, uri } = attachment;
  const image = uri
    ? { storageKey: path, url: uri, thumbnailUrl: uri }
    : (renewedImage ?? attachment);
  return { image: hasFailed ? null : image, handleError: () => setHasFailed(true) };
}

/** A message's photo with its transfer state. A tap shows it full screen. `style` sizes it. */
export function PhotoAttachment({ message, onLongPress, style }) {
  const styles = useStyles();
  const { image, handleError } = useRenewableImage(message);
  const action = useAttachmentAction(message);
  const [isViewing, setIsViewing] = useState(false);
  const { transfer } = action;
  const overlayIcon = transfer ? 'close' : UNSENT_ICONS[message.status];

  return (
    <>
      <Touchable
        aria-label={transfer ? action.label : `View ${describeAttachment(message)}`}
        onPress={transfer ? action.onPress : () => setIsViewing(true)}
        onLongPress={onLongPress}
        style={[styles.frame, style]}
      >
        {image ? (
          // Without a recycling key, the local copy stays visible until the stored one has loaded.
          <RemoteImage
            image={image}
            thumbnail
            recyclingKey={null}
            onError={handleError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          !overlayIcon && <Icon name="image-off-outline" size={32} color="onSurfaceVariant" />
        )}
        {overlayIcon && (
          <View style={styles.overlay}>
            <Icon name={overlayIcon} size={24} color="onImage" />
          </View>
        )}
        {transfer && <ProgressBar {...transfer} style={styles.progress} />}
      </Touchable>
      {isViewing && (
        <PhotoViewer
          attachment={message.attachment}
          image={image}
          action={action}
          onImageError={handleError}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  overlay: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.imageScrim,
  },
  progress: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    backgroundColor: colors.imageScrim,
  },
}));
