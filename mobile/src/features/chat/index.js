export { ChatProvider } from './ChatProvider';
export { useUnreadMessageCount } from './queries';
export { startConversation } from './startConversation';
