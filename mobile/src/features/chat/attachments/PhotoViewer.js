import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../api';
import {
  Column,
  FullScreenOverlay,
  Icon,
  IconButton,
  ProgressBar,
  RemoteImage,
  Row,
  Text,
} from '../../../components';
import { formatBytes } from '../../../lib';
import { createStyles, spacing } from '../../../theme';
import { ZoomableView } from './ZoomableView';

/**
 * A message's photo at full size. `image` is null when it failed to load, and `action` is the
 * result of `useAttachmentAction`.
 */
export function PhotoViewer({ attachment, image, action, onImageError, onClose }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { label, onPress, transfer } = action;
  return (
    <FullScreenOverlay label={attachment.name} onClose={onClose} style={styles.viewer}>
      <StatusBar style="light" />
      {image ? (
        <ZoomableView onDismiss={onClose}>
          <RemoteImage
            image={image}
            label={attachment.name}
            contentFit="contain"
            placeholderContentFit="contain"
            // Offline, the cached thumbnail stays as the placeholder.
            onError={isOnline ? onImageError : undefined}
            style={styles.photo}
          />
        </ZoomableView>
      ) : (
        <Column gap="sm" align="center" style={[StyleSheet.absoluteFill, styles.failure]}>
          <Icon name="image-off-outline" size={40} color="onImage" />
          <Text color="onImage">This photo couldn’t be loaded.</Text>
        </Column>
      )}
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        <Row>
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            color="onImage"
            onPress={onClose}
          />
          <Column flex={1}>
            <Text variant="bodyStrong" color="onImage" align="center" numberOfLines={1}>
              {attachment.name}
            </Text>
            <Text variant="caption" color="onImage" align="center">
              {formatBytes(attachment.bytes)}
            </Text>
          </Column>
          <IconButton
            icon={transfer ? 'stop-circle-outline' : 'export-variant'}
            label={label}
            variant="plain"
            color="onImage"
            onPress={onPress}
          />
        </Row>
        {transfer && <ProgressBar {...transfer} />}
      </View>
    </FullScreenOverlay>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { overflow: 'hidden', backgroundColor: colors.imageBackground },
  photo: { flex: 1, backgroundColor: 'transparent' },
  failure: { justifyContent: 'center' },
  bar: { gap: spacing.sm, padding: spacing.sm, backgroundColor: colors.imageScrim },
}));
