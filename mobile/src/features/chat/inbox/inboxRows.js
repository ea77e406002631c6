import { selectDraft, selectHistory, selectIsPeerTyping, selectQueuedMessages } from '../engine';

const UNSENT_MARKERS = {
  failed: { icon: 'alert-circle-outline', prefix: 'Not sent', prefixColor: 'error' },
  queued: { icon: 'clock-outline', prefix: 'Queued' },
  sending: { icon: 'clock-outline', prefix: 'Sending' },
};

function describeMessage({ text, attachment, isAttachmentRemoved }) {
  if (isAttachmentRemoved) return { icon: 'file-remove-outline', text: text || 'File removed' };
  if (!attachment) return { text };
  return attachment.kind === 'image'
    ? { icon: 'image-outline', text: text || 'Photo' }
    : { icon: 'file-document-outline', text: text || attachment.name };
}

/** The engine learns of a message before the inbox is fetched again. */
function getLastStoredMessage(history, { lastMessage }) {
  const localMessage = history.messages.at(-1);
  const isNewer = localMessage?.sequenceNumber > (lastMessage?.sequenceNumber ?? 0);
  return isNewer ? localMessage : lastMessage;
}

function selectPreview(state, { conversationId, lastMessage, hasUnread, userId }) {
  if (selectIsPeerTyping(state, conversationId)) {
    return { text: 'typing…', textColor: 'accentText' };
  }
  const queuedMessages = selectQueuedMessages(state, conversationId);
  const unsentMessage =
    queuedMessages.findLast(({ status }) => status === 'failed') ?? queuedMessages.at(-1);
  if (unsentMessage) {
    return { ...describeMessage(unsentMessage), ...UNSENT_MARKERS[unsentMessage.status] };
  }
  const draft = selectDraft(state, conversationId).trim();
  if (draft && !hasUnread) return { prefix: 'Draft', prefixColor: 'accentText', text: draft };
  if (!lastMessage) return { text: 'No messages yet' };
  const prefix = lastMessage.senderUserId === userId ? 'You' : undefined;
  return { ...describeMessage(lastMessage), prefix };
}

/**
 * Combines the server's inbox row with what only this phone knows.
 *
 * @returns {{text: string, textColor?: string, icon?: string, prefix?: string, prefixColor?: string, timestamp?: string, unreadCount: number}}
 */
export function selectInboxSummary(state, conversation, userId) {
  const conversationId = conversation.id;
  const history = selectHistory(state, conversationId);
  const lastMessage = getLastStoredMessage(history, conversation);
  const isReadLocally = history.lastReadSequenceNumber >= lastMessage?.sequenceNumber;
  const unreadCount = isReadLocally ? 0 : conversation.unreadCount;
  const latestMessage = selectQueuedMessages(state, conversationId).at(-1) ?? lastMessage;
  return {
    ...selectPreview(state, { conversationId, lastMessage, hasUnread: unreadCount > 0, userId }),
    timestamp: latestMessage?.createdAt,
    unreadCount,
  };
}

/** A conversation that has only a draft comes first; one without even that has no time. */
function selectActivityTime(state, conversation) {
  const messages = [
    getLastStoredMessage(selectHistory(state, conversation.id), conversation),
    selectQueuedMessages(state, conversation.id).at(-1),
  ].filter(Boolean);
  if (messages.length > 0)
    return Math.max(...messages.map(({ createdAt }) => Date.parse(createdAt)));
  return selectDraft(state, conversation.id).trim() ? Number.MAX_SAFE_INTEGER : null;
}

/** Orders by latest activity, queued messages included, and hides untouched conversations. */
export function selectInboxRows(state, conversations) {
  return conversations
    .map((conversation) => ({ conversation, timeMs: selectActivityTime(state, conversation) }))
    .filter(({ timeMs }) => timeMs !== null)
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ conversation }) => conversation);
}
