import { retryUntilRefused } from './retry';
import { selectHistory, updateHistory } from './state';

/** Keeps the conversations that are on screen joined and up to date. */
export function createOpenConversations(dependencies) {
  const { store, cache, history, readMarkers, connection, backoff } = dependencies;
  /** @type {Map<string, {screenCount: number, readAtOpening: number | null, controller?: AbortController}>} */
  const conversations = new Map();

  const getHistory = (conversationId) => selectHistory(store.getState(), conversationId);

  async function fetchLatestPage(conversationId, conversation, signal) {
    try {
      const page = await history.fetchLatestMessages(conversationId);
      if (signal.aborted) return;
      if (conversation.readAtOpening !== null) {
        const sequenceNumber = Math.max(conversation.readAtOpening, page.lastReadSequenceNumber);
        readMarkers.placeUnreadDivider(conversationId, sequenceNumber);
        conversation.readAtOpening = null;
      }
      updateHistory(store, conversationId, { status: 'ready' });
    } catch (error) {
      if (!signal.aborted) updateHistory(store, conversationId, { status: 'error' });
      throw error;
    } finally {
      readMarkers.sendMarker(conversationId);
    }
  }

  /** Joins the conversation and fetches its latest page, retrying for as long as it is open. */
  async function syncConversation(conversationId) {
    const conversation = conversations.get(conversationId);
    if (!conversation) return;
    conversation.controller?.abort();
    conversation.controller = new AbortController();
    const { signal } = conversation.controller;

    if (getHistory(conversationId).status !== 'ready') {
      updateHistory(store, conversationId, { status: 'loading' });
    }
    connection.notify('join', { conversationId });
    const attempt = () => fetchLatestPage(conversationId, conversation, signal);
    // A refusal has already set `status` to 'error', and an abort needs no handling.
    await retryUntilRefused(attempt, { backoff, signal }).catch(() => {});
  }

  function openConversation(conversationId) {
    if (conversations.has(conversationId)) {
      conversations.get(conversationId).screenCount += 1;
      return;
    }
    const readAtOpening = getHistory(conversationId).lastReadSequenceNumber;
    conversations.set(conversationId, { screenCount: 1, readAtOpening });
    readMarkers.placeUnreadDivider(conversationId, readAtOpening);
    syncConversation(conversationId);
  }

  function closeConversation(conversationId) {
    const conversation = conversations.get(conversationId);
    conversation.screenCount -= 1;
    if (conversation.screenCount > 0) return;
    conversation.controller.abort();
    conversations.delete(conversationId);
    updateHistory(store, conversationId, {
      status: 'idle',
      olderStatus: 'idle',
      unreadAfterSequenceNumber: null,
    });
    cache.saveHistory(conversationId);
    readMarkers.sendMarker(conversationId);
  }

  return {
    isOpen: (conversationId) => conversations.has(conversationId),
    openConversation,
    closeConversation,
    syncConversation,
    syncAll: () => [...conversations.keys()].forEach(syncConversation),
    abortAll: () => conversations.forEach(({ controller }) => controller.abort()),
  };
}
