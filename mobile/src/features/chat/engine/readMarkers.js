import { getLastContiguousSequenceNumber } from './messageList';
import { selectHistory, updateHistory } from './state';

/** Both participants' read positions. They only move forwards, so repeats are harmless. */
export function createReadMarkers({ store, cache, connection, userId }) {
  const getHistory = (conversationId) => selectHistory(store.getState(), conversationId);

  function advanceMarkers(conversationId, markers) {
    const history = getHistory(conversationId);
    const changes = Object.entries(markers).filter(([name, value]) => value > history[name]);
    if (changes.length === 0) return;
    updateHistory(store, conversationId, Object.fromEntries(changes));
    cache.saveHistory(conversationId);
  }

  /** Takes the markers that the server reports with a history page. */
  function applyServerMarkers(conversationId, markers) {
    const { lastReadSequenceNumber = 0, peerLastReadSequenceNumber = 0 } = markers;
    advanceMarkers(conversationId, {
      lastReadSequenceNumber,
      confirmedReadSequenceNumber: lastReadSequenceNumber,
      peerLastReadSequenceNumber,
    });
  }

  function applyReadEvent({ conversationId, readerUserId, sequenceNumber }) {
    if (!(conversationId in store.getState().histories)) return;
    const name = readerUserId === userId ? 'lastReadSequenceNumber' : 'peerLastReadSequenceNumber';
    applyServerMarkers(conversationId, { [name]: sequenceNumber });
  }

  /**
   * Reports a marker that the server has not confirmed with a `read` event. It waits for the latest
   * page, whose marker places the unread divider.
   */
  function sendMarker(conversationId) {
    const { status, lastReadSequenceNumber, confirmedReadSequenceNumber } =
      getHistory(conversationId);
    if (status === 'loading' || lastReadSequenceNumber <= confirmedReadSequenceNumber) return;
    connection.notify('read', { conversationId, sequenceNumber: lastReadSequenceNumber });
  }

  function sendAllMarkers() {
    Object.keys(store.getState().histories).forEach(sendMarker);
  }

  /** Stops at a gap, because the messages in it have not been shown. */
  function markRead(conversationId) {
    const { messages, lastReadSequenceNumber } = getHistory(conversationId);
    const sequenceNumber = getLastContiguousSequenceNumber(messages);
    const hasUnreadMessage = messages.some(
      (message) =>
        message.senderUserId !== userId &&
        message.sequenceNumber > lastReadSequenceNumber &&
        message.sequenceNumber <= sequenceNumber,
    );
    // Unread messages may also precede the first loaded one.
    const hasUnloadedMessage = messages[0]?.sequenceNumber > lastReadSequenceNumber + 1;
    if (!hasUnreadMessage && !hasUnloadedMessage) return;
    advanceMarkers(conversationId, { lastReadSequenceNumber: sequenceNumber });
    sendMarker(conversationId);
  }

  /** Places the unread divider after `sequenceNumber`, or hides it if nothing incoming follows. */
  function placeUnreadDivider(conversationId, sequenceNumber) {
    const hasUnreadMessage = getHistory(conversationId).messages.some(
      (message) => message.senderUserId !== userId && message.sequenceNumber > sequenceNumber,
    );
    const unreadAfterSequenceNumber = hasUnreadMessage ? sequenceNumber : null;
    updateHistory(store, conversationId, { unreadAfterSequenceNumber });
  }

  return {
    applyServerMarkers,
    applyReadEvent,
    sendMarker,
    sendAllMarkers,
    markRead,
    placeUnreadDivider,
  };
}
