import { View } from 'react-native';

import { spacing } from '../../theme';

/** Lays children out vertically. `gap` is a spacing token name. */
export function Column({ gap, align, flex, style, ...props }) {
  return <View style={[{ gap: spacing[gap], alignItems: align, flex }, style]} {...props} />;
}

/** Lays children out horizontally, centered on the cross axis. `gap` is a spacing token name. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  flex,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}
