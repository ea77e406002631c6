import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { useTheme } from '../../theme';

/** A Material Community icon. `color` is a theme color name. Decorative unless it has a `label`. */
export function Icon({ name, size = 20, color = 'onSurface', label, style }) {
  const { colors } = useTheme();
  const glyph = (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
