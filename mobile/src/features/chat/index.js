export { ChatProvider } from './ChatProvider';
export { countQueuedMessages } from './engine';
export { useUnreadMessageCount } from './queries';
export { startConversation } from './startConversation';
