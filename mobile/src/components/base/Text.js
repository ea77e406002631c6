import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../../theme';

const HEADING_VARIANTS = new Set(['display', 'title', 'headline', 'section']);

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A theme color name, such as 'accentText' or 'error'.
 * @param {boolean} [props.muted] Shorthand for the color 'onSurfaceVariant'.
 */
export function Text({ variant = 'body', color, muted = false, align, style, ...props }) {
  const { colors } = useTheme();
  const colorName = color ?? (muted ? 'onSurfaceVariant' : 'onSurface');
  const isHeading = HEADING_VARIANTS.has(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.5 : 2}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
