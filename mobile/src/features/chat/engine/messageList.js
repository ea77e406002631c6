/** Pure functions on stored messages in ascending `sequenceNumber`. */

/**
 * Merges `incomingMessages` into `messages`. An unchanged message keeps its identity, and so does
 * the array when nothing changed.
 */
export function mergeMessages(messages, incomingMessages) {
  const bySequenceNumber = new Map(messages.map((message) => [message.sequenceNumber, message]));
  const changedMessages = incomingMessages.filter(
    (message) =>
      JSON.stringify(message) !== JSON.stringify(bySequenceNumber.get(message.sequenceNumber)),
  );
  if (changedMessages.length === 0) return messages;
  for (const message of changedMessages) bySequenceNumber.set(message.sequenceNumber, message);
  return [...bySequenceNumber.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Returns the sequence numbers on both sides of the first gap, or null without a gap. */
export function findFirstGap(messages) {
  const index = messages.findIndex(
    (message, offset) => message.sequenceNumber !== messages[0].sequenceNumber + offset,
  );
  if (index === -1) return null;
  return { after: messages[index - 1].sequenceNumber, before: messages[index].sequenceNumber };
}

export function getLastContiguousSequenceNumber(messages) {
  return findFirstGap(messages)?.after ?? messages.at(-1)?.sequenceNumber ?? 0;
}

/** Returns the newest messages that fit both `maxCount` and `maxTextLength` in total. */
export function takeRecentMessages(messages, { maxCount, maxTextLength }) {
  const recentMessages = messages.slice(-maxCount);
  let textLength = recentMessages.reduce((total, { text }) => total + text.length, 0);
  while (textLength > maxTextLength) textLength -= recentMessages.shift().text.length;
  return recentMessages;
}
