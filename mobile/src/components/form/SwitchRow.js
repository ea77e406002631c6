import * as Haptics from 'expo-haptics';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Column } from '../base/Flex';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }) {
  const styles = useStyles();

  function handlePress() {
    Haptics.selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      onPress={handlePress}
      style={styles.row}
    >
      <Column flex={1}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" muted>
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { width: 51, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.onImage },
}));
