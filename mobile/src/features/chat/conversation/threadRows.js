import { formatDayLabel, parseDate, toDateString } from '../../../lib';
import { getMessageKey, getMessageStatus } from '../engine';

const MAX_GROUP_INTERVAL_MS = 5 * 60 * 1000;

function continuesGroup(previousRow, row) {
  if (!previousRow || !row || row.dayLabel || row.unreadCount > 0) return false;
  const intervalMs = Date.parse(row.message.createdAt) - Date.parse(previousRow.message.createdAt);
  return row.isOwn === previousRow.isOwn && Math.abs(intervalMs) <= MAX_GROUP_INTERVAL_MS;
}

/** One footer serves consecutive messages of a group that have the same status and no error. */
function sharesFooter(row, nextRow) {
  const hasError = row.message.errorMessage || nextRow?.message.errorMessage;
  return continuesGroup(row, nextRow) && row.status === nextRow.status && !hasError;
}

/** Sequence numbers are gapless, so they count the unread messages on pages not yet loaded. */
function countUnloadedMessages([oldestMessage], afterSequenceNumber) {
  return Math.max(oldestMessage.sequenceNumber - afterSequenceNumber - 1, 0);
}

/**
 * Lays out `messages`, oldest first, as the rows of an inverted list, newest first. Every field but
 * `message` is a primitive, so that a memoized row re-renders only when it looks different.
 */
export function buildThreadRows(messages, options) {
  const { userId, today, peerLastReadSequenceNumber, unreadAfterSequenceNumber } = options;
  const unreadMessages = messages.filter(
    ({ senderUserId, sequenceNumber }) =>
      senderUserId !== userId && sequenceNumber > (unreadAfterSequenceNumber ?? Infinity),
  );

  // A queued message follows stored ones that may be newer, and the day never goes back for it.
  let latestDate = '';
  const rows = messages.map((message) => {
    const date = toDateString(parseDate(message.createdAt));
    const startsDay = date > latestDate;
    if (startsDay) latestDate = date;
    const isOwn = message.senderUserId === userId;
    return {
      key: getMessageKey(message),
      message,
      isOwn,
      status: isOwn ? getMessageStatus(message, peerLastReadSequenceNumber) : null,
      dayLabel: startsDay ? formatDayLabel(date, today) : null,
      unreadCount:
        message === unreadMessages[0]
          ? unreadMessages.length + countUnloadedMessages(messages, unreadAfterSequenceNumber)
          : 0,
    };
  });

  return rows
    .map((row, index) => ({
      ...row,
      startsGroup: !continuesGroup(rows[index - 1], row),
      hasFooter: !sharesFooter(row, rows[index + 1]),
    }))
    .reverse();
}
