import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Within this distance of the newest message, the list follows new ones. */
export const FOLLOW_THRESHOLD = 160;
const SCROLL_RETRY_DELAY_MS = 50;
/** Reaching the divider renders every row below it, so a longer backlog opens at the latest. */
export const MAX_UNREAD_SCROLL_COUNT = 100;

/** Drives the inverted list of `rows`, where offset 0 is the newest message. */
export function useThreadScroll(rows, sendCount) {
  const listRef = useRef(null);
  const retryTimerRef = useRef(null);
  const hasDraggedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  // The newest stored message when the user scrolled away from it; null while it is in view.
  const [seenSequenceNumber, setSeenSequenceNumber] = useState(null);

  const cancelRetry = useCallback(() => clearTimeout(retryTimerRef.current), []);

  const scrollToLatest = useCallback(() => {
    cancelRetry();
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [cancelRetry, isMotionReduced]);

  function scrollToRow(rowIndex) {
    const index = Math.min(rowIndex, rows.length - 1);
    // In an inverted list, view position 1 is the top of the screen.
    listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  /** The row has not been measured yet. Scrolling to the last measured one renders more rows. */
  function handleScrollToIndexFailed({ index, highestMeasuredFrameIndex }) {
    if (highestMeasuredFrameIndex > 0) scrollToRow(highestMeasuredFrameIndex);
    retryTimerRef.current = setTimeout(() => scrollToRow(index), SCROLL_RETRY_DELAY_MS);
  }

  function handleScrollBeginDrag() {
    hasDraggedRef.current = true;
    cancelRetry();
  }

  function handleScroll({ nativeEvent }) {
    const isAway = nativeEvent.contentOffset.y > FOLLOW_THRESHOLD;
    const newestStoredRow = rows.find(({ message }) => message.sequenceNumber);
    const newestSequenceNumber = newestStoredRow?.message.sequenceNumber ?? 0;
    setSeenSequenceNumber((current) => (isAway ? (current ?? newestSequenceNumber) : null));
  }

  const dividerIndex = rows.findIndex(({ unreadCount }) => unreadCount > 0);
  // The divider moves up while older pages bring earlier unread messages. The list follows it until
  // the user takes over.
  const dividerKey = rows[dividerIndex]?.key;
  const scrollToDivider = useEffectEvent(() => {
    const isNear = rows[dividerIndex].unreadCount <= MAX_UNREAD_SCROLL_COUNT;
    if (isNear && !hasDraggedRef.current) scrollToRow(dividerIndex);
  });
  useEffect(() => {
    if (dividerKey) scrollToDivider();
    return cancelRetry;
  }, [dividerKey, cancelRetry]);

  useEffect(() => {
    if (sendCount > 0) scrollToLatest();
  }, [sendCount, scrollToLatest]);

  return {
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onScrollBeginDrag: handleScrollBeginDrag,
      onScrollToIndexFailed: handleScrollToIndexFailed,
    },
    isAwayFromLatest: seenSequenceNumber !== null,
    newMessageCount: rows.filter(
      ({ isOwn, message }) => !isOwn && message.sequenceNumber > (seenSequenceNumber ?? Infinity),
    ).length,
    scrollToLatest,
  };
}
