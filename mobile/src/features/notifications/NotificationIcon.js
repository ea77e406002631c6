import { IconCircle } from '../../components';

export const NOTIFICATION_ICON_SIZE = 44;

const ACCOUNT_APPEARANCE = { icon: 'shield-account-outline', color: 'info' };
const APPEARANCES = {
  message: { icon: 'chat-outline', color: 'accentText' },
  request: { icon: 'hand-wave-outline', color: 'warning' },
  new_brief: { icon: 'clipboard-text-outline', color: 'info' },
  decision: { icon: 'handshake-outline', color: 'success' },
};

export function NotificationIcon({
  notification: { type, targetType },
  size = NOTIFICATION_ICON_SIZE,
}) {
  const { icon, color } = targetType === 'account' ? ACCOUNT_APPEARANCE : APPEARANCES[type];
  return <IconCircle icon={icon} color={color} size={size} />;
}
