export { NotificationBell } from './NotificationBell';
export { NotificationReceiver } from './NotificationReceiver';
export { useMarkTargetRead } from './useMarkTargetRead';
