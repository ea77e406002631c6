import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, useTheme } from '../../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS } from './tones';

/** A tinted message inside a screen. `children` follow the message, for example an action. */
export function Notice({ title, message, tone = 'info', icon, style, children, ...props }) {
  const { colors } = useTheme();
  const color = TONE_COLORS[tone];
  const defaultIcon = ['warning', 'error'].includes(tone)
    ? 'alert-circle-outline'
    : 'information-outline';
  return (
    <View style={[styles.notice, { backgroundColor: getTint(colors[color]) }, style]} {...props}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <Column flex={1} gap="xs">
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="bodySmall">{message}</Text> : null}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
});
