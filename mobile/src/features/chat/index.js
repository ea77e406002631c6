export { ChatProvider } from './ChatProvider';
export { useUnreadMessageCount } from './queries';
