import { findFirstGap, getLastContiguousSequenceNumber, mergeMessages } from './messageList';
import { retryUntilRefused } from './retry';
import { selectHasOlderMessages, selectHistory, updateHistory } from './state';

/** Past this gap size, the messages before the gap are dropped and paged in again on demand. */
export const MAX_CATCH_UP_COUNT = 200;
const MIN_PREFETCHED_COUNT = 20;

/** Stored messages per conversation: merges what arrives and fetches what is missing. */
export function createHistory({ store, cache, readMarkers, fetchMessages, backoff, onMessages }) {
  /** @type {Map<string, AbortController>} By conversation id. */
  const catchUps = new Map();

  const getHistory = (conversationId) => selectHistory(store.getState(), conversationId);

  function storeMessages(conversationId, incomingMessages) {
    const currentMessages = getHistory(conversationId).messages;
    const messages = mergeMessages(currentMessages, incomingMessages);
    if (messages !== currentMessages) {
      updateHistory(store, conversationId, { messages });
      cache.saveHistory(conversationId);
    }
    onMessages(incomingMessages);
  }

  async function fetchPage(conversationId, query) {
    const page = await fetchMessages(conversationId, query);
    storeMessages(conversationId, page.items);
    readMarkers.applyServerMarkers(conversationId, page);
    return page;
  }

  async function fillGaps(conversationId, signal) {
    while (!signal.aborted) {
      const { messages } = getHistory(conversationId);
      const gap = findFirstGap(messages);
      if (!gap) return;
      if (gap.before - gap.after > MAX_CATCH_UP_COUNT) {
        const laterMessages = messages.filter((message) => message.sequenceNumber > gap.after);
        updateHistory(store, conversationId, { messages: laterMessages });
        cache.saveHistory(conversationId);
      } else {
        await fetchPage(conversationId, { after: gap.after });
      }
    }
  }

  /** Fetches the messages missing between those held, retrying until none is missing. */
  async function catchUp(conversationId) {
    if (catchUps.has(conversationId) || !findFirstGap(getHistory(conversationId).messages)) return;
    const controller = new AbortController();
    const { signal } = controller;
    catchUps.set(conversationId, controller);
    try {
      await retryUntilRefused(() => fillGaps(conversationId, signal), { backoff, signal });
    } catch {
      if (!signal.aborted) updateHistory(store, conversationId, { status: 'error' });
      return;
    } finally {
      if (!signal.aborted) catchUps.delete(conversationId);
    }
    // A live message may have opened another gap while the loop was returning.
    if (!signal.aborted) catchUp(conversationId);
  }

  function abortCatchUp(conversationId) {
    catchUps.get(conversationId)?.abort();
    catchUps.delete(conversationId);
  }

  function abortAllCatchUps() {
    [...catchUps.keys()].forEach(abortCatchUp);
  }

  function receiveMessage(message) {
    storeMessages(message.conversationId, [message]);
    catchUp(message.conversationId);
  }

  /** Fetches the latest page, which also renews its signed URLs, then fills any gap below it. */
  async function fetchLatestMessages(conversationId) {
    const page = await fetchPage(conversationId, {});
    abortCatchUp(conversationId);
    catchUp(conversationId);
    return page;
  }

  /** Fetches the latest page unless the last message and those just before it are held. */
  async function prefetchMessages(conversationId, lastSequenceNumber) {
    const { messages } = getHistory(conversationId);
    const isCached =
      getLastContiguousSequenceNumber(messages) >= lastSequenceNumber &&
      messages.length >= Math.min(lastSequenceNumber, MIN_PREFETCHED_COUNT);
    // Opening the conversation fetches again and reports a failure.
    if (!isCached) await fetchLatestMessages(conversationId).catch(() => {});
  }

  async function loadOlderMessages(conversationId) {
    const { messages, olderStatus } = getHistory(conversationId);
    const hasOlderMessages = selectHasOlderMessages(store.getState(), conversationId);
    if (olderStatus === 'loading' || !hasOlderMessages) return;
    updateHistory(store, conversationId, { olderStatus: 'loading' });
    try {
      await fetchPage(conversationId, { before: messages[0].sequenceNumber });
      updateHistory(store, conversationId, { olderStatus: 'idle' });
      catchUp(conversationId);
    } catch {
      updateHistory(store, conversationId, { olderStatus: 'error' });
    }
  }

  /** Resolves to the attachment with newly signed URLs, or to null if it has been removed. */
  async function refreshAttachment({ conversationId, sequenceNumber }) {
    const { items } = await fetchMessages(conversationId, { after: sequenceNumber - 1, limit: 1 });
    const { messages } = getHistory(conversationId);
    if (messages.some((message) => message.sequenceNumber === sequenceNumber)) {
      storeMessages(conversationId, items);
    }
    return items[0].attachment;
  }

  return {
    receiveMessage,
    fetchLatestMessages,
    prefetchMessages,
    loadOlderMessages,
    refreshAttachment,
    abortAllCatchUps,
  };
}
