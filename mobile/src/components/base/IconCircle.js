import { StyleSheet, View } from 'react-native';

import { getTint, radius, useTheme } from '../../theme';
import { Icon } from './Icon';

/** An icon on a tinted circle of diameter `size`. `color` and `tintColor` are theme color names. */
export function IconCircle({ icon, color, tintColor = color, size, iconSize = size / 2, style }) {
  const backgroundColor = getTint(useTheme().colors[tintColor]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }, style]}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
