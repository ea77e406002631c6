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
 * @returns {{text: string, textColor?: string, icon?: string, prefix?: string, prefixColor?: string, timestamp: string, unreadCount: number}}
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
    timestamp: latestMessage?.createdAt ?? conversation.lastMessageAt,
    unreadCount,
  };
}

/** Orders by latest activity, queued messages included, and hides untouched conversations. */
export function selectInboxRows(state, conversations) {
  const getLastQueuedMessage = ({ id }) => selectQueuedMessages(state, id).at(-1);
  const getActivityTime = (row) =>
    Math.max(
      Date.parse(row.lastMessageAt),
      new Date(getLastQueuedMessage(row)?.createdAt ?? 0).getTime(),
    );
  const hasContent = (row) =>
    getLastStoredMessage(selectHistory(state, row.id), row) ||
    getLastQueuedMessage(row) ||
    selectDraft(state, row.id).trim();
  return conversations
    .filter(hasContent)
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
}
