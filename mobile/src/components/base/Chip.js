import { ScrollView, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A 36 pt pill in a 44 pt touch target. With `selected` set it is a checkbox, or a radio with
 * `role="radio"`. With `removable` it shows a cross and is named "Remove LABEL". A `count` stays
 * visible when a long label is truncated.
 */
export function Chip({ label, count, icon, trailingIcon, selected, removable = false, ...props }) {
  const styles = useStyles();
  const isFilled = selected || removable;
  const color = isFilled ? 'background' : 'onSurface';
  const endIcon = removable ? 'close' : trailingIcon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${label}` : label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count ? (
          <Text variant="label" color={color} style={styles.count}>
            · {count}
          </Text>
        ) : null}
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips, inset by the screen margin. */
export function ChipRow({ style, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.onSurface, backgroundColor: colors.onSurface },
  label: { flexShrink: 1 },
  count: { flexShrink: 0 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
