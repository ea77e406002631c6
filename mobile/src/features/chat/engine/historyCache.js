import { takeRecentMessages } from './messageList';
import { selectHistory, updateHistory } from './state';

// Together these keep the cache to about a third of AsyncStorage's 6 MB on Android.
export const MAX_CACHED_CONVERSATIONS = 30;
export const CACHED_MESSAGE_LIMITS = { maxCount: 50, maxTextLength: 30_000 };

/** Keeps recent history for offline reading, and bounds it in storage and in memory. */
export function createHistoryCache({ store, records, isOpen, isRunning }) {
  const collection = records.getCollection('history');
  /** Ids of the cached conversations, least recently used first. */
  const conversationIds = new Set();

  async function load() {
    const entries = Object.entries(await collection.readAll());
    entries.sort(([, first], [, second]) => first.savedAt - second.savedAt);
    for (const [conversationId, { history }] of entries) {
      conversationIds.add(conversationId);
      updateHistory(store, conversationId, history);
    }
  }

  function evictConversation(conversationId) {
    conversationIds.delete(conversationId);
    const histories = { ...store.getState().histories };
    delete histories[conversationId];
    store.setState({ histories });
    records.schedule(() => collection.remove(conversationId));
  }

  function saveHistory(conversationId) {
    const current = selectHistory(store.getState(), conversationId);
    const history = {
      messages: takeRecentMessages(current.messages, CACHED_MESSAGE_LIMITS),
      lastReadSequenceNumber: current.lastReadSequenceNumber,
      confirmedReadSequenceNumber: current.confirmedReadSequenceNumber,
      peerLastReadSequenceNumber: current.peerLastReadSequenceNumber,
    };
    if (!isOpen(conversationId) && history.messages.length < current.messages.length) {
      updateHistory(store, conversationId, history);
    }
    // Signing out stops the engine and erases its records; a late response must not restore one.
    const record = { savedAt: Date.now(), history };
    records.schedule(() => isRunning() && collection.write(conversationId, record));

    conversationIds.delete(conversationId);
    conversationIds.add(conversationId);
    if (conversationIds.size > MAX_CACHED_CONVERSATIONS) {
      evictConversation([...conversationIds].find((id) => !isOpen(id)));
    }
  }

  return { load, saveHistory };
}
