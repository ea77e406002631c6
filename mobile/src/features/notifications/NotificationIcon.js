import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { getTint, radius, useTheme } from '../../theme';

export const NOTIFICATION_ICON_SIZE = 44;

const ACCOUNT_APPEARANCE = { icon: 'shield-account-outline', color: 'info' };
const APPEARANCES = {
  message: { icon: 'chat-outline', color: 'accentText' },
  request: { icon: 'hand-wave-outline', color: 'warning' },
  new_brief: { icon: 'clipboard-text-outline', color: 'info' },
  decision: { icon: 'handshake-outline', color: 'success' },
};

export function NotificationIcon({ notification: { type, targetType } }) {
  const { colors } = useTheme();
  const { icon, color } = targetType === 'account' ? ACCOUNT_APPEARANCE : APPEARANCES[type];
  return (
    <View style={[styles.circle, { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: NOTIFICATION_ICON_SIZE,
    height: NOTIFICATION_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
