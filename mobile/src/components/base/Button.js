import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api';
import { getTint, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'onSurface',
  text: 'onSurface',
  link: 'accentText',
  destructive: 'error',
};

function getBackgroundColor(colors, variant, isDisabled) {
  if (variant === 'text' || variant === 'link') return 'transparent';
  if (isDisabled || variant === 'secondary') return colors.surfaceVariant;
  return variant === 'primary' ? colors.accent : getTint(colors.error);
}

/**
 * @param {object} props
 * @param {'primary' | 'secondary' | 'text' | 'link' | 'destructive'} [props.variant]
 * @param {string} [props.disabledReason] Disables the button and is shown beneath it.
 * @param {boolean} [props.requiresConnection] Disables the button while offline, and says so.
 * @param {boolean} [props.compact] A 44 pt button with a smaller label.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  requiresConnection = false,
  compact = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const reason = disabledReason || (requiresConnection && !isOnline ? 'Needs a connection' : null);
  const isDisabled = disabled || Boolean(reason);
  const labelColor = isDisabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];

  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        accessibilityHint={reason ?? undefined}
        disabled={isDisabled || loading}
        onPress={onPress}
        style={[
          styles.button,
          compact && styles.compact,
          variant === 'link' && styles.link,
          { backgroundColor: getBackgroundColor(colors, variant, isDisabled) },
        ]}
        {...props}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
        {!loading && icon && <Icon name={icon} color={labelColor} />}
        <Text
          variant={compact || variant === 'link' ? 'label' : 'bodyStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      {reason && (
        <Text variant="caption" muted align="center" style={styles.reason}>
          {reason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  reason: { marginTop: spacing.xs },
});
