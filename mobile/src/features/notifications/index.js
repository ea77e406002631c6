export { NotificationBell } from './NotificationBell';
export { NotificationReceiver } from './NotificationReceiver';
