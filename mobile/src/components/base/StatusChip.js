import { StyleSheet, View } from 'react-native';

import { COLLABORATION_STATES } from '../../lib';
import { getTint, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS } from './tones';

/**
 * @param {object} props
 * @param {keyof typeof TONE_COLORS | 'overlay'} [props.tone] 'overlay' sits on a picture.
 */
export function StatusChip({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const isOverlay = tone === 'overlay';
  const color = isOverlay ? 'onImage' : TONE_COLORS[tone];
  const backgroundColor = isOverlay ? colors.imageScrim : getTint(colors[color]);
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="micro" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function CollaborationStateChip({ state, style }) {
  return <StatusChip {...COLLABORATION_STATES[state]} style={style} />;
}

const styles = StyleSheet.create({
  // The frame keeps the chip at its own width in a column, and centered in a row.
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
