import { use } from 'react';
import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../../theme';
import { MAX_HEADING_FONT_SCALE, MaxFontScaleContext } from './fontScale';

const HEADING_VARIANTS = new Set(['display', 'title', 'headline', 'section']);

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A theme color name, such as 'accentText' or 'error'.
 * @param {boolean} [props.muted] Shorthand for the color 'onSurfaceVariant'.
 */
export function Text({ variant = 'body', color, muted = false, align, style, ...props }) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const colorName = color ?? (muted ? 'onSurfaceVariant' : 'onSurface');
  const isHeading = HEADING_VARIANTS.has(variant);
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={
        isHeading ? Math.min(maxFontScale, MAX_HEADING_FONT_SCALE) : maxFontScale
      }
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
