import { createStore } from 'zustand/vanilla';

import { ACK_TIMEOUT_MS, createConnection } from './connection';
import { createDrafts } from './drafts';
import { createHistory } from './history';
import { createHistoryCache } from './historyCache';
import { createOpenConversations } from './openConversations';
import { createQueue } from './queue';
import { createReadMarkers } from './readMarkers';
import { createRecords } from './records';
import { BACKOFF } from './retry';
import { createSender } from './sender';
import { INITIAL_STATE } from './state';
import { createTyping } from './typing';

/**
 * One signed-in user's message queue, history, drafts, read markers and typing state. Read `store`
 * with the selectors of `state.js`; change it only through the returned functions.
 *
 * `fetchMessages` and `uploadFile` reject with an error that has `status` and a user-facing
 * `message` when the server responded.
 *
 * @param {object} dependencies
 * @param {string} dependencies.userId
 * @param {object} dependencies.storage AsyncStorage.
 * @param {import('socket.io-client').Socket} dependencies.socket
 * @param {(conversationId: string, query: {before?: number, after?: number, limit?: number}) => Promise<object>} dependencies.fetchMessages
 *   `GET /conversations/{id}/messages`.
 * @param {(file: {uri: string, name: string, mime: string}, options: {signal: AbortSignal, onProgress: (fraction: number) => void}) => Promise<{storageKey: string}>} dependencies.uploadFile
 * @param {{saveFile: Function, getFileUri: Function, deleteFile: Function}} dependencies.fileStore
 * @param {() => string} dependencies.generateId Returns a UUID.
 * @param {() => void} [dependencies.onInboxChange] Called when the server's inbox or unread count
 *   may have changed: a stored message, a read by this user, a reconnection.
 */
export function createChatEngine({
  userId,
  storage,
  socket,
  fetchMessages,
  uploadFile,
  fileStore,
  generateId,
  onInboxChange = () => {},
  ackTimeoutMs = ACK_TIMEOUT_MS,
  backoff = BACKOFF,
}) {
  const store = createStore(() => INITIAL_STATE);
  const records = createRecords({ storage, userId });
  const connection = createConnection({ socket, ackTimeoutMs });
  const queue = createQueue({ store, records, fileStore, userId, generateId });
  const sender = createSender({ queue, connection, uploadFile, backoff });
  const drafts = createDrafts({ store, records, sendMessage: sender.sendMessage });
  const typing = createTyping({ store, connection, userId });
  const cache = createHistoryCache({
    store,
    records,
    isOpen: (id) => conversations.isOpen(id),
    isRunning: sender.isRunning,
  });
  const readMarkers = createReadMarkers({ store, cache, connection, userId });
  const history = createHistory({
    store,
    cache,
    readMarkers,
    fetchMessages,
    backoff,
    onMessages: sender.confirmMessages,
  });
  const conversations = createOpenConversations({
    store,
    cache,
    history,
    readMarkers,
    connection,
    backoff,
  });

  const loading = records.schedule(() => Promise.all([queue.load(), cache.load(), drafts.load()]));

  function handleMessage(message) {
    history.receiveMessage(message);
    typing.applyMessage(message);
    onInboxChange();
  }

  /** A first attempt's ack follows its `message:new`; a resend's ack comes alone. */
  function handleAck({ clientId, message }) {
    if (queue.findMessage(clientId)) handleMessage(message);
  }

  function handleRead(event) {
    readMarkers.applyReadEvent(event);
    if (event.readerUserId === userId) onInboxChange();
  }

  /** The server keeps no events for an absent client, so everything is compared again. */
  function resume() {
    sender.flushQueue();
    conversations.syncAll();
    readMarkers.sendAllMarkers();
    onInboxChange();
  }

  const socketListeners = Object.entries({
    connect: resume,
    'message:new': handleMessage,
    'message:ack': handleAck,
    read: handleRead,
    typing: typing.applyTypingEvent,
  });

  // Chaining `start` and `stop` on `loading` keeps them in call order.
  async function start() {
    await loading;
    for (const [eventName, listener] of socketListeners) socket.on(eventName, listener);
    sender.start();
    resume();
  }

  async function stop() {
    await loading;
    for (const [eventName, listener] of socketListeners) socket.off(eventName, listener);
    sender.stop();
    conversations.abortAll();
    history.abortAllCatchUps();
    typing.hideAllIndicators();
  }

  function setOnline(isOnline) {
    if (!connection.setOnline(isOnline)) return;
    if (isOnline) resume();
    else sender.interruptDeliveries();
  }

  function openConversation(conversationId) {
    loading.then(() => conversations.openConversation(conversationId));
    return () => {
      loading.then(() => conversations.closeConversation(conversationId));
    };
  }

  async function prefetchConversation(conversationId, lastSequenceNumber) {
    await loading;
    await history.prefetchMessages(conversationId, lastSequenceNumber);
  }

  function setDraft(conversationId, text) {
    drafts.setDraft(conversationId, text);
    if (text) typing.reportTyping(conversationId);
  }

  return {
    store,
    /** Begins listening and sending. The caller connects and disconnects the socket. */
    start,
    /** Stops all activity and keeps the stored data. `start` may follow. */
    stop,
    /** Call when the app returns to the foreground. */
    resume,
    /** Call with the device's connectivity. Nothing is sent while it is false. */
    setOnline,

    /** Loads a conversation and keeps it current. Returns the function that closes it. */
    openConversation,
    /** Retries an open conversation whose `status` is 'error' without waiting for the backoff. */
    reloadConversation: conversations.syncConversation,
    /** Caches a conversation for offline reading given its last message's `sequenceNumber`. */
    prefetchConversation,
    loadOlderMessages: history.loadOlderMessages,
    /** Call with a stored message when its image fails to load, and before downloading its file. */
    refreshAttachment: history.refreshAttachment,
    /** Call while the conversation is visible, whenever its messages change. */
    markRead: readMarkers.markRead,

    /** Saves the composer's text and tells the other participant that this user is typing. */
    setDraft,
    /** Queues and clears the draft. If saving fails, restores the draft and rejects. */
    sendDraft: drafts.sendDraft,
    /**
     * Queues `{conversationId, text?, file?: {uri, kind, name, mime, bytes, width?, height?}}`, in
     * call order. Resolves once it is persisted; rejects, with nothing queued, if that fails.
     */
    sendMessage: sender.sendMessage,
    /** These three take a queued message's `clientId`. A cancelled upload becomes 'failed'. */
    retryMessage: sender.retryMessage,
    deleteMessage: sender.deleteMessage,
    cancelUpload: sender.cancelUpload,
  };
}
