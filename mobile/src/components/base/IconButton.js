import { createStyles, MIN_TOUCH_SIZE, radius } from '../../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'onSurface',
  plain: 'onSurface',
  accent: 'onAccent',
  overlay: 'onImage',
};

/**
 * A round 44 pt button. `label` is its accessible name.
 *
 * @param {object} props
 * @param {'outlined' | 'plain' | 'accent' | 'overlay'} [props.variant] 'overlay' sits on a picture.
 */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  size = 22,
  badgeCount = 0,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      <Badge aria-hidden count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.imageScrim },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
