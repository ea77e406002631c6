import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api';
import { createStyles, radius, spacing } from '../../theme';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Flex';
import { Icon } from '../base/Icon';
import { ProgressBar } from '../base/ProgressBar';
import { RemoteImage } from '../base/RemoteImage';
import { Touchable } from '../base/Touchable';
import { getErrorMessage } from '../states/getErrorMessage';
import { Field } from './Field';
import { useField } from './useField';
import { useImageUpload } from './useImageUpload';

/**
 * Picks and uploads a picture. The form's value is its `storageKey`, or null.
 *
 * @param {object} props
 * @param {'avatar' | 'logo' | 'cover'} [props.shape]
 * @param {object} [props.image] The API image of the initial value.
 * @param {(image: object | null) => void} [props.onImageChange] Receives the new API image.
 */
export function ImageField({
  control,
  name,
  label,
  shape = 'avatar',
  image,
  optional,
  hint,
  style,
  onImageChange,
}) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { value, onChange, error, frameRef } = useField({ control, name });
  const [uploadedImage, setUploadedImage] = useState(null);
  const upload = useImageUpload({
    cropToSquare: shape !== 'cover',
    onUploaded: ({ storageKey, signedUrl, thumbnailUrl }) =>
      setImage({ storageKey, url: signedUrl, thumbnailUrl }),
  });
  const storedImage = [uploadedImage, image].find(
    (candidate) => value && candidate?.storageKey === value,
  );
  const noun = label.toLowerCase();
  const pickLabel = `${value ? 'Change' : 'Add'} ${noun}`;
  const Layout = shape === 'cover' ? Column : Row;

  function setImage(nextImage) {
    setUploadedImage(nextImage);
    onChange(nextImage?.storageKey ?? null);
    onImageChange?.(nextImage);
  }

  function handleRemove() {
    upload.resetUpload();
    setImage(null);
  }

  return (
    <Field
      ref={frameRef}
      label={label}
      optional={optional}
      hint={hint}
      error={upload.uploadError ? getErrorMessage(upload.uploadError) : error}
      style={style}
    >
      <Layout gap="md">
        <Touchable
          aria-hidden
          tabIndex={-1}
          disabled={!isOnline || upload.isUploading}
          onPress={upload.pickImage}
          style={[styles.frame, styles[shape]]}
        >
          <Icon name="image-plus-outline" size={28} color="onSurfaceVariant" />
          {upload.localUri ? (
            <Image
              source={{ uri: upload.localUri }}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          ) : (
            storedImage && <RemoteImage image={storedImage} style={StyleSheet.absoluteFill} />
          )}
        </Touchable>
        {upload.isUploading ? (
          <View style={styles.progress}>
            <ProgressBar label={`Uploading ${noun}`} progress={upload.progress} />
          </View>
        ) : (
          <Row wrap align="flex-start" style={styles.actions}>
            {upload.uploadError && (
              <Button
                compact
                requiresConnection
                variant="secondary"
                label="Retry"
                onPress={upload.retryUpload}
              />
            )}
            <Button
              compact
              requiresConnection
              variant="secondary"
              label={pickLabel}
              onPress={upload.pickImage}
            />
            {value ? (
              <Button
                compact
                variant="text"
                label="Remove"
                aria-label={`Remove ${noun}`}
                onPress={handleRemove}
              />
            ) : null}
          </Row>
        )}
      </Layout>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  avatar: { width: 80, height: 80, borderRadius: radius.full },
  logo: { width: 80, height: 80, borderRadius: radius.sheet },
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
  progress: { flexGrow: 1, paddingVertical: spacing.lg },
  actions: { flexShrink: 1 },
}));
