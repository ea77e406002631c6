export { createChatEngine } from './createChatEngine';
export {
  getMessageKey,
  getMessageStatus,
  selectDraft,
  selectHasOlderMessages,
  selectHistory,
  selectIsPeerTyping,
  selectQueuedMessages,
  selectThread,
  selectUnsentCount,
} from './state';
