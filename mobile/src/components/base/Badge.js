import { View } from 'react-native';

import { formatBadgeCount } from '../../lib';
import { createStyles, radius, spacing } from '../../theme';
import { Text } from './Text';

/** An accent count bubble. Renders nothing for a `count` of 0. */
export function Badge({ count, style, ...props }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]} {...props}>
      <Text variant="micro" color="onAccent" maxFontSizeMultiplier={1.2}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
