export const TYPING_INTERVAL_MS = 3_000;
export const TYPING_TIMEOUT_MS = 5_000;

/** Typing indicators. They expire on a timer, so a lost event cannot leave one showing. */
export function createTyping({ store, connection, userId }) {
  const lastEmitTimes = new Map();
  const expiryTimers = new Map();

  function reportTyping(conversationId) {
    if (Date.now() - (lastEmitTimes.get(conversationId) ?? -Infinity) < TYPING_INTERVAL_MS) return;
    lastEmitTimes.set(conversationId, Date.now());
    connection.notify('typing', { conversationId });
  }

  function setPeerTyping(conversationId, value) {
    store.setState((state) => ({
      isPeerTyping: { ...state.isPeerTyping, [conversationId]: value },
    }));
  }

  function hideIndicator(conversationId) {
    clearTimeout(expiryTimers.get(conversationId));
    if (expiryTimers.delete(conversationId)) setPeerTyping(conversationId, false);
  }

  function applyTypingEvent({ conversationId, typingUserId }) {
    if (typingUserId === userId) return;
    clearTimeout(expiryTimers.get(conversationId));
    const timer = setTimeout(() => hideIndicator(conversationId), TYPING_TIMEOUT_MS);
    expiryTimers.set(conversationId, timer);
    setPeerTyping(conversationId, true);
  }

  /** A message ends its sender's typing. */
  function applyMessage({ conversationId, senderUserId }) {
    if (senderUserId === userId) lastEmitTimes.delete(conversationId);
    else hideIndicator(conversationId);
  }

  function hideAllIndicators() {
    [...expiryTimers.keys()].forEach(hideIndicator);
  }

  return { reportTyping, applyTypingEvent, applyMessage, hideAllIndicators };
}
