/** @typedef {import('../../../api/generated/schema').components['schemas']['MessageView']} Message */

/**
 * A message that the server has not acknowledged.
 *
 * @typedef {object} QueuedMessage
 * @property {string} clientId
 * @property {string} conversationId
 * @property {string} senderUserId
 * @property {string} text
 * @property {QueuedAttachment | null} attachment
 * @property {string} createdAt
 * @property {number} position Send order, kept across restarts.
 * @property {'queued' | 'sending' | 'failed'} status
 * @property {string | null} errorMessage User-facing. Set when `failed`, and while a failed upload
 *   waits for its next automatic attempt. Retry applies in both cases.
 * @property {number | null} uploadProgress From 0 to 1 during an upload, otherwise null.
 */

/**
 * @typedef {object} QueuedAttachment
 * @property {'image' | 'file'} kind
 * @property {string} name
 * @property {string} mime
 * @property {number} bytes
 * @property {number} [width]
 * @property {number} [height]
 * @property {string} path The copy in the document directory.
 * @property {string} uri Local URI of that copy.
 * @property {string | null} storageKey Set once the upload has succeeded.
 */

/**
 * @typedef {object} History
 * @property {Message[]} messages In ascending `sequenceNumber`.
 * @property {'idle' | 'loading' | 'ready' | 'error'} status State of the latest page's request.
 * @property {'idle' | 'loading' | 'error'} olderStatus State of the older page's request.
 * @property {number} lastReadSequenceNumber Read by this user.
 * @property {number} confirmedReadSequenceNumber The server's copy of `lastReadSequenceNumber`.
 * @property {number} peerLastReadSequenceNumber Read by the other participant.
 * @property {number | null} unreadAfterSequenceNumber The unread divider goes above the first
 *   incoming message past this number. Fixed at opening; null when nothing was unread.
 */

/** @type {History} */
const EMPTY_HISTORY = {
  messages: [],
  status: 'idle',
  olderStatus: 'idle',
  lastReadSequenceNumber: 0,
  confirmedReadSequenceNumber: 0,
  peerLastReadSequenceNumber: 0,
  unreadAfterSequenceNumber: null,
};

export const INITIAL_STATE = {
  /** @type {QueuedMessage[]} */
  queue: [],
  /** @type {Record<string, History>} */
  histories: {},
  /** @type {Record<string, string>} */
  drafts: {},
  /** @type {Record<string, boolean>} */
  isPeerTyping: {},
};

/** @returns {History} */
export function selectHistory(state, conversationId) {
  return state.histories[conversationId] ?? EMPTY_HISTORY;
}

export function updateHistory(store, conversationId, changes) {
  store.setState((state) => ({
    histories: {
      ...state.histories,
      [conversationId]: { ...selectHistory(state, conversationId), ...changes },
    },
  }));
}

export function selectHasOlderMessages(state, conversationId) {
  return selectHistory(state, conversationId).messages[0]?.sequenceNumber > 1;
}

/** Returns a new array of stable objects; wrap it in `useShallow`. */
export function selectQueuedMessages(state, conversationId) {
  return state.queue.filter((message) => message.conversationId === conversationId);
}

/**
 * Stored messages, then queued ones, oldest first. Returns a new array of stable objects; wrap it
 * in `useShallow`.
 *
 * @returns {(Message | QueuedMessage)[]}
 */
export function selectThread(state, conversationId) {
  const { messages } = selectHistory(state, conversationId);
  const unsentMessages = selectQueuedMessages(state, conversationId).filter(
    (queued) => !messages.some((stored) => isSameMessage(stored, queued)),
  );
  return [...messages, ...unsentMessages];
}

export function selectDraft(state, conversationId) {
  return state.drafts[conversationId] ?? '';
}

export function selectIsPeerTyping(state, conversationId) {
  return state.isPeerTyping[conversationId] ?? false;
}

export function selectUnsentCount(state) {
  return state.queue.length;
}

/** A `clientId` is unique per sender only. */
export function isSameMessage(first, second) {
  return first.clientId === second.clientId && first.senderUserId === second.senderUserId;
}

/** A list key that stays the same when the stored message replaces its queued copy. */
export function getMessageKey(message) {
  return `${message.senderUserId}:${message.clientId}`;
}

/** @returns {'queued' | 'sending' | 'failed' | 'sent' | 'read'} */
export function getMessageStatus(message, peerLastReadSequenceNumber) {
  return message.status ?? (message.sequenceNumber <= peerLastReadSequenceNumber ? 'read' : 'sent');
}
