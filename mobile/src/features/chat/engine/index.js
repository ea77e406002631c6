export { createChatEngine } from './createChatEngine';
export { countQueuedMessages } from './queue';
export {
  getMessageKey,
  getMessageStatus,
  selectDraft,
  selectHasOlderMessages,
  selectHistory,
  selectIsPeerTyping,
  selectQueuedMessages,
  selectThread,
} from './state';
