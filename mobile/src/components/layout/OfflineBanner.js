import { View } from 'react-native';

import { useIsOnline } from '../../api';
import { createStyles, getTint, spacing } from '../../theme';
import { MAX_CHROME_FONT_SCALE } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Renders only while offline. */
export function OfflineBanner({ message = 'Offline. Showing what was last loaded.', style }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="wifi-off" size={16} color="warning" />
      <Text
        variant="captionStrong"
        color="warning"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: getTint(colors.warning),
  },
  message: { flexShrink: 1 },
}));
