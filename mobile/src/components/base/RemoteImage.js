import { Image } from 'expo-image';

import { useResolveUrl } from '../../api';
import { useTheme } from '../../theme';

/**
 * Shows an API image, `{ storageKey, url, thumbnailUrl }`. Signed URLs change on every read, so the
 * cache is keyed by `storageKey`. The full size shows its thumbnail until it has loaded.
 */
export function RemoteImage({ image, thumbnail = false, label, style, ...props }) {
  const { colors } = useTheme();
  const resolveUrl = useResolveUrl();
  const thumbnailSource = {
    uri: resolveUrl(image.thumbnailUrl),
    cacheKey: `${image.storageKey}:thumbnail`,
  };
  return (
    <Image
      source={
        thumbnail ? thumbnailSource : { uri: resolveUrl(image.url), cacheKey: image.storageKey }
      }
      placeholder={thumbnail ? undefined : thumbnailSource}
      placeholderContentFit="cover"
      contentFit="cover"
      cachePolicy="memory-disk"
      recyclingKey={image.storageKey}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
